import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { categoryOf, DISTANCES, isSwumIn, type Race } from '../../scoring';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectRace } from '../../store/selection/selectors';
import { categoryChosen, raceChosen } from '../../store/selection/slice';
import { spokenDistance } from '../../wording/names';
import { GenderAndPool } from '../shared/GenderAndPool';
import { CATEGORY_OPTIONS, STROKE_OPTIONS } from '../shared/options';
import { Segmented } from '../shared/Segmented';

import { AgePicker } from './AgePicker';
import { SourcePicker } from './SourcePicker';

export function RacePickers({ gap }: { gap: number }): ReactElement {
    const dispatch = useAppDispatch();
    const { ageKey, gender, pool, stroke, distance } = useAppSelector(selectRace);

    const choose = (change: Partial<Race>): void => void dispatch(raceChosen(change));
    const distances = DISTANCES.map((value: number) => ({
        value,
        title: String(value),
        spoken: spokenDistance(value, pool),
        disabled: !isSwumIn(pool, { stroke, distance: value })
    }));

    return (
        <View style={[styles.pickers, { gap }]}>
            <SourcePicker />
            <Segmented
                label="Category"
                idPrefix="category"
                options={CATEGORY_OPTIONS}
                value={categoryOf(ageKey)}
                onChange={(value) => dispatch(categoryChosen(value))}
            />
            <AgePicker />
            <GenderAndPool gender={gender} pool={pool} onChange={choose} />
            <Segmented
                label="Stroke"
                idPrefix="stroke"
                options={STROKE_OPTIONS}
                value={stroke}
                onChange={(value) => choose({ stroke: value })}
            />
            <Segmented
                label="Distance"
                idPrefix="distance"
                options={distances}
                value={distance}
                onChange={(value) => choose({ distance: value })}
                style={styles.distances}
                segmentStyle={styles.distance}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    pickers: { flexGrow: 1, justifyContent: 'space-between' },
    distances: { flexWrap: 'wrap' },
    distance: { flexBasis: '19%' }
});
