import { memo, type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { type Category, categoryOf, DISTANCES, type Gender, isSwumIn, type Pool, type Stroke } from '../../scoring';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectRace } from '../../store/selection/selectors';
import { categoryChosen, raceChosen } from '../../store/selection/slice';
import { spokenDistance } from '../../wording/names';
import { GenderAndPool } from '../shared/GenderAndPool';
import { CATEGORY_OPTIONS, STROKE_OPTIONS } from '../shared/options';
import { Segmented } from '../shared/Segmented';

import { AgePicker } from './AgePicker';
import { SourcePicker } from './SourcePicker';

export const RacePickers = memo(function RacePickers({ gap }: { gap: number }): ReactElement {
    const dispatch = useAppDispatch();
    const { ageKey, gender, pool, stroke, distance } = useAppSelector(selectRace);

    const choose = useMemo(
        () => ({
            category: (value: Category) => dispatch(categoryChosen(value)),
            gender: (value: Gender) => dispatch(raceChosen({ gender: value })),
            pool: (value: Pool) => dispatch(raceChosen({ pool: value })),
            stroke: (value: Stroke) => dispatch(raceChosen({ stroke: value })),
            distance: (value: number) => dispatch(raceChosen({ distance: value }))
        }),
        [dispatch]
    );
    const distances = useMemo(
        () =>
            DISTANCES.map((value: number) => ({
                value,
                title: String(value),
                spoken: spokenDistance(value, pool),
                disabled: !isSwumIn(pool, { stroke, distance: value })
            })),
        [pool, stroke]
    );

    return (
        <View style={[styles.pickers, { gap }]}>
            <SourcePicker />
            <Segmented
                label="Category"
                idPrefix="category"
                options={CATEGORY_OPTIONS}
                value={categoryOf(ageKey)}
                onChange={choose.category}
            />
            <AgePicker />
            <GenderAndPool gender={gender} pool={pool} onGender={choose.gender} onPool={choose.pool} />
            <Segmented
                label="Stroke"
                idPrefix="stroke"
                options={STROKE_OPTIONS}
                value={stroke}
                onChange={choose.stroke}
            />
            <Segmented
                label="Distance"
                idPrefix="distance"
                options={distances}
                value={distance}
                onChange={choose.distance}
                style={styles.distances}
                segmentStyle={styles.distance}
            />
        </View>
    );
});

const styles = StyleSheet.create({
    pickers: { flexGrow: 1, justifyContent: 'space-between' },
    distances: { flexWrap: 'wrap' },
    distance: { flexBasis: '19%' }
});
