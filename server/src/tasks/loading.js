// Reads whole tasks, in the form that domain/tasks works on, with one statement.
import { indexPeople } from '@countersign/domain/tasks/presentation.js';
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
    return buildJsonArraySql(`
        SELECT id, full_name AS "fullName", role, department_id AS "departmentId", active,
            ${IS_AWAY_SQL} AS away, deputy_id AS "deputyId"
        FROM users WHERE id = ANY(${userIdsSql})`);
}

/** Adds those whom a write may bring in: deputies, department managers and admins. */
function buildRelatedPeopleSql(userIdsSql) {
    return buildPeopleSql(`ARRAY(
        SELECT unnest(ARRAY[u.id, u.deputy_id]
            || ARRAY(SELECT id FROM users WHERE department_id = u.department_id AND role = 'manager'))
        FROM users u WHERE u.id = ANY(${userIdsSql})
        UNION ALL SELECT id FROM users WHERE role = 'admin')`);
}

/** The `tasks` row `t` with its collections, as JSON. */
function buildTaskJsonSql(models) {
    const collectionColumns = TASK_COLLECTIONS.map(({ name, modelName, orderSql }) => {
        const model = models[modelName];
        const selectSql = `
            SELECT ${buildColumnsSql(model, 'c')} FROM ${model.getTableName()} c
            WHERE c.task_id = t.id ORDER BY ${orderSql}`;
        return `${buildJsonArraySql(selectSql)} AS ${name}`;
    });
    const columnsSql = [buildColumnsSql(models.Task, 't', LIST_ONLY_ATTRIBUTES), ...collectionColumns].join(', ');
    return `(SELECT to_json(task) FROM (SELECT ${columnsSql}) task)`;
}

const getStatements = memoizeByArgument((models) => {
    const taskSql = `${buildTaskJsonSql(models)} AS task`;
    const writeSql = `
        SELECT ${taskSql}, ${buildRelatedPeopleSql(`${MENTIONED_USER_IDS_SQL} || $userIds::uuid[]`)} AS people,
            get_task_revision(t.id) AS revision
        FROM tasks t`;
    return {
        read: markPrepared(
            `SELECT ${taskSql}, ${buildPeopleSql(MENTIONED_USER_IDS_SQL)} AS people FROM tasks t WHERE t.id = $taskId`,
        ),
        write: markPrepared(`${writeSql} WHERE t.id = $taskId`),
        writeMany: `${writeSql} WHERE t.id = ANY($taskIds)`,
    };
});

const CREATION_SQL = markPrepared(`
    SELECT ${buildRelatedPeopleSql('$userIds::uuid[]')} AS people, get_task_revision($taskId) AS revision,
        EXISTS (SELECT FROM tasks WHERE id = $taskId) AS "taskExists"`);

function assembleTask({ task, people }) {
    return Object.assign(task, { people: indexPeople(people) });
}

/** Returns the task, or null. It checks no permission. */
export async function loadTask({ database, models, getNow }, taskId) {
    const row = await database.queryRow(getStatements(models).read, { taskId, now: getNow() });
    return row && assembleTask(row);
}

/**
 * Returns `{ task, revision }`, with everyone in `task.people` whom a write needs. `task` is null if it is missing.
 * `userIds` are the users that the input names.
 */
export async function loadTaskForWrite({ database, models, getNow }, taskId, userIds) {
    const row = await database.queryRow(getStatements(models).write, { taskId, userIds, now: getNow() });
    return { task: row && assembleTask(row), revision: row?.revision };
}

export async function loadTasksForWrite({ database, models, getNow }, taskIds) {
    const rows = await database.queryRows(getStatements(models).writeMany, { taskIds, userIds: [], now: getNow() });
    return rows.map((row) => ({ task: assembleTask(row), revision: row.revision }));
}

/** Returns `{ people, revision, taskExists }` for a task that is about to be created. */
export async function loadPeopleForCreation({ database, getNow }, taskId, userIds) {
    const row = await database.queryRow(CREATION_SQL, { taskId, userIds, now: getNow() });
    return { ...row, people: indexPeople(row.people) };
}
