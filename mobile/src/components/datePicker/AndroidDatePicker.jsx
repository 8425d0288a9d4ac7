import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';

/** Android has no combined picker, so `mode` 'datetime' opens the date dialog and then the time dialog. */
export function AndroidDatePicker({ mode, initialDate, minimumDate, maximumDate, timeZone, onConfirm, onClose }) {
    const openDialogs = useEffectEvent(() => {
        const sharedOptions = { timeZoneName: timeZone, is24Hour: true, onDismiss: onClose, onError: onClose };

        function openTimeDialog(date) {
            DateTimePickerAndroid.open({
                ...sharedOptions,
                mode: 'time',
                value: date,
                onValueChange: (_event, dateWithTime) => onConfirm(dateWithTime),
            });
        }

        DateTimePickerAndroid.open({
            ...sharedOptions,
            mode: 'date',
            value: initialDate,
            minimumDate,
            maximumDate,
            firstDayOfWeek: 1,
            onValueChange: (_event, date) => (mode === 'datetime' ? openTimeDialog(date) : onConfirm(date)),
        });
    });

    useEffect(() => {
        openDialogs();
    }, []);

    return null;
}
