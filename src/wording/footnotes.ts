import { categoryOf, type Equivalent, isSameRace, MAX_POINTS, type Source } from '../scoring';

import { counted, DASH, eventName, groupName, SOURCE_NAMES } from './names';
import { CAVEATS, whyNoTime } from './provenance';

/** One age's figures: a column of the grid, with the current event first if that is in view, or a single stop on the curve. */
type AgeFigures = Equivalent[];

export const SAME_TIME_NOTE = `The last column is what the same time would score in each event; ${MAX_POINTS}+ is off the scale.`;

const eventNames = (figures: Equivalent[]): string[] => figures.map(({ race }) => eventName(race));

export function caveatNotes(figures: AgeFigures): string[] {
    return figures
        .flatMap(({ base, hundredths }) => (base && hundredths !== null ? base.derivations : []))
        .map((rule) => `${CAVEATS[rule].sign}\u00a0${CAVEATS[rule].note}`);
}

function dashNotes(figures: AgeFigures): string[] {
    const dashes = figures.filter(({ hundredths }) => hundredths === null);
    return [dashes.filter(({ base }) => !base), dashes.filter(({ base }) => base)].flatMap((kind) =>
        kind[0] ? `${DASH} ${whyNoTime(kind[0], eventNames(kind))}.` : []
    );
}

/** Where a Masters band beats the younger one beside it. The ages come youngest first. */
function orderNotes(ages: AgeFigures[]): string[] {
    const bands = ages.filter(([figure]) => figure && categoryOf(figure.race.ageKey) === 'Masters');
    return bands.flatMap((older, index) => {
        const younger = bands.slice(0, index).findLast(([figure]) => figure?.race.gender === older[0]?.race.gender);
        const beaten = older.filter(
            ({ base, hundredths }, row) =>
                hundredths && base && base.hundredths < (younger?.[row]?.base?.hundredths ?? 0)
        );
        if (!younger?.[0] || !beaten[0]) return [];
        const others = beaten.length > 1 ? ` and ${counted(beaten.length - 1, 'other event')}` : '';
        const where = `in ${eventName(beaten[0].race)}${others}`;
        return `${groupName(beaten[0].race)} is faster than ${groupName(younger[0].race)} ${where}, as its record is.`;
    });
}

function sourceNotes(source: Source, figures: Equivalent[]): string[] {
    const { race } = figures.find((figure) => figure.race.source !== source) ?? {};
    if (!race) return [];
    return [`${categoryOf(race.ageKey)} ages use the ${race.source} tables, as ${SOURCE_NAMES[source]} has none.`];
}

/** Why the figures in view on Compare may surprise. The grid's notes come before the curve's. */
export function footnotesFor(source: Source, columns: AgeFigures[], curve: Equivalent[]): string[] {
    const inGrid = columns.flat();
    const stops = curve.map((stop) => [stop]);
    const stopsOfTheirOwn = stops.filter(([stop]) => stop && !inGrid.some(({ race }) => isSameRace(race, stop.race)));
    const saidOfGrid = orderNotes(columns.map((column) => column.slice(0, 1)));
    const curveOrder = orderNotes(stops).filter((note) => !saidOfGrid.includes(note));
    return [
        ...new Set([
            ...columns.flatMap(dashNotes),
            ...columns.flatMap(caveatNotes),
            ...orderNotes(columns),
            ...stopsOfTheirOwn.flatMap(dashNotes),
            ...stops.flatMap(caveatNotes),
            ...curveOrder,
            ...sourceNotes(source, [...inGrid, ...curve])
        ])
    ];
}
