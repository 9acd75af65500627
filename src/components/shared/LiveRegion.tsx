import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo, Platform, View, type ViewProps } from 'react-native';

interface Props extends ViewProps {
    /** What the children say. */
    text: string | null;
    /** Changes when the same text is to be spoken again. */
    serial?: number;
}

/** Has a screen reader speak its children as they change. iOS has no live regions, and is told each in turn. */
export function LiveRegion({ text, serial, ...props }: Props): ReactElement {
    useEffect(() => {
        if (text && Platform.OS === 'ios') AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true });
    }, [text, serial]);
    // A view that only lays out is flattened away, and Android would then have no region to watch.
    return <View aria-live="polite" collapsable={false} {...props} />;
}
