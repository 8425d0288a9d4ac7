import { fireEventAsync, screen } from '@testing-library/react-native';

export async function pressButton(name) {
    await fireEventAsync.press(await screen.findByRole('button', { name }));
}

export function fillField(label, text) {
    return fireEventAsync.changeText(screen.getByLabelText(label), text);
}
