import {
    type DecimalSeparator,
    formatPoints,
    formatTime,
    MAX_POINTS,
    MIN_POINTS,
    type Pool,
    type Race
} from '../scoring';

import type { Score } from './explanation';
import { inPhrases, SOURCE_NAMES, SPOKEN_POOLS } from './names';
import { lacksCategory } from './provenance';

export const NO_AGES = 'One table for all ages';
export const AWAITS_TIME = 'The points show here as you type';
export const CLAMPED = `Points run from ${MIN_POINTS} to ${MAX_POINTS}`;
export const OVER_SCALE_HINT = `Over ${MAX_POINTS}: check the time and event`;
export const UNDER_SCALE_HINT = `Under ${MIN_POINTS} point: check the time and event`;
export const PASSES_AN_HOUR = 'This time would pass an hour';
export const CARD_PLACES = { pools: 'in other pools', ages: 'at other ages', both: 'in other pools and ages' };

export const PROMPTS = {
    time: { empty: 'Type 10500 for 1:05.00', finished: 'Ready for the next time' },
    points: { empty: 'Type points to aim for', finished: 'Ready for new points' }
};

export const poolFromLetter = (pool: Pool): string =>
    `Pool set to ${pool} (${SPOKEN_POOLS[pool]}) from the course letter`;

const switched = ({ source }: Race): string => `Switched to ${SOURCE_NAMES[source]}`;
export const switchedForSwim = (is: Race): string => `${switched(is)} for this swim`;
export const switchedForAge = (was: Race, is: Race): string => `${switched(is)}: ${lacksCategory(was, is)}`;
export const switchedToOpen = (was: Race, is: Race): string => `Switched to Open: ${lacksCategory(is, was)}`;

/** Says what a change of source did to the field that is not locked. */
export function switchedLevel(was: Score, is: Score, arePointsLocked: boolean, separator: DecimalSeparator): string {
    if (is.points === null || is.hundredths === null) return switched(is.race);
    const time = `${formatTime(is.hundredths, separator)} in ${is.race.pool}`;
    const points = `${formatPoints(is.points)} points`;
    const effect = arePointsLocked
        ? inPhrases(`${points} is ${time}`, was.hundredths !== null && `not ${formatTime(was.hundredths, separator)}`)
        : inPhrases(`${time} is ${points}`, was.points !== null && `not ${formatPoints(was.points)}`);
    return `${switched(is.race)}: ${effect}`;
}
