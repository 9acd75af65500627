import { after, GIRL, SWAP } from '../../../test/steps';
import { formatTime, inPool } from '../../scoring';
import { cellOf, selectGridColumns, selectOwnColumn } from '../compare/columns';
import { openCell } from '../compare/openCell';
import { settingsChanged } from '../settings';
import { chooseSwimmer } from '../swimmers/chosen';

import { selectLevel } from './selectors';
import {
    categoryChosen,
    columnToggled,
    compareChanged,
    defaultsApplied,
    fieldLocked,
    inputSettled,
    placeChanged,
    raceChosen,
    sourceChosen
} from './slice';
import { changeSettings, openEquivalent } from './thunks';

jest.useFakeTimers();

const [USA, WA] = [sourceChosen('USA'), sourceChosen('WA')];
const YARDS = raceChosen({ pool: 'SCY' });
const LOCK_POINTS = fieldLocked('points');
const GIRL_OF_10 = chooseSwimmer('A.B.', { name: 'A.B.', gender: 'F', ageKey: '10' });

const WAYS = {
    'the toggle': sourceChosen,
    Compare: (source) => [placeChanged({ tab: 'compare' }), compareChanged({ pool: 'SCY' }), sourceChosen(source)],
    Settings: (defaultSource) => [
        settingsChanged({ defaultSource: defaultSource === 'WA' ? 'USA' : 'WA' }),
        inputSettled(),
        changeSettings({ defaultSource })
    ]
};

describe.each(Object.entries(WAYS))('by %s', (_, goTo) => {
    test('the time is kept', () => {
        expect(after(SWAP, '800', goTo('USA'))).toMatchObject({
            anchor: 'time',
            fields: ['49.98', '873'],
            notice: undefined
        });
    });

    test('points that have no time keep their level, with a notice', () => {
        expect(after(SWAP, '800', YARDS, goTo('USA'))).toMatchObject({
            anchor: 'points',
            fields: ['43.18', '873'],
            notice: 'Switched to USA Swimming: 873 here is the level of 800 WA points'
        });
    });

    test('a chosen child has her age, from Open and in her gender alone', () => {
        expect(after(GIRL_OF_10, '11500', goTo('USA')).fields).toEqual(['1:15.00', '653']);
        expect(after(GIRL_OF_10, raceChosen({ gender: 'M' }), goTo('USA')).race.ageKey).toBe('open');
        expect(after(GIRL_OF_10, categoryChosen('Masters'), goTo('USA')).race.ageKey).toBe('40-44');
    });

    test('a yards time stays in yards, and switching straight back restores Youth', () => {
        expect(after(GIRL, '10500', goTo('WA')).race).toMatchObject({ ageKey: 'open', pool: 'SCY' });
        for (const away of [goTo('WA'), WA])
            expect(after(GIRL, '10500', away, goTo('USA')).fields).toEqual(['1:05.00', '479']);
    });
});

test('with a child chosen, the Youth chip is one more way', () => {
    expect(after(GIRL_OF_10, '11500', LOCK_POINTS, categoryChosen('Youth')).fields).toEqual(['1:15.00', '653']);
});

test('Compare keeps the pool on view', () => {
    const { state, race } = after(SWAP, '800', WAYS.Compare('USA'));
    const { hundredths } = cellOf(selectLevel(state), selectOwnColumn(state), { stroke: 'FR', distance: 100 });
    expect([race.pool, formatTime(hundredths)]).toEqual(['LCM', '43.18']);
});

test.each([
    ['the swim behind them, in its own event', ['5500', LOCK_POINTS], raceChosen({ stroke: 'BK' })],
    ['the swim behind them, at its own age', ['5500', LOCK_POINTS], raceChosen({ ageKey: '60-64' })],
    ['their time in SCM, in the 100 IM', [raceChosen({ pool: 'SCM', stroke: 'IM' }), SWAP, '600'], []],
    ['their time at a chosen child’s age', [chooseSwimmer('A', { gender: 'F', ageKey: '12' }), SWAP, '330'], []]
])('the level of points in yards is that of %s', (_, level, move) => {
    const inMetres = after(level, USA);
    expect(after(level, move, YARDS, USA).fields[1]).toBe(inMetres.fields[1]);
    expect(after(level, YARDS, USA).fields).toEqual(
        after(level, USA, openEquivalent(inPool(inMetres.race, 'SCY'))).fields
    );
    expect(inMetres.fields[1]).not.toBe(after(level).fields[1]);
});

test('points with no time in any pool stay as they are', () => {
    expect(after(raceChosen({ distance: 1500 }), SWAP, '1', USA)).toMatchObject({ text: '1', notice: undefined });
});

test('a Youth cell under World Aquatics loads the time that it shows', () => {
    const steps = [GIRL_OF_10, '11500', columnToggled({ gender: 'F', ageKey: '10' })];
    const [column] = selectGridColumns(after(steps).state);
    expect(after(steps, openCell(column, { stroke: 'FR', distance: 100 })).fields).toEqual(['1:34.46', '327']);
});

test('a reset gives exactly the defaults, whoever is chosen', () => {
    const defaults = { ...after().state.settings, defaultSource: 'USA', defaultGender: 'F' };
    expect(after(GIRL_OF_10, '11500', defaultsApplied({ defaults })).fields).toEqual(['1:15.00', '356']);
});
