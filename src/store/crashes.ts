import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as v from 'valibot';

import { date, id, text } from './fields';
import { newId } from './newId';
import { now } from './now';

export const MAX_CRASH_REPORTS = 20;
const MAX_TEXT = 2000;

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

export const { crashesCleared, crashesRead } = crashesSlice.actions;

export function recordCrash(error: unknown): PayloadAction<CrashReport> {
    const stack = error instanceof Error ? (error.stack ?? '') : '';
    const report = { message: String(error).slice(0, MAX_TEXT), stack: stack.slice(0, MAX_TEXT) };
    return crashesSlice.actions.crashRecorded({ id: newId(), createdAt: now(), ...report });
}
