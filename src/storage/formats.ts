import * as v from 'valibot';

import { AGES, AGES_OF, DISTANCES, GENDERS, groupKey, POOLS, SOURCES, STROKES } from '../scoring';
import { crashReportSchema } from '../store/crashes';
import { choice, count, date, flag, id, raceFields, text, words } from '../store/fields';
import { COMPARE_VIEWS, CURVES, FIELDS, INITIAL_SELECTION, SWIM_ORDERS, TABS } from '../store/selection/state';
import { type Settings, settingsSchema } from '../store/settings';
import { nameKeyOf } from '../store/swimmers/names';
import { entrySchema, worksheetSchema } from '../store/worksheets/model';

import { type Format, migration } from './codec';

export const RECOVERED_NAME = 'Recovered worksheet';

/** A list that drops its bad and repeated items and keeps the rest. */
function listOf<Item>(
    item: v.GenericSchema<unknown, Item>,
    idOf: (item: Item) => string
): v.GenericSchema<unknown, Item[]> {
    const items = v.pipe(
        v.array(v.fallback(v.nullable(item), null)),
        v.transform((all) => [...new Map(all.flatMap((each) => (each ? [[idOf(each), each]] : []))).values()])
    );
    return v.fallback(items, []);
}

const byId = (item: { id: string }): string => item.id;
const idOrNone = v.fallback(v.nullable(id), null);

const ageGroup = v.object({ gender: raceFields.gender, ageKey: raceFields.ageKey });
const { race, lastAges, input, compare, place } = INITIAL_SELECTION;

const selection = v.object({
    source: choice(SOURCES, race.source),
    ageKey: choice(AGES, race.ageKey),
    gender: choice(GENDERS, race.gender),
    pool: choice(POOLS, race.pool),
    stroke: choice(STROKES, race.stroke),
    distance: choice<number>(DISTANCES, race.distance),
    youthAge: choice(AGES_OF.Youth, lastAges.Youth),
    mastersAge: choice(AGES_OF.Masters, lastAges.Masters),
    anchor: choice(FIELDS, input.anchor),
    text,
    swim: v.fallback(v.nullable(v.object({ ...raceFields, hundredths: count })), null),
    isDerived: flag,
    savedIds: listOf(id, String),
    swimmer: v.fallback(v.nullable(v.object({ name: words, group: v.nullable(ageGroup), isTyped: flag })), null),
    compareView: choice(COMPARE_VIEWS, compare.view),
    curve: choice(CURVES, compare.curve),
    comparePool: choice(POOLS, compare.pool),
    compareGender: choice(GENDERS, compare.gender),
    columns: listOf(ageGroup, groupKey),
    swimScope: idOrNone,
    swimOrder: choice(SWIM_ORDERS, compare.order),
    swimName: text,
    swimGender: v.fallback(v.nullable(raceFields.gender), null),
    yardstickId: idOrNone,
    tab: choice(TABS, place.tab),
    openWorksheetId: idOrNone
});

// An item with a bad name is dropped, since its worksheet's own key then brings it back with the right one.
const list = v.object({ worksheets: listOf(v.object({ ...worksheetSchema.entries, activeFlag: flag }), byId) });

const worksheet = v.object({
    name: v.fallback(words, RECOVERED_NAME),
    day: worksheetSchema.entries.day,
    createdAt: date,
    updatedAt: date,
    entries: listOf(entrySchema, byId)
});

const crashes = v.object({ reports: listOf(crashReportSchema, byId) });

export type StoredSelection = v.InferOutput<typeof selection>;
export type StoredList = v.InferOutput<typeof list>;
export type StoredWorksheet = v.InferOutput<typeof worksheet>;
export type StoredCrashes = v.InferOutput<typeof crashes>;

const secondSelection = v.object({ ...selection.entries, savedId: idOrNone, swimNote: text });

// It has names only if it is a later format whose number is damaged.
const firstEntry = v.object({ ...entrySchema.entries, name: v.optional(v.string()) });
const firstWorksheet = v.object({ ...worksheet.entries, entries: listOf(firstEntry, byId) });

export const SELECTION_FORMAT: Format<StoredSelection> = {
    schema: selection,
    migrations: {
        // Format 2 only added fields.
        2: migration(secondSelection, (first) => first),
        3: migration(secondSelection, ({ savedId, swimNote, ...rest }) => ({
            ...rest,
            savedIds: savedId ? [savedId] : [],
            swimName: nameKeyOf(swimNote)
        }))
    }
};
export const SETTINGS_FORMAT: Format<Settings> = { schema: settingsSchema, migrations: {} };
export const CRASHES_FORMAT: Format<StoredCrashes> = { schema: crashes, migrations: {}, itemsField: 'reports' };
export const LIST_FORMAT: Format<StoredList> = {
    schema: list,
    migrations: { 2: migration(list, (first) => first) },
    itemsField: 'worksheets',
    essential: ['worksheets', 'createdAt']
};
export const WORKSHEET_FORMAT: Format<StoredWorksheet> = {
    schema: worksheet,
    migrations: {
        // A note was all that named a swimmer.
        2: migration(firstWorksheet, (first) => ({
            ...first,
            entries: first.entries.map((entry) => ({ ...entry, name: entry.name ?? entry.note }))
        }))
    },
    itemsField: 'entries',
    essential: ['entries', 'name', 'note', 'selected', 'tableVersion', 'createdAt']
};
