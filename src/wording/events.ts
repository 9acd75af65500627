import { type AgeGroup, MAX_SHOWN_POINTS, type Race } from '../scoring';

import { groupName } from './names';
import { whyNoTable } from './provenance';
import { CHECK_SWIM } from './worksheets';

export const GRID_LABEL = 'The same level in every event';
export const GENDER_LABEL = 'Gender of the curve and of the next column';
export const ADD_AGE_HINT = 'Tap an age to add it';
export const NOTHING_TYPED = 'Type a time or points on the Converter to compare it.';
export const NOT_VALID = 'What is typed on the Converter is not valid.';

export const ownAge = (group: AgeGroup): string =>
    `${groupName(group)} is the swimmer’s own age, and always the first column.`;

/** Why a valid time has no equal times. */
export function whyNoEquals(race: Race, time: string, points: number | null): string {
    if (points === null) return `${whyNoTable(race)}, so ${time} in ${race.pool} has no equal times.`;
    return `This time scores ${points === 0 ? 'under 1 point' : `over ${MAX_SHOWN_POINTS} points`}. ${CHECK_SWIM}.`;
}
