import type { ReactElement } from 'react';

import type { DecimalSeparator } from '../../scoring';
import { useAppStore } from '../../store/hooks';
import { noticeRaised } from '../../store/notices';
import { defaultsApplied } from '../../store/selection/slice';
import type { Settings } from '../../store/settings';
import { DEFAULTS_APPLIED, DEFAULTS_NOTE } from '../../wording/settings';
import { Button } from '../shared/Button';
import { CATEGORY_OPTIONS, GENDER_OPTIONS, POOL_OPTIONS, SOURCE_OPTIONS } from '../shared/options';
import type { Option } from '../shared/Segmented';

import { ChoiceRow } from './ChoiceRow';
import { Section } from './Section';

const SEPARATOR_OPTIONS: Option<DecimalSeparator>[] = [
    { value: '.', id: 'point', title: 'Point: 52.25' },
    { value: ',', id: 'comma', title: 'Comma: 52,25' }
];

const SIDE_OPTIONS: Option<Settings['keypadSide']>[] = [
    { value: 'left', title: 'Left' },
    { value: 'right', title: 'Right' }
];

export function Preferences(): ReactElement {
    const store = useAppStore();

    function reset(): void {
        store.dispatch(defaultsApplied({ defaults: store.getState().settings }));
        store.dispatch(noticeRaised({ tone: 'success', text: DEFAULTS_APPLIED, topic: 'race' }));
    }

    return (
        <>
            <Section title="Converter defaults" footnote={DEFAULTS_NOTE}>
                <ChoiceRow label="Source" setting="defaultSource" options={SOURCE_OPTIONS} />
                <ChoiceRow label="Category" setting="defaultCategory" options={CATEGORY_OPTIONS} />
                <ChoiceRow label="Pool" setting="defaultPool" options={POOL_OPTIONS} />
                <ChoiceRow label="Gender" setting="defaultGender" options={GENDER_OPTIONS} />
                <Button kind="plain" title="Reset Converter to defaults" onPress={reset} testID="reset-converter" />
            </Section>
            <Section title="Display">
                <ChoiceRow label="Decimal separator" setting="decimalSeparator" options={SEPARATOR_OPTIONS} />
                <ChoiceRow label="Keypad side" setting="keypadSide" options={SIDE_OPTIONS} />
            </Section>
        </>
    );
}
