import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as v from 'valibot';

import { date, id, text } from './fields';

export const MAX_CRASH_REPORTS = 20;

export const crashReportSchema = v.object({ id, createdAt: date, message: text, stack: text });

export type CrashReport = v.InferOutput<typeof crashReportSchema>;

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
