// Quotes inside a string are escaped, so no name or note can hold this.
const ITEM_START = /(?=\{"id":)/;
const STRING = String.raw`"(?:[^"\\]|\\.)*"`;
const ITEM = new RegExp(String.raw`^\{(?:${STRING}|[^{}"])*\}`);
const FIELD = new RegExp(String.raw`"(\w+)":(${STRING}|\[[^\]]*\]|\{[^{}]*\}|\w+)`, 'g');

export function parseJson(text: string): unknown {
    try {
        return JSON.parse(text);
    } catch {
        return undefined;
    }
}

/**
 * Picks what is still legible out of a damaged document: its leading fields, and each item of the list that ends it.
 * Every piece is parsed by itself, so damage costs only the pieces that it touches.
 */
export function salvage(text: string, itemsField?: string): Record<string, unknown> {
    const [head = '', ...items] = text.split(ITEM_START);
    const fields = [...head.matchAll(FIELD)].map(([, name, value = '']) => [name, parseJson(value)]);
    const listed = itemsField && [itemsField, items.map((item) => parseJson(ITEM.exec(item)?.[0] ?? ''))];
    return Object.fromEntries(listed ? [...fields, listed] : fields);
}
