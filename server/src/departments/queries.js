import { DomainError } from '@countersign/domain/errors.js';
import { PEOPLE_REFUSALS } from '@countersign/domain/people/refusals.js';
import { queryPageByName } from '../db/namedRecords.js';

const COLUMNS_SQL = `
    d.id, d.name, d.head_user_id AS "headUserId",
    (SELECT full_name FROM users WHERE id = d.head_user_id) AS "headName",
    (SELECT count(*)::int FROM users WHERE department_id = d.id) AS "memberCount"`;

export function listDepartments(context, { limit, cursor }) {
    return queryPageByName(context, { columns: COLUMNS_SQL, from: 'departments d', alias: 'd', limit, cursor });
}

export async function getDepartment({ database }, departmentId) {
    const department = await database.queryRow(`SELECT ${COLUMNS_SQL} FROM departments d WHERE d.id = $departmentId`, {
        departmentId,
    });
    if (!department) {
        throw new DomainError(PEOPLE_REFUSALS.departmentNotFound);
    }
    return department;
}
