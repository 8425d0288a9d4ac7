import { buildTimestampSql } from '../db/modelSql.js';
import { markPrepared } from '../db/preparedStatements.js';
import { IS_FLAGGED_SQL, IS_OVERDUE_SQL } from './conditions.js';

/** The columns of a list row, from the `tasks` row `t`. Binds `$now`. */
export const TASK_ROW_COLUMNS_SQL = `
    t.id, t.title, t.priority, ${buildTimestampSql('t.deadline')} AS deadline, t.status, t.created_by AS "createdBy",
    t.current_stage AS "currentStage", t.round, t.version, t.steps_done AS "stepsDone", t.steps_total AS "stepsTotal",
    t.stages_total AS "stagesTotal", ${IS_OVERDUE_SQL} AS overdue, ${IS_FLAGGED_SQL} AS flagged,
    ARRAY(
        SELECT (SELECT assignee FROM (SELECT id, full_name AS "fullName" FROM users WHERE id = assignee_id) assignee)
        FROM unnest(t.assignee_ids) assignee_id
    ) AS assignees`;

function buildPageSql({ from, where, sortKey, taskId, columns }, conditions) {
    return markPrepared(`
        WITH candidates AS (
            SELECT ${sortKey} AS sort_key, ${taskId} AS id FROM ${from}
            WHERE ${[where, ...conditions].map((condition) => `(${condition})`).join(' AND ')}
            ORDER BY 1, 2 LIMIT $limit::int + 1
        )
        SELECT
            to_json(ARRAY(
                SELECT (
                    SELECT item FROM (
                        SELECT ${[TASK_ROW_COLUMNS_SQL, columns].filter(Boolean).join(', ')}
                        FROM tasks t WHERE t.id = page.id
                    ) item)
                FROM (SELECT id FROM candidates ORDER BY sort_key, id LIMIT $limit) page
            ))::text AS items,
            (SELECT sort_key || '_' || id FROM candidates ORDER BY sort_key, id OFFSET $limit) AS "nextCursor"`);
}

/**
 * Returns a page of list rows as serialized JSON, which saves parsing it only to serialize it again.
 * `source` is described in scopes.js. A cursor names the first row of its page.
 */
export async function queryTaskPage({ database, getNow }, { source, conditions = [], bind, limit, cursor }) {
    const [cursorKey, cursorId] = cursor?.split('_') ?? [];
    const cursorConditions = cursor ? [`(${source.sortKey}, ${source.taskId}) >= ($cursorKey, $cursorId)`] : [];
    const sql = buildPageSql(source, [...conditions, ...cursorConditions]);
    const { items, nextCursor } = await database.queryRow(sql, { now: getNow(), limit, cursorKey, cursorId, ...bind });
    return `{"items":${items},"nextCursor":${JSON.stringify(nextCursor)}}`;
}
