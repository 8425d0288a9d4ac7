import { parse } from 'csv-parse/sync';
import { describe, expect } from 'vitest';
import { requireSuccess } from '../../support/apiClient.js';
import { test } from '../../support/apiTest.js';
import { createUser } from '../../support/people.js';
import { insertPastTasks } from '../../support/taskHistories.js';

const MARCH = { from: '2026-03-01', to: '2026-03-31' };
const createdAt = '2026-03-02T10:00:00.000Z';

async function getReportRow({ admin }, user) {
    const bytes = await requireSuccess(admin.api.get('/stats/report', MARCH));
    return parse(bytes, { bom: true, columns: true }).find((row) => row.Email === user.email);
}

async function getReportedName(server, organization, fullName) {
    const user = await createUser(server, { fullName, departmentId: organization.department.id });
    return (await getReportRow(organization, user)).Name;
}

test.beforeEach(({ server }) => server.clock.setTime('2026-04-01T08:00:00.000Z'));

describe('GET /stats/report', () => {
    test('is a CSV attachment named after the range', async ({ organization }) => {
        const { headers } = await organization.admin.api.get('/stats/report', MARCH);

        expect(Object.fromEntries(headers)).toMatchObject({
            'content-type': 'text/csv; charset=utf-8',
            'content-disposition': expect.stringMatching(/^attachment;.*report-2026-03-01-to-2026-03-31\.csv/),
        });
    });

    test('starts with the UTF-8 byte-order mark', async ({ organization }) => {
        const { body } = await organization.admin.api.get('/stats/report', MARCH);

        expect([...body.subarray(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
    });

    test("holds a person's figures, score and rank", async ({ server, organization }) => {
        const { staff, department } = organization;
        const outcomes = ['onTime', 'onTime', 'late', 'assigned', 'cancelled'];
        await insertPastTasks(server, organization, { createdAt, outcomes });

        expect(await getReportRow(organization, staff)).toEqual({
            Name: 'Lena Fischer',
            Email: staff.email,
            Department: department.name,
            Account: 'Active',
            Assigned: '4',
            Approved: '3',
            'On time': '2',
            Late: '1',
            Overdue: '1',
            'Not yet due': '0',
            'Completion %': '75',
            'On-time %': '67',
            Score: '2',
            Rank: '1',
        });
    });

    test('leaves the percentages and the rank of a person without tasks empty', async ({ organization }) => {
        const row = await getReportRow(organization, organization.colleague);

        expect(row).toMatchObject({ Assigned: '0', 'Completion %': '', 'On-time %': '', Score: '', Rank: '' });
    });

    test('includes a deactivated person who had tasks, without a rank', async ({ server, organization }) => {
        const user = await createUser(server, { active: false, departmentId: organization.department.id });
        await insertPastTasks(server, organization, {
            createdAt,
            outcomes: ['late', 'late', 'late'],
            assignees: [user],
        });

        expect(await getReportRow(organization, user)).toMatchObject({ Account: 'Deactivated', Late: '3', Rank: '' });
    });

    test.for(['Гульнора Оʻринова', '王小明', 'Smith, Jo "JJ"; PhD', 'Anne-Marie\nRoy'])(
        'keeps the name %j',
        async (fullName, { server, organization }) => {
            expect(await getReportedName(server, organization, fullName)).toBe(fullName);
        },
    );

    test.for([
        ['=1+1', "'=1+1"],
        ['+1', "'+1"],
        ['-1', "'-1"],
        ['@SUM(A1)', "'@SUM(A1)"],
        ['Jo;=1+1;', "Jo;'=1+1;"],
    ])('escapes the formula in the name %j', async ([fullName, expected], { server, organization }) => {
        expect(await getReportedName(server, organization, fullName)).toBe(expected);
    });
});
