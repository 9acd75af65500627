import { openSession } from '../src/session';
import { selectNotice } from '../src/store/notices';
import { textReplaced } from '../src/store/selection/slice';
import { worksheetsWanted } from '../src/store/worksheets/requests';
import { saveSwim } from '../src/store/worksheets/saving';
import { selectEntries, selectWorksheetIds, selectWorksheets } from '../src/store/worksheets/selectors';

import { MemoryStorage } from './MemoryStorage';

/** Lets every write that can finish do so. Needs Jest's fake timers. */
export const settle = () => jest.advanceTimersByTimeAsync(50);

export async function launch(storage = new MemoryStorage()) {
    const session = openSession(storage);
    const { dispatch, getState, subscribe } = session.store;
    const notices = [];
    let shown = null;
    subscribe(() => {
        const notice = selectNotice(getState());
        if (notice && notice !== shown) notices.push(notice.text);
        shown = notice;
    });
    await settle();

    async function act(action) {
        dispatch(action);
        await settle();
    }

    async function save(time) {
        dispatch(textReplaced(time));
        await act(saveSwim());
    }

    async function readAll() {
        const ids = selectWorksheetIds(getState());
        dispatch(worksheetsWanted());
        await jest.advanceTimersByTimeAsync(50 + ids.length);
    }

    /** The times in each worksheet, by its name. */
    async function times() {
        await readAll();
        const worksheets = selectWorksheets(getState());
        return Object.fromEntries(
            worksheets.map(({ id, name }) => [name, selectEntries(getState(), id).map((entry) => entry.timeHundredths)])
        );
    }

    const relaunch = () => launch(new MemoryStorage(storage.snapshot()));
    return { ...session, storage, getState, notices, act, save, readAll, times, relaunch };
}
