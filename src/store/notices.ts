import { createSlice, type PayloadAction, type UnknownAction } from '@reduxjs/toolkit';

import { placeChanged } from './selection/slice';
import { worksheetDeleted } from './worksheets/slice';

/** What a notice speaks of. When that changes, the notice is withdrawn, since it may no longer be true. */
export type Topic = 'race' | 'worksheets' | 'storage';

export interface Notice {
    tone: 'info' | 'success' | 'problem';
    text: string;
    topic?: Topic;
    /** The action that takes back what the notice tells of. */
    undo?: UnknownAction;
}

export const noticeSlice = createSlice({
    name: 'notice',
    // The serial tells a notice from the one before it, so that the same words are spoken again.
    initialState: null as (Notice & { serial: number }) | null,
    reducers: {
        noticeRaised: (last, { payload }: PayloadAction<Notice>) => ({ ...payload, serial: (last?.serial ?? 0) + 1 }),
        /** Without a topic, any notice goes. */
        noticeWithdrawn: (notice, { payload: topic }: PayloadAction<Topic | undefined>) =>
            topic && notice?.topic !== topic ? notice : null
    },
    // An Undo or a confirmation belongs to its screen, and a notice of a worksheet to that worksheet.
    extraReducers: (builder) =>
        builder
            .addCase(placeChanged, (notice) => (notice?.undo || notice?.tone === 'success' ? null : notice))
            .addCase(worksheetDeleted, (notice) => (notice?.topic === 'worksheets' ? null : notice))
});

export const { noticeRaised, noticeWithdrawn } = noticeSlice.actions;

export function problemRaised(text: string, topic?: Topic): PayloadAction<Notice> {
    return noticeRaised({ tone: 'problem', text, topic });
}
