import { useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { colors, fonts, layout, spacing, typography } from '../constants/theme';
import { useSheetComponents } from '../hooks/useSheetComponents';
import { Field } from './Field';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { InputFrame } from './InputFrame';

// On phones `rows` is a maximum, so only the browser gets it. react-native-web ignores submitBehavior, and submits a
// multiline input only with blurOnSubmit.
const AUTO_GROW_PROPS = { multiline: true, ...Platform.select({ web: { rows: 1, blurOnSubmit: true } }) };

/**
 * A labelled TextInput. `password` masks the text and adds a reveal button; otherwise `action`
 * (`{ icon, label, onPress }`) is an optional trailing button. `autoGrow` starts one line tall and grows as the text
 * wraps, and turns pasted line breaks into spaces. Other props go to the TextInput.
 */
export function TextField({
    label,
    error,
    hint,
    icon,
    action,
    password,
    autoGrow,
    disabled,
    onBlur,
    onChangeText,
    style,
    ...inputProps
}) {
    const [isFocused, setIsFocused] = useState(false);
    const [isRevealed, setIsRevealed] = useState(false);
    const { TextInput } = useSheetComponents();

    const passwordProps = { secureTextEntry: !isRevealed, autoCapitalize: 'none', autoCorrect: false };
    const revealAction = {
        icon: isRevealed ? 'eye-off' : 'eye',
        label: isRevealed ? 'Hide characters' : 'Show characters',
        onPress: () => setIsRevealed(!isRevealed),
    };
    const trailingAction = password ? revealAction : action;

    function handleChangeText(text) {
        onChangeText(autoGrow ? text.replaceAll('\n', ' ') : text);
    }

    function handleFocus(event) {
        setIsFocused(true);
        inputProps.onFocus?.(event);
    }

    function handleBlur(event) {
        setIsFocused(false);
        onBlur?.(event);
    }

    return (
        <Field label={label} error={error} hint={hint} style={style}>
            <InputFrame focused={isFocused} invalid={Boolean(error)} disabled={disabled}>
                {icon && <Icon name={icon} size={18} />}
                <TextInput
                    aria-label={label}
                    aria-invalid={Boolean(error)}
                    editable={!disabled}
                    {...(autoGrow && AUTO_GROW_PROPS)}
                    placeholderTextColor={colors.textMuted}
                    maxFontSizeMultiplier={2}
                    {...(password && passwordProps)}
                    {...inputProps}
                    onChangeText={handleChangeText}
                    onFocus={handleFocus}
                    onBlur={handleBlur}
                    style={[
                        styles.input,
                        inputProps.multiline && styles.multiline,
                        autoGrow && styles.autoGrow,
                        disabled && styles.disabled,
                    ]}
                />
                {trailingAction && <IconButton {...trailingAction} style={styles.action} />}
            </InputFrame>
        </Field>
    );
}

const styles = StyleSheet.create({
    input: {
        ...fonts.regular,
        // InputFrame draws the focus indicator. Multiline inputs grow by default on phones.
        ...Platform.select({ web: { outlineStyle: 'none', fieldSizing: 'content' } }),
        flex: 1,
        minWidth: 0,
        minHeight: layout.touchTarget,
        paddingHorizontal: 0,
        paddingVertical: spacing.sm,
        fontSize: typography.body.fontSize,
        color: colors.text,
    },
    multiline: { minHeight: 96, maxHeight: 200, paddingVertical: spacing.md, textAlignVertical: 'top' },
    autoGrow: { paddingVertical: spacing.md },
    disabled: { color: colors.textMuted },
    action: { marginRight: -10 },
});
