import { type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import { useWindow } from '../../../hooks/useWindow';
import { selectRowTotals } from '../../../store/compare/savedSwims';
import { selectIsScopeLoading } from '../../../store/compare/scope';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { compareChanged } from '../../../store/selection/slice';
import type { CompareState } from '../../../store/selection/state';
import type { RootState } from '../../../store/store';
import { worksheetsWanted } from '../../../store/worksheets/requests';
import { space } from '../../../theme';
import { counted, dotted } from '../../../wording/names';
import { type Option, Segmented } from '../../shared/Segmented';
import { StoreText } from '../../shared/StoreText';
import { CompareFrame } from '../CompareFrame';

import { ScopePicker } from './ScopePicker';
import { SwimmerChips } from './SwimmerChips';
import { SwimTable } from './SwimTable';

const ORDER_OPTIONS: Option<CompareState['order']>[] = [
    { value: 'points', title: 'By points' },
    { value: 'event', title: 'By event' }
];

function selectCount(state: RootState): string {
    const { swims, targets, points } = selectRowTotals(state);
    const count = counted(swims, 'swim') + (targets ? ` and ${counted(targets, 'target')}` : '');
    return selectIsScopeLoading(state) ? `${count} so far…` : dotted(count, counted(points, 'point'));
}

/** Real swims on the one scale. It takes only the source from the Converter, and changes nothing there. */
export function SavedSwimsView(): ReactElement {
    const dispatch = useAppDispatch();
    const { isCompact } = useWindow();
    const order = useAppSelector((state) => state.selection.compare.order);
    useEffect(() => void dispatch(worksheetsWanted()), [dispatch]);

    return (
        <CompareFrame
            table={<SwimTable />}
            switches={
                <View style={styles.switches}>
                    <ScopePicker />
                    <Segmented
                        label="Order"
                        idPrefix="swim-order"
                        options={ORDER_OPTIONS}
                        value={order}
                        onChange={(chosen) => dispatch(compareChanged({ order: chosen }))}
                        style={{ width: isCompact ? 164 : 184 }}
                    />
                </View>
            }
            extra={
                <StoreText
                    select={selectCount}
                    variant="caption"
                    tone="secondary"
                    capped
                    testID="swim-count"
                    style={styles.count}
                />
            }>
            <SwimmerChips />
        </CompareFrame>
    );
}

const styles = StyleSheet.create({
    switches: { flexDirection: 'row', gap: space.sm },
    count: { flexShrink: 1, paddingHorizontal: space.xs }
});
