import { createEntityAdapter, createSlice, type EntityState, type PayloadAction } from '@reduxjs/toolkit';

import type { Entry, Worksheet } from './worksheet';

/** How the last read of a stored document went. `newer` is a format from a later release. */
export type ReadStatus = 'loading' | 'ready' | 'failed' | 'newer';

export interface Contents {
    updatedAt: string;
    entries: EntityState<Entry, string>;
}

interface WorksheetsState {
    list: EntityState<Worksheet, string>;
    activeId: string | null;
    /** By worksheet id, read on demand. */
    contents: Record<string, Contents>;
    listStatus: ReadStatus;
    statuses: Record<string, ReadStatus>;
}

interface EntryPlace {
    worksheetId: string;
    id: string;
}

type Timed<Payload> = PayloadAction<Payload & { at: string }>;

export const listAdapter = createEntityAdapter<Worksheet>();
export const entriesAdapter = createEntityAdapter<Entry>();

const initialState: WorksheetsState = {
    list: listAdapter.getInitialState(),
    activeId: null,
    contents: {},
    listStatus: 'loading',
    statuses: {}
};

type Entries = Contents['entries'];

/** Changes a worksheet at the given time. If its entries are not read yet, storage merges them in later. */
function change(
    state: WorksheetsState,
    id: string,
    updatedAt: string,
    edit = (entries: Entries): Entries => entries
): void {
    state.contents[id] = { updatedAt, entries: edit(state.contents[id]?.entries ?? entriesAdapter.getInitialState()) };
}

export const worksheetsSlice = createSlice({
    name: 'worksheets',
    initialState,
    reducers: {
        worksheetCreated(state, { payload }: PayloadAction<Worksheet>) {
            listAdapter.addOne(state.list, payload);
            change(state, payload.id, payload.createdAt);
            state.statuses[payload.id] = 'ready';
            state.activeId = payload.id;
        },
        worksheetRenamed(state, { payload: { id, name, at } }: Timed<{ id: string; name: string }>) {
            listAdapter.updateOne(state.list, { id, changes: { name } });
            change(state, id, at);
        },
        worksheetActivated(state, { payload: id }: PayloadAction<string>) {
            state.activeId = id;
        },
        worksheetDeleted(state, { payload: id }: PayloadAction<string>) {
            listAdapter.removeOne(state.list, id);
            delete state.contents[id];
            if (state.activeId === id) state.activeId = null;
        },

        entryAdded(state, { payload: entry }: PayloadAction<Entry>) {
            change(state, entry.worksheetId, entry.createdAt, (entries) => entriesAdapter.addOne(entries, entry));
        },
        entryNoted(state, { payload: { worksheetId, id, note, at } }: Timed<EntryPlace & { note: string }>) {
            change(state, worksheetId, at, (entries) => entriesAdapter.updateOne(entries, { id, changes: { note } }));
        },
        entryDeleted(state, { payload: { worksheetId, id, at } }: Timed<EntryPlace>) {
            change(state, worksheetId, at, (entries) => entriesAdapter.removeOne(entries, id));
        },
        entryToggled(state, { payload: { worksheetId, id } }: PayloadAction<EntryPlace>) {
            const entry = state.contents[worksheetId]?.entries.entities[id];
            if (entry) entry.selected = !entry.selected;
        },
        everyEntrySelected(state, { payload }: PayloadAction<{ worksheetId: string; selected: boolean }>) {
            const entries = state.contents[payload.worksheetId]?.entries.entities ?? {};
            for (const entry of Object.values(entries)) entry.selected = payload.selected;
        },

        listRead(state, { payload }: PayloadAction<{ worksheets: Worksheet[]; activeId: string | null }>) {
            listAdapter.setAll(state.list, payload.worksheets);
            state.activeId = payload.activeId;
        },
        worksheetRecovered(state, { payload }: PayloadAction<Worksheet>) {
            listAdapter.addOne(state.list, payload);
        },
        contentsRead(state, { payload }: PayloadAction<{ id: string; updatedAt: string; entries: Entry[] }>) {
            const entries = entriesAdapter.getInitialState(undefined, payload.entries);
            state.contents[payload.id] = { updatedAt: payload.updatedAt, entries };
        },
        /** Without an id, the status is the list's. */
        readFinished(state, { payload: { id, status } }: PayloadAction<{ id?: string; status: ReadStatus }>) {
            if (id) state.statuses[id] = status;
            else state.listStatus = status;
        }
    }
});

export const {
    worksheetCreated,
    worksheetRenamed,
    worksheetActivated,
    worksheetDeleted,
    entryAdded,
    entryNoted,
    entryDeleted,
    entryToggled,
    everyEntrySelected,
    listRead,
    worksheetRecovered,
    contentsRead,
    readFinished
} = worksheetsSlice.actions;
