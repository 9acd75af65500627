import { createSelector } from '@reduxjs/toolkit';

import { selectSwimmersOnView } from '../../../store/compare/savedSwims';
import { isNarrowedTo, selectScope } from '../../../store/compare/scope';
import { ALL_WORKSHEETS } from '../../../store/selection/state';
import type { RootState } from '../../../store/store';
import { nameKeyOf, swimmerKeyOf } from '../../../store/swimmers/names';
import { selectListedWorksheets } from '../../../store/worksheets/selectors';
import { groupName } from '../../../wording/names';

import type { Picker } from './PickerSheet';

const ORDERS = [
    { value: 'points', title: 'By points', detail: 'Highest first' },
    { value: 'event', title: 'By event', detail: 'Stroke, then distance' },
    { value: 'drop', title: 'By drop', detail: 'Biggest drop first' },
    { value: 'mark', title: 'By mark', detail: 'Nearest a mark first' }
] as const;

export type PickerName = 'order' | 'swimmer' | 'scope';

export const selectPickers = createSelector(
    [(state: RootState) => state.selection.compare, selectSwimmersOnView, selectListedWorksheets, selectScope],
    (compare, swimmers, worksheets, scope): Record<PickerName, Picker> => ({
        order: {
            title: 'Order',
            testID: 'swim-order',
            options: ORDERS.map((option) => ({ ...option, change: { order: option.value } })),
            chosen: ORDERS.findIndex(({ value }) => value === compare.order)
        },
        swimmer: {
            title: 'Swimmer',
            testID: 'swim-swimmer',
            options: [
                { value: 'all', title: 'Everyone', change: { nameKey: '' } },
                ...swimmers.map((her) => ({
                    value: swimmerKeyOf(her),
                    title: her.name,
                    detail: groupName(her),
                    change: { nameKey: nameKeyOf(her.name), nameGender: her.gender }
                }))
            ],
            chosen: 1 + swimmers.findIndex((her) => isNarrowedTo(compare, her))
        },
        scope: {
            title: 'Show swims from',
            testID: 'swim-scope',
            options: [
                { value: ALL_WORKSHEETS, title: 'All worksheets', change: { scope: ALL_WORKSHEETS } },
                ...worksheets.map(({ id, name, date }) => ({
                    value: id,
                    title: name,
                    detail: date,
                    change: { scope: id }
                }))
            ],
            chosen: 1 + worksheets.findIndex(({ id }) => id === scope)
        }
    })
);
