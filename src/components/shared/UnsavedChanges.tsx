import { reloadAppAsync } from 'expo';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useAppSelector } from '../../store/hooks';
import type { RootState } from '../../store/store';
import { radius, space, themedStyles } from '../../theme';
import { ONLY_SWIMS_KEPT, UNSAVED_CHANGES } from '../../wording/storage';

import { AppText } from './AppText';
import { Button } from './Button';
import { LiveRegion } from './LiveRegion';

/** Only a reload can bring the database back, and it would lose no swim. */
function selectOffersReload({ worksheets: { spare } }: RootState): boolean {
    return spare.isCutOff && (spare.ownSwims === 'none' ? spare.earlierSwims.length > 0 : spare.ownSwims === 'kept');
}

/** Stands on every screen for as long as what is on screen is not what a restart would show. */
export function UnsavedChanges(): ReactElement {
    const styles = useStyles();
    const offersReload = useAppSelector(selectOffersReload);
    const advice = useAppSelector((state) => (state.worksheets.hasUnsavedChanges ? UNSAVED_CHANGES : null));
    const text = offersReload ? ONLY_SWIMS_KEPT : advice;
    return (
        <LiveRegion text={text}>
            {text && (
                <View testID="unsaved-changes" style={styles.line}>
                    <AppText variant="caption" tone="onInverse" bold capped style={styles.text}>
                        {text}
                    </AppText>
                    {offersReload && <Button title="Reload" onPress={() => reloadAppAsync()} testID="reload" />}
                </View>
            )}
        </LiveRegion>
    );
}

const useStyles = themedStyles((colors) => ({
    line: {
        flexDirection: 'row',
        alignItems: 'center',
        marginHorizontal: space.sm,
        marginBottom: space.xs,
        padding: space.xs,
        borderRadius: radius.control,
        backgroundColor: colors.inverse
    },
    text: { flex: 1, textAlign: 'center' }
}));
