import { ageUnder, isSameRace, type Race } from '../../scoring';
import { type Entry, type Result, swimOf, type WaitingEntry } from '../worksheets/model';

import { conversionOf } from './conversion';
import { showSwim } from './lockRules';
import type { Input, SelectionState } from './state';

// How the Converter shows a saved swim.

/** Whether a time is an entry that the Converter has saved or opened, under either source. */
function isEntry({ savedIds }: Input, race: Race, hundredths: number | null, entry: WaitingEntry): boolean {
    if (!savedIds.includes(entry.id) || hundredths !== entry.timeHundredths) return false;
    return isSameRace(
        { ...race, ageKey: ageUnder(entry.source, race.ageKey) },
        { ...entry, source: race.source, ageKey: ageUnder(race.source, entry.ageKey) }
    );
}

export function showsEntry(state: SelectionState, entry: WaitingEntry): boolean {
    return isEntry(state.input, state.race, conversionOf(state).hundredths, entry);
}

function showEntry(state: SelectionState, entry: Entry): void {
    showSwim(state, swimOf(entry));
    state.input.isDerived = entry.isTarget;
    state.input.savedIds = [entry.id, ...state.input.savedIds.filter((id) => id !== entry.id)];
    state.resumesYouth = false;
}

export function openEntry(state: SelectionState, entry: Entry): void {
    showEntry(state, entry);
    state.place.tab = 'converter';
}

/** Wherever the Converter holds an entry, on show or behind "Back to", it takes the new result. */
export function followCorrection(state: SelectionState, entry: Entry, result: Result): void {
    const { input } = state;
    if (showsEntry(state, entry)) showEntry(state, { ...entry, ...result });
    else if (input.swim && isEntry(input, input.swim.race, input.swim.hundredths, entry)) input.swim = swimOf(result);
}
