import { StyleSheet } from 'react-native';

import { MIN_TARGET, space } from '../../theme';

/** A button at the foot of a tile: the caption, or the way back to the typed swim in its place. */
export const footStyles = StyleSheet.create({
    button: {
        maxWidth: '100%',
        minHeight: MIN_TARGET,
        alignSelf: 'flex-start',
        flexDirection: 'row',
        alignItems: 'center',
        gap: space.xs
    },
    text: { flexShrink: 1 }
});
