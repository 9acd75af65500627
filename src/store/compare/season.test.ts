import * as fc from 'fast-check';

import { readChecks } from '../../../test/checks';
import { launch } from '../../../test/launch';
import { run } from '../../../test/steps';
import { formatTime } from '../../scoring';
import { compareChanged, raceChosen, sourceChosen } from '../selection/slice';
import { chooseSwimmer } from '../swimmers/chosen';
import { selectSavedSwim } from '../worksheets/selectors';
import { createWorksheet } from '../worksheets/thunks';

import { selectHistory, selectSwimRows } from './savedSwims';

jest.unmock('../../scoring/tables.json');
jest.useFakeTimers();

test('each of a team’s 559 swims has its progress against its earlier best, in whatever order the meets were made', async () => {
    const season = readChecks('season');
    const days = [...new Set(season.map(({ date }) => date))];
    const [shuffled] = fc.sample(fc.shuffledSubarray(days, { minLength: days.length }), 1);
    expect(shuffled).not.toEqual(days);

    // The file gives no age, gender or pool, and progress is by time alone.
    const app = await launch();
    run(app.store, sourceChosen('USA'), raceChosen({ gender: 'F', pool: 'SCM', ageKey: '11' }));
    const rowsById = new Map();
    for (const day of shuffled) {
        await app.act(createWorksheet('Meet', day));
        for (const row of season.filter(({ date }) => date === day)) {
            run(
                app.store,
                chooseSwimmer(row.swimmer),
                raceChosen({ stroke: row.stroke, distance: Number(row.distance) })
            );
            await app.save(row.time);
            rowsById.set(selectSavedSwim(app.getState()).id, row);
        }
    }

    const { state } = run(app.store, compareChanged({ scope: 'all' }));
    const found = selectSwimRows(state).map((swim) => [swim, selectHistory(state).progress(swim)]);
    const misses = found.filter(
        ([{ entry }, { earlierBest }]) =>
            (earlierBest ? formatTime(earlierBest) : '') !== rowsById.get(entry.id).earlier_best
    );
    expect([found.length, misses]).toEqual([559, []]);
});
