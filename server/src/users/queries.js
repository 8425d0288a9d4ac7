import { assertAllowed, DomainError } from '@countersign/domain/errors.js';
import { checkUserVisibility } from '@countersign/domain/people/guards.js';
import { getSearchName } from '@countersign/domain/people/names.js';
import { PEOPLE_REFUSALS } from '@countersign/domain/people/refusals.js';
import { USER_STATUSES } from '@countersign/domain/people/userSchemas.js';
import { ACCESS_REFUSALS, hasProfile, isAdmin } from '@countersign/domain/roles.js';
import { IS_CODE_VALID_SQL } from '../auth/codes.js';
import { buildTimestampSql } from '../db/modelSql.js';
import { queryPageByName } from '../db/namedRecords.js';
import { IS_OPEN_ASSIGNMENT_SQL, IS_OPEN_SQL, IS_WORKLOAD_SQL } from '../tasks/conditions.js';

const USERS_SQL = 'users u LEFT JOIN accounts a ON a.id = u.auth_id LEFT JOIN departments d ON d.id = u.department_id';
/** The SQL counterpart of `hasProfile`. */
export const HAS_PROFILE_SQL = `(u.role IS NOT NULL AND (u.role = 'admin' OR u.department_id IS NOT NULL))`;

const STATUS_SQL = `
    CASE
        WHEN NOT u.active THEN 'deactivated'
        WHEN NOT ${HAS_PROFILE_SQL} THEN 'incomplete'
        WHEN a.password_hash IS NULL THEN 'invited'
        ELSE 'active'
    END`;

const INVITATION_SQL = `
    CASE WHEN a.password_hash IS NULL THEN coalesce(
        (SELECT json_build_object('state', c.state, 'expiresAt', ${buildTimestampSql('c.expires_at')})
        FROM account_codes c
        WHERE c.account_id = a.id AND c.purpose = 'invitation' AND (c.state <> 'sent' OR ${IS_CODE_VALID_SQL})),
        json_build_object('state', 'expired', 'expiresAt', null))
    END`;

const OPTION_COLUMNS_SQL = `
    u.id, u.full_name AS "fullName", u.role, u.department_id AS "departmentId", d.name AS "departmentName"`;

const RECORD_COLUMNS_SQL = `${OPTION_COLUMNS_SQL},
    u.auth_id AS "authId", u.email, u.active, u.push_enabled AS "pushEnabled",
    u.reminder_lead_hours AS "reminderLeadHours", ${buildTimestampSql('u.created_at')} AS "createdAt"`;

const USER_COLUMNS_SQL = `${RECORD_COLUMNS_SQL}, ${STATUS_SQL} AS status, ${INVITATION_SQL} AS invitation`;

const WORKLOAD_SQL = `(
    SELECT count(*)::int FROM task_assignees a JOIN tasks t ON t.id = a.task_id
    WHERE a.user_id = u.id AND ${IS_OPEN_ASSIGNMENT_SQL} AND ${IS_WORKLOAD_SQL})`;

const FILTER_CONDITIONS = {
    role: 'u.role = $role',
    departmentId: 'u.department_id = $departmentId',
    status: `${STATUS_SQL} = $status`,
};

const OPEN_TASK_COUNTS_SQL = `
    SELECT
        count(*) FILTER (WHERE relation = 'assigned')::int AS assigned,
        count(*) FILTER (WHERE relation = 'created')::int AS created,
        count(*) FILTER (WHERE relation = 'approving')::int AS approving,
        count(DISTINCT t.id)::int AS total
    FROM (
        SELECT task_id, 'assigned' AS relation FROM task_assignees WHERE user_id = $userId
        UNION ALL SELECT id, 'created' FROM tasks WHERE created_by = $userId
        UNION ALL SELECT task_id, 'approving' FROM approval_stages WHERE approver_id = $userId AND decision = 'pending'
    ) involvement JOIN tasks t ON t.id = involvement.task_id
    WHERE ${IS_OPEN_SQL}`;

/** The users that `actor` may list for `purpose`. A search reads only the text that the rows show. */
function buildListSource(actor, purpose) {
    const isVisibleSql = isAdmin(actor) ? 'true' : `u.department_id = $actorDepartmentId AND ${HAS_PROFILE_SQL}`;
    if (!purpose) {
        return { columns: USER_COLUMNS_SQL, where: isVisibleSql, searchText: `u.search_name || ' ' || u.email` };
    }
    const isAssignee = purpose === 'assignee';
    return {
        columns: isAssignee ? `${OPTION_COLUMNS_SQL}, ${WORKLOAD_SQL} AS workload` : OPTION_COLUMNS_SQL,
        where: `u.active AND ${HAS_PROFILE_SQL} AND ${isAssignee ? isVisibleSql : `u.role IN ('manager', 'admin')`}`,
        searchText: 'u.search_name',
    };
}

export function listUsers(context, actor, { purpose, q, limit, cursor, ...filters }) {
    const { columns, where, searchText } = buildListSource(actor, purpose);
    const conditions = [where, ...Object.keys(filters).map((name) => FILTER_CONDITIONS[name])];
    const bind = { ...filters, actorDepartmentId: actor.departmentId, now: context.getNow() };
    if (q) {
        conditions.push(
            `NOT EXISTS (SELECT FROM unnest($searchWords::text[]) word WHERE strpos(${searchText}, word) = 0)`,
        );
        bind.searchWords = getSearchName(q).split(' ');
    }
    return queryPageByName(context, { columns, from: USERS_SQL, alias: 'u', conditions, bind, limit, cursor });
}

export async function getUser({ database, getNow }, userId) {
    const user = await database.queryRow(`SELECT ${USER_COLUMNS_SQL} FROM ${USERS_SQL} WHERE u.id = $userId`, {
        userId,
        now: getNow(),
    });
    if (!user) {
        throw new DomainError(PEOPLE_REFUSALS.userNotFound);
    }
    return user;
}

export async function getVisibleUser(context, actor, userId) {
    const user = await getUser(context, userId);
    assertAllowed(checkUserVisibility(actor, user));
    return user;
}

export async function getCurrentUser({ config, database }, actor) {
    if (!hasProfile(actor)) {
        throw new DomainError({ ...ACCESS_REFUSALS.noProfile, kind: 'notFound' });
    }
    const user = await database.queryRow(`SELECT ${RECORD_COLUMNS_SQL} FROM ${USERS_SQL} WHERE u.id = $userId`, {
        userId: actor.id,
    });
    return { ...user, organization: { name: config.organizationName, timeZone: config.timeZone } };
}

export function countUsersByStatus({ database }) {
    const countsSql = USER_STATUSES.map((status) => `count(*) FILTER (WHERE status = '${status}')::int AS ${status}`);
    return database.queryRow(
        `SELECT count(*)::int AS total, ${countsSql.join(', ')} FROM (SELECT ${STATUS_SQL} AS status FROM ${USERS_SQL}) s`,
    );
}

/** Counts the admins other than `userId` who can sign in. */
export async function countOtherAdmins({ database }, userId) {
    const { count } = await database.queryRow(
        `SELECT count(*)::int FROM ${USERS_SQL} WHERE u.role = 'admin' AND u.id <> $userId AND ${STATUS_SQL} = 'active'`,
        { userId },
    );
    return count;
}

export async function countOpenTasks(context, userId) {
    const user = await getUser(context, userId);
    return context.database.queryRow(OPEN_TASK_COUNTS_SQL, { userId: user.id });
}
