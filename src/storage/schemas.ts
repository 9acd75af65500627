import * as v from 'valibot';

import {
    AGES,
    AGES_OF,
    CATEGORIES,
    DECIMAL_SEPARATORS,
    DISTANCES,
    GENDERS,
    groupKey,
    POOLS,
    SOURCES,
    STROKES
} from '../scoring';
import { FIELDS, INITIAL_SELECTION, TABS } from '../store/selectionState';
import { INITIAL_SETTINGS, KEYPAD_SIDES } from '../store/settingsSlice';

export const RECOVERED_NAME = 'Recovered worksheet';
export const UNKNOWN_DATE = '1970-01-01T00:00:00.000Z';

function choice<const Option extends string | number>(
    options: readonly Option[],
    otherwise: NoInfer<Option>
): v.GenericSchema<unknown, Option> {
    return v.fallback(v.picklist(options), otherwise);
}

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

const byId = ({ id }: { id: string }): string => id;

const id = v.pipe(v.string(), v.regex(/^[\w-]+$/));
const name = v.pipe(v.string(), v.nonEmpty());
const count = v.pipe(v.number(), v.safeInteger(), v.minValue(0));
const text = v.fallback(v.string(), '');
const flag = v.fallback(v.boolean(), false);
const date = v.fallback(v.pipe(v.string(), v.isoTimestamp()), UNKNOWN_DATE);

const { race, lastAges, input, compare, place } = INITIAL_SELECTION;

export const selectionSchema = v.object({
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
    comparePool: choice(POOLS, compare.pool),
    compareGender: choice(GENDERS, compare.gender),
    columns: listOf(v.object({ gender: v.picklist(GENDERS), ageKey: v.picklist(AGES) }), groupKey),
    tab: choice(TABS, place.tab),
    openWorksheetId: v.fallback(v.nullable(id), null)
});

export const settingsSchema = v.object({
    defaultSource: choice(SOURCES, INITIAL_SETTINGS.defaultSource),
    defaultCategory: choice(CATEGORIES, INITIAL_SETTINGS.defaultCategory),
    defaultPool: choice(POOLS, INITIAL_SETTINGS.defaultPool),
    defaultGender: choice(GENDERS, INITIAL_SETTINGS.defaultGender),
    decimalSeparator: choice(DECIMAL_SEPARATORS, INITIAL_SETTINGS.decimalSeparator),
    keypadSide: choice(KEYPAD_SIDES, INITIAL_SETTINGS.keypadSide),
    crashReports: v.fallback(v.boolean(), INITIAL_SETTINGS.crashReports)
});

// An item with a bad name is dropped, since its worksheet's own key then brings it back with the right one.
export const listSchema = v.object({
    worksheets: listOf(v.object({ id, name, createdAt: date, activeFlag: flag }), byId)
});

// No fallback where it would show a swim that was never saved.
const entrySchema = v.object({
    id,
    worksheetId: text,
    source: v.picklist(SOURCES),
    category: v.picklist(CATEGORIES),
    ageKey: v.picklist(AGES),
    gender: v.picklist(GENDERS),
    pool: v.picklist(POOLS),
    stroke: v.picklist(STROKES),
    distance: count,
    timeHundredths: count,
    points: count,
    tableVersion: v.fallback(name, 'unknown'),
    selected: flag,
    note: text,
    createdAt: date
});

export const worksheetSchema = v.object({
    name: v.fallback(name, RECOVERED_NAME),
    createdAt: date,
    updatedAt: date,
    entries: listOf(entrySchema, byId)
});

export const crashesSchema = v.object({
    reports: listOf(v.object({ id, createdAt: date, message: text, stack: text }), byId)
});
