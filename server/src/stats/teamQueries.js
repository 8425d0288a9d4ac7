import { assertAllowed, DomainError } from '@countersign/domain/errors.js';
import { checkTeamAccess, STATS_REFUSALS } from '@countersign/domain/stats/access.js';
import { TEAM_FIGURES } from '@countersign/domain/stats/constants.js';
import { comparePeople } from '@countersign/domain/stats/formulas.js';
import { buildJsonArraySql } from '../db/modelSql.js';
import { IS_OPEN_ASSIGNMENT_SQL } from '../tasks/conditions.js';
import { buildAssignmentSource } from '../tasks/scopes.js';
import { queryTaskPage } from '../tasks/taskPages.js';
import { JOIN_ASSIGNED_TASK_SQL } from './assignments.js';
import {
    buildCountsSql,
    buildJoinedCountsSql,
    IS_ASSIGNABLE_SQL,
    NEXT_DEADLINE_SQL,
    TASK_CONDITIONS,
} from './figures.js';

function buildIsMemberSql(department) {
    return department ? 'u.department_id = $departmentId' : 'true';
}

function buildOpenAssignmentsSql(department) {
    return `
        SELECT a.* FROM task_assignees a JOIN users u ON u.id = a.user_id
        WHERE ${buildIsMemberSql(department)} AND ${IS_OPEN_ASSIGNMENT_SQL}`;
}

// A deactivated member is listed only while they have open tasks.
function buildTeamStatsSql(department) {
    const membersSql = `
        SELECT u.id AS "userId", u.full_name AS "fullName", u.active, ${buildJoinedCountsSql(TEAM_FIGURES)}
        FROM users u
        LEFT JOIN (
            SELECT user_id, ${buildCountsSql(TEAM_FIGURES)} FROM member_tasks t GROUP BY user_id
        ) counts ON counts.user_id = u.id
        WHERE ${buildIsMemberSql(department)} AND (counts.user_id IS NOT NULL OR ${IS_ASSIGNABLE_SQL})`;
    return `
        WITH member_tasks AS (
            SELECT a.user_id, t.id, t.status, t.deadline
            FROM (${buildOpenAssignmentsSql(department)}) a ${JOIN_ASSIGNED_TASK_SQL}
        )
        SELECT ${buildJsonArraySql(membersSql)} AS members,
            (SELECT to_json(counts) FROM (
                SELECT ${buildCountsSql(TEAM_FIGURES)}, ${NEXT_DEADLINE_SQL}
                FROM (SELECT DISTINCT id, status, deadline FROM member_tasks) t
            ) counts) AS totals`;
}

/** Returns null for an admin who has no department and names none. The team is then the whole organization. */
async function getVisibleDepartment({ models }, actor, departmentId = actor.departmentId) {
    assertAllowed(checkTeamAccess(actor, departmentId));
    if (departmentId === null) {
        return null;
    }
    const department = await models.Department.findByPk(departmentId, { attributes: ['id', 'name'], raw: true });
    if (!department) {
        throw new DomainError(STATS_REFUSALS.departmentNotFound);
    }
    return department;
}

export async function getTeamStats(context, actor, query) {
    const department = await getVisibleDepartment(context, actor, query.departmentId);
    const bind = { departmentId: department?.id, now: context.getNow() };
    const { members, totals } = await context.database.queryRow(buildTeamStatsSql(department), bind);
    return { department, totals, items: members.sort(comparePeople) };
}

export async function listTeamTasks(context, actor, { departmentId, figure, limit, cursor }) {
    const department = await getVisibleDepartment(context, actor, departmentId);
    const assignmentsSql = `(SELECT DISTINCT sort_key, task_id FROM (${buildOpenAssignmentsSql(department)}) a)`;
    const source = buildAssignmentSource(TASK_CONDITIONS[figure], assignmentsSql);
    return queryTaskPage(context, { source, bind: { departmentId: department?.id }, limit, cursor });
}
