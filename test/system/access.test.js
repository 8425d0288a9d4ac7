import { expect } from 'vitest';
import { getRouteName } from '../../dev/fake-server/routes.js';
import { ROUTES } from '../../server/src/routes.js';
import { ACCESS_TABLE, getAllowedUser, PERSON_KINDS } from '../support/accessTable.js';
import { test } from '../support/apiTest.js';
import { createUser } from '../support/people.js';
import { prepareRequest, sendRequest } from '../support/routeRequests.js';

async function createPeople(server, organization) {
    return {
        signedOut: server,
        noProfile: await createUser(server, { role: null }),
        deactivated: await createUser(server, { role: 'admin', active: false }),
        outsider: organization.outsider,
        assignee: organization.staff,
        approver: organization.approver,
        creator: organization.manager,
        manager: await createUser(server, { role: 'manager', departmentId: organization.department.id }),
        admin: organization.admin,
    };
}

test('the access table has exactly the routes of the server', () => {
    expect(Object.keys(ACCESS_TABLE).sort()).toEqual(ROUTES.map(getRouteName).sort());
});

test.for(Object.keys(ACCESS_TABLE))(
    '%s answers each kind of person as the table says',
    async (routeName, { server, organization }) => {
        const people = await createPeople(server, organization);
        const statuses = {};

        for (const kind of PERSON_KINDS) {
            const request = await prepareRequest(routeName, organization, server);
            statuses[kind] = (await sendRequest(people[kind].api, request)).status;
        }

        expect(statuses).toEqual(
            Object.fromEntries(PERSON_KINDS.map((kind, index) => [kind, ACCESS_TABLE[routeName][index]])),
        );
    },
);

const JSON_ROUTES = ROUTES.filter(({ response }) => response).map((route) => [getRouteName(route), route.response]);

test.for(JSON_ROUTES)(
    '%s answers in exactly its documented shape',
    async ([routeName, schema], { server, organization }) => {
        const request = await prepareRequest(routeName, organization, server);

        const { body } = await sendRequest(getAllowedUser(routeName, organization).api, request);

        expect(schema.parse(body)).toEqual(body);
    },
);
