import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { radius, themedStyles } from '../../theme';

interface Props extends ViewProps {
    /** Rounds off rows that reach the edge. It slows painting, so only lists ask for it. */
    clips?: boolean;
}

export function Card({ clips, style, ...props }: Props): ReactElement {
    const styles = useStyles();
    return <View {...props} style={[styles.card, clips && styles.clips, style]} />;
}

const useStyles = themedStyles((colors) => ({
    card: { backgroundColor: colors.card, borderRadius: radius.card },
    clips: { overflow: 'hidden' }
}));
