import { randomBytes, randomUUID } from 'node:crypto';
import { PEOPLE_REFUSALS } from '@countersign/domain/people/refusals.js';
import { userResponseSchema } from '@countersign/domain/people/userSchemas.js';
import { hasProfile } from '@countersign/domain/roles.js';
import { NO_COVER } from '@countersign/domain/tasks/cover.js';
import { buildUserChangeMessages } from '@countersign/server/src/users/messages.js';
import { getRecord, listRecords } from './store.js';
import { reconcileTasks } from './taskCommands.js';

const USER_DEFAULTS = {
    role: null,
    departmentId: null,
    password: null,
    active: true,
    pushEnabled: true,
    reminderLeadHours: 24,
    ...NO_COVER,
};

export function insertDepartment({ store }, { name, headUserId = null }) {
    const department = { id: randomUUID(), name, headUserId };
    store.departments.set(department.id, department);
    return department;
}

/** Without `fields.password`, the user is an invitee. */
export function insertUser({ store, streamHub, getNow }, fields) {
    const user = { ...USER_DEFAULTS, id: randomUUID(), authId: randomUUID(), createdAt: getNow(), ...fields };
    store.users.set(user.id, user);
    buildUserChangeMessages(user, user).forEach(streamHub.dispatch);
    return user;
}

export function getUser({ store }, userId) {
    return getRecord(store.users, userId, PEOPLE_REFUSALS.userNotFound);
}

export function findUserByEmail({ store }, email) {
    return listRecords(store.users).find((user) => user.email === email);
}

export function updateUser(context, { actor, userId, fields }) {
    const user = getUser(context, userId);
    const updatedUser = { ...user, ...fields };
    context.store.users.set(userId, updatedUser);
    reconcileTasks(context, actor);
    buildUserChangeMessages(user, updatedUser).forEach(context.streamHub.dispatch);
    return updatedUser;
}

export function issueCode({ store }, email) {
    store.codes.set(email, randomBytes(4).toString('hex').toUpperCase());
}

export function getUserStatus(user) {
    if (!user.active) return 'deactivated';
    if (!hasProfile(user)) return 'incomplete';
    return user.password ? 'active' : 'invited';
}

/** Parsing drops the fields that the API does not expose, such as the password. */
export function presentUser({ store }, user) {
    return userResponseSchema.parse({
        ...user,
        departmentName: store.departments.get(user.departmentId)?.name ?? null,
        status: getUserStatus(user),
        invitation: user.password ? null : { state: 'sent', expiresAt: null },
    });
}
