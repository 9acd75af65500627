import { createAction } from '@reduxjs/toolkit';

import type { Notice } from '../notices';

// What the app asks of storage, which listens for these. No reducer handles them.

/** Reads again the list and the worksheets that could not be read. */
export const worksheetsWanted = createAction('storage/worksheetsWanted');

/** The worksheet leaves the screen only once it has left storage. */
export const deletionAsked = createAction<string>('storage/deletionAsked');

export const saveAskedAgain = createAction('storage/saveAskedAgain');

/** The notice shows only if every change so far is stored. */
export const toldOnceStored = createAction<Notice>('storage/toldOnceStored');
