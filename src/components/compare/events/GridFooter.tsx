import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { useWindow } from '../../../hooks/useWindow';
import { eventsOf } from '../../../scoring';
import { selectGridColumns, selectOwnColumn } from '../../../store/compare/columns';
import { selectCurve } from '../../../store/compare/curve';
import { footnotesInView } from '../../../store/compare/notes';
import { selectObstacle } from '../../../store/compare/obstacle';
import { useAppSelector } from '../../../store/hooks';
import { selectNotice } from '../../../store/notices';
import { selectLevel } from '../../../store/selection/selectors';
import { MIN_TARGET, space } from '../../../theme';
import { AppText } from '../../shared/AppText';
import { Button } from '../../shared/Button';
import { ExplanationSheet } from '../../shared/ExplanationSheet';
import { Icon } from '../../shared/Icon';
import type { Span } from '../../shared/span';
import { Tap } from '../../shared/Tap';
import { TableFooter } from '../TableFooter';
import { useIsFirstFrame } from '../useIsFirstFrame';

import { Obstacle } from './Obstacle';

interface Props {
    /** The columns in view, out of `count`, and the rows and the curve's ages. */
    span: Span;
    count: number;
    rows: Span;
    ages: Span;
    onShowFrom: (column: number) => void;
}

/** Always two lines high, or a longer note would change which rows are in view. The rest is a tap away. */
function Footnotes({ span, rows, ages }: Props): ReactElement {
    const { fontScale } = useWindow();
    const level = useAppSelector(selectLevel);
    const own = useAppSelector(selectOwnColumn);
    const columns = useAppSelector(selectGridColumns).slice(span.first, span.end);
    const stops = useAppSelector(selectCurve).slice(ages.first, ages.end);
    const events = eventsOf(own.race.pool).slice(rows.first, rows.end);
    const notes = useIsFirstFrame() ? [] : footnotesInView(level, { own, columns, events, stops });
    const [isOpen, setIsOpen] = useState(false);
    return (
        <>
            <Tap
                onPress={() => setIsOpen(true)}
                testID="compare-notes"
                style={[styles.notes, { height: MIN_TARGET * fontScale }]}>
                <Icon name="information-circle-outline" size={18} tone="link" />
                <AppText variant="caption" tone="secondary" capped numberOfLines={2} style={styles.preview}>
                    {notes.join('\u2003') || 'How this is scored'}
                </AppText>
            </Tap>
            {isOpen && <ExplanationSheet notes={notes} onClose={() => setIsOpen(false)} />}
        </>
    );
}

/** Says how many columns are out of view, and goes to them. */
function Pager({ span: { first, end }, count, onShowFrom }: Props): ReactElement {
    const isAtEnd = end === count;
    const hidden = isAtEnd ? first : count - end;
    return (
        <Button
            kind="plain"
            icon={isAtEnd ? 'chevron-back' : undefined}
            endIcon={isAtEnd ? undefined : 'chevron-forward'}
            title={`${hidden} more`}
            label={`${hidden} more columns to the ${isAtEnd ? 'left' : 'right'}`}
            repeats
            onPress={() => onShowFrom(isAtEnd ? 0 : end)}
            testID="more-columns"
            style={styles.pager}
        />
    );
}

/** Says what stands in the way of comparing, or else why the figures in view may surprise. */
export function GridFooter(props: Props): ReactElement | null {
    const { isLow } = useWindow();
    // Or the two together would leave the grid a single row.
    const givesWayToToast = useAppSelector((state) => isLow && selectNotice(state) !== null);
    const obstacle = useAppSelector(selectObstacle);
    if (obstacle) return <Obstacle {...obstacle} />;
    if (givesWayToToast) return null;
    return (
        <TableFooter>
            <Footnotes {...props} />
            {props.span.end - props.span.first < props.count && <Pager {...props} />}
        </TableFooter>
    );
}

const styles = StyleSheet.create({
    notes: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.sm },
    preview: { flexShrink: 1, overflow: 'hidden' },
    pager: { paddingHorizontal: space.xs }
});
