import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import { useWindow } from '../../hooks/useWindow';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { type Notice, noticeWithdrawn } from '../../store/notices';
import { HEADER_HEIGHT, MIN_TARGET, radius, READING_WIDTH, space, themedStyles } from '../../theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { LiveRegion } from './LiveRegion';
import { Tap } from './Tap';

const ICONS: Record<Notice['tone'], IconName> = {
    info: 'information-circle',
    success: 'checkmark-circle',
    problem: 'warning'
};

export interface ToastProps {
    notice: Notice;
    /** Counts the notices, so that the same words are spoken again on a second Save. */
    serial: number;
}

/** Only its Undo takes a tap. The rest lets taps through to the screen. */
function Bubble({ notice, serial }: Partial<ToastProps>): ReactElement {
    const styles = useStyles();
    const dispatch = useAppDispatch();
    const isTrue = useAppSelector((state) => state.notice === notice);
    const shown = isTrue ? notice : undefined;

    function undo(): void {
        if (shown?.undo) dispatch(shown.undo);
        dispatch(noticeWithdrawn());
    }

    return (
        <LiveRegion text={shown?.text ?? null} serial={serial} style={styles.region}>
            {shown && (
                <View key={serial} testID="toast" style={styles.bubble}>
                    <View style={styles.words}>
                        <Icon name={ICONS[shown.tone]} tone="onInverse" />
                        <AppText variant="label" tone="onInverse" bold capped style={styles.text}>
                            {shown.text}
                        </AppText>
                    </View>
                    {shown.undo && (
                        <Tap onPress={undo} testID="undo" style={styles.undo}>
                            <AppText variant="label" tone="link" bold fitted>
                                Undo
                            </AppText>
                        </Tap>
                    )}
                </View>
            )}
        </LiveRegion>
    );
}

// A slide would be drawn in the same frames as the next keys.
const AT_ONCE = { type: 'timing', duration: 0 } as const;
const CONFIG: ToastConfig = { success: ({ isVisible, props }) => <Bubble {...(isVisible && props)} /> };

/** Where toasts show. A modal covers the app's outlet, so each brings its own; the newest one is used. */
export function ToastOutlet(): ReactElement {
    const { top } = useSafeAreaInsets();
    const hasUndo = useAppSelector((state) => state.notice?.undo !== undefined);
    // On a phone, anywhere under the header is on top of the time. An Undo up there would be on top of a tab.
    const offset = useWindow().isCompact && !hasUndo ? space.sm : HEADER_HEIGHT;
    return (
        <View pointerEvents="box-none" style={StyleSheet.absoluteFill}>
            <Toast config={CONFIG} topOffset={top + offset} swipeable={false} animationConfig={AT_ONCE} />
        </View>
    );
}

const useStyles = themedStyles((colors) => ({
    region: {
        minHeight: MIN_TARGET,
        width: '100%',
        maxWidth: READING_WIDTH,
        alignItems: 'center',
        paddingHorizontal: space.sm,
        pointerEvents: 'box-none'
    },
    bubble: {
        maxWidth: '100%',
        minHeight: MIN_TARGET,
        flexDirection: 'row',
        alignItems: 'center',
        borderRadius: radius.card,
        backgroundColor: colors.inverse,
        boxShadow: '0 4px 16px rgba(0, 0, 0, 0.25)',
        pointerEvents: 'box-none'
    },
    words: {
        flexShrink: 1,
        flexDirection: 'row',
        alignItems: 'center',
        gap: space.sm,
        paddingHorizontal: space.lg,
        paddingVertical: space.sm,
        pointerEvents: 'none'
    },
    text: { flexShrink: 1, minWidth: 0 },
    undo: {
        minHeight: MIN_TARGET,
        justifyContent: 'center',
        margin: space.xs,
        paddingHorizontal: space.lg,
        borderRadius: radius.card - space.xs,
        backgroundColor: colors.card
    }
}));
