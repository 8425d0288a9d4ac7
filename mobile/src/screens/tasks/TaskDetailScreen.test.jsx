import { decideExtension, requestExtension } from '@countersign/domain/tasks/deadlines.js';
import { cancelTask } from '@countersign/domain/tasks/lifecycle.js';
import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';

import { createErrorResponse } from '../../../test/mockApi';
import { getCurrentRoute, renderScreen, setOnline } from '../../../test/renderScreen';
import {
    addResult,
    buildApprovedTask,
    buildAssignedTask,
    buildRejectedTask,
    buildStartedTask,
    buildSubmittableTask,
    buildSubmittedTask,
    changePerson,
    decideCurrentStage,
    deputyUser,
    runAction,
} from '../../../test/taskStates';
import { adminUser, managerUser, staffUser } from '../../../test/users';
import { TaskDetailScreen } from './TaskDetailScreen';

const PRIMARY_LABELS = ['Start', 'Start again', 'Submit for approval', 'Reject', 'Approve'];
const MENU_LABELS = ['Ask for more time', 'Edit', 'Duplicate', 'Cancel task', 'Delete task'];

/** `getTask` gives the task that the server currently holds. */
async function renderTask(task, user, { api, getTask = () => task } = {}) {
    const responses = { [`GET /tasks/${task.id}`]: getTask, ...api };
    const { requests } = await renderScreen(TaskDetailScreen, { user, params: { taskId: task.id }, api: responses });
    await screen.findByText('Activity');
    return { getWrites: () => requests.filter(({ route }) => !route.startsWith('GET')) };
}

function pressByLabel(label) {
    fireEvent.press(screen.getByLabelText(label));
}

function listPresentLabels(labels) {
    return labels.filter((label) => screen.queryByLabelText(label));
}

function getCard(title) {
    return within(screen.getByLabelText(title));
}

describe('the actions on offer', () => {
    test.each([
        ['the assignee of a new task', buildAssignedTask, staffUser, ['Start']],
        ['the assignee at work', buildStartedTask, staffUser, ['Submit for approval']],
        ['the assignee after a rejection', buildRejectedTask, staffUser, ['Start again']],
        ['the assignee during the review', buildSubmittedTask, staffUser, []],
        ['the current approver', buildSubmittedTask, managerUser, ['Reject', 'Approve']],
        ['a later approver', buildSubmittedTask, adminUser, []],
    ])('the footer of %s', async (_name, buildTask, user, expectedLabels) => {
        await renderTask(buildTask(), user);

        expect(listPresentLabels(PRIMARY_LABELS)).toEqual(expectedLabels);
    });

    test.each([
        ['the assignee', buildAssignedTask, staffUser, ['Ask for more time']],
        ['the creator', buildAssignedTask, managerUser, ['Edit', 'Duplicate', 'Cancel task', 'Delete task']],
        ['the creator after approval', buildApprovedTask, managerUser, ['Duplicate']],
    ])('the menu of %s', async (_name, buildTask, user, expectedLabels) => {
        await renderTask(buildTask(), user);

        pressByLabel('More actions');

        await screen.findByText('Task actions');
        expect(listPresentLabels(MENU_LABELS)).toEqual(expectedLabels);
    });

    test.each([
        ['Submit for approval', buildSubmittableTask, staffUser, 'submit'],
        ['Upload a result', buildSubmittableTask, staffUser, 'add or remove files'],
        ['Approve', buildSubmittedTask, managerUser, 'approve or reject'],
    ])('%s is disabled offline, with the reason', async (label, buildTask, user, action) => {
        await renderTask(buildTask(), user);

        setOnline(false);

        expect(screen.getByLabelText(label)).toBeDisabled();
        expect(screen.getByText(`You're offline. Connect to ${action}.`)).toBeOnTheScreen();
    });

    test.each([
        ['Edit', 'taskId'],
        ['Duplicate', 'duplicateOf'],
    ])('%s opens the form', async (label, parameterName) => {
        const task = buildAssignedTask();
        await renderTask(task, managerUser);

        pressByLabel('More actions');
        fireEvent.press(await screen.findByLabelText(label));

        expect(getCurrentRoute()).toEqual({ name: 'TaskForm', params: { [parameterName]: task.id } });
    });
});

