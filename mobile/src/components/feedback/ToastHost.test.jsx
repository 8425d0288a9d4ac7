import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderWithProviders } from '../../../test/renderScreen';
import { confirmAction, showToast } from '../../utils/feedback';

jest.useFakeTimers();

beforeEach(() => renderWithProviders(null));

test('a toast that replaces another gets its own 5 seconds', () => {
    act(() => showToast('First'));
    act(() => jest.advanceTimersByTime(4000));
    act(() => showToast('Second'));

    act(() => jest.advanceTimersByTime(4000));
    expect(screen.getByText('Second')).toBeOnTheScreen();

    act(() => jest.advanceTimersByTime(1000));
    expect(screen.queryByText('Second')).toBeNull();
});

test('pressing the action runs it and hides the toast', () => {
    const onPress = jest.fn();
    act(() => showToast('New task', { action: { label: 'Open', onPress } }));

    fireEvent.press(screen.getByRole('button', { name: 'Open' }));

    expect(onPress).toHaveBeenCalledTimes(1);
    expect(screen.queryByText('New task')).toBeNull();
});

test('opening a dialog hides the toast', async () => {
    act(() => showToast('Steps are incomplete'));

    await act(async () => {
        confirmAction({ title: 'Remove this file?', confirmLabel: 'Remove' });
    });

    expect(screen.queryByText('Steps are incomplete')).toBeNull();
});
