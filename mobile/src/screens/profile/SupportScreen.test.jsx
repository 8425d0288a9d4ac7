import { fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { renderScreen } from '../../../test/renderScreen';
import { SupportScreen } from './SupportScreen';

test('lists only the configured contact methods', async () => {
    await renderScreen(SupportScreen);

    expect(screen.getByText('IT Service Desk')).toBeOnTheScreen();
    expect(screen.getAllByRole('link')).toHaveLength(2);
});

test('dials the phone number without its spaces', async () => {
    await renderScreen(SupportScreen);

    fireEvent.press(screen.getByText('+1 555 0100'));

    expect(Linking.openURL).toHaveBeenLastCalledWith('tel:+15550100');
});

test('starts an email with the app version as its subject', async () => {
    await renderScreen(SupportScreen);

    fireEvent.press(screen.getByText('help@example.edu'));

    const expectedPrefix = 'mailto:help@example.edu?subject=Countersign%201.0.0';
    expect(Linking.openURL).toHaveBeenLastCalledWith(expect.stringContaining(expectedPrefix));
});

test('reports a contact method that the device cannot open', async () => {
    Linking.openURL.mockRejectedValueOnce(new Error('No handler for the tel scheme'));
    await renderScreen(SupportScreen);

    fireEvent.press(screen.getByText('Call'));

    expect(await screen.findByText('This device has no app that can open +1 555 0100.')).toBeOnTheScreen();
});
