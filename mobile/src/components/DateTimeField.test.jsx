import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, fireEventAsync, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { renderScreen } from '../../test/renderScreen';
import { DateField } from './DateField';
import { DateTimeField } from './DateTimeField';

function getPickerProps() {
    const picker = Platform.OS === 'ios' ? DateTimePicker : DateTimePickerAndroid.open;
    return picker.mock.lastCall[0];
}

async function openPicker(field) {
    await renderScreen(() => field);
    await fireEventAsync.press(screen.getByRole('button'));
}

/** Chooses `timestamp` in Android's date and time dialogs, or in the iOS sheet. */
function chooseTimestamp(timestamp) {
    const selectValue = () => act(() => getPickerProps().onValueChange({}, new Date(timestamp)));
    selectValue();
    if (Platform.OS === 'ios') {
        fireEvent.press(screen.getByRole('button', { name: 'Done' }));
    } else if (getPickerProps().mode === 'time') {
        selectValue();
    }
}

test("DateTimeField shows its value in the organization's zone and names the zone", async () => {
    await renderScreen(() => <DateTimeField label="Deadline" value="2020-01-15T16:00:00.000Z" />);

    expect(screen.getByText('Wed 15 Jan 2020, 17:00')).toBeOnTheScreen();
    expect(screen.getByText('Berlin time')).toBeOnTheScreen();
});

test("the picker opens in the organization's zone", async () => {
    await openPicker(<DateTimeField label="Deadline" />);

    expect(getPickerProps().timeZoneName).toBe('Europe/Berlin');
});

test('the picker opens at the minimum if the value is earlier', async () => {
    await openPicker(<DateField label="Until" value="2027-01-01" minimum="2027-02-01" />);

    expect(getPickerProps().value.toISOString()).toBe('2027-01-31T23:00:00.000Z');
});

test('DateTimeField reports a UTC timestamp without seconds', async () => {
    const onChange = jest.fn();
    await openPicker(<DateTimeField label="Deadline" onChange={onChange} />);

    chooseTimestamp('2027-07-01T09:30:45+02:00');

    expect(onChange.mock.calls).toEqual([['2027-07-01T07:30:00.000Z']]);
});

test("DateField reports the date in the organization's zone", async () => {
    const onChange = jest.fn();
    await openPicker(<DateField label="From" onChange={onChange} />);

    chooseTimestamp('2027-01-14T23:00:00Z');

    expect(onChange.mock.calls).toEqual([['2027-01-15']]);
});
