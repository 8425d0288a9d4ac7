import { getRangeBounds } from '@countersign/domain/periods.js';
import { buildJsonArraySql, memoizeByArgument } from '../db/modelSql.js';
import { markPrepared } from '../db/preparedStatements.js';
import { CLOSED_SORT_KEY_BASE } from '../tasks/conditions.js';
import { TASK_ROW_COLUMNS_SQL } from '../tasks/taskPages.js';
import { buildEventsInRangeSql } from './eventQueries.js';

const IS_SORT_KEY_IN_RANGE_SQL = `(
    sort_key BETWEEN $firstMs AND $lastMs
    OR sort_key BETWEEN ${CLOSED_SORT_KEY_BASE} - $lastMs AND ${CLOSED_SORT_KEY_BASE} - $firstMs)`;

// Each branch starts from an index on the user. The last uses a subquery, because a join may be planned as a scan of
// all tasks.
const TASKS_SQL = `
    SELECT ${TASK_ROW_COLUMNS_SQL} FROM tasks t
    WHERE t.id = ANY(ARRAY(
        SELECT task_id FROM task_assignees WHERE user_id = $userId AND ${IS_SORT_KEY_IN_RANGE_SQL}
        UNION ALL SELECT id FROM tasks WHERE created_by = $userId AND ${IS_SORT_KEY_IN_RANGE_SQL}
        UNION ALL SELECT task_id FROM approval_stages
            WHERE (approver_id = $userId OR covering_for_id = $userId)
                AND tstzrange($startsAt, $endsAt) @> (SELECT deadline FROM tasks WHERE id = task_id)))
    ORDER BY t.deadline, t.id`;

const getCalendarSql = memoizeByArgument((models) => {
    const eventsSql = `${buildEventsInRangeSql(models)} ORDER BY e.starts_at, e.id`;
    return markPrepared(`SELECT ${buildJsonArraySql(TASKS_SQL)} AS tasks, ${buildJsonArraySql(eventsSql)} AS events`);
});

/** `{ tasks, events }` of the dates `{ from, to }`: the tasks that the user is assigned, created or approves. */
export function getCalendar({ config, database, models, getNow }, userId, dateRange) {
    const { startsAt, endsAt } = getRangeBounds(dateRange, config.timeZone);
    return database.queryRow(getCalendarSql(models), {
        userId,
        now: getNow(),
        startsAt,
        endsAt,
        firstMs: Date.parse(startsAt),
        lastMs: Date.parse(endsAt) - 1,
    });
}
