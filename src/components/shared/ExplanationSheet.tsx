import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAppSelector } from '../../store/hooks';
import { selectConversion, selectRace } from '../../store/selection/selectors';
import { selectSeparator } from '../../store/settings';
import { space } from '../../theme';
import { explainScore } from '../../wording/explanation';

import { AppText } from './AppText';
import { Sheet } from './Sheet';

interface Props {
    /** Compare's footnotes, which come first. */
    notes?: string[];
    onClose: () => void;
}

/** Explains the Converter's score. */
export function ExplanationSheet({ notes = [], onClose }: Props): ReactElement {
    const race = useAppSelector(selectRace);
    const { hundredths, points } = useAppSelector(selectConversion);
    const separator = useAppSelector(selectSeparator);
    const passages = [
        ...(notes.length ? [{ heading: 'In this comparison', text: notes.join('\n') }] : []),
        ...explainScore({ race, hundredths, points }, separator)
    ];
    return (
        <Sheet title="About this score" onClose={onClose}>
            {passages.map(({ heading, text }) => (
                <View key={heading} style={styles.passage}>
                    <AppText role="heading" aria-level={2} bold>
                        {heading}
                    </AppText>
                    <AppText variant="label" tone="secondary" style={styles.text}>
                        {text}
                    </AppText>
                </View>
            ))}
        </Sheet>
    );
}

const styles = StyleSheet.create({
    passage: { gap: space.xs, paddingHorizontal: space.xs },
    text: { lineHeight: 21 }
});
