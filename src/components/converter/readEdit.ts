export interface Range {
    start: number;
    end: number;
}

export type Edit = { kind: 'key' | 'edit' | 'paste'; text: string } | { kind: 'delete' };

/**
 * Works out what a hardware keyboard or a paste did to a field. The field shows 0.50 where the keys were 50, so its
 * new text cannot simply be parsed: a key or a delete at the end must reach the store as the keypad's would.
 */
export function readEdit(before: string, selected: Range, after: string, isComplete: boolean): Edit {
    const { start, end } = selected;
    const isAtEnd = start >= before.length;
    if (start === 0 && end >= before.length) return { kind: after.length > 1 ? 'paste' : 'edit', text: after };
    if (isAtEnd && after === before.slice(0, -1)) return { kind: 'delete' };

    const [head, tail] = [before.slice(0, start), before.slice(end)];
    const fits = after.length > head.length + tail.length && after.startsWith(head) && after.endsWith(tail);
    const inserted = fits ? after.slice(head.length, after.length - tail.length) : '';
    if (inserted.length === 1 && (isAtEnd || isComplete)) return { kind: 'key', text: inserted };
    // A paste at the caret is a whole value, not more digits for the one that is there.
    const isPaste = inserted.length > 1 && (start === end || isComplete);
    return isPaste ? { kind: 'paste', text: inserted } : { kind: 'edit', text: after };
}
