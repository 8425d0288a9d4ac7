import { TZDate } from '@date-fns/tz';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Calendar, enGB, registerTranslation } from 'react-native-paper-dates';
import { spacing } from '../../constants/theme';
import { createZonedDate } from '../../utils/dateFormat';
import { Button } from '../Button';
import { ButtonRow } from '../ButtonRow';
import { Dialog } from '../Dialog';
import { Row } from '../Row';
import { SelectField } from '../SelectField';

const YEAR_RANGE = 5;
const LOCALE = 'en-GB';
registerTranslation(LOCALE, enGB);

function createNumberOptions(count) {
    return Array.from({ length: count }, (_, value) => ({ value, label: String(value).padStart(2, '0') }));
}

const HOUR_OPTIONS = createNumberOptions(24);
const MINUTE_OPTIONS = createNumberOptions(60);

/** Calendar works in the device's zone, so it gets the local midnight of the day that `date` has in `timeZone`. */
function getLocalDay(date, timeZone) {
    const zonedDate = createZonedDate(date, timeZone);
    return new Date(zonedDate.getFullYear(), zonedDate.getMonth(), zonedDate.getDate());
}

export function WebDatePicker({ title, mode, initialDate, minimumDate, maximumDate, timeZone, onConfirm, onClose }) {
    const [day, setDay] = useState(() => getLocalDay(initialDate, timeZone));
    const [hour, setHour] = useState(() => createZonedDate(initialDate, timeZone).getHours());
    const [minute, setMinute] = useState(() => createZonedDate(initialDate, timeZone).getMinutes());
    const validRange = {
        startDate: minimumDate && getLocalDay(minimumDate, timeZone),
        endDate: maximumDate && getLocalDay(maximumDate, timeZone),
    };

    function confirmSelection() {
        onConfirm(new TZDate(day.getFullYear(), day.getMonth(), day.getDate(), hour, minute, timeZone));
    }

    const footer = (
        <>
            {mode === 'datetime' && (
                <Row>
                    <SelectField
                        label="Hour"
                        options={HOUR_OPTIONS}
                        value={hour}
                        onChange={setHour}
                        style={styles.timeField}
                    />
                    <SelectField
                        label="Minute"
                        options={MINUTE_OPTIONS}
                        value={minute}
                        onChange={setMinute}
                        style={styles.timeField}
                    />
                </Row>
            )}
            <ButtonRow>
                <Button variant="secondary" label="Cancel" onPress={onClose} />
                <Button label="Done" onPress={confirmSelection} />
            </ButtonRow>
        </>
    );
    return (
        <Dialog visible title={title} footer={footer} onClose={onClose}>
            <View style={styles.calendar}>
                <Calendar
                    locale={LOCALE}
                    mode="single"
                    startWeekOnMonday
                    startYear={initialDate.getFullYear() - YEAR_RANGE}
                    endYear={initialDate.getFullYear() + YEAR_RANGE}
                    date={day}
                    validRange={validRange}
                    onChange={({ date }) => setDay(date)}
                />
            </View>
        </Dialog>
    );
}

const styles = StyleSheet.create({
    // Fits a month that spans six weeks.
    calendar: { height: 436, marginVertical: -spacing.lg, marginHorizontal: -spacing.lg },
    timeField: { flex: 1 },
});
