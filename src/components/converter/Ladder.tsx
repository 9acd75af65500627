import isEqual from 'fast-deep-equal';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useAppSelector } from '../../store/hooks';
import { selectGrade } from '../../store/selection/selectors';
import { selectSeparator } from '../../store/settings';
import type { RootState } from '../../store/store';
import { space, themedStyles } from '../../theme';
import { timeOrDash } from '../../wording/names';
import { AppText } from '../shared/AppText';

const POINTER = 7;
const TRACK = 4;

/** How far along the track the swim is, as a percentage. Each mark stands in the middle of its share. */
function selectReach(state: RootState): number | null {
    const { place, ladder } = selectGrade(state);
    return place === null ? null : Math.min(99, Math.max(1, (100 * (place + 0.5)) / ladder.length));
}

function Reach(): ReactElement | null {
    const styles = useStyles();
    const reach = useAppSelector(selectReach);
    if (reach === null) return null;
    return (
        <View style={[styles.reach, { width: `${reach}%` }]}>
            <View style={styles.pointer} />
        </View>
    );
}

/** The marks of the race with what each needs, and the swim's place among them. */
export function Ladder(): ReactElement {
    const styles = useStyles();
    const marks = useAppSelector((state) => selectGrade(state).ladder, isEqual);
    const separator = useAppSelector(selectSeparator);
    return (
        <View style={styles.ladder}>
            <View style={styles.track} />
            <View role="list" aria-label="Marks" style={styles.rungs}>
                {marks.map(({ name, hundredths }, rung) => (
                    <View key={rung} role="listitem" accessible style={styles.rung}>
                        <View style={styles.notch} />
                        <AppText variant="label" tone="onFill" bold fitted>
                            {name}
                        </AppText>
                        <AppText variant="caption" tone="onFill" fitted>
                            {timeOrDash(hundredths, separator)}
                        </AppText>
                    </View>
                ))}
            </View>
            <Reach />
        </View>
    );
}

const useStyles = themedStyles((colors) => ({
    ladder: { marginTop: space.md },
    track: {
        position: 'absolute',
        width: '100%',
        height: TRACK,
        borderRadius: TRACK,
        backgroundColor: colors.onFillFaint
    },
    rungs: { flexDirection: 'row' },
    rung: { flex: 1, alignItems: 'center' },
    notch: { width: 2, height: TRACK + space.xs, marginBottom: space.xs, backgroundColor: colors.onFillMuted },
    reach: { position: 'absolute', height: TRACK, borderRadius: TRACK, backgroundColor: colors.onFill },
    // A triangle over the track, as on a gauge.
    pointer: {
        position: 'absolute',
        bottom: TRACK + 1,
        right: -POINTER,
        borderWidth: POINTER,
        borderTopWidth: POINTER + 3,
        borderBottomWidth: 0,
        borderColor: 'transparent',
        borderTopColor: colors.onFill
    }
}));