describe('writes', () => {
    test('Submit sends the version on screen and confirms', async () => {
        const task = buildSubmittableTask();
        const api = { [`POST /tasks/${task.id}/submit`]: buildSubmittedTask(task) };
        const { getWrites } = await renderTask(task, staffUser, { api });

        pressByLabel('Submit for approval');

        expect(await screen.findByText('Maria Costa decides first.')).toBeOnTheScreen();
        expect(getWrites()).toMatchObject([{ body: { version: task.version } }]);
    });

    test('resubmitting without a new result asks first', async () => {
        const { getWrites } = await renderTask(buildStartedTask(buildRejectedTask()), staffUser);

        pressByLabel('Submit for approval');

        expect(await screen.findByText('Submit without a new file?')).toBeOnTheScreen();
        expect(getWrites()).toEqual([]);
    });

    test('a conflict reloads the task and shows a toast', async () => {
        let task = buildAssignedTask();
        const api = { [`POST /tasks/${task.id}/start`]: createErrorResponse(409, 'This task was cancelled.') };
        await renderTask(task, staffUser, { api, getTask: () => task });
        task = runAction(task, cancelTask, { actor: managerUser });

        pressByLabel('Start');

        expect(await screen.findByText('This task was cancelled. The task has been reloaded.')).toBeOnTheScreen();
        expect(await screen.findByText('Cancelled by Maria Costa')).toBeOnTheScreen();
    });

    test('a failed comment is retried with the same text and idempotency key', async () => {
        const task = buildAssignedTask();
        const api = { [`POST /tasks/${task.id}/comments`]: createErrorResponse(429, 'Too many tries.') };
        const { getWrites } = await renderTask(task, staffUser, { api });
        pressByLabel('Comment');
        fireEvent.changeText(screen.getByLabelText('Your comment'), 'Which rooms?');
        pressByLabel('Send');

        fireEvent.press(await screen.findByLabelText('Retry'));

        await waitFor(() => expect(getWrites()).toHaveLength(2));
        const attempts = getWrites().map(({ body, headers }) => [body.text, headers['Idempotency-Key']]);
        expect(attempts).toEqual([['Which rooms?', expect.any(String)], attempts[0]]);
    });

    test('a request for more time is declined with one tap', async () => {
        const request = { deadline: '2099-02-01T16:00:00.000Z', reason: 'The room plan is late' };
        const task = runAction(buildStartedTask(), requestExtension, { actor: staffUser, input: request });
        const input = { requestId: task.extensionRequest.id, decision: 'declined' };
        const declinedTask = runAction(task, decideExtension, { actor: managerUser, input });
        const api = { [`POST /tasks/${task.id}/extension/decision`]: declinedTask };
        const { getWrites } = await renderTask(task, managerUser, { api });

        pressByLabel('Decline');

        expect(await screen.findByText('The deadline stays Thu 15 Jan 2099, 17:00.')).toBeOnTheScreen();
        expect(getWrites()).toMatchObject([{ body: input }]);
    });
});

describe('the approval chain', () => {
    test('a decided stage shows its time, waiting time and comment', async () => {
        const decision = { decision: 'approved', comment: 'Figures check out', now: '2024-01-08T12:00:00.000Z' };

        await renderTask(decideCurrentStage(buildSubmittedTask(), decision), staffUser);

        const chain = getCard('Approval chain');
        expect(chain.getByText('Approved Mon 8 Jan 2024, 13:00, after 3 hours')).toBeOnTheScreen();
        expect(chain.getByText('Figures check out')).toBeOnTheScreen();
    });

    test('a deputy is shown as covering for the approver', async () => {
        await renderTask(
            changePerson(buildSubmittedTask(), managerUser, { away: true, deputyId: deputyUser.id }),
            staffUser,
        );

        expect(getCard('Approval chain').getByText('Priya Nair')).toBeOnTheScreen();
        expect(getCard('Approval chain').getByText('Covering for Maria Costa')).toBeOnTheScreen();
    });

    test('the reason for a rejection heads the task during the rework', async () => {
        await renderTask(buildStartedTask(buildRejectedTask()), staffUser);

        expect(getCard('Rejection').getByText('Rejected by Maria Costa, round 1')).toBeOnTheScreen();
        expect(getCard('Rejection').getByText('Need signature')).toBeOnTheScreen();
    });

    test('an earlier round stays readable', async () => {
        await renderTask(buildStartedTask(buildRejectedTask()), staffUser);

        pressByLabel('Show 1 earlier round');

        expect(getCard('Round 1').getByText('Need signature')).toBeOnTheScreen();
    });

    test('only files added since the last round are marked as new', async () => {
        const reworkedTask = addResult(buildStartedTask(buildRejectedTask()), 'signed.pdf');

        await renderTask(buildSubmittedTask(reworkedTask), managerUser);

        expect(screen.getByLabelText('Open timetable.pdf')).toBeOnTheScreen();
        expect(screen.getByLabelText('Open signed.pdf, new since the last round')).toBeOnTheScreen();
    });

    test('an assignee sees why a task needs attention, but cannot replace anyone', async () => {
        await renderTask(changePerson(buildSubmittedTask(), adminUser, { active: false }), staffUser);

        expect(screen.getByText('Helen Brandt is an approver but has been deactivated.')).toBeOnTheScreen();
        expect(screen.queryByLabelText(/^Replace /)).toBeNull();
    });
});

test('a task that is gone offers the way back', async () => {
    await renderScreen(TaskDetailScreen, { params: { taskId: 'deleted' } });
    await screen.findByText('This task is no longer here');

    pressByLabel('Close');

    expect(getCurrentRoute().name).toBe('Home');
});
