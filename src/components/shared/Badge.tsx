import type { ReactElement } from 'react';
import { View } from 'react-native';

import { radius, space, themedStyles } from '../../theme';

import { AppText } from './AppText';

interface Props {
    text: string;
    testID?: string;
}

export function Badge({ text, testID }: Props): ReactElement {
    const styles = useStyles();
    return (
        <View testID={testID} style={styles.badge}>
            <AppText variant="caption" tone="link" bold>
                {text}
            </AppText>
        </View>
    );
}

const useStyles = themedStyles((colors) => ({
    badge: {
        paddingHorizontal: space.sm,
        paddingVertical: space.xs,
        borderRadius: radius.control,
        backgroundColor: colors.highlight
    }
}));
