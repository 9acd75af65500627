import isEqual from 'fast-deep-equal';

import { type AgeGroup, ageUnder, isSameGroup, type Race } from '../../scoring';
import { nameQuestion } from '../../wording/worksheets';
import { selectRace } from '../selection/selectors';
import { swimmerChosen, swimmerUpdated, textReplaced } from '../selection/slice';
import type { ChosenSwimmer } from '../selection/state';
import type { AppThunk, Listen, RootState } from '../store';
import type { Entry } from '../worksheets/model';
import { selectIsLoading, selectSavedSwim } from '../worksheets/selectors';

import { swimmerKeyOf } from './names';
import { selectEntriesOf, selectSwimmer, type Swimmer } from './selectors';

/** What to ask before a name goes on a swim, if anything. `known` is her gender and age, or `null` for a new name. */
function questionBefore(name: string, known: AgeGroup | null, swim: Race): string | null {
    const isHers = known && isSameGroup(swim, { ...known, ageKey: ageUnder(swim.source, known.ageKey) });
    return isHers ? null : nameQuestion(name, known, swim);
}

export function selectSaveQuestion(state: RootState): string | null {
    const { swimmer, race } = state.selection;
    return swimmer && !selectSavedSwim(state) ? questionBefore(swimmer.name, swimmer.group, race) : null;
}

/** A new name takes its gender and age from the first of the entries. One that has the name already raises no question. */
export function selectNamingQuestion(
    state: RootState,
    entries: Entry[],
    name: string,
    tapped?: Swimmer
): string | null {
    const questions = entries.map((entry) => {
        const known = tapped ?? selectSwimmer(state, name, entry.gender) ?? { ...(entries[0] ?? entry), name };
        return name && swimmerKeyOf(known) !== swimmerKeyOf(entry) ? questionBefore(known.name, known, entry) : null;
    });
    return questions.find(Boolean) ?? null;
}

function chosenAs(name: string, known?: Swimmer): ChosenSwimmer {
    return known ? { name: known.name, group: { gender: known.gender, ageKey: known.ageKey } } : { name, group: null };
}

export function chooseSwimmer(name: string, known?: Swimmer): AppThunk {
    return (dispatch, getState) => {
        // Or one more tap would save the last swimmer's time as hers.
        if (selectSavedSwim(getState())) dispatch(textReplaced(''));
        dispatch(
            swimmerChosen(chosenAs(name, known ?? selectSwimmer(getState(), name, selectRace(getState()).gender)))
        );
    };
}

/** The selection holds the chosen swimmer's age, so that a Save need not wait for every worksheet to be read. */
export function followChosenSwimmer(listen: Listen): void {
    listen({
        predicate: (_, after, before) =>
            after.worksheets.contents !== before.worksheets.contents ||
            after.worksheets.statuses !== before.worksheets.statuses,
        effect(_, { dispatch, getState }) {
            // Each worksheet is sorted by swimmer as it is read, and not all of them at the tap that first needs it.
            selectEntriesOf(getState());
            const { swimmer, race } = getState().selection;
            if (!swimmer || selectIsLoading(getState())) return;
            const latest = chosenAs(
                swimmer.name,
                selectSwimmer(getState(), swimmer.name, (swimmer.group ?? race).gender)
            );
            if (!isEqual(latest, swimmer)) dispatch(swimmerUpdated(latest));
        }
    });
}
