import { type ReactElement, useCallback, useEffect, useMemo, useRef } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { useWindow } from '../../../hooks/useWindow';
import { MAX_POINTS } from '../../../scoring';
import {
    type ScoredSwim,
    selectConverterSwim,
    selectScopeIds,
    selectScopeProgress,
    selectSwimRows
} from '../../../store/compare/savedSwims';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { selectRace } from '../../../store/selection/selectors';
import { loadList, loadWorksheets } from '../../../store/worksheets/thunks';
import { counted } from '../../../wording/names';
import { AppText } from '../../shared/AppText';
import { Button } from '../../shared/Button';
import { NothingListed } from '../../worksheet/NothingListed';
import { TableFooter } from '../TableFooter';

import { rowHeightOf } from './swimColumns';
import { SwimHeader } from './SwimHeader';
import { SwimRow } from './SwimRow';

/** About how much of the window's height the rows get. */
const TABLE_SHARE = 0.75;

const keyOf = ({ entry }: ScoredSwim): string => (entry ? `${entry.worksheetId}/${entry.id}` : 'converter');

export function SwimTable(): ReactElement {
    const dispatch = useAppDispatch();
    const window = useWindow();
    const rows = useAppSelector(selectSwimRows);
    const race = useAppSelector(selectRace);
    const own = useAppSelector(selectConverterSwim);
    const ids = useAppSelector(selectScopeIds);
    const { loading, unread } = useAppSelector(selectScopeProgress);
    const listStatus = useAppSelector((state) => state.worksheets.listStatus);
    const arrangement = useAppSelector(({ selection: { compare } }) =>
        [compare.scope, compare.order, compare.note].join()
    );

    const { isCompact } = window;
    const height = rowHeightOf(window);
    // A mistyped time must not shrink every other bar.
    const fullBar = useMemo(
        () => rows.reduce((most, { points }) => (points && points <= MAX_POINTS ? Math.max(most, points) : most), 1),
        [rows]
    );
    const renderRow = useCallback(
        ({ item }: { item: ScoredSwim }) => (
            <SwimRow swim={item} race={race} own={own} fullBar={fullBar} height={height} isCompact={isCompact} />
        ),
        [race, own, fullBar, height, isCompact]
    );

    // Another worksheet, order or note is another list, to be read from its top.
    const list = useRef<FlatList>(null);
    useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [arrangement]);

    function retry(): void {
        dispatch(loadList());
        dispatch(loadWorksheets(ids));
    }

    if (rows.length === 0) {
        const status = listStatus === 'ready' ? (unread[0] ?? (loading ? 'loading' : 'ready')) : listStatus;
        return <NothingListed status={status} onRetry={retry} />;
    }
    return (
        <>
            <SwimHeader race={race} own={own} />
            <FlatList
                ref={list}
                data={rows}
                keyExtractor={keyOf}
                renderItem={renderRow}
                getItemLayout={(_, index) => ({ length: height, offset: height * index, index })}
                initialNumToRender={Math.ceil((window.height * TABLE_SHARE) / height)}
                maxToRenderPerBatch={6}
                windowSize={5}
            />
            {unread.length > 0 && (
                <TableFooter isShaded>
                    <AppText variant="caption" bold capped testID="swims-unread" style={styles.text}>
                        {`${counted(unread.length, 'worksheet')} could not be read, so some swims are missing.`}
                    </AppText>
                    <Button title="Try again" onPress={retry} />
                </TableFooter>
            )}
        </>
    );
}

const styles = StyleSheet.create({ text: { flex: 1 } });
