import { equivalentIn, formatTime, isSameRace, MAX_POINTS, pointsOf, type Race, type Swim } from '../../scoring';

import { conversionOf, keysOf } from './inputRules';
import { changeRace, noteNewSwim } from './raceRules';
import type { Field, SelectionState } from './state';

function setAnchor({ input }: SelectionState, anchor: Field, text: string): void {
    input.anchor = anchor;
    input.text = text;
    input.phase = 'settled';
}

/** Several times share one score, so the time behind locked points is kept for its own race to show. */
function keepSwim(state: SelectionState): void {
    const { race, input } = state;
    const { hundredths, points } = conversionOf(state);
    // In another race at the same points, the time on show is only the kept swim's equal.
    const isItsEqual = input.swim && !isSameRace(input.swim.race, race) && pointsOf(input.swim) === points;
    if (hundredths !== null && !isItsEqual) input.swim = { race: { ...race }, hundredths };
}

/** Makes a field the anchor at the value that it shows. An empty field never takes the anchor from a full one. */
export function lockField(state: SelectionState, field: Field): void {
    const keys = keysOf(state, field);
    if (field === state.input.anchor || (!keys && state.input.text)) return;
    if (field === 'points') keepSwim(state);
    setAnchor(state, field, keys);
    if (conversionOf(state).clamped) noteNewSwim(state);
}

/** Moves to another race at the same level, so that the Converter shows the time that was tapped. */
export function changeRaceAtLevel(state: SelectionState, race: Race): void {
    const { level } = conversionOf(state);
    const points = pointsOf(level);
    if (points !== null && !isSameRace(state.race, race)) {
        const { hundredths } = equivalentIn(level, race);
        // Locking these points would clamp them, so their equal time is locked instead.
        if (points > MAX_POINTS && hundredths) setAnchor(state, 'time', formatTime(hundredths));
        else lockField(state, 'points');
    }
    changeRace(state, race);
}

/** Puts a saved swim on the Converter, as if its time had been typed. */
export function loadSwim(state: SelectionState, { race, hundredths }: Swim): void {
    changeRace(state, race);
    setAnchor(state, 'time', formatTime(hundredths));
    state.input.focus = 'time';
    state.input.swim = null;
    noteNewSwim(state);
}
