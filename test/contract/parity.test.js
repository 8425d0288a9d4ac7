// After the same history, each read must give the same status and body on both servers, apart from generated values.
import { APPROVER_FIGURES, ASSIGNEE_FIGURES } from '@countersign/domain/stats/constants.js';
import { TASK_SCOPES } from '@countersign/domain/tasks/constants.js';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { requireSuccess } from '../support/apiClient.js';
import { createFakeOrganization, startFakeTestServer } from '../support/fakeServer.js';
import { createOrganization } from '../support/people.js';
import { startTestServer } from '../support/server.js';
import { advanceClockOnWrite, createFrozenClock, runScenario, SCENARIO_RANGE } from './scenario.js';

const UUID_PATTERN = /[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}/g;
const CURSOR_PATTERN = /"nextCursor":"[^"]+"/g;
const RANGE_QUERY = new URLSearchParams(SCENARIO_RANGE).toString();

// `{name}` stands for the id of that user, department or scenario record.
const READ_PATHS = [
    '/health',
    '/openapi.json',
    '/me',
    '/me/cover',
    '/users',
    '/users?purpose=assignee',
    '/users?purpose=approver&q=NAIR',
    '/users?role=staff&status=deactivated',
    '/users/counts',
    '/users/{staff}',
    '/users/{manager}/open-task-counts',
    '/departments',
    ...TASK_SCOPES.flatMap((scope) => [`/tasks?scope=${scope}`, `/tasks/counts?scope=${scope}`]),
    '/tasks?status=rejected,submitted',
    '/tasks?priority=high',
    '/tasks?overdue=true',
    '/tasks?flagged=true',
    '/tasks?q=RE',
    '/tasks/{reworkedTask}',
    '/tasks/{extendedTask}',
    '/tasks/{coveredTask}',
    '/tasks/{flaggedTask}',
    '/notifications?limit=200',
    '/notifications/{notification}',
    '/events',
    '/events?from=2030-02-01',
    '/events/{event}',
    `/calendar?${RANGE_QUERY}`,
    '/stats/me?period=week',
    '/stats/people/{staff}?period=month',
    ...ASSIGNEE_FIGURES.map((figure) => `/stats/people/{staff}/tasks?figure=${figure}`),
    ...APPROVER_FIGURES.map((figure) => `/stats/people/{manager}/tasks?figure=${figure}&${RANGE_QUERY}`),
    '/stats/team',
    '/stats/team?departmentId={otherDepartment}',
    '/stats/team/tasks?figure=workload',
    `/stats/organization?${RANGE_QUERY}`,
    `/stats/organization/tasks?figure=approved&${RANGE_QUERY}`,
    `/stats/organization/tasks?figure=assigned&departmentId=none&${RANGE_QUERY}`,
    `/stats/report?${RANGE_QUERY}`,
];

async function prepareTarget(startServer, createUsers) {
    const clock = createFrozenClock();
    const server = await startServer({ getNow: clock.getNow });
    const members = Object.entries(await createUsers({ ...server, clock }));
    const organization = Object.fromEntries(
        members.map(([name, member]) => [name, member.api ? advanceClockOnWrite(member, clock) : member]),
    );
    return { server, records: { ...organization, ...(await runScenario(organization)) } };
}

function maskGeneratedValues(value, records) {
    let json = JSON.stringify(value).replaceAll(CURSOR_PATTERN, '"nextCursor":"<cursor>"');
    for (const [recordName, record] of Object.entries(records)) {
        for (const field of ['email', 'id', 'name'].filter((name) => record[name])) {
            json = json.replaceAll(record[field], `<${recordName}.${field}>`);
        }
    }
    return JSON.parse(json.replaceAll(UUID_PATTERN, '<id>'));
}

async function readMasked({ records }, userName, pathTemplate) {
    const path = pathTemplate.replace(/{(\w+)}/, (_match, recordName) => records[recordName].id);
    const { status, body } = await records[userName].api.get(path);
    return maskGeneratedValues({ status, body: Buffer.isBuffer(body) ? body.toString() : body }, records);
}

async function readSecondPage({ records }, path) {
    const { api } = records.manager;
    const { nextCursor } = await requireSuccess(api.get(path, { limit: 2 }));
    return maskGeneratedValues(await requireSuccess(api.get(path, { limit: 2, cursor: nextCursor })), records);
}

let real;
let fake;

beforeAll(async () => {
    real = await prepareTarget(startTestServer, createOrganization);
    fake = await prepareTarget(startFakeTestServer, createFakeOrganization);
});

afterAll(() => Promise.all([real?.server.destroy(), fake?.server.destroy()]));

describe.each(['staff', 'manager', 'approver', 'deputy', 'admin'])('as %s', (userName) => {
    test.each(READ_PATHS)('GET %s', async (path) => {
        expect(await readMasked(fake, userName, path)).toEqual(await readMasked(real, userName, path));
    });
});

test.each(['/tasks', '/notifications', '/users', '/departments'])('the second page of %s', async (path) => {
    expect(await readSecondPage(fake, path)).toEqual(await readSecondPage(real, path));
});
