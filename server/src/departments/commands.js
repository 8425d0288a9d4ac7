import { DomainError } from '@countersign/domain/errors.js';
import { getSearchName } from '@countersign/domain/people/names.js';
import { PEOPLE_REFUSALS } from '@countersign/domain/people/refusals.js';
import { ADMINS_TOPIC, getUserTopic, publishMessages, RESYNC } from '../live/messages.js';
import { lockPeopleExclusively } from '../tasks/locks.js';
import { runWithDirectoryLock } from '../users/directory.js';
import { getDepartment } from './queries.js';

async function assertStorableFields({ models }, { name, headUserId }, department = null) {
    const duplicate = name && (await models.Department.findOne({ where: { searchName: getSearchName(name) } }));
    if (duplicate && duplicate.id !== department?.id) {
        throw new DomainError(PEOPLE_REFUSALS.departmentNameTaken);
    }
    if (headUserId && headUserId !== department?.headUserId) {
        const head = await models.User.findByPk(headUserId);
        if (!head?.active) {
            throw new DomainError(PEOPLE_REFUSALS.invalidHead);
        }
    }
}

/** A department's name appears in profiles, lists and statistics, so its members and the admins refetch everything. */
async function publishDepartmentChange(context, departmentId) {
    const members = await context.models.User.findAll({ attributes: ['id'], where: { departmentId }, raw: true });
    const topics = [ADMINS_TOPIC, ...members.map(({ id }) => getUserTopic(id))];
    await publishMessages(context, [{ name: RESYNC, topics }]);
}

export function createDepartment(context, { input }) {
    return runWithDirectoryLock(context, async () => {
        await assertStorableFields(context, input);
        const { id } = await context.models.Department.create(input);
        await publishDepartmentChange(context, id);
        return getDepartment(context, id);
    });
}

export function updateDepartment(context, { departmentId, input }) {
    return runWithDirectoryLock(context, async () => {
        await assertStorableFields(context, input, await getDepartment(context, departmentId));
        await context.models.Department.update(input, { where: { id: departmentId } });
        await publishDepartmentChange(context, departmentId);
        return getDepartment(context, departmentId);
    });
}

export function deleteDepartment(context, departmentId) {
    return runWithDirectoryLock(context, async () => {
        const { memberCount } = await getDepartment(context, departmentId);
        if (memberCount > 0) {
            throw new DomainError(PEOPLE_REFUSALS.departmentNotEmpty);
        }
        // Deleting clears tasks.department_id, which a task write in flight would otherwise write back.
        await lockPeopleExclusively(context);
        await context.models.Department.destroy({ where: { id: departmentId } });
        await publishDepartmentChange(context, departmentId);
    });
}
