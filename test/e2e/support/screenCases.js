// The cases of screens.spec.js, and the records that they show.
import { getZonedDate } from '@countersign/domain/periods.js';
import { ROLES } from '@countersign/domain/roles.js';
import { requireSuccess } from '../../support/apiClient.js';
import { createEvent } from '../../support/events.js';
import { createUser } from '../../support/people.js';
import { createApprovedTask, createSubmittedTask, createTask, rejectStage } from '../../support/tasks.js';

const LONG_TITLE =
    'Prepare the consolidated interdisciplinary accreditation dossier for each undergraduate and every postgraduate programme';
const LONG_WORD = 'Rindfleischetikettierungsüberwachungsaufgabenübertragungsgesetz';
const LONG_NAME = 'María Guadalupe Fernández de la Torre y Castillo';
const NON_LATIN_NAMES = ['Ελένη Παπαδοπούλου', '佐藤 美咲', 'ليلى منصور'];
const DEPARTMENT_NAME = 'Modern Languages and Intercultural Studies';
const EVENT_TITLE = 'Internationalisierungsstrategieentwicklungskonferenz';

const ADMINS = ['admin'];
const MANAGERS = ['manager', ...ADMINS];

/** A `:name` in `path` is a key of the result of `createScreenRecords`. `text` is visible once the data has loaded. */
export const SCREEN_CASES = [
    { route: 'SignIn', viewers: ['anonymous'], path: '/sign-in', text: 'Forgot password?' },
    { route: 'Activate', viewers: ['anonymous'], path: '/activate', text: 'New password' },
    { route: 'ForgotPassword', viewers: ['anonymous'], path: '/forgot-password', text: 'Send code' },
    { route: 'AccountBlocked', viewers: ['deactivated'], path: '/account', text: 'has been deactivated' },
    { route: 'AlreadySignedIn', viewers: ROLES, path: '/activate', text: 'You are signed in' },
    { route: 'Tasks', viewers: ROLES, path: '/tasks?scope=team', text: LONG_TITLE },
    { route: 'Tasks', viewers: ROLES, path: '/tasks?taskId=:submittedTaskId', text: 'result.pdf' },
    { route: 'TaskDetail', viewers: ROLES, path: '/tasks/:longTaskId', text: LONG_TITLE },
    { route: 'TaskForm', viewers: MANAGERS, path: '/task-form?duplicateOf=:longTaskId', text: LONG_NAME },
    { route: 'Approvals', viewers: MANAGERS, path: '/approvals', text: 'result.pdf' },
    { route: 'Notifications', viewers: ROLES, path: '/notifications', text: 'Mark all as read' },
    { route: 'Calendar', viewers: ROLES, path: '/calendar?date=:deadlineDate', text: LONG_TITLE },
    { route: 'EventDetail', viewers: ROLES, path: '/events/:eventId', text: EVENT_TITLE },
    { route: 'EventForm', viewers: ADMINS, path: '/event-form?eventId=:eventId', text: 'Save event' },
    { route: 'CalendarLink', viewers: ROLES, path: '/calendar-link', text: 'Create link' },
    { route: 'Stats', viewers: ROLES, path: '/stats?view=personal', text: 'Completion' },
    { route: 'Stats', viewers: MANAGERS, path: '/stats?view=team', text: 'Sort by' },
    { route: 'Stats', viewers: ADMINS, path: '/stats?view=organization', text: DEPARTMENT_NAME },
    { route: 'PersonStats', viewers: ROLES, path: '/stats/people/:staffId', text: 'Completion' },
    { route: 'DepartmentWorkload', viewers: MANAGERS, path: '/stats/departments/:departmentId', text: LONG_NAME },
    {
        route: 'StatsTasks',
        viewers: ROLES,
        path: '/stats/tasks?scope=person&figure=workload&userId=:staffId',
        text: LONG_TITLE,
    },
    { route: 'Profile', viewers: ROLES, path: '/profile', text: 'Push and email' },
    { route: 'AwayCover', viewers: MANAGERS, path: '/away-cover', text: 'Choose a deputy' },
    { route: 'ChangePassword', viewers: ROLES, path: '/change-password', text: 'Current password' },
    { route: 'Support', viewers: ROLES, path: '/support', text: 'App version' },
    { route: 'Users', viewers: ADMINS, path: '/users', text: 'Daniel Okafor' },
    { route: 'UserDetail', viewers: ADMINS, path: '/users/:staffId', text: 'Approver' },
    { route: 'InviteUser', viewers: ADMINS, path: '/invite-user', text: 'Send invitation' },
    { route: 'ImportUsers', viewers: ADMINS, path: '/import-users', text: 'Choose a CSV file' },
    { route: 'Departments', viewers: ADMINS, path: '/departments', text: DEPARTMENT_NAME },
];

/** Adds long and non-Latin text to `organization`, and returns the values of the cases' path parameters. */
export async function createScreenRecords(server, organization) {
    const { admin, manager, staff, department } = organization;
    await requireSuccess(admin.api.patch(`/users/${staff.id}`, { fullName: LONG_NAME }));
    await requireSuccess(admin.api.patch(`/departments/${department.id}`, { name: DEPARTMENT_NAME }));
    const colleagues = await Promise.all(
        NON_LATIN_NAMES.map((fullName) => createUser(server, { fullName, departmentId: department.id })),
    );

    const longTask = await createTask(organization, {
        title: LONG_TITLE,
        description: LONG_WORD.repeat(3),
        priority: 'high',
        approverIds: [manager.id, admin.id],
        assigneeIds: [staff, ...colleagues].map(({ id }) => id),
        steps: [{ text: LONG_WORD }, { text: LONG_TITLE }],
    });
    const submittedTask = await createSubmittedTask(organization, { title: LONG_WORD });
    await createSubmittedTask(organization, { approverIds: [admin.id] });
    await rejectStage(manager, await createSubmittedTask(organization));
    await createApprovedTask(organization);
    const event = await createEvent(organization, { title: EVENT_TITLE, location: LONG_WORD, important: true });

    return {
        staffId: staff.id,
        departmentId: department.id,
        longTaskId: longTask.id,
        submittedTaskId: submittedTask.id,
        eventId: event.id,
        deadlineDate: getZonedDate(longTask.deadline, server.context.config.timeZone),
    };
}
