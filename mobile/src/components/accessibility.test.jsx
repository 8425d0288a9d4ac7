import { render, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';
import { Field } from './Field';
import { SwitchRow } from './SwitchRow';

test('a switch has its name in the prop that the native view reads', () => {
    render(<SwitchRow label="Overdue only" value={false} />);

    expect(screen.getByLabelText('Overdue only')).toHaveProp('accessibilityLabel', 'Overdue only');
});

test("a field's error is announced", () => {
    render(<Field error="Enter a title." />);

    if (Platform.OS === 'ios') {
        expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Enter a title.');
    } else {
        expect(screen.getByText('Enter a title.')).toHaveProp('accessibilityLiveRegion', 'polite');
    }
});
