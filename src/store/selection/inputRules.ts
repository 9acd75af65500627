import { formatTime, formatTypedTime, MAX_SHOWN_POINTS, MAX_TEXT_LENGTH, parseTime } from '../../scoring';

import { conversionOf } from './conversion';
import { changeRace, resetCompareView } from './raceRules';
import { type Field, INITIAL_SELECTION, isComplete, type SelectionState } from './state';

/** The keys that would type what a field shows. */
export function keysOf(state: SelectionState, field: Field): string {
    const { anchor, text } = state.input;
    if (field === anchor && !isComplete(state.input)) return text;

    const { hundredths, points } = conversionOf(state);
    const asTyped = field === anchor ? text : '';
    if (field === 'points') return points === null ? asTyped : String(Math.min(points, MAX_SHOWN_POINTS));
    if (hundredths === null) return asTyped;
    return formatTypedTime(asTyped) === formatTime(hundredths) ? asTyped : formatTime(hundredths);
}

/** Puts text in the focused field, which becomes the anchor. Nothing is kept of the value before it. */
export function replaceText(state: SelectionState, text: string, typedAt: number | null): void {
    const { focus } = state.input;
    const parsed = focus === 'time' ? parseTime(text) : null;
    if (parsed?.kind === 'valid' && parsed.pool) changeRace(state, { pool: parsed.pool });
    // One character over the limit is kept, so that long text stays invalid and is not cut down to a time.
    const kept = text.slice(0, MAX_TEXT_LENGTH + 1);
    state.input = { ...INITIAL_SELECTION.input, anchor: focus, focus, text: kept, phase: 'typing', typedAt };
    resetCompareView(state);
}

/** The wait after a delete is spent on the correction, so it is not timed. */
export function deleteKey(state: SelectionState): void {
    const keys = keysOf(state, state.input.focus);
    if (keys) replaceText(state, [...keys].slice(0, -1).join(''), null);
}

export function moveFocus({ input }: SelectionState, field: Field): void {
    if (field === input.focus) return;
    input.focus = field;
    input.phase = 'settled';
}
