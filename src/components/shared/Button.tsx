import type { ReactElement } from 'react';

import { MIN_TARGET, radius, space, themedStyles } from '../../theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Tap } from './Tap';
import type { TapProps } from './tapProps';

interface Props extends Omit<TapProps, 'children'> {
    /** Without a title, `label` names the icon. */
    title?: string;
    /** The title is the user's own words. */
    isClipped?: boolean;
    icon?: IconName;
    /** Stands after the title. */
    endIcon?: IconName;
    kind?: keyof typeof TONES;
}

const TONES = { primary: 'onFill', secondary: 'link', plain: 'link', destructive: 'onInverse' } as const;

export function Button({ title, isClipped, icon, endIcon, kind = 'secondary', style, ...props }: Props): ReactElement {
    const styles = useStyles();
    const tone = props.disabled ? 'disabled' : TONES[kind];
    const fill = props.disabled && kind !== 'plain' ? styles.secondary : styles[kind];
    return (
        <Tap {...props} style={[styles.button, fill, title !== undefined && styles.titled, style]}>
            {icon && <Icon name={icon} tone={tone} />}
            {title !== undefined && (
                <AppText variant="label" tone={tone} bold fitted={!isClipped} clipped={isClipped} style={styles.title}>
                    {title}
                </AppText>
            )}
            {endIcon && <Icon name={endIcon} size={18} tone={tone} />}
        </Tap>
    );
}

const useStyles = themedStyles((colors) => ({
    button: {
        minWidth: MIN_TARGET,
        minHeight: MIN_TARGET,
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: space.xs,
        borderRadius: radius.control
    },
    title: { flexShrink: 1 },
    titled: { paddingHorizontal: space.md },
    primary: { backgroundColor: colors.accent },
    secondary: { backgroundColor: colors.control },
    destructive: { backgroundColor: colors.inverse },
    plain: {}
}));
