// A valid request for every route. The access table, the generated-input test and the benchmark start from these.
import { getPeriodRange, getZonedDate } from '@countersign/domain/periods.js';
import sharp from 'sharp';
import { createSession, createUniqueEmail, inviteUser } from './accounts.js';
import { requireSuccess } from './apiClient.js';
import { DAY_MS } from './clock.js';
import { buildEventInput, createEvent } from './events.js';
import { createDepartment, createUser, TEST_PASSWORD } from './people.js';
import * as tasks from './tasks.js';

function getMonthRange({ clock }, offsetMs = 0) {
    return getPeriodRange('month', getZonedDate(clock.getTimeIn(offsetMs), 'UTC'));
}

function buildForm(fileName, content, fields = {}) {
    const form = new FormData();
    Object.entries(fields).forEach(([name, value]) => form.append(name, value));
    form.append('file', new Blob([content]), fileName);
    return form;
}

function buildImportRequest() {
    return {
        body: buildForm('people.csv', `name,email,role,department\nNora Lindqvist,${createUniqueEmail()},admin,\n`),
    };
}

function buildExtensionInput({ clock }) {
    return { deadline: clock.getTimeIn(9 * DAY_MS), reason: 'The figures are late' };
}

async function prepareAttachment(organization) {
    const bytes = await sharp({ create: { width: 8, height: 8, channels: 3, background: 'white' } })
        .png()
        .toBuffer();
    const task = await tasks.createStartedTask(organization);
    const { id } = await requireSuccess(tasks.sendUpload(organization.staff, task, { fileName: 'scan.png', bytes }));
    return { id };
}

async function prepareNotification(organization) {
    const [{ id }] = await tasks.listNotices(organization.staff, await tasks.createTask(organization));
    return { id };
}

function createMember({ department }, server) {
    return createUser(server, { departmentId: department.id, email: createUniqueEmail() });
}

async function prepareRefreshToken(organization, server) {
    const { refreshToken } = await createSession(server, await createMember(organization, server));
    return { body: { refreshToken } };
}

/** Builds a preparer for a request with `body` on the record that `createRecord(organization, server)` makes. */
function targetRecord(createRecord, body) {
    return async (organization, server) => ({ id: (await createRecord(organization, server)).id, body });
}

const createTask = (organization) => tasks.createTask(organization);
const createPlainEvent = (organization) => createEvent(organization);
const createEmptyDepartment = (_organization, server) => createDepartment(server, crypto.randomUUID());

