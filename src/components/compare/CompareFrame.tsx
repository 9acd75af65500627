import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useWindow, type Window } from '../../hooks/useWindow';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { compareChanged } from '../../store/selection/slice';
import type { CompareState } from '../../store/selection/state';
import { space } from '../../theme';
import { Card } from '../shared/Card';
import { type Option, Segmented } from '../shared/Segmented';
import { ToastOutlet } from '../shared/ToastOutlet';

const VIEW_OPTIONS: Option<CompareState['view']>[] = [
    { value: 'events', title: 'Events' },
    { value: 'saved', title: 'Saved swims' }
];

export interface FrameLayout {
    /** The panel stands beside the table, not under it. */
    isBeside: boolean;
    panelWidth: number;
    tableWidth: number;
}

export function layOutFrame({ width, isShort, isLandscape, gutter, gap }: Window): FrameLayout {
    const isBeside = isShort && isLandscape;
    const innerWidth = width - 2 * gutter;
    const panelWidth = isBeside ? Math.min(340, Math.round(innerWidth / 2)) : innerWidth;
    return { isBeside, panelWidth, tableWidth: isBeside ? innerWidth - panelWidth - gap : innerWidth };
}

interface Props {
    table: ReactNode;
    /** The top of the panel. */
    children: ReactNode;
    /** The view's own switches, which stand next to the view switch, or over it on a phone. */
    switches: ReactNode;
    /** At the far end of the last row. */
    extra: ReactNode;
}

/** A table over a panel of controls. The view switch has the corner nearest the thumb in both views. */
export function CompareFrame({ table, children, switches, extra }: Props): ReactElement {
    const dispatch = useAppDispatch();
    const window = useWindow();
    const { isCompact, isLeftHanded, towardThumb, gutter, gap } = window;
    const { isBeside, panelWidth } = layOutFrame(window);
    const view = useAppSelector((state) => state.selection.compare.view);
    const fromThumb = isLeftHanded ? 'row' : 'row-reverse';
    const flexDirection = isBeside ? fromThumb : 'column-reverse';

    return (
        // The panel comes first, so that a keyboard reaches its controls without crossing every cell.
        <View style={[styles.fill, { flexDirection, gap, paddingHorizontal: gutter, paddingBottom: gutter }]}>
            <Card style={[styles.panel, { width: panelWidth, padding: gap, gap: isCompact ? space.xs : space.sm }]}>
                {children}
                {isCompact && switches}
                <View style={[styles.lastRow, towardThumb]}>
                    <View style={[styles.extra, towardThumb]}>{extra}</View>
                    {!isCompact && <View style={styles.switches}>{switches}</View>}
                    <Segmented
                        label="View"
                        idPrefix="compare-view"
                        options={VIEW_OPTIONS}
                        value={view}
                        onChange={(chosen) => dispatch(compareChanged({ view: chosen }))}
                        style={isCompact ? styles.smallViews : styles.views}
                        segmentStyle={styles.view}
                    />
                </View>
            </Card>
            <Card clips style={styles.fill}>
                {table}
                <ToastOutlet isSmall={isCompact} />
            </Card>
        </View>
    );
}

const styles = StyleSheet.create({
    fill: { flex: 1 },
    panel: { justifyContent: 'flex-end' },
    lastRow: { gap: space.sm },
    extra: { flex: 1, alignItems: 'center' },
    switches: { flex: 2.5 },
    views: { width: 240 },
    smallViews: { width: 200 },
    view: { flexBasis: 'auto', flexShrink: 1, paddingHorizontal: space.xs }
});
