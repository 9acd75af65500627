import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_TARGET, space } from '../../theme';

import { AppText } from './AppText';

interface Props {
    title: string;
    leading?: ReactNode;
    /** The actions, at the far end. */
    children?: ReactNode;
}

export function TitleBar({ title, leading, children }: Props): ReactElement {
    return (
        <View style={styles.bar}>
            {leading}
            <AppText role="heading" variant="title" capped style={styles.title}>
                {title}
            </AppText>
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    bar: { minHeight: MIN_TARGET, flexDirection: 'row', alignItems: 'center', gap: space.xs },
    // Without a least width, a browser makes room for the longest word.
    title: { flex: 1, minWidth: 0, paddingHorizontal: space.xs }
});
