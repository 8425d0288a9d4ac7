import { screen } from '@testing-library/react-native';
import * as Clipboard from 'expo-clipboard';
import { Platform, Share } from 'react-native';
import { pressButton } from '../../../test/interactions';
import { createErrorResponse } from '../../../test/mockApi';
import { renderScreen } from '../../../test/renderScreen';
import { CalendarLinkScreen } from './CalendarLinkScreen';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

const LINK = {
    url: 'https://countersign.invalid/api/calendar/feeds/1/secret.ics',
    createdAt: '2020-01-01T00:00:00.000Z',
};

function renderLink(api) {
    return renderScreen(CalendarLinkScreen, { api: { 'GET /me/calendar-link': { link: LINK }, ...api } });
}

test('creates a link', async () => {
    await renderLink({ 'GET /me/calendar-link': { link: null }, 'PUT /me/calendar-link': { link: LINK } });

    await pressButton('Create link');

    expect(await screen.findByText(LINK.url)).toBeOnTheScreen();
});

test('copies the link', async () => {
    await renderLink();

    await pressButton('Copy link');

    expect(await screen.findByText('Link copied')).toBeOnTheScreen();
    expect(Clipboard.setStringAsync).toHaveBeenCalledWith(LINK.url);
});

test('shares the link in the field that the platform reads', async () => {
    const shareSpy = jest.spyOn(Share, 'share').mockResolvedValue({});
    await renderLink();

    await pressButton('Share');

    expect(shareSpy).toHaveBeenCalledWith(Platform.select({ ios: { url: LINK.url }, android: { message: LINK.url } }));
});

test('revokes the link after a confirmation', async () => {
    await renderLink({ 'DELETE /me/calendar-link': '' });

    await pressButton(/^Revoke link/);
    await pressButton('Revoke');

    expect(await screen.findByRole('button', { name: 'Create link' })).toBeOnTheScreen();
});

test('keeps showing the link if revoking fails', async () => {
    await renderLink({ 'DELETE /me/calendar-link': createErrorResponse(429, 'Try again.') });

    await pressButton(/^Revoke link/);
    await pressButton('Revoke');

    expect(await screen.findByText('Try again.')).toBeOnTheScreen();
    expect(screen.getByText(LINK.url)).toBeOnTheScreen();
});
