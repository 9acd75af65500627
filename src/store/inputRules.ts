import {
    equivalents,
    formatTime,
    formatTypedTime,
    isSameRace,
    MAX_POINTS,
    MAX_SHOWN_POINTS,
    MAX_TEXT_LENGTH,
    parseTime,
    pointsOf,
    type Race
} from '../scoring';

import { type Conversion, convert } from './conversion';
import { changePool, changeRace } from './raceRules';
import type { Field, SelectionState } from './selectionState';

function conversionOf({ race, input }: SelectionState): Conversion {
    return convert(race, input.anchor, input.text);
}

/** The keys that would type what a field shows. */
function keysOf(state: SelectionState, field: Field): string {
    const { anchor, text, settled } = state.input;
    if (field === anchor && !settled) return text;

    const { hundredths, points } = conversionOf(state);
    const asTyped = field === anchor ? text : '';
    if (field === 'points') return points === null ? asTyped : String(Math.min(points, MAX_SHOWN_POINTS));
    if (hundredths === null) return asTyped;
    return formatTypedTime(asTyped) === formatTime(hundredths) ? asTyped : formatTime(hundredths);
}

function setAnchor({ input }: SelectionState, anchor: Field, text: string): void {
    input.anchor = anchor;
    // One character over the limit is kept, so that long text stays invalid and is not cut down to a time.
    input.text = text.slice(0, MAX_TEXT_LENGTH + 1);
}

/** Puts text in the focused field, which becomes the anchor. */
export function replaceText(state: SelectionState, text: string): void {
    setAnchor(state, state.input.focus, text);
    const parsed = state.input.anchor === 'time' ? parseTime(text) : null;
    if (parsed?.kind === 'valid' && parsed.pool) changePool(state, parsed.pool);
    state.input.settled = false;
}

export function typeKey(state: SelectionState, key: string): void {
    const { anchor, focus, text, settled } = state.input;
    const kept = settled || focus !== anchor ? '' : text;
    // The field already shows 1500, so more digits would only have to be deleted unseen.
    if (focus === 'points' && Number(kept) > MAX_POINTS) return;
    // Leading zeros do not show either.
    replaceText(state, kept === '0' && /\d/.test(key) ? key : kept + key);
}

export function deleteKey(state: SelectionState): void {
    const keys = keysOf(state, state.input.focus);
    if (keys) replaceText(state, [...keys].slice(0, -1).join(''));
}

export function moveFocus({ input }: SelectionState, field: Field): void {
    if (field === input.focus) return;
    input.focus = field;
    input.settled = true;
}

/** Makes a field the anchor at the value that it shows. An empty field never takes the anchor from a full one. */
export function lockField(state: SelectionState, field: Field): void {
    const keys = keysOf(state, field);
    if (field === state.input.anchor || (!keys && state.input.text)) return;
    setAnchor(state, field, keys);
    state.input.settled = true;
}

/** Moves to another race at the same level, so that the Converter shows the time that Compare did. */
export function changeRaceAtLevel(state: SelectionState, race: Race): void {
    const { level } = conversionOf(state);
    const points = pointsOf(level);
    if (points !== null && state.input.anchor === 'time' && !isSameRace(state.race, race)) {
        const hundredths = equivalents(level, [race])[0]?.hundredths;
        // Locking these points would clamp them, so their equal time is locked instead.
        if (points > MAX_POINTS && hundredths) setAnchor(state, 'time', formatTime(hundredths));
        else setAnchor(state, 'points', String(points));
    }
    changeRace(state, race);
}
