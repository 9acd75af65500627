import { launch } from '../../../test/launch';
import { storedMeets, yards } from '../../../test/meets';
import { MemoryStorage } from '../../../test/MemoryStorage';
import { GIRL, run, SWAP } from '../../../test/steps';
import { storedWorksheets, worksheetIdOf } from '../../../test/storedWorksheets';
import { groupName } from '../../wording/names';
import { SAVE_FAILED } from '../../wording/storage';
import { NOT_REPLACED } from '../../wording/worksheets';
import { selectNotice } from '../notices';
import { selectBackToSwim } from '../selection/captions';
import {
    categoryChosen,
    correctionEnded,
    fieldFocused,
    fieldLocked,
    placeChanged,
    raceChosen,
    sourceChosen,
    textReplaced
} from '../selection/slice';
import { openEquivalent } from '../selection/thunks';
import { chooseSwimmer } from '../swimmers/chosen';

import { beginCorrection, deleteSwim, replaceSwim } from './correcting';
import { deletionAsked } from './requests';
import { selectEntries, selectSavedSwim, selectTotals } from './selectors';

jest.useFakeTimers();

const OTHER = worksheetIdOf(1);
const entriesOf = (app) => selectEntries(app.getState(), OTHER);
const [USA, WA] = [sourceChosen('USA'), sourceChosen('WA')];
const WA_OPEN = { source: 'WA', category: 'Open', pool: 'LCM' };

/** Corrects the first of the entries, while a girl of 12 is chosen. */
async function correct(entries, ...steps) {
    const app = await launch(new MemoryStorage(storedMeets([], entries)));
    run(app.store, chooseSwimmer('G', { gender: 'F', ageKey: '12' }), beginCorrection(entriesOf(app)[0]), steps);
    await app.act(replaceSwim());
    return { ...entriesOf(app)[0], toast: app.notices.at(-1) };
}

