import { type ReactElement, use, useState } from 'react';
import { StyleSheet } from 'react-native';

import { useWindow } from '../../../hooks/useWindow';
import {
    footnotesInView,
    selectCurve,
    selectGridColumns,
    selectObstacle,
    selectOwnColumn
} from '../../../store/compare/grid';
import { useAppSelector } from '../../../store/hooks';
import { selectLevel } from '../../../store/selection/selectors';
import { MIN_TARGET, space } from '../../../theme';
import { counted } from '../../../wording/names';
import { AppText } from '../../shared/AppText';
import { Button } from '../../shared/Button';
import { ExplanationSheet } from '../../shared/ExplanationSheet';
import { Icon } from '../../shared/Icon';
import type { Span } from '../../shared/snapping';
import { Tap } from '../../shared/Tap';
import { Obstacle } from '../Obstacle';
import { TableFooter } from '../TableFooter';

import { AgesInView } from './agesInView';
import { useIsFirstFrame } from './useIsFirstFrame';

interface Props {
    /** The columns in view, out of `count`. */
    span: Span;
    count: number;
    onShowFrom: (column: number) => void;
}

/** About two lines of notes fit for each point of width. The rest are a tap away. */
const CHARACTERS_A_POINT = 0.3;

function Footnotes({ span, isCrowded }: { span: Span; isCrowded: boolean }): ReactElement {
    const { width, isCompact } = useWindow();
    const ages = use(AgesInView);
    const level = useAppSelector(selectLevel);
    const own = useAppSelector(selectOwnColumn);
    const columns = useAppSelector(selectGridColumns).slice(span.first, span.end);
    const stops = useAppSelector(selectCurve).slice(ages.first, ages.end);
    const notes = useIsFirstFrame() ? [] : footnotesInView(level, own, columns, stops);
    const [isOpen, setIsOpen] = useState(false);
    const close = (): void => setIsOpen(false);

    const room = (isCompact ? 300 : width) * CHARACTERS_A_POINT * (isCrowded ? 0.6 : 1);
    const shown = notes.filter((_, index) => notes.slice(0, index + 1).join('').length <= room);
    const rest = notes.length - shown.length;
    const more = shown.length ? `${rest} more…` : `${counted(rest, 'note')} on these figures`;
    return (
        <>
            <Tap onPress={() => setIsOpen(true)} testID="compare-notes" style={styles.notes}>
                <Icon name="information-circle-outline" size={18} tone="link" />
                <AppText variant="caption" tone="secondary" capped style={styles.text}>
                    {[...shown, ...(rest ? [more] : [])].join('\u2003') || 'How this is scored'}
                </AppText>
            </Tap>
            {isOpen && <ExplanationSheet notes={notes} onClose={close} />}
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
export function GridFooter(props: Props): ReactElement {
    const obstacle = useAppSelector(selectObstacle);
    const { span, count } = props;
    const overflows = span.end - span.first < count;
    if (obstacle) return <Obstacle {...obstacle} />;
    return (
        <TableFooter>
            <Footnotes span={span} isCrowded={overflows} />
            {overflows && <Pager {...props} />}
        </TableFooter>
    );
}

const styles = StyleSheet.create({
    notes: {
        flex: 1,
        minHeight: MIN_TARGET,
        flexDirection: 'row',
        alignItems: 'center',
        gap: space.sm,
        paddingVertical: space.xs
    },
    text: { flex: 1 },
    pager: { paddingHorizontal: space.xs }
});
