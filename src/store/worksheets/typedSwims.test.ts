import * as fc from 'fast-check';

import { launch, settle } from '../../../test/launch';
import { run, SWAP } from '../../../test/steps';
import { CATEGORIES, formatTime, POOLS, SOURCES } from '../../scoring';
import {
    categoryChosen,
    correctionEnded,
    defaultsApplied,
    entryOpened,
    fieldLocked,
    inputSettled,
    raceChosen,
    sourceChosen,
    swimmerChosen,
    swimRecalled
} from '../selection/slice';
import { FIELDS } from '../selection/state';
import { changeSettings, openEquivalent } from '../selection/thunks';
import { chooseSwimmer } from '../swimmers/chosen';
import { selectSaveQuestion } from '../swimmers/questions';

import { beginCorrection, replaceSwim } from './correcting';
import { saveSwim, saveSwimIn } from './saving';
import { selectActiveId, selectEntries } from './selectors';

// No figure is asserted, and the real tables leave few races without one.
jest.unmock('../../scoring/tables.json');
jest.useFakeTimers();

const entriesOf = (state) => selectEntries(state, selectActiveId(state));
const CHANGES = [
    ...POOLS.map((pool) => ({ pool })),
    { stroke: 'BK' },
    { stroke: 'FR' },
    { gender: 'F' },
    { gender: 'M' }
];

/** Each takes what is on screen, and gives the steps of one act. */
const TAPS = [
    ...[
        SWAP,
        swimRecalled(),
        correctionEnded(),
        ...FIELDS.map((field) => fieldLocked(field)),
        ...CHANGES.map((change) => raceChosen(change)),
        ...CATEGORIES.map((category) => categoryChosen(category)),
        ...SOURCES.map((source) => sourceChosen(source))
    ].map((step) => () => step),
    ...[...CHANGES, { source: 'USA', ageKey: '13' }].map(
        (change) =>
            ({ race }) =>
                openEquivalent({ ...race, ...change })
    ),
    ...[
        ...SOURCES.map((defaultSource) => changeSettings({ defaultSource })),
        (dispatch, getState) => dispatch(defaultsApplied({ defaults: getState().settings })),
        chooseSwimmer('A', { gender: 'F', ageKey: '10' }),
        chooseSwimmer('B'),
        swimmerChosen(null)
    ].map(
        (step) =>
            ({ correction }) =>
                correction ? [] : step
    )
];

const onLastEntry =
    (act) =>
    ({ state, correction }) =>
        correction
            ? []
            : entriesOf(state)
                  .slice(-1)
                  .map((entry) => act(entry));

const save =
    (prefersHerAge) =>
    ({ state, correction }) => {
        const atHerAge = prefersHerAge && selectSaveQuestion(state)?.atHerAge;
        return correction ? replaceSwim() : atHerAge ? saveSwimIn(atHerAge) : saveSwim();
    };

test('through any acts on the Converter, every stored swim that is not a target has a time that was typed', async () => {
    const act = fc.oneof(
        { weight: 5, arbitrary: fc.constantFrom(...TAPS) },
        { weight: 2, arbitrary: fc.integer({ min: 5000, max: 9000 }) },
        { weight: 3, arbitrary: fc.constantFrom(save(false), save(true)) },
        { weight: 2, arbitrary: fc.constantFrom(...[beginCorrection, beginCorrection, entryOpened].map(onLastEntry)) }
    );
    const seen = { swims: 0, targets: 0, corrections: 0 };
    await fc.assert(
        fc.asyncProperty(fc.array(act, { minLength: 30, maxLength: 50 }), async (acts) => {
            const app = await launch();
            const typed = [];
            for (const each of acts) {
                const shown = run(app.store);
                if (typeof each === 'function') run(app.store, each(shown));
                else if (shown.focus === 'points') run(app.store, inputSettled(), String(each).slice(0, 3));
                else run(app.store, inputSettled(), formatTime(each), () => typed.push(each));
                await settle();
                const untyped = entriesOf(app.getState()).filter(
                    (entry) => !entry.isTarget && !typed.includes(entry.timeHundredths)
                );
                expect(untyped).toEqual([]);
            }
            const stored = entriesOf((await app.relaunch()).getState());
            expect(stored).toEqual(entriesOf(app.getState()));
            for (const { isTarget } of stored) seen[isTarget ? 'targets' : 'swims'] += 1;
            seen.corrections += app.notices.filter((text) => text.startsWith('Replaced')).length;
        }),
        { numRuns: 120 }
    );
    expect(Math.min(...Object.values(seen))).toBeGreaterThan(50);
});
