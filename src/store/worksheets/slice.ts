import { createAction, createEntityAdapter, createSlice, type EntityState, type PayloadAction } from '@reduxjs/toolkit';

import type { Entry, WaitingEntry, Worksheet } from './model';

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
    waiting: WaitingEntry[];
    /** The worksheets and entries that are in memory only. */
    unstoredIds: string[];
}

export interface EntryPlace {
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
    statuses: {},
    waiting: [],
    unstoredIds: []
};

/** Marks a worksheet as changed, and gives its entries to change. If they are unread, storage merges them in later. */
function touch(state: WorksheetsState, id: string, updatedAt: string): Contents['entries'] {
    state.contents[id] ??= { updatedAt, entries: entriesAdapter.getInitialState() };
    state.contents[id].updatedAt = updatedAt;
    return state.contents[id].entries;
}

function insert(state: WorksheetsState, entry: Entry, at: string, index = Infinity): void {
    const { ids, entities } = touch(state, entry.worksheetId, at);
    if (entities[entry.id]) return;
    entities[entry.id] = entry;
    ids.splice(index, 0, entry.id);
    state.unstoredIds.push(entry.id);
}

export const worksheetsSlice = createSlice({
    name: 'worksheets',
    initialState,
    reducers: {
        worksheetCreated(state, { payload }: PayloadAction<Worksheet>) {
            listAdapter.addOne(state.list, payload);
            touch(state, payload.id, payload.createdAt);
            state.statuses[payload.id] = 'ready';
            state.unstoredIds.push(payload.id);
            state.activeId = payload.id;
        },
        worksheetRenamed(state, { payload: { id, name, at } }: Timed<{ id: string; name: string }>) {
            listAdapter.updateOne(state.list, { id, changes: { name } });
            touch(state, id, at);
        },
        worksheetActivated(state, { payload: id }: PayloadAction<string>) {
            state.activeId = id;
        },
        worksheetDeleted(state, { payload: id }: PayloadAction<string>) {
            listAdapter.removeOne(state.list, id);
            delete state.contents[id];
            delete state.statuses[id];
            if (state.activeId === id) state.activeId = null;
        },

        swimSaved(state, { payload }: PayloadAction<WaitingEntry>) {
            state.waiting.push(payload);
        },
        /** Moves the waiting swims into a worksheet. Those that it has no room for are dropped. */
        swimsFiled(state, { payload: { worksheetId, room } }: PayloadAction<{ worksheetId: string; room: number }>) {
            for (const swim of state.waiting.splice(0).slice(0, room))
                insert(state, { ...swim, worksheetId }, swim.createdAt);
        },
        entryNoted(state, { payload: { worksheetId, id, note, at } }: Timed<EntryPlace & { note: string }>) {
            entriesAdapter.updateOne(touch(state, worksheetId, at), { id, changes: { note } });
        },
        entryDeleted(state, { payload: { worksheetId, id, at } }: Timed<EntryPlace>) {
            entriesAdapter.removeOne(touch(state, worksheetId, at), id);
        },
        entryRestored(state, { payload: { entry, index, at } }: Timed<{ entry: Entry; index: number }>) {
            insert(state, entry, at, index);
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
        },
        writeLanded(state, { payload: { ids } }: PayloadAction<{ worksheetId: string; ids: string[] }>) {
            state.unstoredIds = state.unstoredIds.filter((id) => !ids.includes(id));
        }
    }
});

export const {
    worksheetCreated,
    worksheetRenamed,
    worksheetActivated,
    worksheetDeleted,
    swimSaved,
    swimsFiled,
    entryNoted,
    entryDeleted,
    entryRestored,
    entryToggled,
    everyEntrySelected,
    listRead,
    worksheetRecovered,
    contentsRead,
    readFinished,
    writeLanded
} = worksheetsSlice.actions;

export const entryOpened = createAction<Entry>('worksheets/entryOpened');
