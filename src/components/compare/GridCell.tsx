import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_TARGET, space } from '../../theme';
import type { Caveat } from '../../wording/provenance';
import { AppText } from '../shared/AppText';
import { Tap } from '../shared/Tap';

import { CaveatSign } from './CaveatSign';

interface Props {
    text: string;
    label: string;
    testID: string;
    width: number;
    isCompact: boolean;
    isEvent?: boolean;
    isBold?: boolean;
    isMuted?: boolean;
    caveat?: Caveat | null;
    /** The cell names itself by number, so that one handler serves the grid and unchanged cells are not redrawn. */
    row: number;
    column: number;
    onPress: (row: number, column: number) => void;
}

export const GridCell = memo(function GridCell(props: Props): ReactElement {
    const { text, label, testID, width, isCompact, isEvent, isBold, isMuted, caveat, row, column, onPress } = props;
    return (
        <View role={isEvent ? 'rowheader' : 'cell'} style={{ width }}>
            <Tap label={label} onPress={() => onPress(row, column)} style={[styles.cell, isEvent && styles.event]}>
                <AppText
                    style={isCompact && styles.compact}
                    tone={isMuted ? 'secondary' : 'text'}
                    bold={isBold}
                    fitted
                    testID={testID}>
                    {text}
                </AppText>
                {caveat && <CaveatSign caveat={caveat} />}
            </Tap>
        </View>
    );
});

const styles = StyleSheet.create({
    cell: { height: MIN_TARGET, alignItems: 'flex-end', justifyContent: 'center', paddingRight: space.md },
    compact: { fontSize: 14 },
    event: { alignItems: 'flex-start', paddingLeft: space.md, paddingRight: 0 }
});
