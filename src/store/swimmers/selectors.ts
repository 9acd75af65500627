import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';

import { type AgeGroup, type AgeKey, AGES, type Gender, GENDERS, offersCategory } from '../../scoring';
import type { RootState } from '../store';
import type { Entry, WaitingEntry } from '../worksheets/model';
import {
    selectActiveId,
    selectEntries,
    selectIsLoading,
    selectorOfEach,
    selectWorksheetIds
} from '../worksheets/selectors';

import { alphabetical, swimmerKeyOf } from './names';

// There is no roster. Swimmers are worked out from the saved swims.

/** Her name as it was first written, and her present age. */
export interface Swimmer extends AgeGroup {
    name: string;
}

/** Each swimmer's entries, without those that say nothing new of her age. */
const samplesOf = weakMapMemoize((entries: Entry[]) => {
    const samples = new Map<string, Entry[]>();
    for (const entry of entries) {
        const key = swimmerKeyOf(entry);
        const hers = samples.get(key) ?? [];
        const isNew = !hers.some(
            ({ ageKey, source, isTarget }) =>
                ageKey === entry.ageKey && source === entry.source && isTarget === entry.isTarget
        );
        if (key && isNew) samples.set(key, [...hers, entry]);
    }
    return samples;
});

/** Open counts only after 18, and not under a source that calls every child Open. */
function presentAge(entries: Entry[]): AgeKey {
    const swims = entries.filter(({ isTarget }) => !isTarget);
    const ages = (swims.length ? swims : entries)
        .filter(({ ageKey, source }) => ageKey !== 'open' || offersCategory(source, 'Youth'))
        .map(({ ageKey }) => ageKey);
    return AGES.findLast((age) => ages.includes(age) && (age !== 'open' || ages.includes('18'))) ?? 'open';
}

/** Until all are read, only the active worksheet counts, so that no name moves as each arrives. */
const selectEveryEntry = selectorOfEach(
    (state) => (selectIsLoading(state) ? [selectActiveId(state) ?? ''] : selectWorksheetIds(state)),
    selectEntries
);

/** By `swimmerKeyOf`. */
export const selectSwimmers = createSelector([selectEveryEntry], (worksheets) => {
    const samples = new Map<string, Entry[]>();
    for (const [key, hers] of worksheets.flatMap((entries) => [...samplesOf(entries)]))
        samples.set(key, [...(samples.get(key) ?? []), ...hers]);
    const swimmers = new Map<string, Swimmer>();
    for (const [key, hers] of samples) {
        const { name, gender } = hers[0] as Entry;
        swimmers.set(key, { name, gender, ageKey: presentAge(hers) });
    }
    return swimmers;
});

export const selectSwimmersByName = createSelector([selectSwimmers], (swimmers) =>
    alphabetical([...swimmers.values()])
);

/** The swimmer with this name and gender, or else with this name. */
export function selectSwimmer(state: RootState, name: string, gender: Gender): Swimmer | undefined {
    const swimmers = selectSwimmers(state);
    return [gender, ...GENDERS].map((each) => swimmers.get(swimmerKeyOf({ name, gender: each }))).find(Boolean);
}

/** An entry's name, as every screen spells it. */
export function selectSpelling(state: RootState, entry: WaitingEntry): string {
    return selectSwimmers(state).get(swimmerKeyOf(entry))?.name ?? entry.name;
}
