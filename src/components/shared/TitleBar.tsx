import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useWindow } from '../../hooks/useWindow';
import { MIN_TARGET, space } from '../../theme';

import { AppText } from './AppText';

interface Props {
    title: string;
    leading?: ReactNode;
    /** The actions, at the far end. */
    children?: ReactNode;
}

/** In a low window, a longer title is a size smaller, to leave the list its rows. */
const SHORT_TITLE = 20;

export function TitleBar({ title, leading, children }: Props): ReactElement {
    const { isLow } = useWindow();
    return (
        <View style={styles.bar}>
            {leading}
            <AppText
                role="heading"
                variant={isLow && title.length > SHORT_TITLE ? 'body' : 'title'}
                bold
                capped
                style={styles.title}>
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
