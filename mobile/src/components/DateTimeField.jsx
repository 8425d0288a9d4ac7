import { addDays } from 'date-fns/addDays';
import { setHours } from 'date-fns/setHours';
import { startOfMinute } from 'date-fns/startOfMinute';
import { useDateFormat } from '../hooks/useDateFormat';
import { createZonedDate } from '../utils/dateFormat';
import { PickerField } from './datePicker/PickerField';

const DEFAULT_HOUR = 17;

/**
 * Shows and picks a time in the organization's zone. `value` and the argument of `onChange` are ISO timestamps in
 * UTC. `minimum` and `maximum` limit the day only. Without a value the picker opens at 17:00 tomorrow.
 */
export function DateTimeField({ value, onChange, placeholder = 'Choose a time', hint, ...fieldProps }) {
    const { timeZone, today, formatDateTime, getZoneLabel } = useDateFormat();
    const initialValue = value || setHours(addDays(createZonedDate(today, timeZone), 1), DEFAULT_HOUR);
    return (
        <PickerField
            mode="datetime"
            timeZone={timeZone}
            initialValue={initialValue}
            text={value ? formatDateTime(value) : undefined}
            placeholder={placeholder}
            hint={[getZoneLabel(initialValue), hint].filter(Boolean).join('. ')}
            onConfirm={(date) => onChange(startOfMinute(date).toISOString())}
            {...fieldProps}
        />
    );
}
