import * as v from 'valibot';

import { parseJson, salvage } from './salvage';

type Fields = Record<string, unknown>;

/** Leads from one format to the next. */
interface Migration {
    from: v.GenericSchema<unknown, Fields>;
    migrate: (previous: Fields) => Fields;
}

/** How one kind of document is stored. */
export interface Format<Value> {
    schema: v.GenericSchema<unknown, Value>;
    /** Keyed by the format that each one leads to, from 2 up. The last is the format that is written. */
    migrations: Record<number, Migration>;
    /** The list that ends the document, whose items each begin with their id. */
    itemsField?: keyof Value & string;
    /** The user's own data, which every release has stored. Any other field may be absent, and takes its default. */
    essential?: string[];
}

export interface Decoded<Value> {
    value: Value;
    /** The text holds something that `value` does not, so it must be set aside before it is overwritten. */
    isDamaged: boolean;
}

/** `migrate` is given what the earlier format's schema could read, so it need not guard against damage. */
export function migration<Previous extends Fields>(
    from: v.GenericSchema<unknown, Previous>,
    migrate: (previous: Previous) => Fields
): Migration {
    return { from, migrate: (previous) => migrate(previous as Previous) };
}

function numberOf({ migrations }: { migrations: object }): number {
    return Object.keys(migrations).length + 1;
}

export function encode<Value>(format: Format<Value>, value: Value): string {
    return JSON.stringify({ format: numberOf(format), ...value });
}

const isObject = (value: unknown): value is Fields => typeof value === 'object' && value !== null;

/** Whether each field that the schema knows was read as it was stored. One that it no longer knows is not damage. */
function isWhole(stored: unknown, value: unknown, essential: string[]): boolean {
    if (!isObject(stored) || !isObject(value)) return stored === value;
    if (stored.length !== value.length) return false;
    return Object.keys(value).every((name) =>
        name in stored ? isWhole(stored[name], value[name], essential) : !essential.includes(name)
    );
}

function read<Value>(
    { schema, migrations, essential = [] }: Format<Value>,
    { format, ...body }: Fields
): Decoded<Value> {
    const isNumbered = Number.isInteger(format) && Number(format) > 0;
    let isDamaged = !isNumbered;
    function check<Output>(against: v.GenericSchema<unknown, Output>, fields: Fields): Output {
        const value = v.parse(against, fields);
        isDamaged ||= !isWhole(fields, value, essential);
        return value;
    }
    const migrated = Object.entries(migrations)
        .filter(([leadsTo]) => !isNumbered || Number(leadsTo) > Number(format))
        .reduce((fields, [, { from, migrate }]) => migrate(check(from, fields)), body);
    return { value: check(schema, migrated), isDamaged };
}

/** Reads all that can be read. Returns `'newer'` for a format from a later release. */
export function decode<Value>(format: Format<Value>, text: string): Decoded<Value> | 'newer' {
    const parsed = parseJson(text);
    const whole = isObject(parsed) ? parsed : {};
    if (typeof whole.format === 'number' && whole.format > numberOf(format)) return 'newer';
    const decoded = read(format, whole);
    if (!decoded.isDamaged) return decoded;
    return { value: read(format, { ...salvage(text, format.itemsField), ...whole }).value, isDamaged: true };
}
