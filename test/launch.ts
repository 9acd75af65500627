import { openSession } from '../src/storage/openSession';
import { textReplaced } from '../src/store/selectionSlice';
import { selectEntries, selectWorksheets } from '../src/store/worksheetSelectors';
import { loadWorksheet, saveSwim } from '../src/store/worksheetThunks';

import { MemoryStorage } from './MemoryStorage';

/** Lets every write that can finish do so. Needs Jest's fake timers. */
export const settle = () => jest.advanceTimersByTimeAsync(50);

export async function launch(storage = new MemoryStorage()) {
    const session = openSession(storage);
    const { dispatch, getState, subscribe } = session.store;
    const notices = [];
    let shown = null;
    subscribe(() => {
        const { notice } = getState().feedback;
        if (notice !== shown) notices.push((shown = notice).text);
    });
    await settle();

    async function act(action) {
        const result = dispatch(action);
        await settle();
        return result instanceof Promise ? undefined : result;
    }

    async function save(time) {
        dispatch(textReplaced(time));
        await act(saveSwim());
    }

    /** The times in each worksheet, by its name. */
    async function times() {
        const worksheets = selectWorksheets(getState());
        await Promise.all(worksheets.map(({ id }) => dispatch(loadWorksheet(id))));
        return Object.fromEntries(
            worksheets.map(({ id, name }) => [name, selectEntries(getState(), id).map((entry) => entry.timeHundredths)])
        );
    }

    const relaunch = () => launch(new MemoryStorage(storage.snapshot()));
    return { ...session, storage, getState, notices, act, save, times, relaunch };
}
