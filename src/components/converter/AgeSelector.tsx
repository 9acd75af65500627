import { type ReactElement, useCallback } from 'react';
import { View } from 'react-native';

import { type AgeKey, AGES_OF, categoryOf } from '../../scoring';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { raceChosen } from '../../store/selectionSlice';
import { MIN_TARGET, radius, themedStyles } from '../../theme';
import { spokenAge } from '../../wording/names';
import { AppText } from '../shared/AppText';
import { RevealingScroller } from '../shared/RevealingScroller';
import { Segmented } from '../shared/Segmented';

const CHIP_WIDTH = { Youth: 48, Masters: 74 };

export function AgeSelector(): ReactElement {
    const styles = useStyles();
    const dispatch = useAppDispatch();
    const ageKey = useAppSelector((state) => state.selection.race.ageKey);
    const choose = useCallback((age: AgeKey) => dispatch(raceChosen({ ageKey: age })), [dispatch]);

    const category = categoryOf(ageKey);
    // The row keeps its place, so that no control moves under the thumb.
    if (category === 'Open') {
        return (
            <View style={styles.noAges}>
                <AppText variant="caption" tone="secondary" fitted>
                    One table for all ages
                </AppText>
            </View>
        );
    }

    const ages = AGES_OF[category];
    const width = CHIP_WIDTH[category];
    return (
        <RevealingScroller key={category} start={ages.indexOf(ageKey) * width} size={width} style={styles.scroller}>
            <Segmented
                label="Age"
                idPrefix="age"
                options={ages.map((value) => ({ value, title: value, spoken: spokenAge(value) }))}
                value={ageKey}
                onChange={choose}
                style={styles.track}
                segmentStyle={styles[category]}
            />
        </RevealingScroller>
    );
}

const useStyles = themedStyles((colors) => ({
    noAges: {
        height: MIN_TARGET,
        alignItems: 'center',
        justifyContent: 'center',
        borderWidth: 1,
        borderColor: colors.control,
        borderRadius: radius.control
    },
    scroller: { borderRadius: radius.control, backgroundColor: colors.control },
    track: { flexGrow: 1 },
    Youth: { flexBasis: 'auto', width: CHIP_WIDTH.Youth },
    Masters: { flexBasis: 'auto', width: CHIP_WIDTH.Masters }
}));
