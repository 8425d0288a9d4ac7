import { staffUser } from './users';

export const physicsDepartment = {
    id: staffUser.departmentId,
    name: 'Physics',
    headUserId: null,
    headName: null,
    memberCount: 1,
};

export function createPage(items) {
    return { items, nextCursor: null };
}

/** Builds a GET /users/:id record. */
export function createUserRecord(overrides) {
    return {
        ...staffUser,
        authId: '00000000-0000-4000-8000-0000000000a1',
        departmentName: physicsDepartment.name,
        createdAt: '2026-09-01T08:00:00.000Z',
        status: 'active',
        invitation: null,
        ...overrides,
    };
}

/** The mockApi responses of an organization with one admin, `users` and `departments`. */
export function createPeopleResponses({ users = [createUserRecord()], departments = [physicsDepartment] } = {}) {
    const userCount = users.length + 1;
    const detailResponses = users.flatMap((user) => [
        [`GET /users/${user.id}`, user],
        [`GET /users/${user.id}/open-task-counts`, { assigned: 2, created: 0, approving: 0, total: 2 }],
    ]);
    return {
        'GET /users': createPage(users),
        'GET /users/counts': { total: userCount, active: userCount, invited: 0, incomplete: 0, deactivated: 0 },
        'GET /departments': createPage(departments),
        ...Object.fromEntries(detailResponses),
    };
}
