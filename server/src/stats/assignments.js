// Reads a person's tasks through the `task_assignees` row `a`, at a cost that is independent of other people's tasks.
import { CLOSED_SORT_KEY_BASE } from '../tasks/conditions.js';

/** Open, or due at `$startsAt` or later. A deadline follows the creation, so this covers all tasks created since. */
export const IS_OPEN_OR_RECENT_ASSIGNMENT_SQL = `
    a.sort_key <= (${CLOSED_SORT_KEY_BASE} - extract(epoch FROM $startsAt::timestamptz) * 1000)::bigint`;

/** Joins the task as `t`. The LIMIT forces a lookup by id, where the planner would otherwise scan all tasks. */
export const JOIN_ASSIGNED_TASK_SQL = 'CROSS JOIN LATERAL (SELECT * FROM tasks WHERE id = a.task_id LIMIT 1) t';