/** Each resolves to `{ id?, path?, query?, body? }`. A route that needs none of these is absent. */
const REQUEST_PREPARERS = {
    'GET /tasks/:id': targetRecord(createTask),
    'POST /tasks': (organization) => ({ body: tasks.buildTaskInput(organization) }),
    'POST /tasks/batch': (organization) => ({ body: tasks.buildTaskInput(organization) }),
    'PATCH /tasks/:id': targetRecord(createTask, { version: 1, title: 'Another title' }),
    'DELETE /tasks/:id': targetRecord(createTask),
    'POST /tasks/:id/start': targetRecord(createTask),
    'POST /tasks/:id/submit': async (organization) => {
        const task = await tasks.createStartedTask(organization, { steps: [] });
        await requireSuccess(tasks.sendUpload(organization.staff, task));
        return { id: task.id };
    },
    'POST /tasks/:id/cancel': targetRecord(createTask),
    'POST /tasks/:id/extension': async (organization) => ({
        id: (await createTask(organization)).id,
        body: buildExtensionInput(organization),
    }),
    'POST /tasks/:id/extension/decision': async (organization) => {
        const { id } = await createTask(organization);
        const task = await requireSuccess(
            organization.staff.api.post(`/tasks/${id}/extension`, buildExtensionInput(organization)),
        );
        return { id, body: { requestId: task.extensionRequest.id, decision: 'granted' } };
    },
    'POST /tasks/:id/comments': targetRecord(createTask, { text: 'Is the template current?' }),
    'PATCH /steps/:id': targetRecord(async (organization) => (await tasks.createStartedTask(organization)).steps[0], {
        done: true,
    }),
    'POST /stages/:id/decision': async (organization) => {
        const task = await tasks.createSubmittedTask(organization, { approverIds: [organization.approver.id] });
        return { id: task.stages[0].id, body: { decision: 'approved', version: task.version } };
    },
    'PUT /me/cover': (organization) => ({
        body: { deputyId: organization.deputy.id, ...getMonthRange(organization, 90 * DAY_MS) },
    }),
    'POST /tasks/:id/attachments': async (organization) => ({
        id: (await tasks.createStartedTask(organization)).id,
        body: buildForm('result.pdf', tasks.PDF_BYTES, { kind: 'result' }),
    }),
    'GET /attachments/:id/content': prepareAttachment,
    'GET /attachments/:id/thumbnail': prepareAttachment,
    'DELETE /attachments/:id': prepareAttachment,
    'GET /notifications/:id': prepareNotification,
    'PATCH /notifications/:id': targetRecord(prepareNotification, { read: true }),
    'POST /events': (organization) => ({ body: buildEventInput(organization) }),
    'GET /events/:id': targetRecord(createPlainEvent),
    'PATCH /events/:id': targetRecord(createPlainEvent, { title: 'Senate' }),
    'DELETE /events/:id': targetRecord(createPlainEvent),
    'GET /calendar': (organization) => ({ query: getMonthRange(organization) }),
    'GET /calendar/feeds/:id/:secret.ics': async ({ staff }) => {
        const { link } = await requireSuccess(staff.api.put('/me/calendar-link'));
        return { path: new URL(link.url).pathname.replace('/api', '') };
    },
    'GET /stats/me': () => ({ query: { period: 'month' } }),
    'GET /stats/people/:id': ({ staff }) => ({ id: staff.id, query: { period: 'week' } }),
    'GET /stats/people/:id/tasks': (organization) => ({
        id: organization.staff.id,
        query: { figure: 'assigned', ...getMonthRange(organization) },
    }),
    'GET /stats/team': ({ department }) => ({ query: { departmentId: department.id } }),
    'GET /stats/team/tasks': ({ department }) => ({ query: { departmentId: department.id, figure: 'overdue' } }),
    'GET /stats/organization': (organization) => ({ query: getMonthRange(organization) }),
    'GET /stats/organization/tasks': (organization) => ({
        query: { figure: 'assigned', ...getMonthRange(organization) },
    }),
    'GET /stats/report': (organization) => ({ query: getMonthRange(organization) }),
    'POST /auth/login': ({ colleague }) => ({ body: { email: colleague.email, password: TEST_PASSWORD } }),
    'POST /auth/refresh': prepareRefreshToken,
    'POST /auth/logout': prepareRefreshToken,
    'POST /auth/forgot': ({ colleague }) => ({ body: { email: colleague.email } }),
    'POST /auth/password': async (organization, server) => {
        const { email, code } = await inviteUser(server, organization);
        return { body: { email, code, password: TEST_PASSWORD } };
    },
    'POST /me/password': () => ({ body: { currentPassword: TEST_PASSWORD, newPassword: TEST_PASSWORD } }),
    'PATCH /me': () => ({ body: { reminderLeadHours: 3 } }),
    'POST /users': () => ({ body: { fullName: 'Nora Lindqvist', email: createUniqueEmail() } }),
    'POST /users/import': buildImportRequest,
    'POST /users/import/preview': buildImportRequest,
    'GET /users/:id': ({ staff }) => ({ id: staff.id }),
    'PATCH /users/:id': ({ staff }) => ({ id: staff.id, body: { role: 'staff' } }),
    'POST /users/:id/invitation': targetRecord((organization, server) => inviteUser(server, organization)),
    'GET /users/:id/open-task-counts': ({ staff }) => ({ id: staff.id }),
    'POST /departments': () => ({ body: { name: crypto.randomUUID() } }),
    'PATCH /departments/:id': targetRecord(createEmptyDepartment, { headUserId: null }),
    'DELETE /departments/:id': targetRecord(createEmptyDepartment),
};

/** Creates what the route acts on, and returns `{ method, path, query, body }`. */
export async function prepareRequest(routeName, organization, server) {
    const [method, pattern] = routeName.split(' ');
    const {
        id,
        path = pattern.replace(':id', id),
        query,
        body,
    } = (await REQUEST_PREPARERS[routeName]?.(organization, server)) ?? {};
    return { method, path, query, body };
}

export async function sendRequest(api, { method, path, query, body, headers }) {
    if (path === '/events/stream') {
        const stream = await api.openStream();
        stream.close();
        return stream;
    }
    return api.send(method, `${path}?${new URLSearchParams(query)}`, body, headers);
}
