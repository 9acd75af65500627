import { createSelector } from '@reduxjs/toolkit';

import { selectSwimmersOnView, selectSwimRows } from '../../../store/compare/savedSwims';
import { isNarrowedTo, selectScope } from '../../../store/compare/scope';
import { selectCompare } from '../../../store/selection/selectors';
import { ALL_WORKSHEETS, type CompareState, SWIM_ORDERS } from '../../../store/selection/state';
import type { RootState } from '../../../store/store';
import { nameKeyOf, swimmerKeyOf } from '../../../store/swimmers/names';
import { selectSpelling } from '../../../store/swimmers/selectors';
import { selectListedWorksheets, selectWorksheet } from '../../../store/worksheets/selectors';
import { groupName } from '../../../wording/names';
import { ORDER_DETAILS } from '../../../wording/savedSwims';
import type { Option } from '../../shared/Segmented';

export interface Picker {
    title: string;
    /** Each option's test id is this, a dash and its value. */
    testID: string;
    /** The option that holds: the user's own words for it, if it has any, and the app's. */
    selectChoice: (state: RootState) => [string | undefined, string];
    /** Asked only once the sheet opens. */
    selectOptions: (state: RootState) => (Option<string> & { isOn: boolean; change: Partial<CompareState> })[];
}

const [EVERYONE, EVERY_WORKSHEET] = ['Everyone', 'All worksheets'];

export const ORDER_PICKER: Picker = {
    title: 'Order',
    testID: 'swim-order',
    selectChoice: (state) => [undefined, `By ${selectCompare(state).order}`],
    selectOptions: createSelector([selectCompare], ({ order }) =>
        SWIM_ORDERS.map((value) => ({
            value,
            title: `By ${value}`,
            detail: ORDER_DETAILS[value],
            isOn: value === order,
            change: { order: value }
        }))
    )
};

export const SWIMMER_PICKER: Picker = {
    title: 'Swimmer',
    testID: 'swim-swimmer',
    selectChoice(state) {
        const hers = selectCompare(state).nameKey && selectSwimRows(state)[0];
        return [hers ? selectSpelling(state, hers.entry) : undefined, EVERYONE];
    },
    selectOptions: createSelector([selectCompare, selectSwimmersOnView], (compare, swimmers) => [
        { value: 'all', title: EVERYONE, isOn: !compare.nameKey, change: { nameKey: '' } },
        ...swimmers.map((her) => ({
            value: swimmerKeyOf(her),
            title: her.name,
            detail: groupName(her),
            isOn: isNarrowedTo(compare, her),
            change: { nameKey: nameKeyOf(her.name), nameGender: her.gender }
        }))
    ])
};

export const SCOPE_PICKER: Picker = {
    title: 'Show swims from',
    testID: 'swim-scope',
    selectChoice: (state) => [selectWorksheet(state, selectScope(state) ?? '')?.name, EVERY_WORKSHEET],
    selectOptions: createSelector([selectScope, selectListedWorksheets], (scope, worksheets) =>
        [{ id: ALL_WORKSHEETS, name: EVERY_WORKSHEET, date: '' }, ...worksheets].map(({ id, name, date }) => ({
            value: id,
            title: name,
            detail: date,
            isOn: id === (scope ?? ALL_WORKSHEETS),
            change: { scope: id }
        }))
    )
};
