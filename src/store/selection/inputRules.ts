import {
    formatTime,
    formatTypedTime,
    isWholeTime,
    MAX_POINTS,
    MAX_SHOWN_POINTS,
    MAX_TEXT_LENGTH,
    MIN_POINTS,
    parseTime,
    pointsIn,
    scoredUnder
} from '../../scoring';

import { type Conversion, convert } from './conversion';
import { changeRace, noteNewSwim } from './raceRules';
import { type Field, isComplete, type SelectionState } from './state';

/** Higher points cannot take another digit and stay in range. */
const HIGHEST_UNFINISHED_POINTS = MAX_POINTS / 10;

export function conversionOf({ race, input }: SelectionState): Conversion {
    return convert(race, input.anchor, input.text, input.swim);
}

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

/** Puts text in the focused field, which becomes the anchor. */
export function replaceText(state: SelectionState, text: string): void {
    const { input } = state;
    input.anchor = input.focus;
    // One character over the limit is kept, so that long text stays invalid and is not cut down to a time.
    input.text = text.slice(0, MAX_TEXT_LENGTH + 1);
    input.swim = null;
    const parsed = input.anchor === 'time' ? parseTime(text) : null;
    if (parsed?.kind === 'valid' && parsed.pool) changeRace(state, { pool: parsed.pool });
    input.phase = 'typing';
    noteNewSwim(state);
}

function startsAnew({ input: { anchor, focus, text, phase } }: SelectionState, key: string): boolean {
    if (focus !== anchor || phase === 'settled') return true;
    // A 0 may be the slow last digit of this value. A colon after the hundredths can only begin the next.
    return phase === 'finished' && (/[1-9]/.test(key) || (key === ':' && isWholeTime(text)));
}

/** A key that the value has no room for. A separator after 1.05 has, as it may be on its way to 1.05.23. */
function isSurplus(field: Field, text: string, key: string): boolean {
    if (field === 'points') return Number(text) > MAX_POINTS;
    if (!isWholeTime(text)) return false;
    return /\d/.test(key) || (/[:.,]/.test(key) && parseTime(`${text}${key}00`).kind !== 'valid');
}

export function typeKey(state: SelectionState, key: string): void {
    const kept = startsAnew(state, key) ? '' : state.input.text;
    if (isSurplus(state.input.focus, kept, key)) return;
    // A leading zero does not show, so it would only have to be deleted unseen.
    replaceText(state, kept === '0' && /\d/.test(key) ? key : kept + key);
}

export function deleteKey(state: SelectionState): void {
    const keys = keysOf(state, state.input.focus);
    if (keys) replaceText(state, [...keys].slice(0, -1).join(''));
}

/** Whether a long pause ends the value. Half-typed digits score far over the scale, so slow typing is safe. */
export function looksFinished(state: SelectionState): boolean {
    const { race, input } = state;
    const { hundredths, points } = conversionOf(state);
    if (input.anchor === 'points') return (points ?? 0) > HIGHEST_UNFINISHED_POINTS;
    if (!/^\d+$/.test(input.text)) return isWholeTime(input.text);
    // With no table here, the other source still tells a whole time from half of one.
    const score = (hundredths && pointsIn(scoredUnder(race, race.source), hundredths)) ?? 0;
    return score >= MIN_POINTS && score <= MAX_POINTS;
}

export function moveFocus({ input }: SelectionState, field: Field): void {
    if (field === input.focus) return;
    input.focus = field;
    input.phase = 'settled';
}
