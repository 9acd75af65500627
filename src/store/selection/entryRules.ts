import { ageUnder, isSameRace, raceOf } from '../../scoring';
import type { Entry, WaitingEntry } from '../worksheets/model';

import { conversionOf } from './conversion';
import { showSwim } from './lockRules';
import type { SelectionState } from './state';

// How the Converter shows a saved swim.

/** Whether it shows one that it has saved or opened, under either source. */
export function showsEntry(state: SelectionState, entry: WaitingEntry): boolean {
    const { race, input } = state;
    if (!input.savedIds.includes(entry.id) || conversionOf(state).hundredths !== entry.timeHundredths) return false;
    return isSameRace(
        { ...race, ageKey: ageUnder(entry.source, race.ageKey) },
        { ...entry, source: race.source, ageKey: ageUnder(race.source, entry.ageKey) }
    );
}

export function showEntry(state: SelectionState, entry: Entry): void {
    showSwim(state, { race: raceOf(entry), hundredths: entry.timeHundredths });
    state.input.isDerived = entry.isTarget;
    state.input.savedIds = [entry.id, ...state.input.savedIds.filter((id) => id !== entry.id)];
    state.resumesYouth = false;
}

export function openEntry(state: SelectionState, entry: Entry): void {
    showEntry(state, entry);
    state.place.tab = 'converter';
}
