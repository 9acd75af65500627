import type { ReactElement } from 'react';
import { View } from 'react-native';

import { radius, space, themedStyles } from '../../theme';

import { AppText } from './AppText';

interface Props {
    text: string;
    isWarning?: boolean;
    testID?: string;
}

export function Badge({ text, isWarning, testID }: Props): ReactElement {
    const styles = useStyles();
    return (
        <View testID={testID} style={[styles.badge, isWarning && styles.warning]}>
            <AppText variant="caption" tone={isWarning ? 'onInverse' : 'link'} bold fitted>
                {text}
            </AppText>
        </View>
    );
}

const useStyles = themedStyles((colors) => ({
    badge: {
        paddingHorizontal: space.sm,
        flexShrink: 1,
        paddingVertical: 2,
        borderRadius: radius.control,
        backgroundColor: colors.highlight
    },
    warning: { backgroundColor: colors.inverse }
}));
