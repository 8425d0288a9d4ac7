import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { renderScreen, setWindowSize } from '../../test/renderScreen';
import { Header } from './Header';
import { Screen } from './Screen';

function emitKeyboardEvent(eventName) {
    return act(async () => DeviceEventEmitter.emit(eventName, { endCoordinates: { screenY: 190, height: 200 } }));
}

beforeEach(async () => {
    await renderScreen(() => <Screen header={<Header title="New task" />} />);
    await emitKeyboardEvent('keyboardDidShow');
});

test('keeps the header while typing in portrait', () => {
    expect(screen.getByText('New task')).toBeOnTheScreen();
});

test('hides the header while typing on a phone in landscape', () => {
    setWindowSize(844, 390);

    expect(screen.queryByText('New task')).toBeNull();
});

test('shows the header again when the keyboard closes', async () => {
    setWindowSize(844, 390);

    await emitKeyboardEvent('keyboardDidHide');

    expect(screen.getByText('New task')).toBeOnTheScreen();
});
