import { type AgeKey, CATEGORIES, type Category, categoryOf } from './ages';
import { type Pool, POOLS } from './events';

export const SOURCES = ['WA', 'USA'] as const;

export type Source = (typeof SOURCES)[number];

interface Coverage {
    categories: readonly Category[];
    pools: readonly Pool[];
}

/** What each source scores. Every rule about a missing category or pool follows from this. */
const COVERAGE: Record<Source, Coverage> = {
    WA: { categories: ['Open', 'Masters'], pools: ['SCM', 'LCM'] },
    USA: { categories: CATEGORIES, pools: POOLS }
};

/** Scores what another source does not. */
export const FALLBACK_SOURCE: Source = 'USA';

/** What every source scores, and so where a choice moves when its source does not. */
export const COMMON_GROUND = { category: 'Open', pool: 'LCM' } as const;

export function offersCategory(source: Source, category: Category): boolean {
    return COVERAGE[source].categories.includes(category);
}

export function offersPool(source: Source, pool: Pool): boolean {
    return COVERAGE[source].pools.includes(pool);
}

/** The source that scores an age: the preferred one, if it has that category. */
export function sourceFor(preferred: Source, ageKey: AgeKey): Source {
    return offersCategory(preferred, categoryOf(ageKey)) ? preferred : FALLBACK_SOURCE;
}

/** An age under a source that has to stay: a child is Open where there is no Youth table. */
export function ageUnder(source: Source, ageKey: AgeKey): AgeKey {
    return offersCategory(source, categoryOf(ageKey)) ? ageKey : 'open';
}
