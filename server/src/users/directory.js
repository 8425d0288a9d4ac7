import { DomainError } from '@countersign/domain/errors.js';
import { PEOPLE_REFUSALS } from '@countersign/domain/people/refusals.js';

/**
 * Runs `callback` in a transaction, one at a time across all servers, so that its checks on users and departments
 * still hold when it commits. Task writes don't wait for this lock. Take it before the people lock.
 */
export function runWithDirectoryLock({ database }, callback) {
    return database.runInTransaction(async () => {
        await database.acquireLock('directory');
        return callback();
    });
}

/** Throws if `email` belongs to a user, or `departmentId` to no department. Both are optional. */
export async function assertStorableUserFields({ models }, { email, departmentId }) {
    if (email && (await models.User.count({ where: { email } })) > 0) {
        throw new DomainError(PEOPLE_REFUSALS.emailTaken);
    }
    if (departmentId && !(await models.Department.findByPk(departmentId))) {
        throw new DomainError(PEOPLE_REFUSALS.unknownDepartment);
    }
}
