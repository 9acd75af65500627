import isEqual from 'fast-deep-equal';
import * as v from 'valibot';

import { parseJson, salvage } from './salvage';

type Fields = Record<string, unknown>;

/** How one kind of document is stored. */
export interface Format<Value> {
    schema: v.GenericSchema<unknown, Value>;
    /** Keyed by the format that each one leads to, from 2 up. The last is the format that is written. */
    migrations: Record<number, (previous: Fields) => Partial<Value>>;
    /** The list that ends the document, whose items each begin with their id. */
    itemsField?: keyof Value & string;
}

export interface Decoded<Value> {
    value: Value;
    /** The text holds something that `value` does not, so it must be set aside before it is overwritten. */
    isDamaged: boolean;
}

function numberOf({ migrations }: { migrations: object }): number {
    return Object.keys(migrations).length + 1;
}

export function encode<Value>(format: Format<Value>, value: Value): string {
    return JSON.stringify({ format: numberOf(format), ...value });
}

function read<Value>({ schema, migrations }: Format<Value>, { format, ...body }: Fields): Decoded<Value> {
    const isNumbered = Number.isInteger(format) && Number(format) > 0;
    const migrated = Object.entries(migrations)
        .filter(([leadsTo]) => !isNumbered || Number(leadsTo) > Number(format))
        .reduce<Fields>((fields, [, migrate]) => migrate(fields), body);
    const value = v.parse(schema, migrated);
    return { value, isDamaged: !isNumbered || !isEqual(migrated, value) };
}

/** Reads all that can be read. Returns `'newer'` for a format from a later release. */
export function decode<Value>(format: Format<Value>, text: string): Decoded<Value> | 'newer' {
    const parsed = parseJson(text);
    const whole = v.is(v.looseObject({}), parsed) ? parsed : {};
    if (typeof whole.format === 'number' && whole.format > numberOf(format)) return 'newer';
    const decoded = read(format, whole);
    if (!decoded.isDamaged) return decoded;
    return { value: read(format, { ...salvage(text, format.itemsField), ...whole }).value, isDamaged: true };
}
