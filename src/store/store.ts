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

const reducer = combineSlices(selectionSlice, settingsSlice, worksheetsSlice, crashesSlice, noticeSlice);

export type RootState = ReturnType<typeof reducer>;
export type AppDispatch = ThunkDispatch<RootState, undefined, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<Result, RootState, undefined, UnknownAction>;
export type AppStore = Store<RootState> & { dispatch: AppDispatch };
export type Listen = TypedStartListening<RootState, AppDispatch>;

export function createStore(): { store: AppStore; listen: Listen } {
    const listeners = createListenerMiddleware<RootState, AppDispatch>();
    const store = configureStore({
        reducer,
        middleware: (defaults) =>
            // The development checks would walk up to 50,000 entries on every key.
            defaults({ immutableCheck: false, serializableCheck: false }).prepend(listeners.middleware)
    });
    return { store, listen: listeners.startListening };
}
