import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { space } from '../../theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface Props {
    icon: IconName;
    text: string;
    /** What to do next. */
    children?: ReactNode;
}

export function EmptyState({ icon, text, children }: Props): ReactElement {
    return (
        <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.empty}>
            <Icon name={icon} size={48} tone="secondary" />
            <AppText tone="secondary" style={styles.text}>
                {text}
            </AppText>
            {children}
        </ScrollView>
    );
}

const styles = StyleSheet.create({
    empty: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: space.lg, padding: space.xl },
    text: { maxWidth: 480, textAlign: 'center' }
});
