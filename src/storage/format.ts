import isEqual from 'fast-deep-equal';
import * as v from 'valibot';

const FORMAT = 1;

export type Schema<Value> = v.GenericSchema<unknown, Value>;

export interface Decoded<Value> {
    value: Value;
    /** The text holds something that `value` does not, so it must be copied before it is overwritten. */
    damaged: boolean;
}

export function encode(value: object): string {
    return JSON.stringify({ format: FORMAT, ...value });
}

function parseObject(text: string): Record<string, unknown> | null {
    try {
        return v.parse(v.looseObject({}), JSON.parse(text));
    } catch {
        return null;
    }
}

/** Documents end with their list, so text that was cut short can be closed after its last whole item. */
function closeTornList(text: string): string {
    const lastItem = text.lastIndexOf('{"id":');
    return lastItem < 0 ? '' : `${text.slice(0, lastItem).replace(/,$/, '')}]}`;
}

/** Reads all that can be read. Returns `'newer'` for a format from a later release. */
export function decode<Value>(schema: Schema<Value>, text: string): Decoded<Value> | 'newer' {
    const whole = parseObject(text);
    const { format, ...body } = whole ?? parseObject(closeTornList(text)) ?? {};
    if (typeof format === 'number' && format > FORMAT) return 'newer';
    const value = v.parse(schema, body);
    return { value, damaged: !whole || format !== FORMAT || !isEqual(body, value) };
}
