import DateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { colors } from '../../constants/theme';
import { BottomSheet } from '../BottomSheet';
import { Button } from '../Button';

export function IosDatePicker({ title, mode, initialDate, minimumDate, maximumDate, timeZone, onConfirm, onClose }) {
    const [date, setDate] = useState(initialDate);
    return (
        <BottomSheet
            visible
            title={title}
            onClose={onClose}
            footer={<Button label="Done" onPress={() => onConfirm(date)} />}
        >
            <DateTimePicker
                mode={mode}
                display="inline"
                // en-GB starts weeks on Monday and uses 24-hour times, like the rest of the app.
                locale="en-GB"
                value={date}
                minimumDate={minimumDate}
                maximumDate={maximumDate}
                timeZoneName={timeZone}
                accentColor={colors.brand}
                themeVariant="light"
                onValueChange={(_event, selectedDate) => setDate(selectedDate)}
                style={styles.picker}
            />
        </BottomSheet>
    );
}

const styles = StyleSheet.create({
    picker: { alignSelf: 'center' },
});
