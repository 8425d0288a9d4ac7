// Reads a whole task, in the form that domain/tasks works on, with one statement.
import { buildColumnsSql, buildJsonArraySql, memoizeByArgument } from '../db/modelSql.js';
import { markPrepared } from '../db/preparedStatements.js';
import { LIST_ONLY_ATTRIBUTES, TASK_COLLECTIONS } from './models.js';

export const IS_AWAY_SQL = 'coalesce(away_starts_at <= $now AND $now < away_ends_at, false)';

const MENTIONED_USER_IDS_SQL = `
    t.created_by || t.assignee_ids || t.former_assignee_ids || ARRAY(
        SELECT unnest(ARRAY[approver_id, covering_for_id]) FROM approval_stages WHERE task_id = t.id
        UNION ALL SELECT covering_for_id FROM stage_decisions WHERE task_id = t.id
        UNION ALL SELECT actor_id FROM activity_entries WHERE task_id = t.id)`;

function buildPeopleSql(userIdsSql) {
    return `
        SELECT coalesce(json_object_agg(id, person), '{}') AS people
        FROM (
            SELECT id, full_name AS "fullName", role, department_id AS "departmentId", active,
                ${IS_AWAY_SQL} AS away, deputy_id AS "deputyId"
            FROM users WHERE id = ANY(${userIdsSql})
        ) person`;
}

/** Adds those whom a write may bring in: deputies, department managers and admins. */
function buildRelatedUserIdsSql(userIdsSql) {
    return `ARRAY(
        SELECT unnest(ARRAY[u.id, u.deputy_id]
            || ARRAY(SELECT id FROM users WHERE department_id = u.department_id AND role = 'manager'))
        FROM users u WHERE u.id = ANY(${userIdsSql})
        UNION ALL SELECT id FROM users WHERE role = 'admin')`;
}

function buildTaskSql(models, userIdsSql) {
    const collectionColumns = TASK_COLLECTIONS.map(({ name, modelName, orderSql }) => {
        const model = models[modelName];
        const selectSql = `
            SELECT ${buildColumnsSql(model, 'c')} FROM ${model.getTableName()} c
            WHERE c.task_id = t.id ORDER BY ${orderSql}`;
        return `${buildJsonArraySql(selectSql)} AS ${name}`;
    });
    return `
        SELECT to_json(task) AS task FROM (
            SELECT ${buildColumnsSql(models.Task, 't', LIST_ONLY_ATTRIBUTES)}, ${collectionColumns.join(', ')},
                (${buildPeopleSql(userIdsSql)}) AS people
            FROM tasks t WHERE t.id = $taskId
        ) task`;
}

const REVISION_SQL = 'get_task_revision($taskId) AS revision';

const getReadSql = memoizeByArgument((models) => markPrepared(buildTaskSql(models, MENTIONED_USER_IDS_SQL)));
const getWriteSql = memoizeByArgument((models) => {
    const userIdsSql = buildRelatedUserIdsSql(`${MENTIONED_USER_IDS_SQL} || $userIds::uuid[]`);
    return markPrepared(`SELECT (${buildTaskSql(models, userIdsSql)}) AS task, ${REVISION_SQL}`);
});
const CREATION_SQL = markPrepared(`
    SELECT (${buildPeopleSql(buildRelatedUserIdsSql('$userIds::uuid[]'))}) AS people, ${REVISION_SQL},
        EXISTS (SELECT FROM tasks WHERE id = $taskId) AS "taskExists"`);

/** Returns the task, or null. It checks no permission. */
export async function loadTask({ database, models, getNow }, taskId) {
    const row = await database.queryRow(getReadSql(models), { taskId, now: getNow() });
    return row?.task ?? null;
}

/**
 * Returns `{ task, revision }`, with everyone in `task.people` whom a write needs.
 * `userIds` are the users that the input names.
 */
export function loadTaskForWrite({ database, models, getNow }, taskId, userIds = []) {
    return database.queryRow(getWriteSql(models), { taskId, userIds, now: getNow() });
}

/** Returns `{ people, revision, taskExists }` for a task that is about to be created. */
export function loadPeopleForCreation({ database, getNow }, taskId, userIds) {
    return database.queryRow(CREATION_SQL, { taskId, userIds, now: getNow() });
}
