import { launch } from '../../../test/launch';
import { run } from '../../../test/steps';
import { dateName } from '../../wording/dates';
import { fieldLocked, raceChosen, swimRecalled } from '../selection/slice';

import { dayProblem } from './model';
import { saveSwim } from './saving';
import { selectActiveId, selectListedWorksheets, selectSavedSwim, selectTotals, selectWorksheets } from './selectors';
import { createWorksheet } from './thunks';

jest.useFakeTimers({ now: new Date(2027, 0, 6, 12) });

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

test('a date may be a month ahead, and no more', () => {
    expect(
        ['2026-12-06', '2027-02-06', '2027-02-07', '2027-12-06'].map((day) => /month ahead/.test(dayProblem(day)))
    ).toEqual([false, false, true, true]);
});

test('the list is in order of the date that it shows, and then of making', async () => {
    const app = await launch();
    for (const [name, day] of [
        ['A', null],
        ['B', '2026-12-06'],
        ['C', '2027-01-20'],
        ['D', '2027-01-06'],
        ['E', '2026-06-01']
    ])
        await app.act(createWorksheet(name, day));
    expect(
        selectListedWorksheets(app.getState())
            .map(({ name }) => name)
            .join('')
    ).toBe('CDABE');
});
