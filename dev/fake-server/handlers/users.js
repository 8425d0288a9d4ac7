import { assertAllowed, DomainError } from '@countersign/domain/errors.js';
import { checkInvitationResend, checkUserUpdate, checkUserVisibility } from '@countersign/domain/people/guards.js';
import { getSearchName } from '@countersign/domain/people/names.js';
import { PEOPLE_REFUSALS } from '@countersign/domain/people/refusals.js';
import { USER_STATUSES, userOptionSchema } from '@countersign/domain/people/userSchemas.js';
import { hasActiveProfile, isActiveManager, isAdmin } from '@countersign/domain/roles.js';
import { compareNames } from '@countersign/domain/stats/formulas.js';
import { isOpen, isPending } from '@countersign/domain/tasks/state.js';
import { deriveRecordId, getIdempotencyKey } from '@countersign/server/src/http/idempotency.js';
import { countFigures, filterByAssignee } from '../figures.js';
import { findUserByEmail, getUser, getUserStatus, insertUser, issueCode, presentUser, updateUser } from '../people.js';
import { buildPage, encodeNameCursor, listRecords, matchesFilters } from '../store.js';
import { loadTasks } from '../taskCommands.js';

function assertStorableFields(context, { id, email, departmentId }) {
    const emailOwner = findUserByEmail(context, email);
    if (emailOwner && emailOwner.id !== id) {
        throw new DomainError(PEOPLE_REFUSALS.emailTaken);
    }
    if (departmentId && !context.store.departments.has(departmentId)) {
        throw new DomainError(PEOPLE_REFUSALS.unknownDepartment);
    }
}

function isListed(actor, user, purpose) {
    if (purpose === 'approver') {
        return isActiveManager(user);
    }
    return checkUserVisibility(actor, user) === null && (!purpose || hasActiveProfile(user));
}

function matchesSearch(user, { purpose, q = '' }) {
    const searchText = getSearchName(purpose ? user.fullName : `${user.fullName} ${user.email}`);
    const words = getSearchName(q).split(' ');
    return words.every((word) => searchText.includes(word));
}

function presentOption(context, user, purpose) {
    const figures = purpose === 'assignee' ? ['workload'] : [];
    const counts = countFigures(context, filterByAssignee(loadTasks(context), user), figures);
    return userOptionSchema.parse({ ...user, ...counts });
}

export const userHandlers = {
    'GET /users': (context, { actor, query }) => {
        const { purpose, role, departmentId, status } = query;
        const rows = listRecords(context.store.users, (user) => isListed(actor, user, purpose))
            .map((user) => presentUser(context, user))
            .filter((user) => matchesFilters(user, { role, departmentId, status }) && matchesSearch(user, query))
            .sort((first, second) => compareNames(first.fullName, second.fullName))
            .map((user) => (purpose ? presentOption(context, user, purpose) : user));
        return buildPage(rows, query, encodeNameCursor);
    },

    'GET /users/counts': ({ store }) => {
        const countUsers = (status) => listRecords(store.users, (user) => getUserStatus(user) === status).length;
        const counts = Object.fromEntries(USER_STATUSES.map((status) => [status, countUsers(status)]));
        return { ...counts, total: store.users.size };
    },

    'GET /users/:id': (context, { actor, params }) => {
        const user = getUser(context, params.id);
        assertAllowed(checkUserVisibility(actor, user));
        return presentUser(context, user);
    },

    'POST /users': (context, { actor, body, request }) => {
        const id = deriveRecordId(getIdempotencyKey(request), 'user', actor.id, body.email);
        if (!context.store.users.has(id)) {
            assertStorableFields(context, body);
            insertUser(context, { ...body, id });
            issueCode(context, body.email);
        }
        return presentUser(context, getUser(context, id));
    },

    'PATCH /users/:id': (context, { actor, params, body }) => {
        const user = getUser(context, params.id);
        const isOtherAdmin = (other) => other !== user && isAdmin(other) && getUserStatus(other) === 'active';
        const otherAdminCount = listRecords(context.store.users, isOtherAdmin).length;
        assertAllowed(checkUserUpdate(user, { ...user, ...body }, { otherAdminCount }));
        assertStorableFields(context, { ...user, ...body });
        return presentUser(context, updateUser(context, { actor, userId: user.id, fields: body }));
    },

    'POST /users/:id/invitation': (context, { params }) => {
        const user = presentUser(context, getUser(context, params.id));
        assertAllowed(checkInvitationResend(user));
        issueCode(context, user.email);
        return user;
    },

    'GET /users/:id/open-task-counts': (context, { params }) => {
        const user = getUser(context, params.id);
        const openTasks = loadTasks(context).filter(isOpen);
        const isOwnPendingStage = (stage) => stage.approverId === user.id && isPending(stage);
        const assigned = filterByAssignee(openTasks, user);
        const created = openTasks.filter(({ createdBy }) => createdBy === user.id);
        const approving = openTasks.filter(({ stages }) => stages.some(isOwnPendingStage));
        const total = new Set([...assigned, ...created, ...approving]).size;
        return { assigned: assigned.length, created: created.length, approving: approving.length, total };
    },
};
