import { fireEvent, screen } from '@testing-library/react-native';
import { createErrorResponse } from '../../../test/mockApi';
import { getCurrentRoute, renderScreen, setOnline } from '../../../test/renderScreen';
import { createPage } from '../../../test/people';
import { createTaskRow } from '../../../test/taskRows';
import { adminUser, managerUser, staffUser } from '../../../test/users';
import { TasksScreen } from './TasksScreen';

const COUNTS = { open: 12, submitted: 3, overdue: 1, approved: 48, total: 63 };
const task = createTaskRow();
const matchingTask = createTaskRow({ id: 'task-2', title: 'Lab safety inventory' });

/** GET /tasks answers `matchingTask` for a request with all of `matchingParams`, and `task` for any other. */
function renderTasks({ user = staffUser, matchingParams = { q: 'Lab' }, attentionCount = 0, ...options } = {}) {
    const isMatch = (params) => Object.entries(matchingParams).every(([name, value]) => params[name] === value);
    const api = {
        'GET /tasks': ({ params }) => createPage([isMatch(params) ? matchingTask : task]),
        'GET /tasks/counts': ({ params }) =>
            params.scope === 'attention' ? { ...COUNTS, total: attentionCount } : COUNTS,
    };
    return renderScreen(TasksScreen, { user, api, ...options });
}

test('a row shows the title, status, assignee, deadline and progress', async () => {
    await renderTasks();

    expect(await screen.findByRole('button', { name: task.title })).toHaveTextContent(
        /Spring exam timetable.*In progress.*Lena Fischer.*Thu 15 Jan 2099.*1 of 2 steps/,
    );
});

test('pressing a row on a phone opens the task', async () => {
    await renderTasks();

    fireEvent.press(await screen.findByText(task.title));

    expect(getCurrentRoute()).toEqual({ name: 'TaskDetail', params: { taskId: task.id } });
});

test('staff have no segments and no create button', async () => {
    await renderTasks();
    await screen.findByText(task.title);

    expect(screen.queryByRole('tab')).toBeNull();
    expect(screen.queryByRole('button', { name: 'Create task' })).toBeNull();
});

test("a link to a manager's scope shows staff their own tasks", async () => {
    await renderTasks({ params: { scope: 'team' }, matchingParams: { scope: 'assigned' } });

    expect(await screen.findByText(matchingTask.title)).toBeOnTheScreen();
});

test.each([
    ['Assigned to me', 'assigned', managerUser],
    ['Team', 'team', managerUser],
    ['All', 'team', adminUser],
])('the segment "%s" lists the scope %s', async (label, scope, user) => {
    await renderTasks({ user, matchingParams: { scope } });
    await screen.findByText(task.title);

    fireEvent.press(screen.getByRole('tab', { name: label }));

    expect(await screen.findByText(matchingTask.title)).toBeOnTheScreen();
});

test.each([
    ['Open: 12', { status: 'assigned,in_progress,rejected' }],
    ['Submitted: 3', { status: 'submitted' }],
    ['Overdue: 1', { overdue: true }],
    ['Needs attention: 2 tasks', { scope: 'attention' }],
])('pressing "%s" lists the tasks behind it', async (label, matchingParams) => {
    await renderTasks({ user: managerUser, attentionCount: 2, matchingParams });

    fireEvent.press(await screen.findByRole('button', { name: label }));

    expect(await screen.findByText(matchingTask.title)).toBeOnTheScreen();
});

test('the header names the attention scope instead of greeting', async () => {
    await renderTasks({ user: managerUser, attentionCount: 2 });

    fireEvent.press(await screen.findByRole('button', { name: 'Needs attention: 2 tasks' }));

    expect(await screen.findByText('Needing attention')).toBeOnTheScreen();
});

test("a filter's chip removes the filter", async () => {
    await renderTasks({ matchingParams: { overdue: true } });
    fireEvent.press(await screen.findByRole('button', { name: 'Overdue: 1' }));
    await screen.findByText(matchingTask.title);

    fireEvent.press(screen.getByRole('button', { name: 'Remove filter: Overdue' }));

    expect(await screen.findByText(task.title)).toBeOnTheScreen();
});

test('a search without results offers to show all tasks', async () => {
    await renderScreen(TasksScreen, { api: { 'GET /tasks': ({ params }) => createPage(params.q ? [] : [task]) } });
    fireEvent.changeText(await screen.findByLabelText('Search by title'), 'budget');
    await screen.findByText('No tasks match');

    fireEvent.press(screen.getByRole('button', { name: 'Show all tasks' }));

    expect(await screen.findByText(task.title)).toBeOnTheScreen();
});

test('offline, an uncached filter does not show the unfiltered rows', async () => {
    await renderTasks();
    await screen.findByText(task.title);
    setOnline(false);

    fireEvent.press(await screen.findByRole('button', { name: 'Overdue: 1' }));

    expect(await screen.findByText('No connection')).toBeOnTheScreen();
    expect(screen.queryByText(task.title)).toBeNull();
});

test('a failed load shows its message with Retry', async () => {
    await renderScreen(TasksScreen, { api: { 'GET /tasks': createErrorResponse(500, 'Something went wrong.') } });

    expect(await screen.findByText('Something went wrong.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});
