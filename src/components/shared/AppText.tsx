import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import { useWindow } from '../../hooks/useWindow';
import { type Colors, MAX_CONTROL_FONT_SCALE, themedStyles } from '../../theme';

export type Tone = keyof Colors;

export interface AppTextProps extends TextProps {
    variant?: keyof typeof variants;
    tone?: Tone;
    bold?: boolean;
    /** One line inside a control or table, which large text may grow only so far. */
    fitted?: boolean;
    /** As `fitted`, but it may wrap. */
    capped?: boolean;
    /** The user's own words, and nothing else: one line that ends in an ellipsis where it must. */
    clipped?: boolean;
}

const CAPPED: TextProps = { maxFontSizeMultiplier: MAX_CONTROL_FONT_SCALE };
const CLIPPED: TextProps = { ...CAPPED, numberOfLines: 1 };
const FITTED: TextProps = { ...CLIPPED, adjustsFontSizeToFit: true };

/** From this width, every layout has room for its text at the normal size. */
const LEAST_WIDTH = 360;

export function AppText({
    variant = 'body',
    tone = 'text',
    bold,
    fitted,
    capped,
    clipped,
    style,
    ...props
}: AppTextProps): ReactElement {
    const tones = useTones();
    const { width, fontScale } = useWindow();
    // Android's fitting rounds sizes down at each step, and so shrinks even text that has room.
    const fitting = fontScale > 1 || width < LEAST_WIDTH ? FITTED : CLIPPED;
    return (
        <Text
            {...((fitted && fitting) || (clipped && CLIPPED) || (capped && CAPPED))}
            {...props}
            style={[styles.text, variants[variant], tones[tone], bold && styles.bold, clipped && styles.clipped, style]}
        />
    );
}

const variants = StyleSheet.create({
    title: { fontSize: 22, fontWeight: '700' },
    body: { fontSize: 17 },
    label: { fontSize: 15 },
    caption: { fontSize: 13 },
    note: { fontSize: 11 }
});

const styles = StyleSheet.create({
    // On the web, text that is positioned or clipped is painted apart, which slows every key.
    text: { fontVariant: ['tabular-nums'], position: 'static', overflow: 'visible' },
    bold: { fontWeight: '600' },
    clipped: { flexShrink: 1, overflow: 'hidden' }
});

const useTones = themedStyles((colors) =>
    Object.fromEntries(Object.entries(colors).map(([tone, color]) => [tone, { color }]))
);
