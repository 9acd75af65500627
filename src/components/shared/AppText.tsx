import type { ReactElement, Ref } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import { MAX_CONTROL_FONT_SCALE, themedStyles } from '../../theme';

export type Tone = keyof ReturnType<typeof useTones>;

export interface AppTextProps extends TextProps {
    ref?: Ref<Text>;
    variant?: keyof typeof variants;
    tone?: Tone;
    bold?: boolean;
    /** One line inside a control or table, which large text may grow only so far. */
    fitted?: boolean;
}

const FITTED: TextProps = {
    numberOfLines: 1,
    adjustsFontSizeToFit: true,
    maxFontSizeMultiplier: MAX_CONTROL_FONT_SCALE
};

export function AppText({
    variant = 'body',
    tone = 'text',
    bold,
    fitted,
    style,
    ...props
}: AppTextProps): ReactElement {
    const tones = useTones();
    return (
        <Text
            {...(fitted && FITTED)}
            {...props}
            style={[styles.text, variants[variant], tones[tone], bold && styles.bold, style]}
        />
    );
}

const variants = StyleSheet.create({
    title: { fontSize: 22, fontWeight: '700' },
    body: { fontSize: 17 },
    label: { fontSize: 15 },
    caption: { fontSize: 13 }
});

const styles = StyleSheet.create({
    // On the web, text that is positioned or clipped is painted apart, which slows every key.
    text: { fontVariant: ['tabular-nums'], position: 'static', overflow: 'visible' },
    bold: { fontWeight: '600' }
});

const useTones = themedStyles((colors) => ({
    text: { color: colors.text },
    secondary: { color: colors.secondary },
    disabled: { color: colors.disabled },
    link: { color: colors.link },
    invalid: { color: colors.invalid },
    onFill: { color: colors.onFill },
    onInverse: { color: colors.onInverse },
    Youth: { color: colors.Youth },
    Open: { color: colors.Open },
    Masters: { color: colors.Masters }
}));
