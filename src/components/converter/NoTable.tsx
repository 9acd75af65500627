import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { otherSourceWithTable } from '../../scoring';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectRace } from '../../store/selection/selectors';
import { sourceChosen } from '../../store/selection/slice';
import { space } from '../../theme';
import { SOURCE_NAMES } from '../../wording/names';
import { NO_TABLE } from '../../wording/provenance';
import { AppText } from '../shared/AppText';
import { Button } from '../shared/Button';

interface Props {
    isLarge: boolean;
    hasOffer: boolean;
    /** How much of its row it may take. */
    share: number;
}

/** Stands in for the result, with the way to one where another source has the table. */
export function NoTable({ isLarge, hasOffer, share }: Props): ReactElement {
    const dispatch = useAppDispatch();
    const offer = useAppSelector((state) => otherSourceWithTable(selectRace(state)));
    return (
        <View style={[styles.row, { width: `${100 * share}%` }]}>
            <AppText variant={isLarge ? 'title' : 'label'} tone="onFill" bold capped style={styles.text}>
                {NO_TABLE}
            </AppText>
            {hasOffer && offer && (
                <Button
                    title={`Use ${isLarge ? SOURCE_NAMES[offer] : offer}`}
                    label={`Use ${SOURCE_NAMES[offer]}`}
                    onPress={() => dispatch(sourceChosen(offer))}
                    testID="use-other-source"
                />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: space.sm, pointerEvents: 'box-none' },
    text: { flex: 1 }
});
