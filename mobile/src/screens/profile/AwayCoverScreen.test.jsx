import { screen } from '@testing-library/react-native';
import { pressButton } from '../../../test/interactions';
import { createErrorResponse } from '../../../test/mockApi';
import { renderScreen, setOnline } from '../../../test/renderScreen';
import { adminUser, managerUser } from '../../../test/users';
import { AwayCoverScreen } from './AwayCoverScreen';

const PLANNED_COVER = { deputyId: adminUser.id, deputyName: 'Helen Brandt', from: '2090-03-06', to: '2090-03-10' };
const APPROVERS = [managerUser, adminUser].map((user) => ({ ...user, departmentName: 'Physics' }));

function renderCover(cover, api) {
    return renderScreen(AwayCoverScreen, {
        user: managerUser,
        api: { 'GET /me/cover': { cover }, 'GET /users': { items: APPROVERS, nextCursor: null }, ...api },
    });
}

test('shows a planned cover with its dates', async () => {
    await renderCover(PLANNED_COVER);

    expect(await screen.findByText('Helen Brandt will cover for you')).toBeOnTheScreen();
    expect(screen.getByText('6 – 10 March 2090, 5 days')).toBeOnTheScreen();
});

test('requires a deputy', async () => {
    await renderCover(null);

    await pressButton('Save cover');

    expect(await screen.findByRole('alert')).toHaveTextContent('Choose a deputy.');
});

test('does not offer the user as their own deputy', async () => {
    await renderCover(null);

    await pressButton('Deputy, Choose a deputy');

    expect(await screen.findByText('Helen Brandt')).toBeOnTheScreen();
    expect(screen.queryByText('Maria Costa')).toBeNull();
});

test('saves the chosen deputy from today by default', async () => {
    await renderCover(null, { 'PUT /me/cover': ({ body }) => ({ cover: { ...PLANNED_COVER, ...body } }) });

    await pressButton('Deputy, Choose a deputy');
    await pressButton(/Helen Brandt/);
    await pressButton('Save cover');

    expect(await screen.findByText('Helen Brandt is covering for you')).toBeOnTheScreen();
});

test('shows a refused deputy beside the field', async () => {
    const refusal = createErrorResponse(422, 'Refused.', { fields: { deputyId: 'Choose someone else.' } });
    await renderCover(PLANNED_COVER, { 'PUT /me/cover': refusal });

    await pressButton('Change');
    await pressButton('Save cover');

    expect(await screen.findByRole('alert')).toHaveTextContent('Choose someone else.');
});

test('disables changes while offline', async () => {
    await renderCover(PLANNED_COVER);
    await screen.findByText('Planned');

    setOnline(false);

    expect(screen.getByRole('button', { name: 'End cover' })).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Change' })).toBeDisabled();
});

test('offers Retry if the cover cannot be loaded', async () => {
    await renderCover(null, { 'GET /me/cover': createErrorResponse(503, 'Please try again.') });

    expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});
