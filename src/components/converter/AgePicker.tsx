import type { ReactElement } from 'react';
import { View } from 'react-native';

import { type AgeKey, AGES_OF, categoryOf } from '../../scoring';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { raceChosen } from '../../store/selection/slice';
import { MIN_TARGET, radius, themedStyles } from '../../theme';
import { NO_AGES } from '../../wording/converter';
import { spokenAge } from '../../wording/names';
import { AppText } from '../shared/AppText';
import { ScrollRow } from '../shared/ScrollRow';
import { Segmented } from '../shared/Segmented';
import { snapping } from '../shared/snapping';

const LEAST_CHIP_WIDTH = { Youth: MIN_TARGET, Masters: 66 };

export function AgePicker(): ReactElement {
    const styles = useStyles();
    const dispatch = useAppDispatch();
    const ageKey = useAppSelector((state) => state.selection.race.ageKey);
    const choose = (age: AgeKey): void => void dispatch(raceChosen({ ageKey: age }));

    const category = categoryOf(ageKey);
    // The row keeps its place, so that no control moves under the thumb.
    if (category === 'Open') {
        return (
            <View style={styles.noAges}>
                <AppText variant="caption" tone="secondary" fitted>
                    {NO_AGES}
                </AppText>
            </View>
        );
    }
    const ages = AGES_OF[category];
    return (
        <ScrollRow
            label="ages"
            count={ages.length}
            leastItemWidth={LEAST_CHIP_WIDTH[category]}
            current={ages.indexOf(ageKey)}
            style={styles.track}>
            {({ itemWidth }) => (
                <Segmented
                    label="Age"
                    idPrefix="age"
                    options={ages.map((value) => ({ value, title: value, spoken: spokenAge(value) }))}
                    value={ageKey}
                    onChange={choose}
                    style={{ width: ages.length * itemWidth }}
                    segmentStyle={snapping.item}
                />
            )}
        </ScrollRow>
    );
}

const useStyles = themedStyles((colors) => ({
    track: { borderRadius: radius.control, backgroundColor: colors.control },
    noAges: {
        height: MIN_TARGET,
        alignItems: 'center',
        justifyContent: 'center',
        borderWidth: 1,
        borderColor: colors.control,
        borderRadius: radius.control
    }
}));
