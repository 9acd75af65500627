import { launch } from '../../../test/launch';
import { MemoryStorage } from '../../../test/MemoryStorage';
import { GIRL, run, SWAP } from '../../../test/steps';
import { storedWorksheets, worksheetIdOf } from '../../../test/storedWorksheets';
import { dateName } from '../../wording/dates';
import { SAVE_FAILED } from '../../wording/storage';
import { selectNotice } from '../notices';
import {
    correctionBegun,
    correctionEnded,
    fieldLocked,
    placeChanged,
    raceChosen,
    swimRecalled,
    textReplaced
} from '../selection/slice';

import { replaceSwim } from './correcting';
import { saveSwim } from './saving';
import { selectActiveId, selectEntries, selectSavedSwim, selectTotals, selectWorksheets } from './selectors';
import { createWorksheet } from './thunks';

jest.useFakeTimers({ now: new Date(2027, 0, 6, 12) });

const OTHER = worksheetIdOf(1);
const entriesOf = (app) => selectEntries(app.getState(), OTHER);

test('after a target is saved from a swim, the way back leads to the swim that is already saved', async () => {
    const app = await launch();
    await app.save('5500');
    run(app.store, fieldLocked('points'), raceChosen({ stroke: 'BK' }));
    await app.act(saveSwim());
    expect(app.notices.at(-1)).toBe('Saved to My swims as a target');
    await app.act(swimRecalled());
    await app.act(saveSwim());
    expect([selectSavedSwim(app.getState()).timeHundredths, (await app.times())['My swims'].length]).toEqual([5500, 2]);
});

test('a swim off the scale is counted apart from the total', async () => {
    const app = await launch();
    for (const time of ['5000', '2650']) await app.save(time);
    expect(selectTotals(app.getState(), selectActiveId(app.getState()))).toMatchObject({
        swims: { count: 1, points: 799 },
        offScale: 1
    });
});

test('the toast gives a worksheet’s date unless it is today, and a lost list does not lose the date', async () => {
    const app = await launch();
    for (const day of ['2027-06-01', '2027-01-06']) {
        await app.act(createWorksheet('Meet', day));
        await app.save('5000');
    }
    expect(app.notices).toEqual([`Saved to Meet (${dateName('2027-06-01')})`, 'Saved to Meet']);
    app.storage.map.delete('worksheets');
    expect(selectWorksheets((await app.relaunch()).getState()).map(({ day }) => day)).toEqual([
        '2027-06-01',
        '2027-01-06'
    ]);
});

describe('a correction', () => {
    /** On the middle swim of a worksheet that is not the active one, with something else on the Converter. */
    async function begin() {
        const app = await launch(new MemoryStorage(storedWorksheets([0, 3], { note: 'A', selected: true })));
        const { state } = run(app.store, GIRL, '10500', placeChanged({ tab: 'worksheet', openWorksheetId: OTHER }));
        const entries = entriesOf(app);
        await app.act(correctionBegun(entries[1]));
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
        expect(app.notices.at(-1)).toBe('Replaced 50.00 · 100 Free · LCM · M Open');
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

    test('never turns a swim into a target', async () => {
        const { app } = await begin();
        run(app.store, SWAP, '600', replaceSwim());
        expect(entriesOf(app)[1]).toMatchObject({ points: 600, isTarget: false });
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
        run(app.store, correctionBegun(selectSavedSwim(app.getState())), '5100');
        await app.act(replaceSwim());
        expect(selectSavedSwim(app.getState()).timeHundredths).toBe(5100);
        await app.act(selectNotice(app.getState()).undo);
        expect([selectSavedSwim(app.getState()).timeHundredths, await app.times()]).toEqual([
            5000,
            { 'My swims': [5000] }
        ]);
    });
});
