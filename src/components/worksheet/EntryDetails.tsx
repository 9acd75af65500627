import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useWindow } from '../../hooks/useWindow';
import { baseTimeOf, formatTime, gradeOf } from '../../scoring';
import { useAppSelector } from '../../store/hooks';
import { selectSeparator } from '../../store/settings';
import { isOnCurrentEdition, type WaitingEntry } from '../../store/worksheets/model';
import { space } from '../../theme';
import { dateName } from '../../wording/dates';
import { letterWithGroup } from '../../wording/marks';
import { counted, dotted, eventName, groupName } from '../../wording/names';
import { caveatOf, pastEditionName } from '../../wording/provenance';
import { AppText } from '../shared/AppText';
import { Badge } from '../shared/Badge';

export function EntryDetails({ entry, isUnsaved }: { entry: WaitingEntry; isUnsaved: boolean }): ReactElement {
    const { isStacked } = useWindow();
    const separator = useAppSelector(selectSeparator);
    const { note, source, category, timeHundredths } = entry;
    const isCurrent = isOnCurrentEdition(entry);
    const letter = letterWithGroup(gradeOf(entry, timeHundredths));
    const tone = isUnsaved ? 'secondary' : 'text';
    // Without a name, the event leads and the rest moves up.
    const [first, second, third] = [note, dotted(eventName(entry), entry.pool), groupName(entry)].filter(Boolean);
    const caveat = isCurrent && caveatOf(baseTimeOf(entry))?.word;

    return (
        <View style={styles.details}>
            <View style={styles.line}>
                <AppText tone={tone} bold clipped testID={note ? 'entry-note' : undefined} style={styles.words}>
                    {first}
                </AppText>
                <AppText tone={tone} bold fitted testID="entry-time">
                    {formatTime(timeHundredths, separator)}
                </AppText>
            </View>
            <View style={styles.line}>
                <AppText variant="label" tone={tone} clipped style={styles.words}>
                    {second}
                </AppText>
                <AppText variant="label" tone={tone} bold fitted testID="entry-points">
                    {counted(entry.points, 'point')}
                </AppText>
            </View>
            <View style={!isStacked && styles.line}>
                <AppText variant="caption" tone="secondary" clipped style={styles.words}>
                    {dotted(third, source, category !== 'Open' && category, caveat, dateName(entry.createdAt))}
                </AppText>
                <View style={[styles.line, isStacked && styles.reversed]}>
                    {isUnsaved && <Badge text="Not saved yet" isWarning testID="entry-unsaved" />}
                    {!isCurrent && <Badge text={pastEditionName(entry.tableVersion)} testID="version-badge" />}
                    {entry.isTarget && <Badge text="Target" testID="target-badge" />}
                    {letter && (
                        <AppText variant="caption" tone={tone} bold clipped testID="entry-letter">
                            {letter}
                        </AppText>
                    )}
                </View>
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    details: { flex: 1, minWidth: 0, gap: 1 },
    line: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
    reversed: { flexDirection: 'row-reverse', justifyContent: 'flex-end' },
    words: { flexGrow: 1 }
});
