import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createErrorResponse } from '../../../test/mockApi';
import { getCurrentRoute, renderScreen, setOnline } from '../../../test/renderScreen';
import { buildTeamStats, createOrganizationStatsHandler, createPersonStatsHandler } from '../../../test/stats';
import { adminUser, managerUser, staffUser } from '../../../test/users';
import { ApiError } from '../../api/ApiError';
import { shareRemoteFile } from '../../api/files';
import { DepartmentWorkloadScreen } from './DepartmentWorkloadScreen';
import { PersonStatsScreen } from './PersonStatsScreen';
import { StatsScreen } from './StatsScreen';
import { StatsTasksScreen } from './StatsTasksScreen';

jest.mock('../../api/files');

const { id: userId, departmentId } = staffUser;
const JANUARY = { from: '2027-01-01', to: '2027-01-31' };
const TASK_ROW = {
    id: 'task-1',
    title: 'Lab safety inventory',
    priority: 'normal',
    deadline: '2027-01-06T16:00:00.000Z',
    status: 'in_progress',
    createdBy: managerUser.id,
    currentStage: 0,
    round: 1,
    version: 2,
    assignees: [{ id: userId, fullName: staffUser.fullName }],
    overdue: true,
    flagged: false,
    stepsDone: 1,
    stepsTotal: 2,
    stagesTotal: 1,
};
const API = {
    'GET /departments': { items: [], nextCursor: null },
    'GET /stats/team': buildTeamStats([
        { fullName: 'Ada Quist' },
        { fullName: 'Lena Fischer', userId, workload: 1, rejected: 1, overdue: 2, submitted: 1 },
        { fullName: 'Tom Becker', workload: 3, notStarted: 1, inProgress: 2 },
    ]),
    'GET /stats/organization': createOrganizationStatsHandler({
        departments: [
            { departmentId: 'library', name: 'Library', assigned: 4, approved: 1, onTime: 1, overdue: 3 },
            { departmentId, name: 'Physics', assigned: 4, approved: 3, onTime: 2, late: 1, notYetDue: 1 },
        ],
        people: [{ userId, fullName: 'Lena Fischer', active: true, assigned: 4, approved: 3, onTime: 2, overdue: 0 }],
    }),
    [`GET /stats/people/${userId}`]: createPersonStatsHandler({ '2026-03-01': { assigned: 4, approved: 1 } }),
    [`GET /stats/people/${userId}/tasks`]: { items: [TASK_ROW], nextCursor: null },
};

async function pressByRole(role, name) {
    fireEvent.press(await screen.findByRole(role, { name }));
}

/** The text before the colon in each matching row's label, in screen order. */
async function findRowNames(labelPattern) {
    const rows = await screen.findAllByLabelText(labelPattern);
    return rows.map((row) => row.props.accessibilityLabel.split(':')[0]);
}

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-08T09:00:00Z') }));
afterEach(() => jest.useRealTimers());

describe.each([390, 1180])('the Team view at %i pt', (width) => {
    beforeEach(() => renderScreen(StatsScreen, { user: managerUser, api: API, params: { view: 'team' }, width }));

    test('lists everyone, the busiest first', async () => {
        expect(await findRowNames(/\d open,/)).toEqual(['Tom Becker', 'Lena Fischer', 'Ada Quist']);
    });

    test('sorts by overdue tasks, then by name', async () => {
        await pressByRole('button', /^Sort by/);
        await pressByRole('button', 'Most overdue');

        expect(await findRowNames(/\d open,/)).toEqual(['Lena Fischer', 'Ada Quist', 'Tom Becker']);
    });

    test("opens a person's figures", async () => {
        await pressByRole('button', /^Lena Fischer: 1 open, 2 overdue, 1 awaiting approval/);

        expect(getCurrentRoute()).toEqual({ name: 'PersonStats', params: { userId } });
    });
});

test("an admin's Team view leads to the first department", async () => {
    await renderScreen(StatsScreen, { user: adminUser, api: API, params: { view: 'team' } });

    await pressByRole('button', 'Add a department');

    expect(getCurrentRoute().name).toBe('Departments');
});

