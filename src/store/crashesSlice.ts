import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export const MAX_CRASH_REPORTS = 20;

export interface CrashReport {
    id: string;
    createdAt: string;
    message: string;
    stack: string;
}

export const crashesSlice = createSlice({
    name: 'crashes',
    initialState: [] as CrashReport[],
    reducers: {
        crashRecorded: (state, { payload }: PayloadAction<CrashReport>) =>
            [...state, payload].slice(-MAX_CRASH_REPORTS),
        crashesCleared: () => [],
        crashesRead: (_, { payload }: PayloadAction<CrashReport[]>) => payload.slice(-MAX_CRASH_REPORTS)
    }
});

export const { crashRecorded, crashesCleared, crashesRead } = crashesSlice.actions;
