import { Children, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { MIN_TARGET, space, themedStyles } from '../../theme';
import { AppText } from '../shared/AppText';
import { Card } from '../shared/Card';

interface Props {
    title: string;
    footnote?: string;
    /** Each child is a row. */
    children: ReactNode;
}

export function Section({ title, footnote, children }: Props): ReactElement {
    const styles = useStyles();
    return (
        <View style={styles.section}>
            <AppText role="heading" aria-level={2} variant="label" tone="secondary" bold style={styles.inset}>
                {title}
            </AppText>
            <Card style={styles.inset}>
                {Children.toArray(children).map((row, index) => (
                    <View key={index} style={[styles.row, index > 0 && styles.divided]}>
                        {row}
                    </View>
                ))}
            </Card>
            {footnote && (
                <AppText variant="caption" tone="secondary" style={styles.inset}>
                    {footnote}
                </AppText>
            )}
        </View>
    );
}

const useStyles = themedStyles((colors) => ({
    section: { gap: space.sm },
    inset: { paddingHorizontal: space.lg },
    row: { minHeight: MIN_TARGET + space.lg, justifyContent: 'center', paddingVertical: space.sm },
    divided: { borderTopWidth: 1, borderColor: colors.separator }
}));
