import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { baseTimeOf, formatTime } from '../../scoring';
import { selectSeparator } from '../../store/converterSelectors';
import { useAppSelector } from '../../store/hooks';
import { type Entry, isOnCurrentEdition } from '../../store/worksheet';
import { space } from '../../theme';
import { counted, dotted, eventName, groupName } from '../../wording/names';
import { caveatOf } from '../../wording/provenance';
import { AppText } from '../shared/AppText';
import { Badge } from '../shared/Badge';

function Details({ entry }: { entry: Entry }): ReactElement {
    const separator = useAppSelector(selectSeparator);
    const isCurrent = isOnCurrentEdition(entry);
    const category = entry.category !== 'Open' && entry.category;
    return (
        <>
            <View style={styles.words}>
                <AppText bold>{dotted(eventName(entry), entry.pool)}</AppText>
                <AppText variant="caption" tone="secondary">
                    {dotted(entry.source, category, groupName(entry), isCurrent && caveatOf(baseTimeOf(entry)))}
                </AppText>
                {entry.note !== '' && (
                    <AppText variant="label" testID="entry-note" style={styles.note}>
                        {entry.note}
                    </AppText>
                )}
                {!isCurrent && <Badge text={`Table ${entry.tableVersion}`} testID="version-badge" />}
            </View>
            <View style={styles.figures}>
                <AppText bold testID="entry-time">
                    {formatTime(entry.timeHundredths, separator)}
                </AppText>
                <AppText variant="label" tone="secondary" testID="entry-points">
                    {counted(entry.points, 'point')}
                </AppText>
            </View>
        </>
    );
}

/** Only its note can change what an entry says, so a tick does not redraw it. */
export const EntryDetails = memo(Details, (before, after) => before.entry.note === after.entry.note);

const styles = StyleSheet.create({
    words: { flex: 1, alignItems: 'flex-start', gap: 2 },
    note: { maxWidth: '100%', paddingTop: 2 },
    figures: { alignItems: 'flex-end', gap: 2, paddingLeft: space.xs }
});
