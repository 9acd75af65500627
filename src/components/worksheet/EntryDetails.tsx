import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { WaitingEntry } from '../../store/worksheets/model';
import { space } from '../../theme';
import { dotted, groupName } from '../../wording/names';
import { AppText } from '../shared/AppText';
import { Badge } from '../shared/Badge';

import type { EntryWords } from './useEntryWords';

interface Props {
    entry: WaitingEntry;
    words: EntryWords;
    isUnsaved: boolean;
}

export function EntryDetails({ entry, words, isUnsaved }: Props): ReactElement {
    const { name, note, event, details, time, points, letter, badges } = words;
    const tone = isUnsaved ? 'secondary' : 'text';
    // Without a name, the event leads and the rest moves up.
    const [first, second, third] = [name, event, groupName(entry)].filter(Boolean);

    return (
        <View style={styles.details}>
            <View style={styles.line}>
                <AppText
                    tone={tone}
                    bold
                    clipped={name !== ''}
                    fitted={!name}
                    testID={name ? 'entry-name' : undefined}
                    style={styles.words}>
                    {first}
                </AppText>
                <AppText tone={tone} bold fitted testID="entry-time">
                    {time}
                </AppText>
            </View>
            <View style={styles.line}>
                <AppText variant="label" tone={tone} fitted style={styles.words}>
                    {second}
                </AppText>
                <AppText variant="label" tone={tone} bold fitted testID="entry-points">
                    {points}
                </AppText>
            </View>
            <View style={[styles.line, styles.wraps]}>
                <AppText variant="caption" tone="secondary" capped style={styles.words}>
                    {dotted(third, details)}
                </AppText>
                {isUnsaved && <Badge text="Not saved yet" isWarning testID="entry-unsaved" />}
                {Object.entries(badges).map(([id, text]) => text && <Badge key={id} text={text} testID={id} />)}
                {letter !== '' && (
                    <AppText variant="caption" tone={tone} bold fitted testID="entry-letter">
                        {letter}
                    </AppText>
                )}
                {note !== '' && (
                    <AppText variant="caption" tone="secondary" clipped testID="entry-note" style={styles.note}>
                        {note}
                    </AppText>
                )}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    details: { flex: 1, minWidth: 0, gap: 1 },
    line: { flexDirection: 'row', alignItems: 'center', columnGap: space.sm },
    wraps: { flexWrap: 'wrap' },
    words: { flexGrow: 1, flexShrink: 1 },
    note: { flexBasis: '100%', fontStyle: 'italic' }
});
