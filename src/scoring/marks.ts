import { type AgeKey, AGES } from './ages';
import { isOnScale, isOverScale, MAX_POINTS } from './limits';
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

/** The mark that a time has yet to reach, and by how many hundredths. */
export interface NextMark extends Mark {
    hundredths: number;
    gap: number;
}

/** Where a swim stands among the marks of its race. */
export interface Grade {
    /** The age group's standards, if the race has any. */
    standards: Standards | null;
    letter: Letter | null;
    next: NextMark | null;
    /** In an age group's last year, the same time's letter and next mark in the next group. */
    nextAge: { ageKey: AgeKey; letter: Letter | null; next: NextMark | null } | null;
    /** Up to six marks, slowest first. None is off the scale. */
    ladder: Mark[];
    /** The swim's place on the ladder: 0 at its first mark, 1.5 halfway from the second to the third. */
    place: number | null;
}

/** What marks need of a scorer. */
interface Scale {
    pointsIn: (race: Race, hundredths: number) => number | null;
    timeIn: (race: Race, points: number) => number | null;
    standardsOf: (race: Race) => Standards | null;
}

/** Past either end, the nearest pair of marks sets the scale. */
function placeAmong(ladder: Mark[], hundredths: number): number {
    const met = ladder.filter((mark) => hundredths <= (mark.hundredths ?? Infinity)).length;
    const index = Math.min(Math.max(met - 1, 0), ladder.length - 2);
    const [slower, faster] = [ladder[index]?.hundredths, ladder[index + 1]?.hundredths];
    return slower && faster && slower > faster ? index + (slower - hundredths) / (slower - faster) : index;
}

function afterAgeingUp(scale: Scale, race: Race, { group }: Standards, hundredths: number): Grade['nextAge'] {
    const ageKey = AGES[AGES.indexOf(race.ageKey) + 1];
    if (!ageKey || (scale.standardsOf({ ...race, ageKey })?.group ?? group) === group) return null;
    const { letter, next } = findGrade(scale, { ...race, ageKey }, hundredths);
    return { ageKey, letter, next };
}

/** A time off the scale has no letter, next mark or place, so that nothing flashes while its digits are typed. */
export function findGrade(scale: Scale, race: Race, hundredths: number | null): Grade {
    const standards = scale.standardsOf(race);
    const lettered = standards?.times
        .map((time, index) => ({ name: LETTERS[index] ?? 'B', hundredths: time }))
        .filter((mark) => !isOverScale(scale.pointsIn(race, mark.hundredths)));
    const markAt = (points: number): Mark => ({ name: points, hundredths: scale.timeIn(race, points) });

    const points = hundredths === null ? null : scale.pointsIn(race, hundredths);
    if (hundredths === null || !isOnScale(points)) {
        const ladder = lettered ?? OPENING_POINTS.map(markAt);
        return { standards, letter: null, next: null, nextAge: null, ladder, place: null };
    }

    const nextPoints = Math.min(MAX_POINTS, points - (points % POINTS_STEP) + POINTS_STEP);
    const lowest = Math.max(POINTS_STEP, Math.min(nextPoints, MAX_POINTS - 2 * POINTS_STEP) - 3 * POINTS_STEP);
    const ladder: Mark[] = lettered ?? LETTERS.map((_, index) => markAt(lowest + index * POINTS_STEP));
    const next = [...ladder, markAt(nextPoints)].find((mark) => (mark.hundredths ?? Infinity) < hundredths);
    return {
        standards,
        letter: standards && letterOf(standards.times, hundredths),
        next: next?.hundredths
            ? { name: next.name, hundredths: next.hundredths, gap: hundredths - next.hundredths }
            : null,
        nextAge: standards && afterAgeingUp(scale, race, standards, hundredths),
        ladder,
        place: placeAmong(ladder, hundredths)
    };
}
