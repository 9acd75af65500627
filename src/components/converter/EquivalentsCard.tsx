import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { baseTimeOf, groupKey, isSwumIn, type Race } from '../../scoring';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import {
    selectEqualTime,
    selectOtherAges,
    selectOtherPools,
    selectPoolsAndNextAge
} from '../../store/selection/otherRaces';
import { selectConversion, selectLevelPoints, selectRace, selectTakesOnlyTime } from '../../store/selection/selectors';
import { openEquivalent } from '../../store/selection/thunks';
import { selectSeparator } from '../../store/settings';
import type { RootState } from '../../store/store';
import { MIN_TARGET, space } from '../../theme';
import { CARD_PLACES } from '../../wording/converter';
import { counted, dotted, eventName, groupName, listed, timeOrDash } from '../../wording/names';
import { caveatOf } from '../../wording/provenance';
import { AppText } from '../shared/AppText';
import { Card } from '../shared/Card';
import { StoreText } from '../shared/StoreText';
import { Tap } from '../shared/Tap';

import type { CardKind } from './layout';

interface Props {
    kind: CardKind;
    isLarge: boolean;
}

const RACES = { pools: selectOtherPools, slim: selectOtherPools, ages: selectOtherAges, both: selectPoolsAndNextAge };

/** Names what sets a race apart from the swimmer's own. A slim card leaves a caveat to the tile above it. */
function nameOf(race: Race, own: Race, { kind, isLarge }: Props): string {
    const base = baseTimeOf(race);
    const lack = isSwumIn(race.pool, race) ? 'no table' : 'not swum';
    const event = (isLarge || race.distance !== own.distance) && eventName(race);
    const name = race.pool === own.pool ? groupName(race) : dotted(event, race.pool);
    return dotted(
        name,
        race.source !== own.source && race.source,
        base ? kind !== 'slim' && caveatOf(base)?.word : lack
    );
}

function EqualTime({ race, id, isLarge }: { race: Race; id: string; isLarge: boolean }): ReactElement {
    const time = useAppSelector((state) => timeOrDash(selectEqualTime(state, race).hundredths, selectSeparator(state)));
    const letter = useAppSelector((state) => selectEqualTime(state, race).letter);
    return (
        <View style={styles.time}>
            <AppText bold fitted testID={`equivalent-${id}`} style={[styles.shrinks, isLarge && styles.large]}>
                {time}
            </AppText>
            {letter && (
                <AppText variant={isLarge ? 'caption' : 'note'} tone="secondary" fitted testID={`letter-${id}`}>
                    {letter}
                </AppText>
            )}
        </View>
    );
}

/** The Converter's level in other pools or at other ages. A key redraws only the figures, and a tap loads one. */
export function EquivalentsCard(props: Props): ReactElement {
    const { kind, isLarge } = props;
    const dispatch = useAppDispatch();
    const races = useAppSelector(RACES[kind]);
    const own = useAppSelector(selectRace);
    const isEmpty = useAppSelector((state) => selectConversion(state).reading === 'empty');
    const isFixed = useAppSelector(selectTakesOnlyTime);
    const isSlim = kind === 'slim';

    function selectTitle(state: RootState): string {
        if (kind === 'slim') return 'Equal times';
        const points = selectLevelPoints(state);
        return `${points === null ? 'Same points' : counted(points, 'point')} ${CARD_PLACES[kind]}`;
    }

    return (
        <Card style={isSlim ? styles.slimCard : isLarge ? styles.largeCard : styles.card}>
            <StoreText select={selectTitle} variant="caption" tone="secondary" bold fitted />
            <View style={isSlim && styles.item}>
                {/* Unseen until there is something typed, but in place, so that the card keeps its height. */}
                <View role="list" aria-hidden={isEmpty} style={[styles.items, isEmpty && styles.unseen]}>
                    {races.map((race, index) => (
                        <View key={index} role="listitem" style={styles.item}>
                            <Tap
                                disabled={isEmpty || isFixed}
                                onPress={() => dispatch(openEquivalent(race))}
                                style={[styles.figure, isSlim && styles.slimFigure]}>
                                <EqualTime
                                    race={race}
                                    id={race.pool === own.pool ? groupKey(race) : race.pool}
                                    isLarge={isLarge}
                                />
                                <AppText variant="caption" tone="secondary" capped>
                                    {nameOf(race, own, props)}
                                </AppText>
                            </Tap>
                        </View>
                    ))}
                </View>
                {isEmpty && (
                    <View style={styles.promise}>
                        <AppText variant={isLarge ? 'body' : 'caption'} tone="secondary" capped>
                            {`${isSlim ? '' : 'Equal times '}for ${listed(races.map((race) => (race.pool === own.pool ? groupName(race) : race.pool)))} show here.`}
                        </AppText>
                    </View>
                )}
            </View>
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { paddingHorizontal: space.md, paddingTop: space.sm, paddingBottom: space.xs },
    largeCard: { paddingHorizontal: space.xl, paddingVertical: space.md, gap: space.xs },
    slimCard: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingLeft: space.md },
    items: { flexDirection: 'row', gap: space.xs },
    unseen: { opacity: 0 },
    item: { flex: 1 },
    figure: { flexGrow: 1, minHeight: MIN_TARGET, paddingTop: 3 },
    slimFigure: { paddingTop: 6, paddingBottom: 6 },
    time: { flexDirection: 'row', alignItems: 'baseline', gap: space.xs },
    shrinks: { flexShrink: 1 },
    large: { fontSize: 26, fontWeight: '700' },
    promise: { position: 'absolute', inset: 0, justifyContent: 'center' }
});
