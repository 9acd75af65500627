import isEqual from 'fast-deep-equal';

import type { AgeGroup } from '../../scoring';
import { swimmerChosen, swimmerUpdated, textReplaced } from '../selection/slice';
import type { AppThunk, Listen, RootState } from '../store';
import { selectAnyEntry, selectEntry, selectIsLoading } from '../worksheets/selectors';

import { type Named, swimmerKeyOf } from './names';
import { selectEntriesOf, selectSwimmer, type Swimmer } from './selectors';

const groupOf = ({ gender, ageKey }: Swimmer): AgeGroup => ({ gender, ageKey });

export function chooseSwimmer(name: string, tapped?: Swimmer): AppThunk {
    return (dispatch, getState) => {
        const state = getState();
        const { race, input } = state.selection;
        // Or one more tap would save the last swimmer's time as hers.
        if (input.savedIds.some((id) => selectAnyEntry(state, id) ?? selectIsLoading(state)))
            dispatch(textReplaced(''));
        const her = tapped ?? selectSwimmer(state, { name, gender: race.gender });
        dispatch(swimmerChosen({ name, group: her ? groupOf(her) : null, isTyped: !tapped }));
    };
}

/** Who she has become, where her only swim has just been given a name that had none. */
function renamedSwimmer(before: RootState, after: RootState, her: Named): Swimmer | undefined {
    const [only] = selectEntriesOf(before)(swimmerKeyOf(her));
    const renamed = { ...her, name: (only && selectEntry(after, only.worksheetId, only.id)?.name) ?? '' };
    return selectSwimmer(before, renamed) ? undefined : selectSwimmer(after, renamed);
}

/** The selection holds the chosen swimmer's age, so that a Save need not wait for every worksheet to be read. */
export function followChosenSwimmer(listen: Listen): void {
    listen({
        predicate: (_, after, before) =>
            after.worksheets.contents !== before.worksheets.contents ||
            after.worksheets.statuses !== before.worksheets.statuses,
        effect(_, { dispatch, getState, getOriginalState }) {
            const state = getState();
            const { swimmer, race } = state.selection;
            if (!swimmer || selectIsLoading(state)) return;
            const named = { name: swimmer.name, gender: (swimmer.group ?? race).gender };
            const her = selectSwimmer(state, named) ?? renamedSwimmer(getOriginalState(), state, named);
            const latest = her && { ...swimmer, name: her.name, group: groupOf(her) };
            if (latest && !isEqual(latest, swimmer)) dispatch(swimmerUpdated(latest));
        }
    });
}
