import * as v from 'valibot';

import { AGES, GENDERS, POOLS, SOURCES, STROKES } from '../scoring';

// The parts that schemas are made of. Most have a fallback, so that one bad field does not cost the rest.

export const UNKNOWN_DATE = '1970-01-01T00:00:00.000Z';

export function choice<const Option extends string | number>(
    options: readonly Option[],
    otherwise: NoInfer<Option>
): v.GenericSchema<unknown, Option> {
    return v.fallback(v.picklist(options), otherwise);
}

/** Ids are keys of plain objects, where a name such as `constructor` is already taken. */
export const id = v.pipe(
    v.string(),
    v.regex(/^[\w-]+$/),
    v.check((key) => !(key in Object.prototype))
);
export const words = v.pipe(v.string(), v.nonEmpty());
export const count = v.pipe(v.number(), v.safeInteger(), v.minValue(0));
export const text = v.fallback(v.string(), '');
export const flag = v.fallback(v.boolean(), false);
export const date = v.fallback(v.pipe(v.string(), v.isoTimestamp()), UNKNOWN_DATE);

/** No fallback here, since one would show a swim that was never swum. */
export const raceFields = {
    source: v.picklist(SOURCES),
    ageKey: v.picklist(AGES),
    gender: v.picklist(GENDERS),
    pool: v.picklist(POOLS),
    stroke: v.picklist(STROKES),
    distance: count
};