describe('the Organization view', () => {
    beforeEach(() => renderScreen(StatsScreen, { user: adminUser, api: API }));

    test('says how a score comes about', async () => {
        expect(await screen.findByLabelText('1. Lena Fischer: score 2, 3 approved × 67% on time')).toBeOnTheScreen();
    });

    test.each([
        ['Completion', ['Physics', 'Library']],
        ['On time', ['Library', 'Physics']],
    ])('orders the departments by %s', async (measure, expectedNames) => {
        await pressByRole('tab', measure);

        expect(await findRowNames(/^(Physics|Library):/)).toEqual(expectedNames);
    });

    test('opens a department for the selected period', async () => {
        await pressByRole('button', /^Physics:/);

        expect(getCurrentRoute()).toEqual({ name: 'DepartmentWorkload', params: { departmentId, ...JANUARY } });
    });

    test('shares the report of the selected period', async () => {
        await pressByRole('button', 'Previous month');

        await pressByRole('button', 'Export CSV report');

        await waitFor(() =>
            expect(shareRemoteFile).toHaveBeenCalledWith('/stats/report', {
                params: { from: '2026-12-01', to: '2026-12-31' },
                fileName: 'countersign-report-2026-12-01-to-2026-12-31.csv',
                mimeType: 'text/csv',
            }),
        );
    });

    test('shows a failed export', async () => {
        shareRemoteFile.mockRejectedValueOnce(new ApiError({ code: 'timeout' }));

        await pressByRole('button', 'Export CSV report');

        expect(await screen.findByText('The report was not exported')).toBeOnTheScreen();
    });

    test('disables the export offline', async () => {
        const exportButton = await screen.findByRole('button', { name: 'Export CSV report' });

        setOnline(false);

        expect(exportButton).toBeDisabled();
    });
});

describe('PersonStatsScreen', () => {
    test('starts at the period of its params', async () => {
        const params = { userId, period: 'month', date: '2026-03-01' };

        await renderScreen(PersonStatsScreen, { user: managerUser, api: API, params });

        expect(await screen.findByLabelText('Completion: 25%, 1 of 4 tasks')).toBeOnTheScreen();
    });

    test("lists the person's tasks", async () => {
        await renderScreen(PersonStatsScreen, { user: managerUser, api: API, params: { userId } });

        await pressByRole('tab', 'Tasks');

        expect(await screen.findByText(/Lab safety inventory/)).toBeOnTheScreen();
    });

    test('explains that a hidden person is not available', async () => {
        await renderScreen(PersonStatsScreen, { params: { userId: managerUser.id } });

        expect(await screen.findByText('These figures are not available')).toBeOnTheScreen();
    });
});

describe('DepartmentWorkloadScreen', () => {
    test("shows an admin the department's results and workload", async () => {
        await renderScreen(DepartmentWorkloadScreen, {
            user: adminUser,
            api: API,
            params: { departmentId, ...JANUARY },
        });

        expect(await screen.findByLabelText('Completion: 75%, 3 of 4 tasks')).toBeOnTheScreen();
        expect(await screen.findByLabelText(/^Tom Becker: 3 open/)).toBeOnTheScreen();
    });

    test("shows the server's reason for a refusal", async () => {
        const api = { 'GET /stats/team': createErrorResponse(403, 'Your own department only.') };

        await renderScreen(DepartmentWorkloadScreen, { user: managerUser, api, params: { departmentId: 'library' } });

        expect(await screen.findByText('Your own department only.')).toBeOnTheScreen();
    });
});

describe('StatsTasksScreen', () => {
    test('opens a listed task', async () => {
        await renderScreen(StatsTasksScreen, { api: API, params: { scope: 'person', userId, figure: 'overdue' } });

        await pressByRole('button', /^Lab safety inventory/);

        expect(getCurrentRoute()).toEqual({ name: 'TaskDetail', params: { taskId: 'task-1' } });
    });

    test('explains a link with an unknown figure', async () => {
        await renderScreen(StatsTasksScreen, { params: { scope: 'person', userId, figure: 'unknown' } });

        expect(screen.getByText('This link is incomplete')).toBeOnTheScreen();
    });
});
