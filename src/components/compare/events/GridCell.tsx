import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Letter, SwimEvent } from '../../../scoring';
import type { GridColumn } from '../../../store/compare/columns';
import { openCell } from '../../../store/compare/openCell';
import { useAppDispatch } from '../../../store/hooks';
import { MAX_CONTROL_FONT_SCALE, MIN_TARGET, space } from '../../../theme';
import { AppText } from '../../shared/AppText';
import { Tap } from '../../shared/Tap';

import { narrowestColumn } from './gridMetrics';

interface Props extends SwimEvent {
    text: string;
    label: string;
    testID: string;
    width: number;
    isCompact: boolean;
    isEvent?: boolean;
    isBold?: boolean;
    isMuted?: boolean;
    sign?: string;
    letter?: Letter | null;
    margin?: number;
    column: GridColumn;
}

export function GridCell(props: Props): ReactElement {
    const { text, label, testID, width, isCompact, isEvent, isBold, isMuted, sign, column, stroke, distance } = props;
    const { letter, margin = 0 } = props;
    const dispatch = useAppDispatch();
    return (
        <View role={isEvent ? 'rowheader' : 'cell'} style={{ width }}>
            <Tap
                label={label}
                onPress={() => dispatch(openCell(column, { stroke, distance }))}
                style={[styles.cell, { paddingRight: margin }, isEvent && styles.event]}>
                <AppText
                    style={isCompact && styles.compact}
                    tone={isMuted ? 'secondary' : 'text'}
                    bold={isBold}
                    fitted={isEvent}
                    numberOfLines={1}
                    // Figures grow only as far as their column has, and so they all keep one size.
                    maxFontSizeMultiplier={Math.min(
                        MAX_CONTROL_FONT_SCALE,
                        Math.max(1, width / narrowestColumn(isCompact))
                    )}
                    testID={testID}>
                    {text}
                </AppText>
                {sign ? (
                    <AppText
                        variant="caption"
                        tone="secondary"
                        capped
                        style={[styles.sign, { left: width - margin + 2 }]}>
                        {sign}
                    </AppText>
                ) : null}
                {letter && (
                    <AppText
                        variant="note"
                        tone="secondary"
                        capped
                        style={!isCompact && [styles.letter, { left: width - margin + 10 }]}>
                        {letter}
                    </AppText>
                )}
            </Tap>
        </View>
    );
}

const styles = StyleSheet.create({
    cell: { height: MIN_TARGET, alignItems: 'flex-end', justifyContent: 'center' },
    compact: { fontSize: 14 },
    event: { alignItems: 'flex-start', paddingLeft: space.md },
    // In the cell's margin, so that the figures stay in line.
    sign: { position: 'absolute', top: 6 },
    letter: { position: 'absolute', marginTop: 3 }
});
