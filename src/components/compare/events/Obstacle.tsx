import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useWindow } from '../../../hooks/useWindow';
import type { Obstacle as Reason } from '../../../store/compare/obstacle';
import { useAppDispatch } from '../../../store/hooks';
import { sourceChosen } from '../../../store/selection/slice';
import { goTypeATime } from '../../../store/selection/thunks';
import { SOURCE_NAMES } from '../../../wording/names';
import { AppText } from '../../shared/AppText';
import { Button } from '../../shared/Button';
import { TableFooter } from '../TableFooter';

/** Says what stands in the way of comparing, and offers the way past it. */
export function Obstacle({ text, offer, needsTime }: Reason): ReactElement {
    const dispatch = useAppDispatch();
    const { isCompact } = useWindow();
    return (
        <TableFooter isShaded>
            <AppText
                variant={isCompact ? 'caption' : 'label'}
                bold
                capped
                testID="compare-obstacle"
                style={styles.text}>
                {text}
            </AppText>
            {offer && (
                <Button
                    kind="primary"
                    title={`Use ${isCompact ? offer : SOURCE_NAMES[offer]}`}
                    label={`Use ${SOURCE_NAMES[offer]}`}
                    onPress={() => dispatch(sourceChosen(offer))}
                    testID="compare-other-source"
                />
            )}
            {needsTime && <Button kind="primary" title="Enter a time" onPress={() => dispatch(goTypeATime())} />}
        </TableFooter>
    );
}

const styles = StyleSheet.create({ text: { flex: 1 } });
