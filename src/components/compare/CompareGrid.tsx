import { type ReactElement, useCallback } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import { eventKey, formatPoints, groupKey, MAX_POINTS } from '../../scoring';
import { type GridRow, selectComparePool, selectGridColumns, selectGridRows } from '../../store/compareSelectors';
import { selectAnchor, selectSeparator } from '../../store/converterSelectors';
import { useAppSelector, useAppStore } from '../../store/hooks';
import { levelLoaded, placeChanged, raceChosen } from '../../store/selectionSlice';
import { DASH, eventName, spokenEvent, spokenGroup } from '../../wording/names';
import { caveatOf } from '../../wording/provenance';

import { ColumnHeader } from './ColumnHeader';
import { describeTime } from './describe';
import { GridCell } from './GridCell';
import { GridHeader } from './GridHeader';
import { measureGrid } from './gridMetrics';
import { PinnedGrid, type PinnedRow } from './PinnedGrid';

interface Props {
    width: number;
    fontScale: number;
}

// Age columns are numbered from 0.
const EVENT_COLUMN = -2;
const ANCHOR_COLUMNS = -1;

export function CompareGrid({ width, fontScale }: Props): ReactElement {
    const store = useAppStore();
    const rows = useAppSelector(selectGridRows);
    const columns = useAppSelector(selectGridColumns);
    const pool = useAppSelector(selectComparePool);
    const separator = useAppSelector(selectSeparator);
    const isTimeLocked = useAppSelector(selectAnchor) === 'time';
    const metrics = measureGrid(width, columns.length, fontScale);

    const load = useCallback(
        (rowIndex: number, column: number) => {
            const row = selectGridRows(store.getState())[rowIndex];
            if (!row) return;
            const { race } = row.cells[column] ?? row.own;
            // Time and Points keep whatever is locked; every other cell keeps the level.
            store.dispatch(column === ANCHOR_COLUMNS ? raceChosen(race) : levelLoaded(race));
            store.dispatch(placeChanged({ tab: 'converter' }));
        },
        [store]
    );

    function layOutRow({ own, isCurrent, hundredths, points, cells }: GridRow, row: number): PinnedRow {
        const key = eventKey(own.race);
        const event = spokenEvent(own.race);
        const time = describeTime({ ...own, hundredths }, separator);
        const score = points === null ? DASH : formatPoints(points);
        const shared = {
            row,
            onPress: load,
            width: metrics.columnWidth,
            isCompact: metrics.isCompact,
            isBold: isCurrent
        };
        return {
            key,
            isCurrent,
            pinned: (
                <GridCell
                    {...shared}
                    isEvent
                    isBold
                    column={EVENT_COLUMN}
                    width={metrics.eventWidth}
                    text={eventName(own.race)}
                    label={event}
                    testID={`compare-event-${key}`}
                />
            ),
            cells: (
                <>
                    <GridCell
                        {...shared}
                        column={ANCHOR_COLUMNS}
                        text={time.text}
                        label={`${event}: ${isTimeLocked ? time.text : time.spoken}`}
                        caveat={isTimeLocked ? null : time.caveat}
                        isMuted={isTimeLocked || hundredths === null}
                        testID={`compare-time-${key}`}
                    />
                    <GridCell
                        {...shared}
                        column={ANCHOR_COLUMNS}
                        text={score}
                        label={`${event}: ${points === null ? 'no' : score} points`}
                        caveat={isTimeLocked && points !== null ? caveatOf(own.base) : null}
                        isMuted={!isTimeLocked || points === null || points > MAX_POINTS}
                        testID={`compare-points-${key}`}
                    />
                    {cells.map((cell, column) => {
                        const { text, spoken, caveat } = describeTime(cell, separator);
                        const group = groupKey(cell.race);
                        return (
                            <GridCell
                                {...shared}
                                key={group}
                                column={column}
                                text={text}
                                label={`${event}, ${spokenGroup(cell.race)}: ${spoken}`}
                                caveat={caveat}
                                isBold={cell.hundredths !== null && (isCurrent || columns[column]?.isOwn)}
                                isMuted={cell.hundredths === null}
                                testID={
                                    columns[column]?.isChosen ? `compare-cell-${key}-${group}` : `compare-equal-${key}`
                                }
                            />
                        );
                    })}
                    {metrics.hasSpareRoom && (
                        // The rest of the row does what its event does, so a keyboard or screen reader has no need of it.
                        <Pressable
                            aria-hidden
                            tabIndex={-1}
                            onPress={() => load(row, EVENT_COLUMN)}
                            style={styles.rest}
                        />
                    )}
                </>
            )
        };
    }

    const corner = (
        <ColumnHeader
            isEvent
            title="Event"
            caption={pool}
            icon={metrics.overflows ? 'swap-horizontal' : undefined}
            metrics={metrics}
        />
    );
    return (
        <PinnedGrid
            label="The same level in every event"
            header={{ pinned: corner, cells: <GridHeader metrics={metrics} /> }}
            rows={rows.map(layOutRow)}
            columnCount={columns.length}
            metrics={metrics}
        />
    );
}

const styles = StyleSheet.create({ rest: { flex: 1 } });
