import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';

import { type AgeGroup, type AgeKey, AGES, offersCategory } from '../../scoring';
import type { RootState } from '../store';
import type { Entry, Result } from '../worksheets/model';
import { selectEntries, selectIsLoading, selectorOfEach, selectWorksheetIds } from '../worksheets/selectors';

import { alphabetical, type Named, swimmerKeyOf } from './names';

// There is no roster. Swimmers are worked out from the saved swims.

/** Her name as on the swim that was saved last, and her present age. */
export interface Swimmer extends AgeGroup {
    name: string;
}

/** Gives what is known of the swimmer with a `swimmerKeyOf`. Each is worked out when first asked for. */
export type BySwimmer<Value> = (key: string) => Value;

const bySwimmer = weakMapMemoize((entries: Entry[]) => {
    const all = new Map<string, Entry[]>();
    for (const entry of entries) {
        const key = swimmerKeyOf(entry);
        if (all.has(key)) all.get(key)?.push(entry);
        else if (key) all.set(key, [entry]);
    }
    return all;
});

/** A source with no Youth table calls every child Open. */
export const tellsAge = ({ ageKey, source }: Result): boolean => ageKey !== 'open' || offersCategory(source, 'Youth');

/** Open counts only after 18. */
export function presentAge(entries: Result[]): AgeKey {
    const swims = entries.filter(({ isTarget }) => !isTarget);
    const ages = (swims.length ? swims : entries).filter(tellsAge).map(({ ageKey }) => ageKey);
    return AGES.findLast((age) => ages.includes(age) && (age !== 'open' || ages.includes('18'))) ?? 'open';
}

const selectEachBySwimmer = selectorOfEach(selectWorksheetIds, (state, id) => bySwimmer(selectEntries(state, id)));

/** Her entries in every worksheet that has been read. */
export const selectEntriesOf = createSelector(
    [selectEachBySwimmer],
    (worksheets): BySwimmer<Entry[]> =>
        (key) =>
            worksheets.flatMap((all) => all.get(key) ?? [])
);

export const selectSwimmerOf = createSelector([selectEntriesOf], (entriesOf): BySwimmer<Swimmer | undefined> =>
    weakMapMemoize((key: string) => {
        const hers = entriesOf(key);
        if (hers.length === 0) return undefined;
        const { name, gender } = hers.reduce((last, entry) => (entry.createdAt < last.createdAt ? last : entry));
        return { name, gender, ageKey: presentAge(hers) };
    })
);

/** There are none until every worksheet is read, so that no name moves under the thumb. */
export const selectSwimmersByName = createSelector(
    [selectEachBySwimmer, selectSwimmerOf, (state: RootState) => selectIsLoading(state)],
    (worksheets, swimmerOf, isLoading) => {
        const keys = new Set(isLoading ? [] : worksheets.flatMap((all) => [...all.keys()]));
        return alphabetical([...keys].flatMap((key) => swimmerOf(key) ?? []));
    }
);

export function selectSwimmer(state: RootState, named: Named): Swimmer | undefined {
    return selectSwimmerOf(state)(swimmerKeyOf(named));
}

/** A name as every screen spells it. */
export function selectSpelling(state: RootState, named: Named): string {
    return selectSwimmer(state, named)?.name ?? named.name;
}
