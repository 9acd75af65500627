import isEqual from 'fast-deep-equal';

/** Three-way merge: `base` is what both sides started from, `mine` is in memory and `theirs` is stored. */
export type Merge<Value> = (base: Value, mine: Value, theirs: Value) => Value;

/** Takes each field from `mine` where it changed there, and otherwise from `theirs`. */
export function mergeFields<Value extends object>(base: Value, mine: Value, theirs: Value): Value {
    const changes = Object.entries(mine).filter(([field, value]) => !isEqual(value, base[field as keyof Value]));
    return { ...theirs, ...Object.fromEntries(changes) };
}

/** Keeps what either side added, and drops what either side deleted. */
export function mergeItems<Item extends { id: string }>(base: Item[], mine: Item[], theirs: Item[]): Item[] {
    const [baseById, mineById, theirsById] = [base, mine, theirs].map(
        (items) => new Map(items.map((item) => [item.id, item]))
    );
    const ids = new Set([...theirs, ...mine].map(({ id }) => id));
    return [...ids].flatMap((id) => {
        const [before, my, their] = [baseById?.get(id), mineById?.get(id), theirsById?.get(id)];
        if (!before) return my ?? their ?? [];
        return my && their ? mergeFields(before, my, their) : [];
    });
}
