import type { ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { useWindow } from '../../../hooks/useWindow';
import { isOnScale } from '../../../scoring';
import { selectBests, selectSwimRows, selectYardstick } from '../../../store/compare/savedSwims';
import { selectScope, selectScopeIds } from '../../../store/compare/scope';
import type { ScoredSwim } from '../../../store/compare/scoredSwim';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { compareChanged } from '../../../store/selection/slice';
import { ALL_WORKSHEETS } from '../../../store/selection/state';
import { selectSeparator } from '../../../store/settings';
import type { RootState } from '../../../store/store';
import { worksheetsWanted } from '../../../store/worksheets/requests';
import {
    selectEntries,
    selectReadStatus,
    selectWorksheet,
    selectWorksheetIds
} from '../../../store/worksheets/selectors';
import type { ReadStatus } from '../../../store/worksheets/slice';
import { caveatNotes } from '../../../wording/footnotes';
import { counted } from '../../../wording/names';
import { AppText } from '../../shared/AppText';
import { Button } from '../../shared/Button';
import { EmptyState } from '../../shared/EmptyState';
import { rowsOfOneHeight } from '../../shared/rowsOfOneHeight';
import { NothingListed } from '../../worksheet/NothingListed';
import { TableFooter } from '../TableFooter';

import { SwimHeader } from './SwimHeader';
import { SwimRow } from './SwimRow';

function selectUnreadCount(state: RootState): number {
    return selectWorksheetIds(state).filter((id) => ['failed', 'newer'].includes(selectReadStatus(state, id))).length;
}

/** How the list and the worksheets on view were read: the first status that is not ready. */
function selectScopeStatus(state: RootState): ReadStatus {
    const statuses = [state.worksheets.listStatus, ...selectScopeIds(state).map((id) => selectReadStatus(state, id))];
    return statuses.find((status) => status !== 'ready') ?? 'ready';
}

function NoRows(): ReactElement {
    const dispatch = useAppDispatch();
    const status = useAppSelector(selectScopeStatus);
    const name = useAppSelector((state) => selectWorksheet(state, selectScope(state) ?? '')?.name);
    const othersMayHold = useAppSelector((state) =>
        selectWorksheetIds(state).some(
            (id) => selectReadStatus(state, id) !== 'ready' || selectEntries(state, id).length > 0
        )
    );
    if (status !== 'ready' || !name || !othersMayHold) return <NothingListed status={status} />;
    return (
        <EmptyState icon="stopwatch-outline" text={`“${name}” has no saved swims yet.`}>
            <Button
                title="Show all worksheets"
                onPress={() => dispatch(compareChanged({ scope: ALL_WORKSHEETS }))}
                testID="swims-show-all"
            />
        </EmptyState>
    );
}

export function SwimTable(): ReactElement {
    const dispatch = useAppDispatch();
    const window = useWindow();
    const rows = useAppSelector(selectSwimRows);
    const bests = useAppSelector(selectBests);
    const yardstick = useAppSelector(selectYardstick);
    const separator = useAppSelector(selectSeparator);
    const unread = useAppSelector(selectUnreadCount);
    const arrangement = useAppSelector(({ selection: { compare } }) =>
        [compare.scope, compare.order, compare.nameKey].join()
    );

    const context = { bests, yardstick, separator };
    const height = Math.ceil((window.isCompact ? 78 : 60) * window.fontScale);
    // A mistyped time must not shrink every other bar.
    const fullBar = rows.reduce((most, { points }) => (isOnScale(points) ? Math.max(most, points) : most), 1);
    const notes = [
        ...(yardstick ? [] : ['Tap a swim to measure the others against it.']),
        ...new Set(caveatNotes(rows))
    ];
    const retry = (): unknown => dispatch(worksheetsWanted());

    if (rows.length === 0) return <NoRows />;
    return (
        <>
            <SwimHeader {...context} />
            <FlatList
                // Another worksheet, order or name is another list, to be read from its top.
                key={arrangement}
                {...rowsOfOneHeight<ScoredSwim>(height, window)}
                testID="swim-list"
                data={rows}
                keyExtractor={({ entry }) => entry.id}
                renderItem={({ item }) => <SwimRow swim={item} context={context} fullBar={fullBar} height={height} />}
            />
            {unread > 0 && (
                <TableFooter isShaded>
                    <AppText variant="caption" bold capped testID="swims-unread" style={styles.text}>
                        {`${counted(unread, 'worksheet')} could not be read, so some swims and all progress are missing.`}
                    </AppText>
                    <Button title="Try again" onPress={retry} />
                </TableFooter>
            )}
            {notes.length > 0 && (
                <TableFooter isSlim>
                    <AppText variant="caption" tone="secondary" capped testID="swim-notes" style={styles.text}>
                        {notes.join('\u2003')}
                    </AppText>
                </TableFooter>
            )}
        </>
    );
}

const styles = StyleSheet.create({ text: { flex: 1 } });
