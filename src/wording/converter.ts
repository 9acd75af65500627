import { MAX_POINTS, MIN_POINTS, type Pool, type Race } from '../scoring';

import { SOURCE_NAMES, SPOKEN_POOLS } from './names';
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
export const switchedLevel = (was: Race, is: Race, from: number, to: number): string =>
    `${switched(is)}: ${to} here is the level of ${from} ${was.source} points`;
