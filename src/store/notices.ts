import { createSlice, isAnyOf, type PayloadAction, type UnknownAction } from '@reduxjs/toolkit';

import { correctionBegun, entryOpened, keyTyped, placeChanged, textReplaced } from './selection/slice';
import {
    entryDeleted,
    swimSaved,
    worksheetActivated,
    worksheetClosed,
    worksheetCreated,
    worksheetDeleted
} from './worksheets/slice';

/** What a notice speaks of. When that changes, the notice is withdrawn, since it may no longer be true. */
export type Topic = 'race' | 'worksheets' | 'storage';

export interface Notice {
    /** A `loss` tells that something was lost or left out, and no lesser notice takes its place. */
    tone: 'info' | 'success' | 'problem' | 'loss';
    text: string;
    topic?: Topic;
    /** The action that takes back what the notice tells of. */
    undo?: UnknownAction;
}

interface NoticesState {
    /** The first one shows. Any others wait for a loss to have its time. */
    queue: (Notice & { serial: number })[];
}

function withdraw(state: NoticesState, isStale: (notice: Notice, index: number) => unknown): void {
    if (state.queue.some(isStale)) state.queue = state.queue.filter((notice, index) => !isStale(notice, index));
}

export const noticeSlice = createSlice({
    name: 'notices',
    initialState: { queue: [] } as NoticesState,
    reducers: {
        noticeRaised(state, { payload }: PayloadAction<Notice>) {
            // The serial tells a notice from the one before it, so that the same words are spoken again.
            const serial = (state.queue.at(-1)?.serial ?? 0) + 1;
            withdraw(state, ({ tone, text }) => tone !== 'loss' || text === payload.text);
            // A late "Saved" would seem to speak of the next swim.
            if (state.queue.length === 0 || payload.tone !== 'success') state.queue.push({ ...payload, serial });
        },
        /** Without a topic, the one that shows goes. */
        noticeWithdrawn: (state, { payload }: PayloadAction<Topic | undefined>) =>
            withdraw(state, ({ topic }, index) => (payload ? topic === payload : index === 0))
    },
    // An Undo or a confirmation belongs to its screen, and a notice of a worksheet to that worksheet.
    extraReducers: (builder) =>
        builder
            // On the Converter an Undo lies on the Time tile, where a tap meant for the next swim could reach it.
            .addMatcher(isAnyOf(keyTyped, textReplaced, swimSaved), (state) => withdraw(state, ({ undo }) => undo))
            .addMatcher(isAnyOf(placeChanged, worksheetClosed, entryOpened, correctionBegun), (state) =>
                withdraw(state, ({ undo, tone }) => undo || tone === 'success')
            )
            .addMatcher(isAnyOf(worksheetDeleted, worksheetCreated, worksheetActivated, entryDeleted), (state) =>
                withdraw(state, ({ topic }) => topic === 'worksheets')
            )
});

export const selectNotice = ({ notices }: { notices: NoticesState }): NoticesState['queue'][number] | null =>
    notices.queue[0] ?? null;

export const { noticeRaised, noticeWithdrawn } = noticeSlice.actions;

export function problemRaised(text: string, topic?: Topic): PayloadAction<Notice> {
    return noticeRaised({ tone: 'problem', text, topic });
}

export function lossRaised(text: string, topic?: Topic): PayloadAction<Notice> {
    return noticeRaised({ tone: 'loss', text, topic });
}
