import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useWindow } from '../../../hooks/useWindow';
import { selectObstacle } from '../../../store/compare/obstacle';
import { useAppSelector } from '../../../store/hooks';
import { selectNotice } from '../../../store/notices';
import { space } from '../../../theme';
import { counted } from '../../../wording/names';
import { Button } from '../../shared/Button';
import type { Span } from '../../shared/span';
import { TableFooter } from '../TableFooter';

import { Obstacle } from './Obstacle';

interface Props {
    /** The columns in view, out of `count`. */
    span: Span;
    count: number;
    onShowFrom: (column: number) => void;
    onExplain: () => void;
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
            label={`${counted(hidden, 'more column')} to the ${isAtEnd ? 'left' : 'right'}`}
            repeats
            onPress={() => onShowFrom(isAtEnd ? 0 : end)}
            testID="more-columns"
            style={styles.pager}
        />
    );
}

/** Says what stands in the way of comparing, or else leads to the legend. */
export function GridFooter(props: Props): ReactElement | null {
    const { isLow } = useWindow();
    // Or the two together would leave the grid a single row.
    const givesWayToToast = useAppSelector((state) => isLow && selectNotice(state) !== null);
    const obstacle = useAppSelector(selectObstacle);
    if (obstacle) return <Obstacle {...obstacle} />;
    if (givesWayToToast) return null;
    return (
        <TableFooter>
            <Button
                kind="plain"
                icon="information-circle-outline"
                title="How this is scored"
                onPress={props.onExplain}
                testID="compare-notes"
                style={styles.legend}
            />
            {props.span.end - props.span.first < props.count && <Pager {...props} />}
        </TableFooter>
    );
}

const styles = StyleSheet.create({
    legend: { flex: 1, justifyContent: 'flex-start', paddingHorizontal: 0 },
    pager: { paddingHorizontal: space.xs }
});
