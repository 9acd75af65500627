import {
    decimalsIn,
    isOnScale,
    isOverScale,
    MAX_POINTS,
    parsePoints,
    parseTime,
    pointsIn,
    scoredUnder
} from '../../scoring';

import { replaceText } from './inputRules';
import type { SelectionState } from './state';

// Where one value ends and the next begins, when nothing but a wait lies between them.

/** The shortest wait that may lie between two values. */
const LEAST_WAIT_MS = { time: 500, points: 1500 };
/** Higher points cannot take another digit and stay in range. */
const HIGHEST_UNFINISHED_POINTS = MAX_POINTS / 10;
/** So many keys may be a whole time, whatever it scores. */
const KEYS_OF_A_TIME = 5;

const isDigit = (key: string): boolean => /^\d$/.test(key);

/** Half-typed digits score far over the scale. With no table here, the other source still tells them from a time. */
function scoresOnScale({ race, input }: SelectionState): boolean {
    const parsed = parseTime(input.text);
    return parsed.kind === 'valid' && isOnScale(pointsIn(scoredUnder(race, race.source), parsed.hundredths));
}

function isSpoilt({ input: { anchor } }: SelectionState, keys: string): boolean {
    if (anchor === 'time') return parseTime(keys).kind === 'invalid' || (decimalsIn(keys) ?? 0) > 2;
    const parsed = parsePoints(keys);
    return parsed.kind !== 'valid' || parsed.clamped;
}

/** Whether a long pause ends the value. */
export function looksFinished(state: SelectionState): boolean {
    const { anchor, text } = state.input;
    if (anchor === 'points') return isSpoilt(state, text) || parseInt(text) > HIGHEST_UNFINISHED_POINTS;
    const decimals = decimalsIn(text);
    if (decimals !== null) return decimals >= 2;
    return isSpoilt(state, text) || (/^\d+$/.test(text) && scoresOnScale(state));
}

function mayBeFinished(state: SelectionState): boolean {
    const { anchor, text } = state.input;
    if (!isDigit(text.slice(-1))) return false;
    if (anchor === 'points' || text.length >= KEYS_OF_A_TIME || decimalsIn(text) !== null) return true;
    return isSpoilt(state, text) || scoresOnScale(state);
}

/** The longest wait after which the next value may have begun, now that another key has come. */
function longestWait(state: SelectionState, key: string, at: number): SelectionState['input']['wait'] {
    const { anchor, text, held, wait, typedAt } = state.input;
    const ms = at - (typedAt ?? at);
    const counts = isDigit(key) && ms >= Math.max(LEAST_WAIT_MS[anchor], wait?.ms ?? 0) && mayBeFinished(state);
    return counts ? { ms, index: text.length + held.length } : wait;
}

/** A leading zero does not show, so it would only have to be deleted unseen. */
function startValue(state: SelectionState, keys: string, at: number): void {
    replaceText(state, keys.replace(/^0+(?=\d)/, ''), at);
}

export function typeKey(state: SelectionState, key: string, at: number): void {
    const { anchor, focus, text, held, phase } = state.input;
    if (focus !== anchor || phase === 'settled' || (phase === 'finished' && isDigit(key))) {
        return startValue(state, key, at);
    }

    const wait = longestWait(state, key, at);
    const keys = text + held + key;
    const decimals = isDigit(key) ? decimalsIn(text) : null;
    const fillsDecimal = decimals !== null && decimals < 2;
    if (wait && !fillsDecimal && isSpoilt(state, keys)) return startValue(state, keys.slice(wait.index), at);
    if (held) return startValue(state, held + key, at);

    // A third decimal is thousandths, unless another key follows it. Points over the range take no more digits.
    const isHeld = decimals !== null && !fillsDecimal;
    const isSurplus = anchor === 'points' && isOverScale(Number(text));
    startValue(state, isHeld || isSurplus ? text : keys, at);
    state.input.held = isHeld ? key : '';
    state.input.wait = wait;
}