describe('a correction', () => {
    /** On the middle swim of a worksheet that is not the active one, with something else on the Converter. */
    async function begin() {
        const app = await launch(new MemoryStorage(storedWorksheets([0, 3], { note: 'A', selected: true })));
        const { state } = run(app.store, GIRL, '10500', placeChanged({ tab: 'worksheet', openWorksheetId: OTHER }));
        const entries = entriesOf(app);
        await app.act(beginCorrection(entries[1]));
        return { app, entries, before: state.selection };
    }

    test('changes the race, time and points alone, gives the Converter back, and can be undone', async () => {
        const { app, entries, before } = await begin();
        run(app.store, raceChosen({ stroke: 'BK' }), '6000');
        await app.act(replaceSwim());
        expect(entriesOf(await app.relaunch())).toEqual(
            entries.with(1, { ...entries[1], stroke: 'BK', timeHundredths: 6000, points: 636 })
        );
        expect([app.getState().selection, selectTotals(app.getState(), OTHER).ticked.points]).toEqual([
            before,
            2 * 799 + 636
        ]);
        expect(app.notices.at(-1)).toBe('Replaced 50.00 · 100 Free · LCM · M Open with 1:00.00 · 100 Back');
        await app.act(selectNotice(app.getState()).undo);
        expect(entriesOf(await app.relaunch())).toEqual(entries);
    });

    test('is cancelled by Cancel or a restart', async () => {
        const { app, entries, before } = await begin();
        await app.act(textReplaced('6000'));
        expect(run((await app.relaunch()).store)).toMatchObject({
            text: '10500',
            place: before.place,
            correction: null
        });
        await app.act(correctionEnded());
        expect([app.getState().selection, entriesOf(app)]).toEqual([before, entries]);
    });

    test('loses its Undo once the next swim is begun', async () => {
        const { app } = await begin();
        await app.act(replaceSwim());
        expect([run(app.store).notice, run(app.store, '5').notice]).toEqual([
            expect.stringMatching(/^Replaced/),
            undefined
        ]);
    });

    const hers = yards('A F 12 FR 100', 6700);

    test.each([
        ['a figure under the tiles', openEquivalent({ ...hers, ageKey: '13' })],
        ['the lock', [fieldLocked('points'), raceChosen({ ageKey: '13' })]],
        ['the swap key', [SWAP, '10700']],
        ['the Points field', [fieldFocused('points'), '10700']]
    ])('of a swim keeps the typed time after a tap on %s', async (_, steps) => {
        expect(await correct([hers], steps)).toMatchObject({ timeHundredths: 6700, isTarget: false });
    });

    test.each([
        [['10000'], 6000],
        [[SWAP, '600'], 6031]
    ])('of a target leaves a target: %#', async (steps, timeHundredths) => {
        expect(await correct([{ ...hers, isTarget: true }], steps)).toMatchObject({ timeHundredths, isTarget: true });
    });

    test('takes no age from the chosen swimmer', async () => {
        const man = await correct([yards('B M open FR 100', 5800, WA_OPEN)], USA);
        const woman = await correct([yards('- F open FR 100', 6800, WA_OPEN)], USA);
        expect([groupName(man), man.points, groupName(woman)]).toEqual(['M Open', 559, 'F Open']);
    });

    test('under USA has the Youth age last shown, or else that of the child named', async () => {
        const entries = [yards('A F open FR 100', 7500, WA_OPEN), yards('A F 13 FR 100', 6500)];
        expect((await correct(entries, USA)).ageKey).toBe('13');
        expect((await correct(entries, categoryChosen('Youth'))).ageKey).toBe('13');
        expect((await correct(entries, raceChosen({ ageKey: '10' }), WA, '11400', USA)).ageKey).toBe('10');
        expect((await correct([hers, entries[1]], WA, '10600', USA)).ageKey).toBe('12');
    });

    test('tells the swim as it was and as it is, with the hint if that is off the scale', async () => {
        expect((await correct([hers], raceChosen({ ageKey: '13' }), '3000')).toast).toBe(
            'Replaced 1:07.00 · 100 Free · SCY · F 12 with 30.00 · F 13. Over 1500: check the time and event'
        );
    });

    test('goes on while there is no result, and says so if its swim has gone', async () => {
        const { app, entries } = await begin();
        expect(run(app.store, '1:75', replaceSwim()).correction).not.toBeNull();
        await app.act(deletionAsked(OTHER));
        expect(run(app.store, textReplaced('5100'), replaceSwim())).toMatchObject({
            correction: null,
            notice: NOT_REPLACED
        });
        expect(run(app.store, beginCorrection(entries[0]), replaceSwim()).correction).toBeNull();
    });

    test('of the swim behind "Back to" leaves the right time there', async () => {
        const app = await launch();
        await app.save('5000');
        const entry = selectSavedSwim(app.getState());
        run(app.store, fieldLocked('points'), raceChosen({ stroke: 'BK' }), beginCorrection(entry), '5100');
        await app.act(replaceSwim());
        expect(selectBackToSwim(app.getState())).toBe('Back to 51.00 · 100 Free');
    });

    test('that storage refuses shows the sign, and leaves the old swim for a restart', async () => {
        const { app, entries } = await begin();
        app.storage.fault = (operation) => operation === 'write';
        run(app.store, '6000');
        await app.act(replaceSwim());
        expect([app.getState().worksheets.hasUnsavedChanges, app.notices.at(-1)]).toEqual([true, SAVE_FAILED]);
        expect(entriesOf(await app.relaunch())).toEqual(entries);
    });

    test('of the swim on the Converter leaves the new one there, and after Undo the old', async () => {
        const app = await launch();
        await app.save('5000');
        run(app.store, beginCorrection(selectSavedSwim(app.getState())), '5100');
        await app.act(replaceSwim());
        expect(selectSavedSwim(app.getState()).timeHundredths).toBe(5100);
        await app.act(selectNotice(app.getState()).undo);
        expect([selectSavedSwim(app.getState()).timeHundredths, await app.times()]).toEqual([
            5000,
            { 'My swims': [5000] }
        ]);
    });
});

test.each([
    ['converter', 'Deleted 100 Free · 50.00', [5000]],
    ['worksheet', undefined, []]
])('a swim deleted on the %s tab has the toast: %s', async (tab, text, timesAfterUndo) => {
    const app = await launch();
    await app.save('5000');
    run(app.store, placeChanged({ tab }));
    await app.act(deleteSwim(selectSavedSwim(app.getState())));
    const toast = selectNotice(app.getState());
    expect([toast?.text, await app.times()]).toEqual([text, { 'My swims': [] }]);
    if (toast) await app.act(toast.undo);
    expect(await (await app.relaunch()).times()).toEqual({ 'My swims': timesAfterUndo });
});
