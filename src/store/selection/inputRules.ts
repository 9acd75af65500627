import { current } from '@reduxjs/toolkit';

import { formatTime, formatTypedTime, MAX_SHOWN_POINTS, MAX_TEXT_LENGTH } from '../../scoring';

import { conversionOf } from './conversion';
import { changeRace, resetCompareView } from './raceRules';
import { type Field, INITIAL_SELECTION, isComplete, type Phase, type SelectionState, takesOnlyTime } from './state';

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
export function replaceText(state: SelectionState, text: string, phase: Phase = 'typing'): void {
    const { focus } = state.input;
    // One character over the limit is kept, so that long text stays invalid and is not cut down to a time.
    const input = { ...INITIAL_SELECTION.input, anchor: focus, focus, text: text.slice(0, MAX_TEXT_LENGTH + 1), phase };
    // Not on the draft, so that the selectors find this result and the text is read once.
    const { pool } = conversionOf({ race: current(state).race, input });
    if (pool) changeRace(state, { pool });
    state.input = input;
    resetCompareView(state);
}

export function moveFocus(state: SelectionState, field: Field): void {
    if (field === state.input.focus || takesOnlyTime(state)) return;
    state.input.focus = field;
    state.input.phase = 'settled';
}
