import type { ReactElement } from 'react';

import { categoryOf, groupKey, type Race } from '../../scoring';
import { selectGridColumns, selectViewedRace } from '../../store/compareSelectors';
import { selectAnchor, selectLevelPoints } from '../../store/converterSelectors';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { columnToggled } from '../../store/selectionSlice';
import { dotted, groupName, spokenGroup, tableName } from '../../wording/names';

import { ColumnHeader } from './ColumnHeader';
import type { GridMetrics } from './gridMetrics';

/** The headers of the columns that scroll. */
export function GridHeader({ metrics }: { metrics: GridMetrics }): ReactElement {
    const dispatch = useAppDispatch();
    const columns = useAppSelector(selectGridColumns);
    const race = useAppSelector(selectViewedRace);
    const points = useAppSelector(selectLevelPoints);
    const isTimeLocked = useAppSelector(selectAnchor) === 'time';

    const ownTable = dotted(groupName(race), !metrics.isCompact && race.source);

    function captionOf(group: Race, isOwn: boolean): string {
        if (!isOwn || points === null) return metrics.isCompact ? group.source : tableName(group);
        return metrics.isCompact ? `${points} pts` : dotted(`${points} pts`, group.source);
    }

    return (
        <>
            <ColumnHeader
                title="Time"
                caption={isTimeLocked ? 'locked' : ownTable}
                icon={isTimeLocked ? 'lock-closed' : undefined}
                metrics={metrics}
            />
            <ColumnHeader
                title="Points"
                caption={isTimeLocked ? ownTable : 'locked'}
                icon={isTimeLocked ? undefined : 'lock-closed'}
                metrics={metrics}
            />
            {columns.map(({ race: group, isOwn, isChosen }) => (
                <ColumnHeader
                    key={groupKey(group)}
                    title={groupName(group)}
                    caption={captionOf(group, isOwn)}
                    tone={isOwn ? 'text' : categoryOf(group.ageKey)}
                    icon={isChosen ? 'close-circle' : undefined}
                    metrics={metrics}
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
