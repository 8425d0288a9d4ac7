import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { BackHandler, Platform } from 'react-native';
import { pressButton } from '../../test/interactions';
import { renderScreen } from '../../test/renderScreen';
import { confirmAction } from '../utils/feedback';
import { BottomSheet } from './BottomSheet';
import { Button } from './Button';

const addBackListener = jest.spyOn(BackHandler, 'addEventListener');

function FilterScreen() {
    const [isOpen, setIsOpen] = useState(false);
    return (
        <>
            <Button label="Open" onPress={() => setIsOpen(true)} />
            <BottomSheet visible={isOpen} title="Filters" onClose={() => setIsOpen(false)}>
                <Button label="Reset" onPress={() => confirmAction({ title: 'Reset all?', confirmLabel: 'Yes' })} />
            </BottomSheet>
        </>
    );
}

/** Presses Android's back button, or performs VoiceOver's escape gesture on the modal named `title`. */
async function sendSystemBack(title) {
    if (Platform.OS === 'android') {
        const [, latestListener] = addBackListener.mock.lastCall;
        await act(async () => latestListener());
    } else {
        await fireEventAsync(screen.getByLabelText(title), 'accessibilityEscape');
    }
}

beforeEach(async () => {
    await renderScreen(FilterScreen);
    await pressButton('Open');
});

test('an open sheet hides the screen from screen readers', () => {
    expect(screen.getByRole('button', { name: 'Reset' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Open' })).toBeNull();
});

test('the system back action closes the sheet and not the screen', async () => {
    await sendSystemBack('Filters');

    expect(screen.queryByText('Filters')).toBeNull();
    expect(screen.getByRole('button', { name: 'Open' })).toBeOnTheScreen();
});

test('the system back action closes only the topmost modal', async () => {
    await pressButton('Reset');

    await sendSystemBack('Reset all?');

    expect(screen.queryByText('Reset all?')).toBeNull();
    expect(screen.getByText('Filters')).toBeOnTheScreen();
});

test('a dialog hides the sheet below it from screen readers', async () => {
    await pressButton('Reset');

    expect(screen.getByRole('button', { name: 'Yes' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Reset' })).toBeNull();
});
