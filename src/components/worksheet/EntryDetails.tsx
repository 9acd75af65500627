import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { baseTimeOf, formatTime } from '../../scoring';
import { useAppSelector } from '../../store/hooks';
import { selectSeparator } from '../../store/settings';
import { isOnCurrentEdition, type WaitingEntry } from '../../store/worksheets/model';
import { MAX_ROW_FONT_SCALE, space } from '../../theme';
import { dateName } from '../../wording/dates';
import { counted, dotted, eventName, groupName } from '../../wording/names';
import { caveatOf, pastEditionName } from '../../wording/provenance';
import { AppText } from '../shared/AppText';
import { Badge } from '../shared/Badge';

/** The entry's fields one by one, without its tick, so that a tick alone does not redraw them. */
type Props = Omit<WaitingEntry, 'selected'> & { isUnsaved: boolean };

const LEAST_WORDS_WIDTH = 100;
const ROW_TEXT = { maxFontSizeMultiplier: MAX_ROW_FONT_SCALE };

export function EntryDetails({ isUnsaved, ...entry }: Props): ReactElement {
    const { fontScale } = useWindowDimensions();
    const separator = useAppSelector(selectSeparator);
    const isCurrent = isOnCurrentEdition(entry);
    const category = entry.category !== 'Open' && entry.category;
    const tone = isUnsaved ? 'secondary' : 'text';
    return (
        <View style={styles.details}>
            <View style={[styles.words, { flexBasis: LEAST_WORDS_WIDTH * Math.min(fontScale, MAX_ROW_FONT_SCALE) }]}>
                <AppText {...ROW_TEXT} tone={tone} bold>
                    {dotted(eventName(entry), entry.pool)}
                </AppText>
                <AppText {...ROW_TEXT} variant="caption" tone="secondary">
                    {dotted(
                        entry.source,
                        category,
                        groupName(entry),
                        isCurrent && caveatOf(baseTimeOf(entry)),
                        dateName(entry.createdAt)
                    )}
                </AppText>
                <View style={styles.remarks}>
                    {entry.note !== '' && (
                        <AppText {...ROW_TEXT} variant="label" testID="entry-note" style={styles.note}>
                            {entry.note}
                        </AppText>
                    )}
                    {!isCurrent && <Badge text={pastEditionName(entry.tableVersion)} testID="version-badge" />}
                    {isUnsaved && <Badge text="Not saved yet" isWarning testID="entry-unsaved" />}
                </View>
            </View>
            <View style={styles.figures}>
                <AppText tone={tone} bold capped testID="entry-time">
                    {formatTime(entry.timeHundredths, separator)}
                </AppText>
                <AppText tone={tone} bold capped testID="entry-points">
                    {counted(entry.points, 'point')}
                </AppText>
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    // With large text the figures drop under the words, which would otherwise be squeezed to a sliver.
    details: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm },
    words: { flexGrow: 1, flexShrink: 1, alignItems: 'flex-start', gap: 2 },
    remarks: {
        maxWidth: '100%',
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        columnGap: space.sm,
        rowGap: 2
    },
    note: { maxWidth: '100%' },
    figures: { alignItems: 'flex-end', gap: 2 }
});
