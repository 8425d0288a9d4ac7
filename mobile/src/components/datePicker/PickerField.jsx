import { endOfDay } from 'date-fns/endOfDay';
import { startOfDay } from 'date-fns/startOfDay';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { colors, spacing } from '../../constants/theme';
import { createZonedDate } from '../../utils/dateFormat';
import { Field } from '../Field';
import { Icon } from '../Icon';
import { InputFrame } from '../InputFrame';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { DatePicker } from './DatePicker';

/** Widens `minimum` and `maximum` to whole days in `timeZone`, and moves `initialValue` inside them. */
function getPickerDates({ initialValue, minimum, maximum, timeZone }) {
    const date = createZonedDate(initialValue, timeZone);
    const minimumDate = minimum ? new Date(startOfDay(createZonedDate(minimum, timeZone))) : undefined;
    const maximumDate = maximum ? new Date(endOfDay(createZonedDate(maximum, timeZone))) : undefined;
    const initialDate = new Date(Math.min(Math.max(date, minimumDate ?? -Infinity), maximumDate ?? Infinity));
    return { initialDate, minimumDate, maximumDate };
}

/** The part that DateField and DateTimeField share: a field showing `text` that opens the DatePicker. */
export function PickerField({ label, text, placeholder, error, hint, disabled, style, mode, onConfirm, ...dateProps }) {
    const [isOpen, setIsOpen] = useState(false);

    function handleConfirm(date) {
        setIsOpen(false);
        onConfirm(new Date(date));
    }

    return (
        <Field label={label} error={error} hint={hint} style={style}>
            <Touchable
                aria-label={`${label}, ${text ?? placeholder}`}
                disabled={disabled}
                onPress={() => setIsOpen(true)}
            >
                <InputFrame focused={isOpen} invalid={Boolean(error)}>
                    <Icon name="calendar" size={16} color={colors.brand} />
                    <Text color={text ? colors.text : colors.textMuted} style={styles.value}>
                        {text ?? placeholder}
                    </Text>
                </InputFrame>
            </Touchable>
            {isOpen && (
                <DatePicker
                    title={label}
                    mode={mode}
                    timeZone={dateProps.timeZone}
                    {...getPickerDates(dateProps)}
                    onConfirm={handleConfirm}
                    onClose={() => setIsOpen(false)}
                />
            )}
        </Field>
    );
}

const styles = StyleSheet.create({
    value: { flex: 1, paddingVertical: spacing.xs },
});
