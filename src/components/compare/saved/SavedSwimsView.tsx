import { type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import { useWindow } from '../../../hooks/useWindow';
import {
    selectNoteKey,
    selectNotes,
    selectScopeIds,
    selectScopeProgress,
    selectSwimsInScope
} from '../../../store/compare/savedSwims';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { compareChanged } from '../../../store/selection/slice';
import type { CompareState } from '../../../store/selection/state';
import type { RootState } from '../../../store/store';
import { loadWorksheets } from '../../../store/worksheets/thunks';
import { space } from '../../../theme';
import { counted } from '../../../wording/names';
import { ChipRow } from '../../shared/ChipRow';
import { type Option, Segmented } from '../../shared/Segmented';
import { StoreText } from '../../shared/StoreText';
import { CompareFrame } from '../CompareFrame';

import { ScopePicker } from './ScopePicker';
import { SwimTable } from './SwimTable';

const ORDER_OPTIONS: Option<CompareState['order']>[] = [
    { value: 'points', title: 'By points' },
    { value: 'event', title: 'By event' }
];

/** Chips are as wide as the longest note needs, within reason. */
function chipWidthFor(notes: { text: string }[], isCompact: boolean): number {
    return Math.min(
        isCompact ? 96 : 140,
        notes.reduce((widest, { text }) => Math.max(widest, 16 + 8.5 * text.length), 80)
    );
}

function NoteFilter(): ReactElement | null {
    const dispatch = useAppDispatch();
    const { isCompact } = useWindow();
    const notes = useAppSelector(selectNotes);
    const noteKey = useAppSelector(selectNoteKey);
    if (notes.length === 0) return null;
    return (
        <ChipRow
            label="Note"
            items="notes"
            idPrefix="swim-note"
            clipped
            options={[
                { value: '', id: 'all', title: 'All notes' },
                ...notes.map(({ key, text }) => ({ value: key, title: text }))
            ]}
            value={noteKey}
            onChange={(note) => dispatch(compareChanged({ note }))}
            leastChipWidth={chipWidthFor(notes, isCompact)}
        />
    );
}

function selectCount(state: RootState): string {
    const count = counted(selectSwimsInScope(state).length, 'swim');
    return selectScopeProgress(state).loading ? `${count} so far…` : count;
}

/** Real swims on the one scale. It only reads worksheets. */
export function SavedSwimsView(): ReactElement {
    const dispatch = useAppDispatch();
    const { isCompact } = useWindow();
    const ids = useAppSelector(selectScopeIds);
    const order = useAppSelector((state) => state.selection.compare.order);
    useEffect(() => {
        dispatch(loadWorksheets(ids));
    }, [dispatch, ids]);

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
            <NoteFilter />
        </CompareFrame>
    );
}

const styles = StyleSheet.create({
    switches: { flexDirection: 'row', gap: space.sm },
    count: { flexShrink: 1, paddingHorizontal: space.xs }
});
