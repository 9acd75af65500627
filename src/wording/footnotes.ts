import { categoryOf, type Derivation, type Equivalent } from '../scoring';

import { ageName, DASH } from './names';
import { CAVEAT_SIGNS, DERIVATIONS, ESTIMATE, whyNoTable } from './provenance';

/** The youngest band that an older one beats, among those that pass `isOfInterest`. */
function fasterOlderBand(curve: Equivalent[], isOfInterest: (band: Equivalent) => boolean): string[] {
    const bands = curve.filter(({ race }) => categoryOf(race.ageKey) === 'Masters');
    for (const [index, older] of bands.entries()) {
        const younger = bands[index - 1];
        if (!younger?.base || !older.base || older.base.hundredths >= younger.base.hundredths) continue;
        if (!isOfInterest(older) && !isOfInterest(younger)) continue;
        return [`${ageName(older.race.ageKey)} is faster than ${ageName(younger.race.ageKey)} because its record is.`];
    }
    return [];
}

function derivedNote(rule: Derivation): string {
    return `${CAVEAT_SIGNS.derived} ${DERIVATIONS[rule]}`;
}

function caveatNotes(equivalents: Equivalent[]): string[] {
    return equivalents.flatMap(({ base, hundredths }) => {
        if (!base || hundredths === null) return [];
        const notes = base.derivations.map(derivedNote);
        return base.standing === 'estimate' ? [...notes, `${CAVEAT_SIGNS.estimate} ${ESTIMATE}`] : notes;
    });
}

function dashNotes(equivalents: Equivalent[]): string[] {
    const withoutTable = equivalents.find(({ base }) => !base);
    const outOfRange = equivalents.some(({ base, hundredths }) => base && hundredths === null);
    return [
        ...(withoutTable ? [`${DASH} ${whyNoTable(withoutTable.race)}.`] : []),
        ...(outOfRange ? [`${DASH} At this level, some times would pass an hour.`] : [])
    ];
}

/** Why the figures on Compare may surprise. What concerns the grid's columns comes before what only the curve shows. */
export function footnotesFor(cells: Equivalent[], curve: Equivalent[]): string[] {
    const agesInGrid = new Set(cells.map(({ race }) => race.ageKey));
    const inGrid = fasterOlderBand(curve, ({ race }) => agesInGrid.has(race.ageKey));
    return [
        ...new Set([
            ...(curve.some(({ base }) => base) ? [] : dashNotes(curve)),
            ...caveatNotes(cells),
            ...inGrid,
            ...dashNotes(cells),
            ...caveatNotes(curve),
            ...(inGrid.length ? [] : fasterOlderBand(curve, () => true))
        ])
    ];
}
