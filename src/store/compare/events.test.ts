import { after, GIRL, SWAP } from '../../../test/steps';
import { describeCell } from '../../components/compare/events/describe';
import { AGES, eventsOf } from '../../scoring';
import { signOfAge } from '../../wording/provenance';
import { selectConversion, selectLevel } from '../selection/selectors';
import { columnToggled, compareChanged, raceChosen } from '../selection/slice';
import { goTypeATime } from '../selection/thunks';

import { cellOf, equalCell, selectGridColumns, selectOwnColumn } from './columns';
import { selectCurve } from './curve';
import { selectObstacle } from './obstacle';
import { openCell } from './openCell';

jest.useFakeTimers();

const SAME_TIME = compareChanged({ curve: 'time' });
const columns = (...groups) => groups.map((group) => columnToggled({ gender: group[0], ageKey: group.slice(2) }));
const keysOf = ({ state }) => selectGridColumns(state).map(({ key }) => key);

describe('Events', () => {
    test('has the ages in order, the swimmer’s own left out, and the constant columns last', () => {
        const chosen = columns('F 45-49', 'F 13', 'F 12', 'M 10');
        expect(keysOf(after(GIRL, '10500', chosen))).toEqual(['M-10', 'F-13', 'F-45-49', 'sameTime', 'itsPoints']);
        expect(keysOf(after(GIRL, SWAP, '500', chosen))).toEqual(['M-10', 'F-13', 'F-45-49', 'samePoints']);
    });

    test.each([
        ['value', '11500'],
        ['race', raceChosen({ stroke: 'BK' })]
    ])('returns to the swimmer’s pool and gender when the %s changes', (_, step) => {
        const viewed = [GIRL, '10500', compareChanged({ pool: 'LCM', gender: 'M' }), SWAP, SWAP];
        expect(after(viewed).compare).toMatchObject({ pool: 'LCM', gender: 'M' });
        expect(after(viewed, step).compare).toMatchObject({ pool: 'SCY', gender: 'F' });
    });

    test.each(['10500', '3000'])('with %s typed, every figure loads the very time that it shows', (keys) => {
        const steps = [GIRL, keys, columns('F 13', 'M 10')];
        const { state } = after(steps);
        const cells = [selectOwnColumn(state), ...selectGridColumns(state)].flatMap((column) =>
            eventsOf('SCY').map((event) => ({ column, event, ...cellOf(selectLevel(state), column, event) }))
        );
        const shown = cells.filter(({ hundredths }) => hundredths !== null);
        expect(shown.length).toBeGreaterThan(40);
        for (const { column, event, race, hundredths } of shown) {
            const loaded = after(steps, openCell(column, event));
            expect([loaded.race, selectConversion(loaded.state).hundredths]).toEqual([race, hundredths]);
        }
    });

    test('a dash says why it is one, and loads nothing', () => {
        const { race, fields, notice } = after(
            GIRL,
            '10500',
            columns('M 10'),
            openCell(selectGridColumns(after(GIRL, columns('M 10')).state)[0], { stroke: 'FR', distance: 1000 })
        );
        expect([race.ageKey, fields, notice]).toEqual(['12', ['1:05.00', '479'], '1000 Free is not scored for M 10.']);
    });

    test('Same time gives what the swim would score, in the pool where it was swum', () => {
        const at13 = (...steps) => selectCurve(after(GIRL, '10500', SAME_TIME, steps).state)[AGES.indexOf('13')].points;
        expect([at13(), at13(compareChanged({ pool: 'LCM' }))]).toEqual([436, 436]);
    });

    test('a child’s age also has the letter that the same time earns there', () => {
        const letters = selectCurve(after(GIRL, '10350', SAME_TIME).state).map(({ letter }) => letter);
        expect(['12', '13', 'open'].map((ageKey) => letters[AGES.indexOf(ageKey)])).toEqual(['A', 'BB', null]);
    });

    test('a time with no table is said to have no equal times, and is offered the other source', () => {
        const steps = [raceChosen({ ageKey: '60-64', pool: 'SCY' }), '10500', compareChanged({ pool: 'SCM' })];
        expect(selectObstacle(after(steps).state)).toEqual({
            text: 'World Aquatics has no yards table, so 1:05.00 in SCY has no equal times.',
            offer: 'USA',
            needsTime: false
        });
    });

    test('"Enter a time" puts the focus on the time', () => {
        expect(after(SWAP, goTypeATime()).focus).toBe('time');
    });
});

test('† stands on the age and * on the 100 IM, and USA Open has no sign', () => {
    const changes = [{ ageKey: '8' }, { ageKey: 'open' }, { ageKey: 'open', gender: 'M', stroke: 'IM' }];
    const signs = changes
        .map((change) => ({ ...after(GIRL).race, ...change }))
        .map((race) => [signOfAge(race), describeCell(equalCell({ points: 500 }, race), '.').sign]);
    expect(signs).toEqual([
        ['†', ''],
        ['', ''],
        ['', '*']
    ]);
});
