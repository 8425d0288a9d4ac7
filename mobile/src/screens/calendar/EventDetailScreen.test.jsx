import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { buildEvent } from '../../../test/calendar';
import { createErrorResponse } from '../../../test/mockApi';
import { getCurrentRoute, renderScreen, setOnline } from '../../../test/renderScreen';
import { adminUser, managerUser } from '../../../test/users';
import { EventDetailScreen } from './EventDetailScreen';

function renderEvent({ event = buildEvent(), user } = {}) {
    const api = {
        'GET /events/event-1': event,
        'DELETE /events/event-1': '',
        'GET /calendar': { tasks: [], events: [buildEvent(), buildEvent({ id: 'event-2', title: 'Open day' })] },
    };
    return renderScreen(EventDetailScreen, { api, user, params: { eventId: 'event-1' } });
}

test("names the organization's zone beside the times when the device's differs", async () => {
    await renderEvent();

    expect(await screen.findByText('10:00 – 12:00, Berlin time')).toBeOnTheScreen();
});

test('gives the last day of an event that spans several days', async () => {
    await renderEvent({ event: buildEvent({ endsAt: '2140-02-07T15:00:00.000Z' }) });

    expect(await screen.findByText('Sun 7 Feb 2140, 16:00')).toBeOnTheScreen();
});

test("lists the day's other entries without the event itself", async () => {
    await renderEvent();

    expect(await screen.findByRole('button', { name: /^Open day/ })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Faculty council/ })).not.toBeOnTheScreen();
});

test('says so when the event was deleted', async () => {
    await renderEvent({ event: createErrorResponse(404, 'Not found') });

    expect(await screen.findByText('This event is no longer there')).toBeOnTheScreen();
});

test('a manager can neither edit nor delete', async () => {
    await renderEvent({ user: managerUser });
    await screen.findByText('Open day');

    expect(screen.queryByRole('button', { name: /^(Edit|Delete)$/ })).not.toBeOnTheScreen();
});

test('an admin deletes only after confirming', async () => {
    const { requests } = await renderEvent({ user: adminUser });
    const countDeletions = () => requests.filter(({ route }) => route === 'DELETE /events/event-1').length;

    await fireEventAsync.press(await screen.findByRole('button', { name: 'Delete' }));
    const confirmButton = await screen.findByRole('button', { name: 'Delete event' });
    expect(countDeletions()).toBe(0);
    await fireEventAsync.press(confirmButton);

    await waitFor(() => expect(getCurrentRoute().name).toBe('Home'));
    expect(countDeletions()).toBe(1);
});

test('disables Edit and Delete while offline', async () => {
    await renderEvent({ user: adminUser });
    await screen.findByText('Open day');

    setOnline(false);

    expect(screen.getByRole('button', { name: 'Edit' })).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Delete' })).toBeDisabled();
});
