import { MAX_POINTS } from './limits';
import type { Race } from './race';
import { type Letter, letterOf, LETTERS, type Standards } from './standards';

const POINTS_STEP = 50;
/** What the ladder shows until there is a swim: about the span from B to AAAA. */
const OPENING_POINTS = [300, 400, 500, 600, 700, 800];

/** Something to aim for: a letter, or a round number of points. */
export interface Mark {
    name: Letter | number;
    /** `null` where the time would pass an hour. */
    hundredths: number | null;
}

/** Where a swim stands among the marks of its race. */
export interface Progress {
    /** The standards that the letter comes from, if the race has any. */
    standards: Standards | null;
    letter: Letter | null;
    next: { name: Mark['name']; gap: number } | null;
    /** Six marks, slowest first. */
    ladder: Mark[];
    /** The swim's place on the ladder: 0 at its first mark, 1.5 halfway from the second to the third. */
    place: number | null;
}

/** What marks need of a scorer. */
interface Scale {
    pointsIn: (race: Race, hundredths: number) => number | null;
    timeIn: (race: Race, points: number) => number | null;
    standardsOf: (race: Race) => Standards[];
}

/** Past either end, the nearest pair of marks sets the scale. */
function placeAmong(ladder: Mark[], hundredths: number): number {
    const met = ladder.filter((mark) => hundredths <= (mark.hundredths ?? Infinity)).length;
    const index = Math.min(Math.max(met - 1, 0), ladder.length - 2);
    const [slower, faster] = [ladder[index]?.hundredths, ladder[index + 1]?.hundredths];
    return slower && faster && slower > faster ? index + (slower - hundredths) / (slower - faster) : index;
}

/** A time off the scale has no place, so that nothing flashes while its digits are typed. */
export function findProgress(scale: Scale, race: Race, hundredths: number | null): Progress {
    const standards = scale.standardsOf(race)[0] ?? null;
    const lettered = standards && LETTERS.map((name, index) => ({ name, hundredths: standards.times[index] ?? null }));
    const markAt = (points: number): Mark => ({ name: points, hundredths: scale.timeIn(race, points) });

    const points = hundredths === null ? null : scale.pointsIn(race, hundredths);
    if (hundredths === null || points === null || points > MAX_POINTS) {
        return { standards, letter: null, next: null, ladder: lettered ?? OPENING_POINTS.map(markAt), place: null };
    }

    const nextPoints = points - (points % POINTS_STEP) + POINTS_STEP;
    const lowest = Math.max(POINTS_STEP, nextPoints - 3 * POINTS_STEP);
    const ladder = lettered ?? LETTERS.map((_, index) => markAt(lowest + index * POINTS_STEP));
    const next = ladder.find((mark) => (mark.hundredths ?? Infinity) < hundredths) ?? markAt(nextPoints);
    return {
        standards,
        letter: standards && letterOf(standards, hundredths),
        next: next.hundredths === null ? null : { name: next.name, gap: hundredths - next.hundredths },
        ladder,
        place: placeAmong(ladder, hundredths)
    };
}
