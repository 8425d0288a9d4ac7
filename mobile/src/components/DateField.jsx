import { useDateFormat } from '../hooks/useDateFormat';
import { PickerField } from './datePicker/PickerField';

/** `value`, `minimum`, `maximum` and the argument of `onChange` are `yyyy-MM-dd` dates. */
export function DateField({ value, onChange, placeholder = 'Choose a date', ...fieldProps }) {
    const { timeZone, today, formatDate, formatIsoDate } = useDateFormat();
    return (
        <PickerField
            mode="date"
            timeZone={timeZone}
            initialValue={value || today}
            text={value ? formatDate(value) : undefined}
            placeholder={placeholder}
            onConfirm={(date) => onChange(formatIsoDate(date))}
            {...fieldProps}
        />
    );
}
