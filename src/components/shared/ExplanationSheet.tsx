import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Race } from '../../scoring';
import { selectSeparator } from '../../store/converterSelectors';
import { useAppSelector } from '../../store/hooks';
import { space } from '../../theme';
import { explainScore } from '../../wording/explanation';

import { AppText } from './AppText';
import { Sheet } from './Sheet';

interface Props {
    race: Race;
    /** Compare's footnotes, which come first. */
    notes?: string[];
    onClose: () => void;
}

export function ExplanationSheet({ race, notes = [], onClose }: Props): ReactElement {
    const separator = useAppSelector(selectSeparator);
    const passages = [
        ...(notes.length ? [{ heading: 'In this comparison', text: notes.join('\n') }] : []),
        ...explainScore(race, separator)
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
    passage: { gap: space.xs },
    text: { lineHeight: 21 }
});
