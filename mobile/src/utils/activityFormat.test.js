import { editTask } from '@countersign/domain/tasks/editing.js';

import { buildAssignedTask, deputyUser, runAction } from '../../test/taskStates';
import { managerUser } from '../../test/users';
import { describeActivity } from './activityFormat';
import { createDateFormat } from './dateFormat';

const dateFormat = createDateFormat('Europe/Berlin', new Date('2099-01-01T12:00:00Z'));

test.each([
    [{ title: 'Autumn timetable' }, ['Renamed from “Spring exam timetable” to “Autumn timetable”']],
    [{ priority: 'high' }, ['Priority changed from Normal to High']],
    [{ description: 'One exam a day' }, ['Description changed']],
    [{ deadline: '2099-01-20T11:00:00.000Z' }, ['Deadline moved from Thu 15 Jan, 17:00 to Tue 20 Jan, 12:00']],
    [{ assigneeIds: [deputyUser.id] }, ['Assigned to Priya Nair', 'No longer assigned to Lena Fischer']],
    [{ steps: [{ text: 'Book rooms' }] }, ['Step added: Book rooms', 'Step removed: Collect room availability']],
    [{ approverIds: [deputyUser.id] }, ['Approvers changed from Maria Costa, Helen Brandt to Priya Nair']],
])('an edit of %j is described', (input, expectedLines) => {
    const task = runAction(buildAssignedTask(), editTask, { actor: managerUser, input });

    expect(describeActivity(task.activity.at(-1), dateFormat).lines).toEqual(expectedLines);
});

test('an action from a newer server gets a general description', () => {
    expect(describeActivity({ action: 'archived', details: {} }, dateFormat)).toEqual({ summary: 'updated the task' });
});
