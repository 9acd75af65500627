import { type AgeGroup, ageUnder, isSameGroup, raceOf } from '../../scoring';
import { mixedGroupsQuestion, newNameQuestion, otherGroupQuestion } from '../../wording/swimmers';
import { selectResult } from '../selection/selectors';
import type { RootState } from '../store';
import { type Entry, type Result, resultFor } from '../worksheets/model';
import { selectSavedSwim } from '../worksheets/selectors';

import { swimmerKeyOf } from './names';
import { presentAge, selectEntriesOf, selectSwimmer, type Swimmer } from './selectors';

/** What is asked before a name goes on a swim. */
export interface NameQuestion {
    text: string;
    /** One answer keeps the swim's gender and age, and the other keeps its time. Several swims have neither. */
    asItIs?: AgeGroup;
    atHerAge?: Result | null;
}

function selectQuestion(state: RootState, her: Swimmer, swim: Result): NameQuestion | null {
    const race = { ...raceOf(swim), gender: her.gender, ageKey: ageUnder(swim.source, her.ageKey) };
    if (isSameGroup(race, swim)) return null;
    return {
        text: otherGroupQuestion(her, swim, presentAge([...selectEntriesOf(state)(swimmerKeyOf(her)), swim])),
        asItIs: swim,
        atHerAge: swim.isTarget ? null : resultFor({ race, hundredths: swim.timeHundredths })
    };
}

export function selectSaveQuestion(state: RootState): NameQuestion | null {
    const swim = selectResult(state);
    if (!state.selection.swimmer || !swim || selectSavedSwim(state)) return null;
    const { name, group, isTyped } = state.selection.swimmer;
    const isKnown = group && (!isTyped || group.gender === swim.gender);
    const her = isKnown ? { name, ...group } : selectSwimmer(state, { name, gender: swim.gender });
    return her ? selectQuestion(state, her, swim) : { text: newNameQuestion(name, swim) };
}

/** A new name is asked about only where the entries differ. One that has the name already raises no question. */
export function selectNamingQuestion(
    state: RootState,
    entries: Entry[],
    name: string,
    tapped?: Swimmer
): NameQuestion | null {
    for (const entry of name ? entries : []) {
        const known = tapped ?? selectSwimmer(state, { ...entry, name });
        const her = known ?? { ...(entries[0] ?? entry), name };
        const question = swimmerKeyOf(her) !== swimmerKeyOf(entry) && selectQuestion(state, her, entry);
        if (question && entries.length === 1) return question;
        if (question) return { text: known ? question.text : mixedGroupsQuestion(name, entries) };
    }
    return null;
}
