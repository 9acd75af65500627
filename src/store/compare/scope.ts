import { createSelector } from '@reduxjs/toolkit';

import { compareChanged } from '../selection/slice';
import { ALL_WORKSHEETS, type CompareState } from '../selection/state';
import type { Listen, RootState } from '../store';
import { type Named, nameKeyOf } from '../swimmers/names';
import {
    selectActiveId,
    selectEntries,
    selectIsLoading,
    selectWorksheet,
    selectWorksheetIds
} from '../worksheets/selectors';
import { readFinished } from '../worksheets/slice';

/** The worksheet on view, `ALL_WORKSHEETS`, or `null` with none. A chosen one that is gone gives way to the active. */
export function selectScope(state: RootState): string | null {
    const { scope } = state.selection.compare;
    if (scope && (scope === ALL_WORKSHEETS || selectWorksheet(state, scope))) return scope;
    return selectActiveId(state) ?? selectWorksheetIds(state).at(-1) ?? null;
}

export const selectScopeIds = createSelector([selectScope, selectWorksheetIds], (scope, ids) =>
    ids.filter((id) => scope === ALL_WORKSHEETS || id === scope)
);

export function selectIsScopeLoading(state: RootState): boolean {
    return selectIsLoading(state, selectScopeIds(state));
}

export function isNarrowedTo(
    { nameKey, nameGender }: Pick<CompareState, 'nameKey' | 'nameGender'>,
    { name, gender }: Named
): boolean {
    return nameKeyOf(name) === nameKey && gender === (nameGender ?? gender);
}

/** A name or a yardstick that leaves the worksheets on view is let go, so that it cannot come back by itself. */
export function forgetWhatLeavesTheView(listen: Listen): void {
    listen({
        predicate(_, after, before) {
            const { nameKey, yardstickId, scope } = after.selection.compare;
            const hasMoved = after.worksheets !== before.worksheets || scope !== before.selection.compare.scope;
            return Boolean(nameKey || yardstickId) && hasMoved && after.worksheets.listStatus === 'ready';
        },
        effect(action, { dispatch, getState }) {
            const state = getState();
            if (selectIsScopeLoading(state)) return;
            const { nameKey, yardstickId } = state.selection.compare;
            const entries = selectScopeIds(state).flatMap((id) => selectEntries(state, id));
            const isHers = (named: Named): boolean => isNarrowedTo(state.selection.compare, named);
            if (nameKey && !entries.some(isHers)) {
                // At launch it may be a name that release 1.3 stored, without its spaces.
                const hers =
                    readFinished.match(action) &&
                    entries.find((each) => isHers({ ...each, name: each.name.replace(/\s/g, '') }));
                dispatch(compareChanged({ nameKey: hers ? nameKeyOf(hers.name) : '' }));
            }
            if (yardstickId && !entries.some(({ id }) => id === yardstickId))
                dispatch(compareChanged({ yardstickId: null }));
        }
    });
}
