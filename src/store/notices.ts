import { createSlice, type PayloadAction, type UnknownAction } from '@reduxjs/toolkit';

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
    initialState: null as Notice | null,
    reducers: {
        noticeRaised: (_, { payload }: PayloadAction<Notice>) => ({ ...payload }),
        /** Without a topic, any notice goes. */
        noticeWithdrawn: (notice, { payload: topic }: PayloadAction<Topic | undefined>) =>
            topic && notice?.topic !== topic ? notice : null
    }
});

export const { noticeRaised, noticeWithdrawn } = noticeSlice.actions;
