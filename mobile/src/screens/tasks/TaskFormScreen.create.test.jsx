import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { pressButton } from '../../../test/interactions';
import { colleagueUser, buildAssignedTask } from '../../../test/taskStates';
import { createErrorResponse } from '../../../test/mockApi';
import { getCurrentRoute, renderScreen } from '../../../test/renderScreen';
import { createPage } from '../../../test/people';
import { adminUser, managerUser, staffUser } from '../../../test/users';
import { TaskFormScreen } from './TaskFormScreen';

// A 500 response triggers a health check, which has to succeed for Save to stay enabled.
jest.mock('expo/fetch', () => ({ fetch: async () => ({ json: async () => ({ status: 'ok' }) }) }));

const PER_ASSIGNEE_LABEL = 'A separate task for each assignee';
const SERVER_ERROR = createErrorResponse(500, 'Please try again.');
const sourceTask = buildAssignedTask({ assigneeIds: [staffUser.id, colleagueUser.id] });

/** Renders a duplicate of `sourceTask`, which is a valid form without any input. */
async function renderFilledForm(api) {
    await renderScreen(TaskFormScreen, {
        user: managerUser,
        params: { duplicateOf: sourceTask.id },
        api: { [`GET /tasks/${sourceTask.id}`]: sourceTask, ...api },
    });
    await screen.findByDisplayValue(sourceTask.title);
}

async function saveForm() {
    await pressButton('Save');
    await waitFor(() => expect(screen.queryByText('New task')).not.toBeOnTheScreen());
}

function createPostHandler() {
    return jest.fn(({ body }) => buildAssignedTask(body));
}

test('staff are told that they cannot create tasks', async () => {
    await renderScreen(TaskFormScreen, { user: staffUser });

    expect(screen.getByText('Only managers and administrators can do this.')).toBeOnTheScreen();
});

test('saving an empty form shows an error for each required field', async () => {
    await renderScreen(TaskFormScreen, { user: managerUser });

    await pressButton('Save');

    expect(await screen.findByText('The title needs at least 3 characters.')).toBeOnTheScreen();
    expect(screen.getByText('Choose a date and time.')).toBeOnTheScreen();
    expect(screen.getByText('Choose at least one assignee.')).toBeOnTheScreen();
    expect(screen.getByText('Choose at least one approver.')).toBeOnTheScreen();
});

test('closing the form with typed text asks first', async () => {
    await renderScreen(TaskFormScreen, { user: managerUser });
    await fireEventAsync.changeText(screen.getByLabelText('Title'), 'Annual report');

    await pressButton('Close');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

describe('the assignee picker', () => {
    const candidates = [staffUser, managerUser].map((user) => ({ ...user, departmentName: 'Physics', workload: 4 }));
    const options = { user: managerUser, api: { 'GET /users': createPage(candidates) } };

    test("shows each person's workload", async () => {
        await renderScreen(TaskFormScreen, options);

        await pressButton('Add assignees');

        expect(await screen.findByRole('checkbox', { name: staffUser.fullName })).toHaveTextContent(/4 open/);
    });

    test('omits the people in the chain', async () => {
        await renderScreen(TaskFormScreen, options);
        await pressButton('Add me');

        await pressButton('Add assignees');

        await screen.findByRole('checkbox', { name: staffUser.fullName });
        expect(screen.queryByRole('checkbox', { name: managerUser.fullName })).toBeNull();
    });
});

test("a duplicate sends the source task's fields without step ids", async () => {
    const handlePost = createPostHandler();
    await renderFilledForm({ 'POST /tasks': handlePost });

    await saveForm();

    expect(handlePost.mock.lastCall[0].body).toEqual({
        title: sourceTask.title,
        description: '',
        priority: 'normal',
        deadline: sourceTask.deadline,
        assigneeIds: [staffUser.id, colleagueUser.id],
        steps: [{ text: 'Collect room availability' }],
        approverIds: [managerUser.id, adminUser.id],
    });
});

test('a created task opens in place of the form', async () => {
    const createdTask = buildAssignedTask({ assigneeIds: sourceTask.assigneeIds });
    await renderFilledForm({ 'POST /tasks': createdTask });

    await saveForm();

    expect(getCurrentRoute()).toEqual({ name: 'TaskDetail', params: { taskId: createdTask.id } });
});

test('the chain is sent in the order shown', async () => {
    const handlePost = createPostHandler();
    await renderFilledForm({ 'POST /tasks': handlePost });

    await pressButton(`Move ${adminUser.fullName} up`);
    await saveForm();

    expect(handlePost.mock.lastCall[0].body.approverIds).toEqual([adminUser.id, managerUser.id]);
});

test('a blank step is not sent', async () => {
    const handlePost = createPostHandler();
    await renderFilledForm({ 'POST /tasks': handlePost });

    await pressButton('Add step');
    await saveForm();

    expect(handlePost.mock.lastCall[0].body.steps).toEqual([{ text: 'Collect room availability' }]);
});

test("the server's field error is shown", async () => {
    const fields = { deadline: 'Choose a deadline in the future.' };
    await renderFilledForm({ 'POST /tasks': createErrorResponse(422, 'Invalid input.', { fields }) });

    await pressButton('Save');

    expect(await screen.findByText(fields.deadline)).toBeOnTheScreen();
});

describe('after a batch with an unknown outcome', () => {
    const storedTasks = sourceTask.assigneeIds.map((id) => buildAssignedTask({ assigneeIds: [id] }));

    async function failFirstAttempt(api) {
        const handlePost = jest.fn().mockReturnValueOnce(SERVER_ERROR).mockReturnValue(createPage(storedTasks));
        await renderFilledForm({ 'POST /tasks/batch': handlePost, ...api });
        await fireEventAsync(screen.getByLabelText(PER_ASSIGNEE_LABEL), 'valueChange', true);
        await pressButton('Save');
        await screen.findByText('Please try again.');
        return handlePost;
    }

    test('the retry has the same idempotency key', async () => {
        const handlePost = await failFirstAttempt();

        await saveForm();

        const keys = handlePost.mock.calls.map(([{ headers }]) => headers['Idempotency-Key']);
        expect(keys).toEqual([expect.any(String), keys[0]]);
    });

    test('a later change is applied to each stored task', async () => {
        const handlePatch = jest.fn(() => storedTasks[0]);
        await failFirstAttempt(Object.fromEntries(storedTasks.map(({ id }) => [`PATCH /tasks/${id}`, handlePatch])));

        await fireEventAsync.changeText(screen.getByLabelText('Title'), 'Summer exam timetable');
        await saveForm();

        const expectedBody = { title: 'Summer exam timetable', version: 1 };
        expect(handlePatch.mock.calls.map(([{ body }]) => body)).toEqual([expectedBody, expectedBody]);
    });

    test('the changes that would orphan a stored task are locked', async () => {
        await failFirstAttempt();

        expect(screen.getByText(/Your last try may have gone through/)).toBeOnTheScreen();
        expect(screen.queryByRole('button', { name: `Remove ${staffUser.fullName}` })).toBeNull();
    });
});
