import { createEntityAdapter, createSlice, type EntityState, type PayloadAction } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';

import { UNKNOWN_DATE } from '../fields';
import { now } from '../now';

import type { Entry, Result, WaitingEntry, Worksheet } from './model';

/** How the last read of a stored document went. `newer` is a format from a later release. */
export type ReadStatus = 'loading' | 'ready' | 'failed' | 'newer';

export interface Contents {
    updatedAt: string;
    /** Oldest first. A deleted one keeps its place here, and nowhere else, for as long as it can be undone. */
    entries: EntityState<Entry, string>;
    deletedIds: string[];
}

/** How a browser's spare copies of unsaved swims stand. */
export interface Spare {
    ownSwims: 'none' | 'kept' | 'refused';
    /** Those of an earlier launch that could not be filed yet. */
    earlierSwims: Entry[];
    /** The database will not open. */
    isCutOff: boolean;
}

interface WorksheetsState {
    list: EntityState<Worksheet, string>;
    activeId: string | null;
    /** The last stored worksheet that was active before that one. */
    formerActiveId: string | null;
    /** By worksheet id, for those that have been read. */
    contents: Record<string, Contents>;
    listStatus: ReadStatus;
    statuses: Record<string, ReadStatus>;
    waiting: WaitingEntry[];
    /** The swim that is to be called saved once it is written. */
    lastFiledId: string | null;
    /** The new worksheets and entries that are in memory only. */
    unsavedIds: string[];
    /** Storage has refused some change to a worksheet or a setting, or is late with it. */
    hasUnsavedChanges: boolean;
    spare: Spare;
}

export interface EntryPlace {
    worksheetId: string;
    id: string;
}

interface Naming {
    worksheetId: string;
    ids: string[];
    words: Partial<Pick<Entry, 'name' | 'note'>>;
}

export const listAdapter = createEntityAdapter<Worksheet>();
const entriesAdapter = createEntityAdapter<Entry>();

const initialState: WorksheetsState = {
    list: listAdapter.getInitialState(),
    activeId: null,
    formerActiveId: null,
    contents: {},
    listStatus: 'loading',
    statuses: {},
    waiting: [],
    lastFiledId: null,
    unsavedIds: [],
    hasUnsavedChanges: false,
    spare: { ownSwims: 'none', earlierSwims: [], isCutOff: false }
};

function contentsOf(updatedAt: string, entries: Entry[] = [], deletedIds: string[] = []): Contents {
    return { updatedAt, entries: entriesAdapter.getInitialState(undefined, entries), deletedIds };
}

/** Returns whether that changed anything. */
function assign<Item extends object>(item: Item | undefined, changes: Partial<Item>): boolean {
    if (!item || shallowEqual(item, { ...item, ...changes })) return false;
    Object.assign(item, changes);
    return true;
}

function activate(state: WorksheetsState, id: string): void {
    if (state.activeId && !state.unsavedIds.includes(state.activeId)) state.formerActiveId = state.activeId;
    state.activeId = id;
}

function remove(state: WorksheetsState, id: string): void {
    listAdapter.removeOne(state.list, id);
    delete state.contents[id];
    delete state.statuses[id];
    if (state.activeId === id) state.activeId = null;
}

/** Another window has deleted it. The swims that it never held wait for the next one. */
function vanish(state: WorksheetsState, id: string): void {
    const { entries, deletedIds } = state.contents[id] ?? contentsOf(UNKNOWN_DATE);
    state.waiting.push(
        ...state.unsavedIds.flatMap((each) => (deletedIds.includes(each) ? [] : (entries.entities[each] ?? [])))
    );
    remove(state, id);
}

/** A change to a worksheet, which dates it. `change` returns false where it has changed nothing. */
function dated<Payload extends { worksheetId: string }>(
    change: (contents: Contents, payload: Payload, state: WorksheetsState) => boolean | void
): {
    prepare: (payload: Payload) => { payload: Payload; meta: string };
    reducer: (state: WorksheetsState, action: PayloadAction<Payload, string, string>) => void;
} {
    return {
        prepare: (payload) => ({ payload, meta: now() }),
        reducer(state, { payload, meta }) {
            const contents = state.contents[payload.worksheetId];
            if (contents && change(contents, payload, state) !== false) contents.updatedAt = meta;
        }
    };
}

