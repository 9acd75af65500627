import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export interface Notice {
    tone: 'info' | 'success' | 'problem';
    text: string;
}

interface FeedbackState {
    notice: Notice | null;
    /** The Converter has been still for a second, so hints that would flash while typing may show. */
    paused: boolean;
}

const initialState: FeedbackState = { notice: null, paused: false };

export const feedbackSlice = createSlice({
    name: 'feedback',
    initialState,
    reducers: {
        noticeRaised(state, { payload }: PayloadAction<Notice>) {
            state.notice = { ...payload };
        },
        pauseChanged(state, { payload }: PayloadAction<boolean>) {
            state.paused = payload;
        }
    }
});

export const { noticeRaised, pauseChanged } = feedbackSlice.actions;
