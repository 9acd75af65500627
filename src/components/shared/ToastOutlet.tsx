import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';

import type { Notice } from '../../store/feedbackSlice';
import { HEADER_HEIGHT, MIN_TARGET, radius, space, themedStyles } from '../../theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { LiveRegion } from './LiveRegion';

const ICONS: Record<Notice['tone'], IconName> = {
    info: 'information-circle',
    success: 'checkmark-circle',
    problem: 'warning'
};

function Bubble({ isVisible, text1 = '', type, props }: ToastConfigParams<{ serial?: number }>): ReactElement {
    const styles = useStyles();
    return (
        // Keyed by serial, so that the same words are spoken again on a second Save.
        <LiveRegion text={isVisible ? text1 : null} serial={props.serial} style={styles.region}>
            {isVisible && (
                <View key={props.serial} testID="toast" style={styles.bubble}>
                    <Icon name={ICONS[type as Notice['tone']]} tone="onInverse" />
                    <AppText variant="label" tone="onInverse" bold style={styles.text}>
                        {text1}
                    </AppText>
                </View>
            )}
        </LiveRegion>
    );
}

const renderBubble: ToastConfig[string] = (params) => <Bubble {...params} />;
const CONFIG: ToastConfig = { info: renderBubble, success: renderBubble, problem: renderBubble };

/** Where toasts show. A modal covers the app's outlet, so each brings its own; the newest one is used. */
export function ToastOutlet(): ReactElement {
    const { top } = useSafeAreaInsets();
    return (
        <View pointerEvents="none" style={StyleSheet.absoluteFill}>
            <Toast config={CONFIG} topOffset={top + HEADER_HEIGHT} swipeable={false} />
        </View>
    );
}

const useStyles = themedStyles((colors) => ({
    region: { minHeight: MIN_TARGET, maxWidth: '100%', paddingHorizontal: space.md, pointerEvents: 'none' },
    bubble: {
        minHeight: MIN_TARGET,
        flexDirection: 'row',
        alignItems: 'center',
        gap: space.sm,
        paddingHorizontal: space.lg,
        paddingVertical: space.sm,
        borderRadius: radius.card,
        backgroundColor: colors.inverse,
        boxShadow: '0 4px 16px rgba(0, 0, 0, 0.25)'
    },
    text: { flexShrink: 1 }
}));
