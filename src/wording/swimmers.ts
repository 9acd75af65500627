import { type AgeGroup, type AgeKey, AGES } from '../scoring';

import { ageName, groupName, listed, SPOKEN_GENDERS } from './names';

export const newNameQuestion = (name: string, swim: AgeGroup): string =>
    `${name} is a new name among your ${SPOKEN_GENDERS[swim.gender]} swimmers. Save it as ${name}, ${groupName(swim)}?`;

export const mixedGroupsQuestion = (name: string, swims: AgeGroup[]): string =>
    `${name} is a new name, and these swims are ${listed([...new Set(swims.map(groupName))])}. Give it to them all?`;

/** `ageAfter` is the age that she would have with the swim as it is. */
export function otherGroupQuestion(her: AgeGroup & { name: string }, swim: AgeGroup, ageAfter: AgeKey): string {
    const facts = `${her.name} is ${groupName(her)}, and this swim is ${groupName(swim)}.`;
    const saving = `${facts} Saving it at ${groupName(swim)} would`;
    if (swim.gender !== her.gender) return `${saving} make it another swimmer’s, with the same name.`;
    const verb = AGES.indexOf(ageAfter) > AGES.indexOf(her.ageKey) ? 'raise' : 'change';
    const told = ageAfter === her.ageKey ? facts : `${saving} ${verb} ${her.name}’s age to ${ageName(ageAfter)}.`;
    return `${told}\n\nFor someone else, add an initial to the name.`;
}
