import type { ReactElement } from 'react';

import { useAppSelector } from '../../store/hooks';
import { radius, space, themedStyles } from '../../theme';
import { UNSAVED_CHANGES } from '../../wording/storage';

import { AppText } from './AppText';
import { LiveRegion } from './LiveRegion';

/** Stands on every screen for as long as what is on screen is not what a restart would show. */
export function UnsavedChanges(): ReactElement {
    const styles = useStyles();
    const text = useAppSelector((state) => (state.worksheets.hasUnsavedChanges ? UNSAVED_CHANGES : null));
    return (
        <LiveRegion text={text}>
            {text && (
                <AppText variant="caption" tone="onInverse" bold capped testID="unsaved-changes" style={styles.line}>
                    {text}
                </AppText>
            )}
        </LiveRegion>
    );
}

const useStyles = themedStyles((colors) => ({
    line: {
        marginHorizontal: space.sm,
        marginBottom: space.xs,
        padding: space.xs,
        borderRadius: radius.control,
        textAlign: 'center',
        backgroundColor: colors.inverse
    }
}));
