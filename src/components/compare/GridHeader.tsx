import type { ReactElement } from 'react';

import { categoryOf, groupKey } from '../../scoring';
import { selectGridColumns, selectViewedRace } from '../../store/compareSelectors';
import { selectAnchor, selectLevelPoints } from '../../store/converterSelectors';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { columnToggled } from '../../store/selectionSlice';
import { counted, dotted, groupName, spokenGroup, tableName } from '../../wording/names';

import { ColumnHeader } from './ColumnHeader';
import type { GridMetrics } from './gridMetrics';

/** The headers of the columns that scroll. */
export function GridHeader({ metrics }: { metrics: GridMetrics }): ReactElement {
    const dispatch = useAppDispatch();
    const columns = useAppSelector(selectGridColumns);
    const race = useAppSelector(selectViewedRace);
    const points = useAppSelector(selectLevelPoints);
    const isTimeLocked = useAppSelector(selectAnchor) === 'time';
    const { headerHeight: height } = metrics;

    return (
        <>
            <ColumnHeader
                title="Time"
                caption={isTimeLocked ? 'locked' : dotted(groupName(race), !metrics.isCompact && race.source)}
                icon={isTimeLocked ? 'lock-closed' : undefined}
                width={metrics.timeWidth}
                height={height}
            />
            <ColumnHeader
                title="Points"
                caption={isTimeLocked ? 'it earns' : 'locked'}
                icon={isTimeLocked ? undefined : 'lock-closed'}
                width={metrics.pointsWidth}
                height={height}
            />
            {columns.map(({ race: group, isOwn, isChosen }) => (
                <ColumnHeader
                    key={groupKey(group)}
                    title={groupName(group)}
                    caption={isOwn && points !== null ? counted(points, 'point') : tableName(group)}
                    tone={isOwn ? 'text' : categoryOf(group.ageKey)}
                    icon={isChosen ? 'close-circle' : undefined}
                    width={metrics.ageWidth}
                    height={height}
                    action={
                        isChosen
                            ? {
                                  label: `${spokenGroup(group)}, ${tableName(group)}: remove column`,
                                  onPress: () => dispatch(columnToggled(group)),
                                  testID: `compare-remove-${groupKey(group)}`
                              }
                            : undefined
                    }
                />
            ))}
        </>
    );
}
