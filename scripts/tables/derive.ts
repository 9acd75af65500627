import { type AgeKey, AGES_OF, GENDERS } from '../../src/scoring/ages';
import { eventKey, eventsOf, pairedDistance, POOLS, type SwimEvent } from '../../src/scoring/events';
import { type TableChoice, tableIdOf } from '../../src/scoring/race';
import type { Derivation, ScoringTable, ScoringTables } from '../../src/scoring/tables';

/** SCM time per 1000 of SCY time, as in USA Swimming's 2024-2028 motivational standards. */
function metresPerMille({ distance }: SwimEvent): number {
    if (distance === 1650) return 994;
    return distance === 500 || distance === 1000 ? 875 : 1105;
}

/** Leaves the Power Points curves out: USA Swimming awards none in SCM. */
function toMetres(yards: ScoringTable): ScoringTable {
    const metres: ScoringTable = { version: yards.version, standing: yards.standing, times: {} };
    for (const event of eventsOf('SCY')) {
        const time = yards.times[eventKey(event)];
        if (!time) continue;
        const key = eventKey({ ...event, distance: pairedDistance(event, 'SCY', 'SCM') });
        metres.times[key] = Math.round((time * metresPerMille(event)) / 1000);
        if (yards.estimates?.includes(eventKey(event))) (metres.estimates ??= []).push(key);
    }
    return metres;
}

const SHARED_AGES: { ageKey: AgeKey; from: AgeKey; rule: Derivation }[] = [
    { ageKey: '8', from: '9', rule: 'age9' },
    { ageKey: 'open', from: '18', rule: 'age18' }
];

/** Adds USA SCM, age 8 and Open. A table that the data lists itself is kept. */
export function addDerivedTables(tables: ScoringTables): void {
    function add(choice: TableChoice, table: ScoringTable, rule: Derivation): void {
        const derivations = [...(table.derivations ?? []), rule];
        tables[tableIdOf(choice)] ??= { ...table, standing: 'derived', derivations };
    }

    for (const gender of GENDERS) {
        for (const ageKey of AGES_OF.Youth) {
            const yards = tables[tableIdOf({ source: 'USA', gender, ageKey, pool: 'SCY' })];
            if (yards) add({ source: 'USA', gender, ageKey, pool: 'SCM' }, toMetres(yards), 'yards');
        }
        for (const pool of POOLS) {
            for (const { ageKey, from, rule } of SHARED_AGES) {
                const shared = tables[tableIdOf({ source: 'USA', gender, ageKey: from, pool })];
                if (shared) add({ source: 'USA', gender, ageKey, pool }, shared, rule);
            }
        }
    }
}
