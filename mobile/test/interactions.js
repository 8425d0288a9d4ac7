import { act, fireEvent, fireEventAsync, screen } from '@testing-library/react-native';

export async function pressButton(name) {
    const button = await screen.findByRole('button', { name });
    // fireEventAsync would wait for the handler's promise, which can in turn wait for a confirmation.
    await act(async () => {
        fireEvent.press(button);
    });
}

export function fillField(label, text) {
    return fireEventAsync.changeText(screen.getByLabelText(label), text);
}
