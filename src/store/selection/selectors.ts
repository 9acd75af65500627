import { lruMemoize } from '@reduxjs/toolkit';

import {
    type AgeGroup,
    formatPoints,
    formatTime,
    formatTypedTime,
    type Grade,
    gradeOf,
    isOverScale,
    type Level,
    pointsOf,
    type Race
} from '../../scoring';
import { NOT_VALID, NOTHING_TYPED, whyNoEquals } from '../../wording/events';
import { DASH } from '../../wording/names';
import { selectSeparator } from '../settings';
import type { RootState } from '../store';
import { type Result, resultFor } from '../worksheets/model';

import { type Conversion, conversionOf, showsTypedTime } from './conversion';
import { type CompareState, type Field, isComplete, takesOnlyTime } from './state';

export const selectRace = (state: RootState): Race => state.selection.race;
export const selectAnchor = (state: RootState): Field => state.selection.input.anchor;
export const selectFocus = (state: RootState): Field => state.selection.input.focus;
export const selectIsTyping = (state: RootState): boolean => state.selection.input.phase === 'typing';
export const selectIsCorrecting = (state: RootState): boolean => state.selection.correction !== null;
export const selectTakesOnlyTime = (state: RootState): boolean => takesOnlyTime(state.selection);
export const selectCompare = (state: RootState): CompareState => state.selection.compare;
export const selectColumns = (state: RootState): AgeGroup[] => state.selection.compare.columns;

// Every key makes new text, so only the last of each result is worth keeping.
const pointsOnce = lruMemoize(pointsOf);
const gradeOnce = lruMemoize(gradeOf);

export const selectConversion = (state: RootState): Conversion => conversionOf(state.selection);

export const selectLevel = (state: RootState): Level | null => selectConversion(state).level;

/** The points that equivalents stand on, if there are any. */
export const selectLevelPoints = (state: RootState): number | null => pointsOnce(selectLevel(state));

export const selectIsOverScale = (state: RootState): boolean => isOverScale(selectConversion(state).points);

export function selectGrade(state: RootState): Grade {
    return gradeOnce(selectRace(state), selectConversion(state).hundredths);
}

export function selectFieldText(state: RootState, field: Field): string {
    const { input } = state.selection;
    const { base, hundredths, points } = selectConversion(state);
    if (field === 'points') {
        if (points !== null) return formatPoints(points);
        return input.anchor === 'points' ? input.text : '';
    }
    const separator = selectSeparator(state);
    if (input.anchor === 'time' && (!isComplete(input) || hundredths === null)) {
        return formatTypedTime(input.text, separator);
    }
    if (hundredths !== null) return formatTime(hundredths, separator);
    return base && points !== null ? DASH : '';
}

/** Why the anchor is red. Unfinished text is given a pause, or until the field is left. */
export function selectProblem(state: RootState): string | null {
    const { reading, reason } = selectConversion(state);
    if (!reason || (reading === 'incomplete' && selectIsTyping(state))) return null;
    return reason.replace(/\.(?=\d)/g, selectSeparator(state));
}

/** What Save would store, or `null` with no result. */
export function selectResult(state: RootState): Result | null {
    const { hundredths } = selectConversion(state);
    if (hundredths === null) return null;
    return resultFor(
        { race: selectRace(state), hundredths },
        selectLevelPoints(state),
        !showsTypedTime(state.selection)
    );
}

/** Why the Converter has no level to compare, if it has none. */
export function selectWhyNoLevel(state: RootState): string | null {
    const { reading, points } = selectConversion(state);
    if (selectLevelPoints(state) !== null) return null;
    if (reading === 'valid') return whyNoEquals(selectRace(state), selectFieldText(state, 'time'), points);
    return reading === 'empty' ? NOTHING_TYPED : NOT_VALID;
}
