import { getRangeBounds } from '@countersign/domain/periods.js';
import {
    APPROVAL_WAIT_LIST_SIZE,
    MIN_RANKED_TASK_COUNT,
    NO_DEPARTMENT,
    OUTCOME_FIGURES,
    RANKING_FIGURES,
    RANKING_SIZE,
} from '@countersign/domain/stats/constants.js';
import { buildOrganizationStats } from '@countersign/domain/stats/organization.js';
import { buildReportRows } from '@countersign/domain/stats/report.js';
import { buildJsonArraySql } from '../db/modelSql.js';
import { queryTaskPage } from '../tasks/taskPages.js';
import {
    APPROVAL_WAITS_SQL,
    buildCountsSql,
    buildJoinedCountsSql,
    buildMillisecondsSql,
    buildTaskPeriodSql,
    buildWaitPeriodSql,
    IS_ASSIGNABLE_SQL,
    TASK_CONDITIONS,
    WAIT_CONDITIONS,
    WAIT_DURATION_SQL,
} from './figures.js';
import { buildFilteredTaskSource } from './taskSource.js';

// Reads each task of the range once. The counts per department and per person are sums of these groups.
const WITH_TASK_GROUPS_SQL = `
    WITH task_groups AS (
        SELECT t.department_id, t.assignee_ids, ${buildCountsSql(OUTCOME_FIGURES)} FROM tasks t
        WHERE ${buildTaskPeriodSql()} GROUP BY t.department_id, t.assignee_ids
    )`;

const GROUP_SUMS_SQL = OUTCOME_FIGURES.map((figure) => `sum("${figure}")::int AS "${figure}"`).join(', ');

const ASSIGNEE_COUNTS_SQL = `
    SELECT unnest(assignee_ids) AS user_id, ${GROUP_SUMS_SQL} FROM task_groups GROUP BY user_id`;

// The full join keeps the departments without tasks and the tasks without a department.
const DEPARTMENTS_SQL = `
    SELECT d.id AS "departmentId", d.name, ${buildJoinedCountsSql(OUTCOME_FIGURES)}
    FROM departments d
    FULL JOIN (
        SELECT department_id, ${GROUP_SUMS_SQL} FROM task_groups GROUP BY department_id
    ) counts ON counts.department_id = d.id`;

// Only the people whom `rankPeople` could put at the top. The score rises with the on-time count.
const RANKING_CANDIDATES_SQL = `
    SELECT u.id AS "userId", u.full_name AS "fullName", u.active, ${buildJoinedCountsSql(RANKING_FIGURES)}
    FROM (${ASSIGNEE_COUNTS_SQL}) counts JOIN users u ON u.id = counts.user_id
    WHERE u.active AND counts.assigned >= ${MIN_RANKED_TASK_COUNT}
    ORDER BY counts."onTime" DESC FETCH FIRST ${RANKING_SIZE} ROWS WITH TIES`;

const LONGEST_WAITS_SQL = `
    SELECT u.full_name AS "fullName", waits.*
    FROM (
        SELECT w.approver_id AS "userId",
            count(*) FILTER (WHERE ${WAIT_CONDITIONS.decided})::int AS "decisionCount",
            count(*) FILTER (WHERE ${WAIT_CONDITIONS.awaitingDecision})::int AS "awaitingDecision",
            ${buildMillisecondsSql(`sum(${WAIT_DURATION_SQL}) / count(*)`)} AS "averageWaitMs"
        FROM ${APPROVAL_WAITS_SQL} w WHERE ${buildWaitPeriodSql()} GROUP BY w.approver_id
    ) waits JOIN users u ON u.id = waits."userId"
    ORDER BY "averageWaitMs" DESC, u.id LIMIT ${APPROVAL_WAIT_LIST_SIZE}`;

// Not prepared: the best plan depends on the length of the range.
const ORGANIZATION_STATS_SQL = `
    ${WITH_TASK_GROUPS_SQL}
    SELECT ${buildJsonArraySql(DEPARTMENTS_SQL)} AS departments,
        ${buildJsonArraySql(RANKING_CANDIDATES_SQL)} AS people,
        ${buildJsonArraySql(LONGEST_WAITS_SQL)} AS "approvalWaits"`;

const REPORT_SQL = `
    ${WITH_TASK_GROUPS_SQL}
    SELECT u.id AS "userId", u.full_name AS "fullName", u.email, u.active, d.name AS "departmentName",
        ${buildJoinedCountsSql(OUTCOME_FIGURES)}
    FROM users u
    LEFT JOIN departments d ON d.id = u.department_id
    LEFT JOIN (${ASSIGNEE_COUNTS_SQL}) counts ON counts.user_id = u.id
    WHERE counts.assigned > 0 OR ${IS_ASSIGNABLE_SQL}`;

function bindRange({ config, getNow }, range) {
    return { ...getRangeBounds(range, config.timeZone), now: getNow() };
}

export async function getOrganizationStats(context, range) {
    const counts = await context.database.queryRow(ORGANIZATION_STATS_SQL, bindRange(context, range));
    return buildOrganizationStats(range, counts);
}

export async function getReportRows(context, range) {
    return buildReportRows(await context.database.queryRows(REPORT_SQL, bindRange(context, range)));
}

function buildDepartmentConditions(departmentId) {
    if (departmentId === undefined) {
        return [];
    }
    return [departmentId === NO_DEPARTMENT ? 't.department_id IS NULL' : 't.department_id = $departmentId'];
}

export function listOrganizationTasks(context, { from, to, departmentId, figure, limit, cursor }) {
    return queryTaskPage(context, {
        source: buildFilteredTaskSource(buildTaskPeriodSql()),
        conditions: [TASK_CONDITIONS[figure], ...buildDepartmentConditions(departmentId)],
        bind: { ...bindRange(context, { from, to }), departmentId },
        limit,
        cursor,
    });
}
