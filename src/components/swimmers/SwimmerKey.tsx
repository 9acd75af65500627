import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useWindow } from '../../hooks/useWindow';
import { useAppSelector } from '../../store/hooks';
import { selectIsCorrecting } from '../../store/selection/selectors';
import { space } from '../../theme';
import { Button } from '../shared/Button';

/** Says whose name Save will store, and chooses another. */
export function SwimmerKey({ onPress }: { onPress: () => void }): ReactElement {
    const isCorrecting = useAppSelector(selectIsCorrecting);
    const name = useAppSelector((state) => (isCorrecting ? undefined : state.selection.swimmer?.name));
    const { fontScale, isShort } = useWindow();
    const hasIcon = fontScale === 1 && !isShort;
    return (
        <Button
            icon={hasIcon ? 'person' : undefined}
            title={name ?? 'Swimmer'}
            isClipped={name !== undefined}
            label={`Swimmer: ${name ?? 'no one'}`}
            disabled={isCorrecting}
            onPress={onPress}
            testID="swimmer-key"
            style={styles.key}
        />
    );
}

const styles = StyleSheet.create({ key: { flex: 1, paddingHorizontal: space.sm } });
