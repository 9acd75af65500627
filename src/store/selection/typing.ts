import { current } from '@reduxjs/toolkit';

import { decimalsIn, isOnScale, MAX_POINTS, MAX_TEXT_LENGTH } from '../../scoring';

import { conversionOf } from './conversion';
import { keysOf, replaceText } from './inputRules';
import { costAsPoints, costAsTime, findPieces, isDigit, likelyScore, textOf, type TypedKey } from './pieces';
import type { SelectionState } from './state';

/** Higher points cannot take another digit and stay in range. */
const HIGHEST_UNFINISHED_POINTS = MAX_POINTS / 10;

const untimed = (text: string): TypedKey[] => text.split('').map((key) => ({ key, wait: null }));

/** Whether a long pause ends the value. */
export function looksFinished(state: SelectionState): boolean {
    const { anchor, text } = state.input;
    const { reading, hundredths, points, clamped } = conversionOf(state);
    if (anchor === 'points') return reading === 'invalid' || clamped || (points ?? 0) > HIGHEST_UNFINISHED_POINTS;
    const decimals = decimalsIn(text);
    if (decimals !== null) return decimals >= 2;
    if (hundredths === null) return reading === 'invalid';
    return /^\d+$/.test(text) && isOnScale(likelyScore(state.race, hundredths));
}

/** Adds a key, and reads all the keys again. The field holds their last piece. */
export function typeKey(state: SelectionState, key: string, at: number): void {
    const { race, input } = current(state);
    const { anchor, focus, phase } = input;
    const isAfresh = focus !== anchor || phase === 'settled' || (phase === 'finished' && isDigit(key));
    const last = input.typed ?? { keys: untimed(input.text), at, deletedWait: 0 };
    const wait = Math.max(1, at - last.at, last.deletedWait);
    const keys = [...(isAfresh ? [] : last.keys), { key, wait }].slice(0, MAX_TEXT_LENGTH + 1);
    const starts = findPieces(keys, focus === 'time' ? (text) => costAsTime(race, text) : costAsPoints);
    // A leading zero does not show, so it would only have to be deleted unseen.
    replaceText(state, textOf(keys.slice(starts.at(-1))).replace(/^0+(?=\d)/, ''));
    state.input.typed = { keys: keys.slice(starts.at(-2)), at, deletedWait: 0 };
}

/** Takes back the last key on screen. The pieces before it are dropped, so that none comes back. */
export function deleteKey(state: SelectionState, at: number): void {
    const { focus, text, typed } = current(state.input);
    const shown = keysOf(state, focus);
    if (!shown) return;
    const keys = typed && shown === text ? typed.keys.slice(-text.length) : untimed(shown);
    const deletedWait = keys.pop()?.wait ?? 0;
    replaceText(state, textOf(keys));
    state.input.typed = { keys, at, deletedWait };
}
