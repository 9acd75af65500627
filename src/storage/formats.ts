import * as v from 'valibot';

import { AGES, AGES_OF, DISTANCES, GENDERS, groupKey, POOLS, SOURCES, STROKES } from '../scoring';
import { crashReportSchema } from '../store/crashes';
import { choice, count, date, flag, id, raceFields, text, words } from '../store/fields';
import { COMPARE_VIEWS, CURVES, FIELDS, INITIAL_SELECTION, SWIM_ORDERS, TABS } from '../store/selection/state';
import { type Settings, settingsSchema } from '../store/settings';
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
    savedId: idOrNone,
    savedIn: idOrNone,
    compareView: choice(COMPARE_VIEWS, compare.view),
    curve: choice(CURVES, compare.curve),
    comparePool: choice(POOLS, compare.pool),
    compareGender: choice(GENDERS, compare.gender),
    columns: listOf(v.object({ gender: raceFields.gender, ageKey: raceFields.ageKey }), groupKey),
    swimScope: idOrNone,
    swimOrder: choice(SWIM_ORDERS, compare.order),
    swimNote: text,
    yardstickId: idOrNone,
    tab: choice(TABS, place.tab),
    openWorksheetId: idOrNone
});

// An item with a bad name is dropped, since its worksheet's own key then brings it back with the right one.
const list = v.object({ worksheets: listOf(v.object({ ...worksheetSchema.entries, activeFlag: flag }), byId) });

const worksheet = v.object({
    name: v.fallback(words, RECOVERED_NAME),
    createdAt: date,
    updatedAt: date,
    entries: listOf(entrySchema, byId)
});

const crashes = v.object({ reports: listOf(crashReportSchema, byId) });

export type StoredSelection = v.InferOutput<typeof selection>;
export type StoredList = v.InferOutput<typeof list>;
export type StoredWorksheet = v.InferOutput<typeof worksheet>;
export type StoredCrashes = v.InferOutput<typeof crashes>;

export const SELECTION_FORMAT: Format<StoredSelection> = {
    schema: selection,
    // Format 2 only added fields.
    migrations: { 2: migration(selection, (first) => first) }
};
export const SETTINGS_FORMAT: Format<Settings> = { schema: settingsSchema, migrations: {} };
export const CRASHES_FORMAT: Format<StoredCrashes> = { schema: crashes, migrations: {}, itemsField: 'reports' };
export const LIST_FORMAT: Format<StoredList> = {
    schema: list,
    migrations: {},
    itemsField: 'worksheets',
    essential: ['worksheets', 'createdAt']
};
export const WORKSHEET_FORMAT: Format<StoredWorksheet> = {
    schema: worksheet,
    migrations: {},
    itemsField: 'entries',
    essential: ['entries', 'name', 'note', 'selected', 'tableVersion', 'createdAt']
};
