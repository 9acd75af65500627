import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAppSelector } from '../../store/hooks';
import { selectConversion, selectRace } from '../../store/selection/selectors';
import { selectSeparator } from '../../store/settings';
import { space } from '../../theme';
import { explainScore, LEGEND } from '../../wording/explanation';

import { AppText } from './AppText';
import { Sheet } from './Sheet';

interface Props {
    /** Compare's legend comes first. */
    hasLegend?: boolean;
    onClose: () => void;
}

/** Explains the Converter's score. */
export function ExplanationSheet({ hasLegend, onClose }: Props): ReactElement {
    const race = useAppSelector(selectRace);
    const { hundredths, points } = useAppSelector(selectConversion);
    const separator = useAppSelector(selectSeparator);
    const passages = [...(hasLegend ? [LEGEND] : []), ...explainScore({ race, hundredths, points }, separator)];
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
