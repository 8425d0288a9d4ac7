import { DomainError } from '@countersign/domain/errors.js';
import { getSearchName } from '@countersign/domain/people/names.js';
import { PEOPLE_REFUSALS } from '@countersign/domain/people/refusals.js';
import { compareNames } from '@countersign/domain/stats/formulas.js';
import { EVERYONE_TOPIC, RESYNC } from '@countersign/server/src/live/messages.js';
import { insertDepartment } from '../people.js';
import { buildPage, encodeNameCursor, getRecord, listRecords } from '../store.js';

const RESYNC_MESSAGE = { name: RESYNC, topics: [EVERYONE_TOPIC] };

function getDepartment({ store }, departmentId) {
    return getRecord(store.departments, departmentId, PEOPLE_REFUSALS.departmentNotFound);
}

function presentDepartment({ store }, department) {
    return {
        ...department,
        headName: store.users.get(department.headUserId)?.fullName ?? null,
        memberCount: listRecords(store.users, ({ departmentId }) => departmentId === department.id).length,
    };
}

function assertStorableFields({ store }, { id, name, headUserId }) {
    const isDuplicate = (other) => other.id !== id && getSearchName(other.name) === getSearchName(name);
    if (listRecords(store.departments).some(isDuplicate)) {
        throw new DomainError(PEOPLE_REFUSALS.departmentNameTaken);
    }
    const isNewHead = headUserId && headUserId !== store.departments.get(id)?.headUserId;
    if (isNewHead && !store.users.get(headUserId)?.active) {
        throw new DomainError(PEOPLE_REFUSALS.invalidHead);
    }
}

export const departmentHandlers = {
    'GET /departments': (context, { query }) => {
        const rows = listRecords(context.store.departments)
            .sort((first, second) => compareNames(first.name, second.name))
            .map((department) => presentDepartment(context, department));
        return buildPage(rows, query, encodeNameCursor);
    },

    'POST /departments': (context, { body }) => {
        assertStorableFields(context, body);
        const department = insertDepartment(context, body);
        context.streamHub.dispatch(RESYNC_MESSAGE);
        return presentDepartment(context, department);
    },

    'PATCH /departments/:id': (context, { params, body }) => {
        const department = { ...getDepartment(context, params.id), ...body };
        assertStorableFields(context, department);
        context.store.departments.set(department.id, department);
        context.streamHub.dispatch(RESYNC_MESSAGE);
        return presentDepartment(context, department);
    },

    'DELETE /departments/:id': (context, { params }) => {
        if (presentDepartment(context, getDepartment(context, params.id)).memberCount > 0) {
            throw new DomainError(PEOPLE_REFUSALS.departmentNotEmpty);
        }
        context.store.departments.delete(params.id);
        context.streamHub.dispatch(RESYNC_MESSAGE);
    },
};
