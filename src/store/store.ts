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

import { crashesSlice } from './crashes';
import { noticeSlice } from './notices';
import { selectionSlice } from './selection/slice';
import { settingsSlice } from './settings';
import { worksheetsSlice } from './worksheets/slice';

/** What the store asks of storage. None of these rejects: each that can fail says whether it succeeded. */
export interface Persistence {
    loadList: () => Promise<boolean>;
    loadWorksheet: (id: string) => Promise<void>;
    removeWorksheet: (id: string) => Promise<boolean>;
    /** Tries again every write that was refused. */
    retry: () => Promise<void>;
}

const reducer = combineSlices(selectionSlice, settingsSlice, worksheetsSlice, crashesSlice, noticeSlice);

export type RootState = ReturnType<typeof reducer>;
export type AppDispatch = ThunkDispatch<RootState, Persistence, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<Result, RootState, Persistence, UnknownAction>;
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
    return { store, listen: listeners.startListening };
}
