// The SQL condition of each figure. Counts and task lists both use it, so they cannot disagree.
import { DUE_SOON_DAY_COUNT } from '@countersign/domain/stats/constants.js';
import { buildTimestampSql } from '../db/modelSql.js';
import { IS_OPEN_SQL, IS_OVERDUE_SQL, IS_WORKLOAD_SQL } from '../tasks/conditions.js';
import { HAS_PROFILE_SQL } from '../users/queries.js';

const IS_APPROVED_SQL = `t.status = 'approved'`;
const IS_LATE_SQL = `t.completed_at > t.deadline AND ${IS_APPROVED_SQL}`;
const IS_NOT_YET_DUE_SQL = `t.deadline >= $now AND ${IS_OPEN_SQL}`;

/** Conditions on the `tasks` row `t`. They bind `$now`. */
export const TASK_CONDITIONS = {
    assigned: `t.status <> 'cancelled'`,
    approved: IS_APPROVED_SQL,
    onTime: `t.completed_at <= t.deadline AND ${IS_APPROVED_SQL}`,
    late: IS_LATE_SQL,
    lateSubmittedInTime: `${IS_LATE_SQL} AND t.submitted_at <= t.deadline`,
    firstRound: `t.round = 1 AND ${IS_APPROVED_SQL}`,
    overdue: IS_OVERDUE_SQL,
    notYetDue: IS_NOT_YET_DUE_SQL,
    dueSoon: `${IS_NOT_YET_DUE_SQL} AND t.deadline - $now <= interval '${DUE_SOON_DAY_COUNT} days'`,
    workload: IS_WORKLOAD_SQL,
    notStarted: `t.status = 'assigned'`,
    inProgress: `t.status = 'in_progress'`,
    rejected: `t.status = 'rejected'`,
    submitted: `t.status = 'submitted'`,
};

/** One row for each time a task waited for an approver, in any round. An undecided wait ends at `$now`. */
export const APPROVAL_WAITS_SQL = `(
    SELECT task_id, approver_id, received_at, decided_at AS ended_at, true AS is_decided FROM stage_decisions
    UNION ALL
    SELECT s.task_id, s.approver_id, s.received_at, $now::timestamptz, false
    FROM approval_stages s JOIN tasks t ON t.id = s.task_id
    WHERE s.decision = 'pending' AND s.waiting_since IS NOT NULL AND ${TASK_CONDITIONS.submitted}
)`;

/** Conditions on the row `w` of APPROVAL_WAITS_SQL. */
export const WAIT_CONDITIONS = { received: 'true', decided: 'w.is_decided', awaitingDecision: 'NOT w.is_decided' };

export const WAIT_DURATION_SQL = 'w.ended_at - w.received_at';

export const NEXT_DEADLINE_SQL = `
    ${buildTimestampSql(`min(t.deadline) FILTER (WHERE ${IS_NOT_YET_DUE_SQL})`)} AS "nextDeadline"`;

/** Whether the `users` row `u` can be given tasks. Such users are listed even if they have none. */
export const IS_ASSIGNABLE_SQL = `(u.active AND ${HAS_PROFILE_SQL})`;

/** A task belongs to the period in which it was created. */
export function buildTaskPeriodSql(startsAt = '$startsAt', endsAt = '$endsAt') {
    return `t.created_at >= ${startsAt} AND t.created_at < ${endsAt}`;
}

/** A wait belongs to the period in which it ended. */
export function buildWaitPeriodSql(startsAt = '$startsAt', endsAt = '$endsAt') {
    return `w.ended_at >= ${startsAt} AND w.ended_at < ${endsAt}`;
}

/** Aggregate columns that count each of `figures` over the rows `t`. */
export function buildCountsSql(figures) {
    return figures.map((figure) => `count(*) FILTER (WHERE ${TASK_CONDITIONS[figure]})::int AS "${figure}"`).join(', ');
}

/** Selects `figures` from the outer-joined row `counts`, with 0 where that row is missing. */
export function buildJoinedCountsSql(figures) {
    return figures.map((figure) => `coalesce(counts."${figure}", 0) AS "${figure}"`).join(', ');
}

export function buildMillisecondsSql(intervalSql) {
    return `round(extract(epoch FROM ${intervalSql}) * 1000)`;
}
