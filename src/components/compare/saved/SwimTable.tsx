import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useWindow } from '../../../hooks/useWindow';
import { selectSwimRows } from '../../../store/compare/savedSwims';
import { selectScope, selectScopeIds } from '../../../store/compare/scope';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { compareChanged } from '../../../store/selection/slice';
import { ALL_WORKSHEETS } from '../../../store/selection/state';
import type { RootState } from '../../../store/store';
import { worksheetsWanted } from '../../../store/worksheets/requests';
import { selectEntries, selectUnread, selectWorksheet, selectWorksheetIds } from '../../../store/worksheets/selectors';
import type { ReadStatus } from '../../../store/worksheets/slice';
import { caveatOf, signedNote } from '../../../wording/provenance';
import { NEEDS_NAME, noSwimsIn, unreadWorksheets, YARDSTICK_HINT } from '../../../wording/savedSwims';
import { swimsAndTargets } from '../../../wording/worksheets';
import { AppText } from '../../shared/AppText';
import { Button } from '../../shared/Button';
import { EmptyState } from '../../shared/EmptyState';
import { RowList } from '../../shared/RowList';
import { NothingListed } from '../../worksheet/NothingListed';
import { TableFooter } from '../TableFooter';

import { selectRowContext } from './describeSwim';
import { SwimHeader } from './SwimHeader';
import { layOutSwims } from './swimLayout';
import { SwimRow } from './SwimRow';

/** How the worksheets on view were read, or else their list. */
function selectScopeStatus(state: RootState): ReadStatus {
    return selectUnread(state, selectScopeIds(state))[0] ?? state.worksheets.listStatus;
}

function NoRows(): ReactElement {
    const dispatch = useAppDispatch();
    const status = useAppSelector(selectScopeStatus);
    const name = useAppSelector((state) => selectWorksheet(state, selectScope(state) ?? '')?.name);
    const othersMayHold = useAppSelector(
        (state) =>
            selectUnread(state).length > 0 ||
            selectWorksheetIds(state).some((id) => selectEntries(state, id).length > 0)
    );
    if (status !== 'ready' || !name || !othersMayHold) return <NothingListed status={status} />;
    return (
        <EmptyState icon="stopwatch-outline" text={noSwimsIn(name)}>
            <Button
                title="Show all worksheets"
                onPress={() => dispatch(compareChanged({ scope: ALL_WORKSHEETS }))}
                testID="swims-show-all"
            />
        </EmptyState>
    );
}

function Unread(): ReactElement | null {
    const dispatch = useAppDispatch();
    const count = useAppSelector((state) => selectUnread(state).filter((status) => status !== 'loading').length);
    const mayAnswer = useAppSelector((state) => selectUnread(state).includes('failed'));
    if (count === 0) return null;
    return (
        <TableFooter isShaded>
            <AppText variant="caption" bold capped testID="swims-unread" style={styles.text}>
                {unreadWorksheets(count, !mayAnswer)}
            </AppText>
            {mayAnswer && <Button title="Try again" onPress={() => dispatch(worksheetsWanted())} />}
        </TableFooter>
    );
}

export function SwimTable(): ReactElement {
    const window = useWindow();
    const rows = useAppSelector(selectSwimRows);
    const context = useAppSelector(selectRowContext);
    const scope = useAppSelector(selectScope);
    const subject = useAppSelector(({ selection: { compare } }) =>
        [scope, compare.order, compare.nameKey, compare.nameGender].join()
    );
    const layout = layOutSwims(window, scope === ALL_WORKSHEETS);
    if (rows.length === 0) return <NoRows />;

    const counted = swimsAndTargets(rows.map(({ entry }) => entry));
    const notes = [
        ...[...new Set(rows.flatMap(({ base }) => caveatOf(base) ?? []))].map(signedNote),
        rows.every(({ swimmerKey }) => !swimmerKey) && NEEDS_NAME,
        !context.yardstick && YARDSTICK_HINT
    ].filter(Boolean);
    const footer =
        notes.length === 0 ? null : (
            <TableFooter isSlim>
                <AppText variant="caption" tone="secondary" capped testID="swim-notes" style={styles.text}>
                    {notes.join('\u2003')}
                </AppText>
            </TableFooter>
        );

    return (
        <>
            <SwimHeader counted={counted} context={context} layout={layout} />
            <RowList
                testID="swim-list"
                subject={subject}
                rowHeight={layout.height}
                data={rows}
                keyExtractor={({ entry }) => entry.id}
                renderItem={({ item }) => <SwimRow swim={item} context={context} layout={layout} />}
                // A phone has no row to spare for the notes.
                ListFooterComponent={window.isCompact ? footer : null}
            />
            <Unread />
            {!window.isCompact && footer}
        </>
    );
}

const styles = StyleSheet.create({ text: { flex: 1 } });