export const worksheetsSlice = createSlice({
    name: 'worksheets',
    initialState,
    reducers: {
        worksheetCreated(state, { payload }: PayloadAction<Worksheet>) {
            listAdapter.addOne(state.list, payload);
            state.contents[payload.id] = contentsOf(payload.createdAt);
            state.statuses[payload.id] = 'ready';
            state.unsavedIds.push(payload.id);
            activate(state, payload.id);
        },
        worksheetEdited: dated(
            (_, { worksheetId, ...changes }: { worksheetId: string } & Partial<Worksheet>, { list }) =>
                assign(list.entities[worksheetId], changes)
        ),
        worksheetActivated: (state, { payload }: PayloadAction<string>) => activate(state, payload),
        worksheetDeleted: (state, { payload }: PayloadAction<string>) => remove(state, payload),
        worksheetVanished: (state, { payload }: PayloadAction<string>) => vanish(state, payload),
        /** Back at the list, deletions can no longer be undone. */
        worksheetClosed(state) {
            for (const { entries, deletedIds } of Object.values(state.contents)) {
                if (deletedIds.length) entriesAdapter.removeMany(entries, deletedIds.splice(0));
            }
        },

        swimSaved(state, { payload }: PayloadAction<WaitingEntry>) {
            state.waiting.push(payload);
        },
        /** Moves the waiting swims into a worksheet. Those that it has no room for are dropped. */
        swimsFiled: dated(({ entries }, { worksheetId, room }: { worksheetId: string; room: number }, state) => {
            for (const swim of state.waiting.splice(0).slice(0, room)) {
                // Its spare copy may have come first.
                if (!entries.entities[swim.id]) entries.ids.push(swim.id);
                entries.entities[swim.id] = { ...swim, worksheetId };
                state.unsavedIds.push(swim.id);
                state.lastFiledId = swim.id;
            }
            return room > 0;
        }),
        entriesNamed: dated(
            ({ entries }, { ids, words }: Naming) => ids.filter((id) => assign(entries.entities[id], words)).length > 0
        ),
        /** Takes the entry as it was, and its new result. */
        entryCorrected: dated(({ entries }, { id, result }: Entry & { result: Result }) =>
            assign(entries.entities[id], result)
        ),
        entryDeleted: dated(({ deletedIds }, { id }: EntryPlace) => void deletedIds.push(id)),
        entryRestored: dated((contents, { id }: EntryPlace, { unsavedIds }) => {
            unsavedIds.push(id);
            contents.deletedIds = contents.deletedIds.filter((each) => each !== id);
        }),
        entryToggled(state, { payload: { worksheetId, id } }: PayloadAction<EntryPlace>) {
            const entry = state.contents[worksheetId]?.entries.entities[id];
            if (entry) entry.selected = !entry.selected;
        },
        everyEntrySelected(state, { payload }: PayloadAction<{ worksheetId: string; selected: boolean }>) {
            const entries = state.contents[payload.worksheetId]?.entries.entities ?? {};
            for (const entry of Object.values(entries)) entry.selected = payload.selected;
        },

        listRead(state, { payload }: PayloadAction<{ worksheets: Worksheet[]; activeId: string | null }>) {
            const gone = state.list.ids.filter((id) => !payload.worksheets.some((each) => each.id === id));
            for (const id of gone) vanish(state, id);
            listAdapter.setAll(state.list, payload.worksheets);
            state.activeId = payload.activeId;
        },
        worksheetRecovered(state, { payload }: PayloadAction<Worksheet>) {
            listAdapter.addOne(state.list, payload);
        },
        contentsRead(state, { payload }: PayloadAction<{ id: string; updatedAt: string; entries: Entry[] }>) {
            const { entries, deletedIds = [] } = state.contents[payload.id] ?? {};
            const undoable = deletedIds.flatMap((id) => entries?.entities[id] ?? []);
            state.contents[payload.id] = contentsOf(payload.updatedAt, [...payload.entries, ...undoable], deletedIds);
        },
        /** Without an id, the status is the list's. */
        readFinished(state, { payload: { id, status } }: PayloadAction<{ id?: string; status: ReadStatus }>) {
            if (id) state.statuses[id] = status;
            else state.listStatus = status;
            if (id && status === 'ready') state.contents[id] ??= contentsOf(UNKNOWN_DATE);
        },
        writeLanded(state, { payload: ids }: PayloadAction<string[]>) {
            state.unsavedIds = state.unsavedIds.filter((id) => !ids.includes(id));
            if (ids.includes(state.lastFiledId ?? '')) state.lastFiledId = null;
        },
        unsavedChangesFound(state, { payload }: PayloadAction<boolean>) {
            state.hasUnsavedChanges = payload;
        },
        spareChanged: ({ spare }, { payload }: PayloadAction<Partial<Spare>>) => void Object.assign(spare, payload)
    }
});

export const {
    worksheetCreated,
    worksheetEdited,
    worksheetActivated,
    worksheetDeleted,
    worksheetVanished,
    worksheetClosed,
    swimSaved,
    swimsFiled,
    entriesNamed,
    entryCorrected,
    entryDeleted,
    entryRestored,
    entryToggled,
    everyEntrySelected,
    listRead,
    worksheetRecovered,
    contentsRead,
    readFinished,
    writeLanded,
    unsavedChangesFound,
    spareChanged
} = worksheetsSlice.actions;
