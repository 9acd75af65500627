import { createAction } from '@reduxjs/toolkit';

// What the app asks of storage, which listens for these. No reducer handles them.

/** Reads those that are not yet read, in this order, and first the list if that could not be. */
export const worksheetsWanted = createAction<string[]>('storage/worksheetsWanted');

/** The worksheet leaves the screen only once it has left storage. */
export const deletionAsked = createAction<string>('storage/deletionAsked');

export const saveAskedAgain = createAction('storage/saveAskedAgain');
