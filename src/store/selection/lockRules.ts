import { equivalentIn, formatTime, isOverScale, isSameRace, pointsOf, type Race, type Swim } from '../../scoring';

import { conversionOf, showsTypedTime } from './conversion';
import { keysOf, moveFocus } from './inputRules';
import { changeRace, resetCompareView } from './raceRules';
import { type Field, type SelectionState, takesOnlyTime } from './state';

/** Locks a value that was worked out. The time that was typed is kept, since several times share one score. */
export function lockDerived(state: SelectionState, anchor: Field, text: string): void {
    const { race, input } = state;
    const { hundredths } = conversionOf(state);
    if (hundredths !== null && showsTypedTime(state)) input.swim = { race: { ...race }, hundredths };
    Object.assign(input, { anchor, text, phase: 'settled', typed: null, isDerived: true });
}

/** Shows a swim with its time locked, as if that had just been typed. */
export function showSwim(state: SelectionState, { race, hundredths }: Swim): void {
    changeRace(state, race);
    const text = formatTime(hundredths);
    Object.assign(state.input, {
        anchor: 'time',
        focus: 'time',
        text,
        phase: 'settled',
        typed: null,
        swim: null,
        isDerived: false
    });
    resetCompareView(state);
}

function lockField(state: SelectionState, field: Field): void {
    const { input } = state;
    const keys = keysOf(state, field);
    // An empty field never takes the anchor from a full one.
    if (field === input.anchor || (!keys && input.text)) return;
    if (field === 'time' && input.swim && showsTypedTime(state)) showSwim(state, input.swim);
    else lockDerived(state, field, keys);
}

/** Makes a field the anchor and the focus, at the value that it shows. */
export function lockAndFocus(state: SelectionState, field: Field): void {
    if (takesOnlyTime(state)) return;
    lockField(state, field);
    if (state.input.anchor === field) moveFocus(state, field);
}

/** Moves to another race at the same level, so that the Converter shows the time that was tapped. */
export function changeRaceAtLevel(state: SelectionState, race: Race): void {
    if (takesOnlyTime(state)) return;
    const { level } = conversionOf(state);
    const points = pointsOf(level);
    if (points !== null && !isSameRace(state.race, race)) {
        const { hundredths } = equivalentIn(level, race);
        // Locking these points would clamp them, so their equal time is locked instead.
        if (isOverScale(points) && hundredths) lockDerived(state, 'time', formatTime(hundredths));
        else lockField(state, 'points');
    }
    changeRace(state, race);
}
