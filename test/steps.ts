import { openSession } from '../src/session';
import { selectNotice } from '../src/store/notices';
import { selectFieldText } from '../src/store/selection/selectors';
import { categoryChosen, focusSwapped, keyDeleted, keyTyped, raceChosen } from '../src/store/selection/slice';
import { entriesNamed } from '../src/store/worksheets/slice';

import { MemoryStorage } from './MemoryStorage';

export const SWAP = focusSwapped();
export const DELETE = (dispatch) => dispatch(keyDeleted());
export const WAIT = 1600;
export const GIRL = [categoryChosen('Youth'), raceChosen({ gender: 'F', pool: 'SCY' })];

export const fieldsOf = (state) => [selectFieldText(state, 'time'), selectFieldText(state, 'points')];

/** Runs steps on a store: a string is keys to type, a number is milliseconds to wait. Needs Jest's fake timers. */
export function run(store, ...steps) {
    for (const step of steps.flat(Infinity)) {
        if (typeof step === 'number') jest.advanceTimersByTime(step);
        else if (typeof step === 'string') for (const key of step) store.dispatch(keyTyped(key));
        else store.dispatch(step);
    }
    const state = store.getState();
    return {
        state,
        fields: fieldsOf(state),
        ...state.selection,
        ...state.selection.input,
        notice: selectNotice(state)?.text
    };
}

/** What the steps leave on a fresh store. */
export function after(...steps) {
    return run(openSession(new MemoryStorage()).store, ...steps);
}

export const named = ({ worksheetId, id } = {}, name, note = '') =>
    entriesNamed({ worksheetId, ids: [id], words: { name, note } });
