import { Picker } from '@react-native-picker/picker';
import { useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { colors, fonts } from '../constants/theme';
import { Button } from './Button';
import { Dialog } from './Dialog';
import { Field } from './Field';
import { Icon } from './Icon';
import { InputFrame } from './InputFrame';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A single choice among `options` (`{ value, label }`) in the platform's picker. Values keep their type. */
export function SelectField({ label, options, value, onChange, placeholder = 'Choose', error, hint, disabled, style }) {
    const [isActive, setIsActive] = useState(false);
    const selectedOption = options.find((option) => option.value === value);
    const items = selectedOption ? options : [{ value, label: placeholder }, ...options];
    const displayText = selectedOption?.label ?? placeholder;

    const frame = (
        <InputFrame focused={isActive} invalid={Boolean(error)} disabled={disabled}>
            <Text
                // On Android the picker's label replaces its value, so TalkBack reads the value here.
                aria-hidden={Platform.OS !== 'android'}
                numberOfLines={1}
                color={selectedOption && !disabled ? colors.text : colors.textMuted}
                style={styles.value}
            >
                {displayText}
            </Text>
            <Icon name="chevron-down" size={18} color={colors.textSecondary} />
        </InputFrame>
    );
    const pickerProps = {
        accessibilityLabel: label,
        selectedValue: String(value),
        onValueChange: (_itemValue, index) => onChange(items[index].value),
        children: items.map((item) => (
            <Picker.Item key={String(item.value)} label={item.label} value={String(item.value)} />
        )),
    };

    // The iOS picker is an inline wheel, so it needs a dialog. Elsewhere a transparent picker covers the frame.
    if (Platform.OS === 'ios') {
        return (
            <Field label={label} error={error} hint={hint} style={style}>
                <Touchable
                    aria-label={label}
                    aria-valuetext={displayText}
                    disabled={disabled}
                    onPress={() => setIsActive(true)}
                >
                    {frame}
                </Touchable>
                <Dialog
                    visible={isActive}
                    title={label}
                    onClose={() => setIsActive(false)}
                    footer={<Button label="Done" onPress={() => setIsActive(false)} />}
                >
                    <Picker {...pickerProps} itemStyle={styles.wheelItem} />
                </Dialog>
            </Field>
        );
    }
    return (
        <Field label={label} error={error} hint={hint} style={style}>
            <View>
                {frame}
                <Picker
                    {...pickerProps}
                    prompt={label}
                    enabled={!disabled}
                    onFocus={() => setIsActive(true)}
                    onBlur={() => setIsActive(false)}
                    style={styles.transparentPicker}
                />
            </View>
        </Field>
    );
}

const styles = StyleSheet.create({
    value: { flex: 1 },
    wheelItem: { ...fonts.regular, color: colors.text },
    // TalkBack skips a view whose opacity is exactly 0.
    transparentPicker: {
        position: 'absolute',
        width: '100%',
        height: '100%',
        opacity: Platform.select({ android: 0.01, default: 0 }),
    },
});
