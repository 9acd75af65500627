import {
    combineSlices,
    configureStore,
    createListenerMiddleware,
    type Store,
    type ThunkAction,
    type ThunkDispatch,
    type TypedStartListening,
    type UnknownAction
} from '@reduxjs/toolkit';

import { crashesSlice } from './crashesSlice';
import { feedbackSlice, noticeRaised } from './feedbackSlice';
import { noticeOfChange } from './raceNotices';
import { selectionSlice } from './selectionSlice';
import { settingsSlice } from './settingsSlice';
import { worksheetsSlice } from './worksheetsSlice';

/** What the store asks of storage. None of these rejects: storage reports its own faults. */
export interface Persistence {
    loadList: () => Promise<void>;
    loadWorksheet: (id: string) => Promise<void>;
    /** Waits for the writes under way, and says whether the worksheet is now stored. */
    isSaved: (id: string) => Promise<boolean>;
}

const reducer = combineSlices(selectionSlice, settingsSlice, worksheetsSlice, crashesSlice, feedbackSlice);

export type RootState = ReturnType<typeof reducer>;
export type AppDispatch = ThunkDispatch<RootState, Persistence, UnknownAction>;
export type AppThunk<Result> = ThunkAction<Result, RootState, Persistence, UnknownAction>;
export type AppStore = Store<RootState> & { dispatch: AppDispatch };
export type Listen = TypedStartListening<RootState, AppDispatch>;

export function createStore(persistence: Persistence): { store: AppStore; listen: Listen } {
    const listeners = createListenerMiddleware<RootState, AppDispatch>();
    const store = configureStore({
        reducer,
        middleware: (defaults) =>
            // The development checks would walk up to 50,000 entries on every key.
            defaults({
                thunk: { extraArgument: persistence },
                immutableCheck: false,
                serializableCheck: false
            }).prepend(listeners.middleware)
    });

    listeners.startListening({
        predicate: (_, after, before) => after.selection.race !== before.selection.race,
        effect(action, { dispatch, getState, getOriginalState }) {
            const text = noticeOfChange(action, getOriginalState().selection.race, getState().selection.race);
            if (text) dispatch(noticeRaised({ tone: 'info', text }));
        }
    });
    return { store, listen: listeners.startListening };
}
