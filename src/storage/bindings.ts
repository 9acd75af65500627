import isEqual from 'fast-deep-equal';
import type * as v from 'valibot';

import { isSameGroup } from '../scoring';
import { crashesRead } from '../store/crashesSlice';
import { validRace } from '../store/raceRules';
import { selectionRead } from '../store/selectionSlice';
import { settingsRead } from '../store/settingsSlice';
import type { AppStore } from '../store/store';
import { selectEntries, selectWorksheet, selectWorksheets } from '../store/worksheetSelectors';
import { contentsRead, listRead, readFinished } from '../store/worksheetsSlice';

import { mergeFields, mergeItems } from './merge';
import {
    crashesSchema,
    listSchema,
    RECOVERED_NAME,
    selectionSchema,
    settingsSchema,
    UNKNOWN_DATE,
    worksheetSchema
} from './schemas';
import type { Binding } from './StoredDocument';

export const WORKSHEET_PREFIX = 'worksheets/';

export type StoredWorksheet = v.InferOutput<typeof worksheetSchema>;

type BindingOf<Schema extends v.GenericSchema> = Binding<v.InferOutput<Schema>>;

export function bindSelection({ getState, dispatch }: AppStore): BindingOf<typeof selectionSchema> {
    return {
        key: 'selection',
        schema: selectionSchema,
        perWindow: true,
        current() {
            const { race, lastAges, input, compare, place } = getState().selection;
            return {
                ...race,
                youthAge: lastAges.Youth,
                mastersAge: lastAges.Masters,
                anchor: input.anchor,
                text: input.text,
                comparePool: compare.pool,
                compareGender: compare.gender,
                columns: compare.columns,
                ...place
            };
        },
        adopt: (stored) =>
            dispatch(
                selectionRead({
                    race: validRace(stored),
                    lastAges: { Youth: stored.youthAge, Masters: stored.mastersAge },
                    resumesYouth: false,
                    input: { ...getState().selection.input, anchor: stored.anchor, text: stored.text },
                    compare: { pool: stored.comparePool, gender: stored.compareGender, columns: stored.columns },
                    place: { tab: stored.tab, openWorksheetId: stored.openWorksheetId }
                })
            ),
        merge(base, mine, theirs) {
            if (isEqual(mine, base)) return theirs;
            // A late read must not put another event under a time that is being typed. Only the columns join in.
            const added = mine.columns.filter((my) => !theirs.columns.some((their) => isSameGroup(my, their)));
            return { ...mine, columns: [...theirs.columns, ...added] };
        }
    };
}

export function bindSettings({ getState, dispatch }: AppStore): BindingOf<typeof settingsSchema> {
    return {
        key: 'settings',
        schema: settingsSchema,
        current: () => getState().settings,
        adopt: (settings) => dispatch(settingsRead(settings)),
        merge: mergeFields
    };
}

export function bindList({ getState, dispatch }: AppStore): BindingOf<typeof listSchema> {
    return {
        key: 'worksheets',
        schema: listSchema,
        current: () => ({
            worksheets: selectWorksheets(getState()).map((worksheet) => ({
                ...worksheet,
                activeFlag: worksheet.id === getState().worksheets.activeId
            }))
        }),
        adopt({ worksheets }) {
            // A merge can leave two flagged, and then this window's choice holds.
            const flagged = worksheets.filter(({ activeFlag }) => activeFlag);
            const active = flagged.find(({ id }) => id === getState().worksheets.activeId) ?? flagged[0];
            const listed = worksheets.map(({ id, name, createdAt }) => ({ id, name, createdAt }));
            dispatch(listRead({ worksheets: listed, activeId: active?.id ?? null }));
        },
        merge: (base, mine, theirs) => ({
            worksheets: mergeItems(base.worksheets, mine.worksheets, theirs.worksheets)
        }),
        onStatus: (status) => dispatch(readFinished({ status }))
    };
}

/** The name is kept here as well as in the list, so that a lost list can be rebuilt. */
export function bindWorksheet({ getState, dispatch }: AppStore, id: string): Binding<StoredWorksheet> {
    let unlisted = { name: RECOVERED_NAME, createdAt: UNKNOWN_DATE };
    return {
        key: WORKSHEET_PREFIX + id,
        schema: worksheetSchema,
        current() {
            const state = getState();
            const { name, createdAt } = selectWorksheet(state, id) ?? unlisted;
            const updatedAt = state.worksheets.contents[id]?.updatedAt ?? UNKNOWN_DATE;
            return { name, createdAt, updatedAt, entries: selectEntries(state, id) };
        },
        adopt({ name, createdAt, updatedAt, entries }) {
            unlisted = { name, createdAt };
            // The key says where an entry is, and every change to the entry is addressed by its worksheet id.
            const placed = entries.map((entry) => (entry.worksheetId === id ? entry : { ...entry, worksheetId: id }));
            dispatch(contentsRead({ id, updatedAt, entries: placed }));
        },
        merge: (base, mine, theirs) => ({
            ...mergeFields(base, mine, theirs),
            updatedAt: mine.updatedAt > theirs.updatedAt ? mine.updatedAt : theirs.updatedAt,
            entries: mergeItems(base.entries, mine.entries, theirs.entries)
        }),
        onStatus: (status) => dispatch(readFinished({ id, status }))
    };
}

export function bindCrashes({ getState, dispatch }: AppStore): BindingOf<typeof crashesSchema> {
    return {
        key: 'crashes',
        schema: crashesSchema,
        current: () => ({ reports: getState().crashes }),
        adopt: ({ reports }) => dispatch(crashesRead(reports)),
        merge: (base, mine, theirs) => ({ reports: mergeItems(base.reports, mine.reports, theirs.reports) })
    };
}
