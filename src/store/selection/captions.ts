import { categoryOf, formatTime, isOnScale, isOverScale, pointsIn, powerPointsIn } from '../../scoring';
import { CLAMPED, OVER_SCALE_HINT, PASSES_AN_HOUR, UNDER_SCALE_HINT } from '../../wording/converter';
import { gradeSentences } from '../../wording/marks';
import { dotted, eventName, SOURCE_NAMES, spokenEvent, tableApart } from '../../wording/names';
import { caveatOf, whyNoTable } from '../../wording/provenance';
import { selectSeparator } from '../settings';
import type { RootState } from '../store';

import { showsTypedTime } from './conversion';
import {
    selectAnchor,
    selectConversion,
    selectFieldText,
    selectGrade,
    selectIsTyping,
    selectProblem,
    selectRace,
    selectResult
} from './selectors';
import type { Field } from './state';

// What the Converter says of its result, at the foot of its tiles and aloud.

/** What there is to say of points at or past the ends of the scale. */
function selectPointsHint(state: RootState): string | null {
    const { clamped, points } = selectConversion(state);
    if (clamped) return CLAMPED;
    if (selectIsTyping(state)) return null;
    if (isOverScale(points)) return OVER_SCALE_HINT;
    return points === 0 ? UNDER_SCALE_HINT : null;
}

/** What is wrong with a field, if anything. */
export function selectMessage(state: RootState, field: Field): string | null {
    const { base, points, hundredths } = selectConversion(state);
    const hint = field === 'points' ? selectPointsHint(state) : null;
    if (selectAnchor(state) === field) {
        return selectProblem(state) ?? hint ?? (base ? null : whyNoTable(selectRace(state)));
    }
    const passesAnHour = base && points !== null && hundredths === null;
    return passesAnHour && !selectIsTyping(state) ? PASSES_AN_HOUR : hint;
}

/** Names the swim that was typed, by what sets it apart, while the Converter shows something worked out from it. */
export function selectBackToSwim(state: RootState): string | null {
    const { race: shown, input } = state.selection;
    if (!input.swim || showsTypedTime(state.selection)) return null;
    const { race, hundredths } = input.swim;
    return dotted(
        `Back to ${formatTime(hundredths, selectSeparator(state))}`,
        eventName(race),
        tableApart(race, shown)
    );
}

/** The other scores that people quote for this swim. */
function selectOtherScores(state: RootState, isInFull: boolean): string {
    const { hundredths, points } = selectConversion(state);
    if (hundredths === null || !isOnScale(points)) return '';
    const race = selectRace(state);
    const power = powerPointsIn(race, hundredths);
    const world =
        categoryOf(race.ageKey) === 'Youth' && pointsIn({ ...race, source: 'WA', ageKey: 'open' }, hundredths);
    return dotted(
        power !== null && `Power Points: about\u00a0${power}`,
        typeof world === 'number' && `${isInFull || power === null ? SOURCE_NAMES.WA : 'WA'}: ${world}`
    );
}

export function selectCaption(state: RootState, field: Field, isInFull: boolean): string {
    if (field === 'points') return selectOtherScores(state, isInFull);
    const { base } = selectConversion(state);
    return base
        ? dotted(
              `1000 points = ${formatTime(base.hundredths, selectSeparator(state))}`,
              caveatOf(base)?.[isInFull ? 'phrase' : 'word']
          )
        : '';
}

/** The result once typing pauses, since speaking every key's result would drown the keys. */
export function selectSpeech(state: RootState): string | null {
    if (selectIsTyping(state) || !selectResult(state)) return null;
    const [time, points] = [selectFieldText(state, 'time'), selectFieldText(state, 'points')];
    const score = `${time} in ${spokenEvent(selectRace(state))} is ${points} points.`;
    return [score, ...gradeSentences(selectGrade(state), selectSeparator(state))].join(' ');
}
