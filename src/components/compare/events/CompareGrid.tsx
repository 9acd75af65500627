import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useWindow } from '../../../hooks/useWindow';
import { eventKey, eventsOf, isSameEvent, type SwimEvent } from '../../../scoring';
import {
    cellOf,
    type ColumnKind,
    type GridColumn,
    holdsEqualTimes,
    selectGridColumns,
    selectOwnColumn
} from '../../../store/compare/columns';
import { useAppSelector } from '../../../store/hooks';
import { selectAnchor, selectLevel, selectLevelPoints } from '../../../store/selection/selectors';
import { selectSeparator } from '../../../store/settings';
import { MIN_TARGET } from '../../../theme';
import { GRID_LABEL } from '../../../wording/events';
import { counted, eventName, spokenEvent, spokenGroup } from '../../../wording/names';
import { snapping } from '../../shared/snapping';
import { useIsFirstFrame } from '../useIsFirstFrame';

import { ColumnHeader, EventHeader } from './ColumnHeader';
import { describeCell } from './describe';
import { GridCell } from './GridCell';
import { GridFooter } from './GridFooter';
import { marginOf, measureGrid, rowsAround } from './gridMetrics';
import { PinnedGrid } from './PinnedGrid';
import type { PinnedRow } from './pinnedGridProps';
import { useGridScrolling } from './useGridScrolling';

/** About how much of the window's height the rows get. Any that this misses are drawn a frame later. */
const TABLE_SHARE = 0.5;

const ID_PARTS: Record<ColumnKind, string> = {
    own: 'equal',
    age: 'cell',
    sameTime: 'time',
    itsPoints: 'points',
    samePoints: 'points'
};

export function CompareGrid({ width, onExplain }: { width: number; onExplain: () => void }): ReactElement {
    const own = useAppSelector(selectOwnColumn);
    const columns = useAppSelector(selectGridColumns);
    const level = useAppSelector(selectLevel);
    const points = useAppSelector(selectLevelPoints);
    const separator = useAppSelector(selectSeparator);
    const isTimeLocked = useAppSelector(selectAnchor) === 'time';
    const window = useWindow();
    const metrics = measureGrid(width, columns.length, window);
    const { columnWidth, eventWidth, isCompact } = metrics;

    const { pool } = own.race;
    const events = eventsOf(pool);
    const currentRow = events.findIndex((event) => isSameEvent(event, own.race));
    const { scroller, span, showFrom, ...handlers } = useGridScrolling(columns, currentRow, metrics);
    const isFirstFrame = useIsFirstFrame();
    const firstRows = rowsAround(currentRow, window.height * TABLE_SHARE, events.length);
    const drawn = isFirstFrame ? columns.slice(0, span.end) : columns;

    function layOutRow(event: SwimEvent, row: number): PinnedRow {
        const [key, spoken, isCurrent] = [eventKey(event), spokenEvent({ ...event, pool }), row === currentRow];
        if (isFirstFrame && (row < firstRows.first || row >= firstRows.end)) {
            const blank = <View style={styles.undrawn} />;
            return { key, isCurrent, pinned: blank, cells: blank };
        }
        const shared = { ...event, isCompact };

        function drawCell(column: GridColumn): ReactElement {
            const { kind, race } = column;
            const cell = cellOf(level, column, event);
            const described = describeCell(cell, separator, !holdsEqualTimes(column));
            const isEqualTime = holdsEqualTimes(column) && cell.hundredths !== null;
            const part = kind === 'own' && !isTimeLocked ? 'time' : ID_PARTS[kind];
            return (
                <GridCell
                    {...shared}
                    key={column.key}
                    column={column}
                    width={columnWidth}
                    text={described.text}
                    sign={described.sign}
                    letter={described.letter}
                    margin={marginOf(column, window)}
                    label={`${spoken}, ${kind === 'sameTime' ? 'the same time' : spokenGroup(race)}: ${described.spoken}`}
                    isBold={isEqualTime && kind === 'own'}
                    isMuted={!isEqualTime}
                    testID={`compare-${part}-${key}${kind === 'age' ? `-${column.key}` : ''}`}
                />
            );
        }

        return {
            key,
            isCurrent,
            pinned: (
                <>
                    <GridCell
                        {...shared}
                        isEvent
                        isBold
                        column={own}
                        width={eventWidth}
                        text={eventName(event)}
                        label={spoken}
                        testID={`compare-event-${key}`}
                    />
                    {drawCell(own)}
                </>
            ),
            cells: <View style={styles.row}>{drawn.map(drawCell)}</View>
        };
    }

    const heading = { width: columnWidth, isCompact, isTimeLocked };
    const header = {
        pinned: (
            <>
                <EventHeader
                    width={eventWidth}
                    isCompact={isCompact}
                    details={points === null ? [pool] : [pool, counted(points, 'pt')]}
                />
                <ColumnHeader column={own} {...heading} />
            </>
        ),
        cells: drawn.map((column) => (
            <View key={column.key} style={[snapping.item, styles.row, { width: columnWidth }]}>
                <ColumnHeader column={column} {...heading} />
            </View>
        ))
    };

    return (
        <>
            <PinnedGrid
                ref={scroller}
                label={GRID_LABEL}
                header={header}
                rows={events.map(layOutRow)}
                metrics={metrics}
                {...handlers}
            />
            <GridFooter span={span} count={columns.length} onShowFrom={showFrom} onExplain={onExplain} />
        </>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row' },
    undrawn: { height: MIN_TARGET }
});
