import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { MIN_TARGET, space, themedStyles } from '../../theme';

interface Props {
    /** Something stands in the way of comparing. */
    isShaded?: boolean;
    /** It holds no button. */
    isSlim?: boolean;
    children: ReactNode;
}

export function TableFooter({ isShaded, isSlim, children }: Props): ReactElement {
    const styles = useStyles();
    return <View style={[styles.footer, isShaded && styles.shaded, isSlim && styles.slim]}>{children}</View>;
}

const useStyles = themedStyles((colors) => ({
    footer: {
        minHeight: MIN_TARGET + 1,
        flexDirection: 'row',
        alignItems: 'center',
        paddingLeft: space.md,
        paddingRight: space.xs,
        borderTopWidth: 1,
        borderColor: colors.separator
    },
    slim: { minHeight: 0, paddingVertical: space.sm },
    shaded: { gap: space.sm, paddingVertical: space.xs, backgroundColor: colors.highlight }
}));
