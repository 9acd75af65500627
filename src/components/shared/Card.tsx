import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { radius, themedStyles } from '../../theme';

export function Card({ style, ...props }: ViewProps): ReactElement {
    const styles = useStyles();
    return <View {...props} style={[styles.card, style]} />;
}

const useStyles = themedStyles((colors) => ({
    card: { backgroundColor: colors.card, borderRadius: radius.card, overflow: 'hidden' }
}));
