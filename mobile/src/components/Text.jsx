import { StyleSheet, Text as NativeText } from 'react-native';
import { colors, fonts, typography } from '../constants/theme';

const MAX_FONT_SCALE = 2;

/** `variant` is a key of `typography`, `weight` a key of `fonts`. Captions are muted unless `color` is given. */
export function Text({ variant = 'body', color, weight, align, style, ...textProps }) {
    const defaultColor = variant === 'caption' ? colors.textMuted : colors.text;
    return (
        <NativeText
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            // The native Text ignores aria-live.
            accessibilityLiveRegion={textProps['aria-live']}
            style={[
                styles.text,
                typography[variant],
                fonts[weight],
                { color: color ?? defaultColor, textAlign: align },
                style,
            ]}
            {...textProps}
        />
    );
}

const styles = StyleSheet.create({
    // By default an English sentence that starts with an Arabic or Hebrew name is laid out from right to left.
    text: { writingDirection: 'ltr' },
});
