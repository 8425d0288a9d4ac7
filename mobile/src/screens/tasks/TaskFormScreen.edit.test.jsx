import { TASK_REFUSALS } from '@countersign/domain/tasks/refusals.js';
import { act, screen } from '@testing-library/react-native';
import { fillField, pressButton } from '../../../test/interactions';
import { buildAssignedTask, buildSubmittedTask, decideCurrentStage, changePerson } from '../../../test/taskStates';
import { createErrorResponse } from '../../../test/mockApi';
import { renderScreen, setOnline } from '../../../test/renderScreen';
import { adminUser, managerUser, staffUser } from '../../../test/users';
import { invalidateAffectedQueries } from '../../api/invalidation';
import { TaskFormScreen } from './TaskFormScreen';

const NEW_TITLE = 'Summer exam timetable';
const task = buildAssignedTask();

/** Returns the bodies of the accepted edits, and `changeRemotely`, which stands for another user's write. */
async function renderEditForm(initialTask = task) {
    let storedTask = initialTask;
    const acceptedEdits = [];

    function handlePatch({ body }) {
        if (body.version !== storedTask.version) {
            return createErrorResponse(409, TASK_REFUSALS.staleVersion.message);
        }
        acceptedEdits.push(body);
        return storedTask;
    }

    async function changeRemotely(changes) {
        storedTask = { ...storedTask, ...changes, version: storedTask.version + 1 };
        await act(() => invalidateAffectedQueries('task', storedTask.id));
    }

    await renderScreen(TaskFormScreen, {
        user: managerUser,
        params: { taskId: storedTask.id },
        api: { [`GET /tasks/${storedTask.id}`]: () => storedTask, [`PATCH /tasks/${storedTask.id}`]: handlePatch },
    });
    await screen.findByDisplayValue(task.title);
    return { acceptedEdits, changeRemotely };
}

async function saveForm() {
    await pressButton('Save');
    await screen.findByText('Task saved');
}

async function saveIntoConflict() {
    await pressButton('Save');
    await screen.findByText(/Someone else changed this task/);
}

test('an edit sends only the changed fields and the version', async () => {
    const { acceptedEdits } = await renderEditForm();

    await fillField('Title', NEW_TITLE);
    await saveForm();

    expect(acceptedEdits).toEqual([{ title: NEW_TITLE, version: 1 }]);
});

test('a line break pasted into the title becomes a space', async () => {
    const { acceptedEdits } = await renderEditForm();

    await fillField('Title', 'Summer exam\ntimetable');
    await saveForm();

    expect(acceptedEdits[0].title).toBe('Summer exam timetable');
});

test('an untouched form follows live updates', async () => {
    const { changeRemotely } = await renderEditForm();

    await changeRemotely({ title: NEW_TITLE });

    expect(await screen.findByDisplayValue(NEW_TITLE)).toBeOnTheScreen();
});

test('offline, Save is disabled with the reason', async () => {
    await renderEditForm();

    setOnline(false);

    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
    expect(screen.getByText(/You can save when the connection is back/)).toBeOnTheScreen();
});

test('a task cancelled during the edit disables Save with the reason', async () => {
    const { changeRemotely } = await renderEditForm();

    await changeRemotely({ status: 'cancelled' });

    expect(await screen.findByText(TASK_REFUSALS.cancelled.message)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

describe('after a conflict', () => {
    test("the next save has the new version and omits the other user's fields", async () => {
        const { acceptedEdits, changeRemotely } = await renderEditForm();
        await fillField('Title', NEW_TITLE);
        await changeRemotely({ description: 'Include the resits', steps: [] });
        await saveIntoConflict();

        await saveForm();

        expect(acceptedEdits).toEqual([{ title: NEW_TITLE, version: 2 }]);
    });

    test('a field that both users changed keeps the typed text and is named', async () => {
        const { changeRemotely } = await renderEditForm();
        await fillField('Title', NEW_TITLE);
        await changeRemotely({ title: 'Autumn exam timetable' });

        await saveIntoConflict();

        expect(screen.getByDisplayValue(NEW_TITLE)).toBeOnTheScreen();
        expect(screen.getByText('Check your changes before you save again: title.')).toBeOnTheScreen();
    });

    test('changes to newly locked steps can be undone without losing the others', async () => {
        const { acceptedEdits, changeRemotely } = await renderEditForm();
        await fillField('Title', NEW_TITLE);
        await fillField('Step 1', 'Book the rooms');
        await changeRemotely({ status: 'submitted', currentStage: 1 });
        await saveIntoConflict();

        await pressButton('Undo these changes');
        await saveForm();

        expect(acceptedEdits).toEqual([{ title: NEW_TITLE, version: 2 }]);
    });

    test('closing the form still asks first', async () => {
        const { changeRemotely } = await renderEditForm();
        await fillField('Title', NEW_TITLE);
        await changeRemotely({ priority: 'high' });
        await saveIntoConflict();

        await pressButton('Close');

        expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
    });

    test('a task that already has the changes counts as saved', async () => {
        const { acceptedEdits, changeRemotely } = await renderEditForm();
        await fillField('Title', NEW_TITLE);
        await changeRemotely({ title: NEW_TITLE });

        await saveForm();

        expect(acceptedEdits).toEqual([]);
    });
});

describe('for a submitted task', () => {
    const submittedTask = buildSubmittedTask();

    test('the steps are locked with the reason', async () => {
        await renderEditForm(submittedTask);

        expect(screen.getByLabelText('Step 1')).toBeDisabled();
        expect(screen.getByText(TASK_REFUSALS.stepsLocked.message)).toBeOnTheScreen();
    });

    test('an active assignee is locked with the reason', async () => {
        await renderEditForm(submittedTask);

        expect(screen.queryByRole('button', { name: `Remove ${staffUser.fullName}` })).toBeNull();
        expect(screen.getByText(TASK_REFUSALS.assigneesLocked.message)).toBeOnTheScreen();
    });

    test('a deactivated assignee can be removed', async () => {
        await renderEditForm(changePerson(submittedTask, staffUser, { active: false }));

        expect(screen.getByRole('button', { name: `Remove ${staffUser.fullName}` })).toBeOnTheScreen();
    });

    test('only a pending approver can be replaced', async () => {
        await renderEditForm(decideCurrentStage(submittedTask, { decision: 'approved' }));

        expect(screen.getByRole('button', { name: `Replace ${adminUser.fullName}` })).toBeOnTheScreen();
        expect(screen.queryByRole('button', { name: `Replace ${managerUser.fullName}` })).toBeNull();
    });
});
