import isEqual from 'fast-deep-equal';
import { type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import { useWindow } from '../../../hooks/useWindow';
import { selectScope } from '../../../store/compare/scope';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { compareChanged } from '../../../store/selection/slice';
import { ALL_WORKSHEETS, type CompareState } from '../../../store/selection/state';
import type { RootState } from '../../../store/store';
import { worksheetsWanted } from '../../../store/worksheets/requests';
import { selectWorksheetDate, selectWorksheets } from '../../../store/worksheets/selectors';
import { MIN_TARGET } from '../../../theme';
import type { Option } from '../../shared/Segmented';
import { CompareFrame } from '../CompareFrame';
import { useIsFirstFrame } from '../useIsFirstFrame';

import { SheetPicker } from './SheetPicker';
import { rowStyles } from './swimLayout';
import { SwimmerChips } from './SwimmerChips';
import { SwimTable } from './SwimTable';

const ORDER_OPTIONS: Option<CompareState['order']>[] = [
    { value: 'points', title: 'By points', detail: 'Highest first' },
    { value: 'event', title: 'By event', detail: 'Stroke, then distance' },
    { value: 'drop', title: 'By drop', detail: 'Biggest drop first' },
    { value: 'mark', title: 'By mark', detail: 'Nearest a mark first' }
];

function selectScopeOptions(state: RootState): Option<string>[] {
    const worksheets = selectWorksheets(state).map((each) => ({
        value: each.id,
        title: each.name,
        detail: selectWorksheetDate(state, each)
    }));
    return [{ value: ALL_WORKSHEETS, title: 'All worksheets' }, ...worksheets.reverse()];
}

/** Real swims on the one scale. It takes only the source from the Converter, and changes nothing there. */
export function SavedSwimsView(): ReactElement {
    const dispatch = useAppDispatch();
    const scopes = useAppSelector(selectScopeOptions, isEqual);
    const scope = useAppSelector(selectScope);
    const order = useAppSelector((state) => state.selection.compare.order);
    const { isCompact, gap } = useWindow();
    const isFirstFrame = useIsFirstFrame();
    useEffect(() => void dispatch(worksheetsWanted()), [dispatch]);

    return (
        <CompareFrame
            table={<SwimTable />}
            switches={
                <View style={rowStyles.apart}>
                    <SheetPicker
                        title="Show swims from"
                        testID="swim-scope"
                        options={scopes}
                        value={scope}
                        onChange={(chosen) => dispatch(compareChanged({ scope: chosen }))}
                    />
                </View>
            }
            extra={
                <SheetPicker
                    title="Order"
                    testID="swim-order"
                    options={ORDER_OPTIONS}
                    value={order}
                    onChange={(chosen) => dispatch(compareChanged({ order: chosen }))}
                />
            }>
            {/* On a phone the arrows reach into the card's padding, which leaves room for a second chip. */}
            <View style={[styles.chips, isCompact && { marginHorizontal: -gap }]}>
                {!isFirstFrame && <SwimmerChips />}
            </View>
        </CompareFrame>
    );
}

const styles = StyleSheet.create({ chips: { minHeight: MIN_TARGET, justifyContent: 'center' } });
