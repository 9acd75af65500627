import { type ReactElement, useCallback, useState } from 'react';

import { selectRace } from '../../store/converterSelectors';
import { useAppSelector } from '../../store/hooks';
import { space } from '../../theme';
import { raceName, SOURCE_NAMES, spokenRace } from '../../wording/names';
import { Button } from '../shared/Button';
import { Sheet } from '../shared/Sheet';

import { Selectors } from './Selectors';

/** In a short window the selectors fold into one row, which opens them in a sheet. */
export function FoldedSelectors(): ReactElement {
    const race = useAppSelector(selectRace);
    const [isOpen, setIsOpen] = useState(false);
    const close = useCallback(() => setIsOpen(false), []);
    return (
        <>
            <Button
                icon="options-outline"
                title={raceName(race)}
                label={`Change the selection: ${spokenRace(race)}, ${SOURCE_NAMES[race.source]}`}
                onPress={() => setIsOpen(true)}
                testID="open-selectors"
            />
            {isOpen && (
                <Sheet title="Selection" onClose={close}>
                    <Selectors gap={space.sm} />
                </Sheet>
            )}
        </>
    );
}
