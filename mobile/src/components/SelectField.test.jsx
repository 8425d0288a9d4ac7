import { Picker } from '@react-native-picker/picker';
import { fireEvent, fireEventAsync, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { renderScreen } from '../../test/renderScreen';
import { SelectField } from './SelectField';

const OPTIONS = [
    { value: 1, label: '1 hour' },
    { value: 3, label: '3 hours' },
];

async function selectItem(label) {
    if (Platform.OS === 'ios') {
        await fireEventAsync.press(screen.getByRole('button', { name: 'Reminder' }));
    }
    const picker = screen.UNSAFE_getByType(Picker);
    const items = picker.props.children.map((item) => item.props);
    const index = items.findIndex((item) => item.label === label);
    fireEvent(picker, 'valueChange', items[index].value, index);
}

test.each([1, null])('reports the chosen value with its type when the current value is %s', async (value) => {
    const onChange = jest.fn();
    await renderScreen(() => <SelectField label="Reminder" options={OPTIONS} value={value} onChange={onChange} />);

    await selectItem('3 hours');

    expect(onChange).toHaveBeenCalledWith(3);
});
