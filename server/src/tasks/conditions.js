// SQL conditions on the `tasks` row `t`.
import { CLOSED_STATUSES, WORKLOAD_STATUSES } from '@countersign/domain/tasks/constants.js';
import { buildConstantListSql } from '../db/modelSql.js';

export const IS_OPEN_SQL = `t.status NOT IN ${buildConstantListSql(CLOSED_STATUSES)}`;
export const IS_WORKLOAD_SQL = `t.status IN ${buildConstantListSql(WORKLOAD_STATUSES)}`;
export const IS_OVERDUE_SQL = `(t.deadline < $now AND ${IS_OPEN_SQL})`;
export const IS_FLAGGED_SQL = `(t.flags <> '[]')`;

/** The `sort_key` of an open task is its deadline in epoch milliseconds. That of a closed task is this minus it. */
export const CLOSED_SORT_KEY_BASE = 1e14;

/** Like IS_OPEN_SQL, but on the `task_assignees` row `a`, whose index can answer it. */
export const IS_OPEN_ASSIGNMENT_SQL = `a.sort_key < ${CLOSED_SORT_KEY_BASE / 2}`;
