import { fireEvent, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { buildEvent } from '../../../test/calendar';
import { createErrorResponse, throwNetworkError } from '../../../test/mockApi';
import { getCurrentRoute, renderScreen } from '../../../test/renderScreen';
import { adminUser, managerUser } from '../../../test/users';
import { EventFormScreen } from './EventFormScreen';

jest.mock('../../api/connectivity');

async function renderNewEvent(handleCreation, handleEdit) {
    const api = { 'POST /events': handleCreation, 'PATCH /events/event-1': handleEdit };
    await renderScreen(EventFormScreen, { api, user: adminUser, params: { date: '2140-02-05' } });
    fireEvent.changeText(screen.getByLabelText('Title'), 'Open day');
}

function pressSave() {
    return fireEventAsync.press(screen.getByRole('button', { name: 'Save event' }));
}

function waitUntilClosed() {
    return waitFor(() => expect(getCurrentRoute().name).toBe('Home'));
}

test("creates an event at 10:00 in the organization's zone by default", async () => {
    const handleCreation = jest.fn(() => buildEvent());
    await renderNewEvent(handleCreation);

    await pressSave();

    await waitUntilClosed();
    expect(handleCreation.mock.lastCall[0].body).toEqual({
        title: 'Open day',
        location: null,
        important: false,
        startsAt: '2140-02-05T09:00:00.000Z',
        endsAt: '2140-02-05T10:00:00.000Z',
    });
});

test('shows the error of a blank title without sending it', async () => {
    const handleCreation = jest.fn();
    await renderNewEvent(handleCreation);
    fireEvent.changeText(screen.getByLabelText('Title'), ' ');

    await pressSave();

    expect(await screen.findByText('The title is required.')).toBeOnTheScreen();
    expect(handleCreation).not.toHaveBeenCalled();
});

test('retries a failed save with the same input and idempotency key', async () => {
    const handleCreation = jest
        .fn(({ body }) => buildEvent(body))
        .mockReturnValueOnce(createErrorResponse(429, 'Try again.'));
    await renderNewEvent(handleCreation);
    await pressSave();
    await screen.findByText('Try again.');

    await pressSave();

    await waitUntilClosed();
    const [[firstRequest], [retryRequest]] = handleCreation.mock.calls;
    expect(firstRequest.headers['Idempotency-Key']).toEqual(expect.any(String));
    expect(retryRequest).toEqual(firstRequest);
});

test('saves what was typed after an attempt whose response was lost', async () => {
    const handleCreation = jest.fn().mockImplementationOnce(throwNetworkError);
    const handleEdit = jest.fn(() => buildEvent());
    await renderNewEvent(handleCreation, handleEdit);
    await pressSave();
    await screen.findByText(/Can't reach the server/);
    handleCreation.mockReturnValue(buildEvent(handleCreation.mock.lastCall[0].body));
    fireEvent.changeText(screen.getByLabelText('Location'), 'Room 12');

    await pressSave();

    await waitUntilClosed();
    expect(handleEdit.mock.lastCall[0].body).toEqual({ location: 'Room 12' });
});

test('asks before discarding what was typed', async () => {
    await renderNewEvent(jest.fn());

    fireEvent.press(await screen.findByRole('button', { name: 'Close' }));

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test('an edit sends only the changed fields', async () => {
    const handleEdit = jest.fn(() => buildEvent());
    const api = { 'GET /events/event-1': buildEvent(), 'PATCH /events/event-1': handleEdit };
    await renderScreen(EventFormScreen, { api, user: adminUser, params: { eventId: 'event-1' } });
    fireEvent.changeText(await screen.findByDisplayValue('Main hall'), 'Room 12');

    await pressSave();

    await waitUntilClosed();
    expect(handleEdit.mock.lastCall[0].body).toEqual({ location: 'Room 12' });
});

test('shows no form to a manager who follows a link', async () => {
    await renderScreen(EventFormScreen, { user: managerUser });

    expect(screen.getByText('For administrators only')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Title')).not.toBeOnTheScreen();
});
