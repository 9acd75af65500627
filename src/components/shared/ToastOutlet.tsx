import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useLayoutEffect } from 'react';
import { View, type ViewStyle } from 'react-native';
import Toast from 'react-native-toast-message';

import { useSize } from '../../hooks/useSize';
import { useWindow } from '../../hooks/useWindow';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { noticeWithdrawn, selectNotice } from '../../store/notices';
import { MIN_TARGET, radius, space, themedStyles } from '../../theme';

import { AppText } from './AppText';
import { Button } from './Button';
import { Icon } from './Icon';
import { LiveRegion } from './LiveRegion';

const ICONS = { info: 'information-circle', success: 'checkmark-circle', problem: 'warning', loss: 'warning' } as const;
const SHOWN_FOR_MS = { success: 2000, info: 5000, problem: 8000, loss: 8000 };
// A slide would be drawn in the same frames as the next keys.
const AT_ONCE = { type: 'timing', duration: 0 } as const;
/** How many characters fit beside an Undo over a phone's Time tile, and half as many again without one. */
const TWO_SHORT_LINES = 32;

interface Props {
    isSmall?: boolean;
    /** A box whose margins lay it over words that can be spared. The screen gives only the height that it lacks. */
    floatsIn?: ViewStyle & { height: number };
}

function Outlet({ isSmall, floatsIn }: Props): ReactElement {
    const styles = useStyles();
    const dispatch = useAppDispatch();
    const notice = useAppSelector(selectNotice);
    const [size, measured] = useSize();
    useLayoutEffect(() => {
        if (!notice) return;
        const onHide = (): void => void dispatch(noticeWithdrawn());
        // An Undo never times out, or a late tap would land on whatever took its place.
        Toast.show({ visibilityTime: SHOWN_FOR_MS[notice.tone], autoHide: !notice.undo, onHide });
    }, [dispatch, notice]);

    function undo(): void {
        if (notice?.undo) dispatch(notice.undo);
        dispatch(noticeWithdrawn());
    }

    const length = (notice?.text.length ?? 0) * useWindow().fontScale;
    const isDense = floatsIn && isSmall && length > (notice?.undo ? 1 : 1.5) * TWO_SHORT_LINES;
    const region = (
        <LiveRegion {...measured} text={notice?.text ?? null} serial={notice?.serial} style={styles.region}>
            {notice && (
                <View
                    key={notice.serial}
                    testID="toast"
                    style={[styles.bubble, !floatsIn && (isSmall ? styles.smallRow : styles.row)]}>
                    {!isDense && <Icon name={ICONS[notice.tone]} size={isSmall ? 15 : 22} tone="onInverse" />}
                    <AppText
                        variant={isDense ? 'note' : isSmall ? 'caption' : 'label'}
                        tone="onInverse"
                        bold
                        capped
                        allowFontScaling={!isDense}
                        style={styles.text}>
                        {notice.text}
                    </AppText>
                    {notice.undo && (
                        <Button title="Undo" onPress={undo} testID="undo" style={isSmall && styles.smallUndo} />
                    )}
                </View>
            )}
        </LiveRegion>
    );
    return (
        <View
            pointerEvents={floatsIn && !notice?.undo ? 'none' : 'auto'}
            style={[floatsIn, { height: Math.max(floatsIn?.height ?? 0, (notice && size?.height) ?? 0) }]}>
            <Toast
                config={{ success: () => region }}
                position="bottom"
                bottomOffset={0}
                avoidKeyboard={false}
                swipeable={false}
                animationConfig={AT_ONCE}
            />
        </View>
    );
}

/** Where a screen shows the store's notice, so that it covers no tab, number or button. */
export function ToastOutlet(props: Props): ReactElement | null {
    return useIsFocused() ? <Outlet {...props} /> : null;
}

const useStyles = themedStyles((colors) => ({
    region: { width: '100%' },
    bubble: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: space.sm,
        paddingHorizontal: space.sm,
        borderRadius: radius.control,
        backgroundColor: colors.inverse
    },
    row: { margin: space.sm, paddingVertical: space.xs },
    smallRow: { minHeight: MIN_TARGET, margin: space.xs },
    smallUndo: { marginRight: -space.sm, borderWidth: 3, borderColor: colors.inverse },
    text: { flexGrow: 1, flexShrink: 1, minWidth: 0, paddingVertical: 3 }
}));
