import { assertAllowed } from '@countersign/domain/errors.js';
import { getRangeBounds, getZonedDate } from '@countersign/domain/periods.js';
import { canManage } from '@countersign/domain/roles.js';
import { checkApproverAccess, checkPersonAccess } from '@countersign/domain/stats/access.js';
import { APPROVER_FIGURES, CURRENT_FIGURES, PERSON_FIGURES } from '@countersign/domain/stats/constants.js';
import { buildTrend, getTrendRanges } from '@countersign/domain/stats/trend.js';
import { buildJsonArraySql } from '../db/modelSql.js';
import { markPrepared } from '../db/preparedStatements.js';
import { buildAssignmentSource, buildIsVisibleSql } from '../tasks/scopes.js';
import { queryTaskPage } from '../tasks/taskPages.js';
import { IS_OPEN_OR_RECENT_ASSIGNMENT_SQL, JOIN_ASSIGNED_TASK_SQL } from './assignments.js';
import {
    APPROVAL_WAITS_SQL,
    buildCountsSql,
    buildMillisecondsSql,
    buildTaskPeriodSql,
    buildWaitPeriodSql,
    NEXT_DEADLINE_SQL,
    TASK_CONDITIONS,
    WAIT_CONDITIONS,
    WAIT_DURATION_SQL,
} from './figures.js';
import { buildFilteredTaskSource } from './taskSource.js';

function buildMedianSql(intervalSql) {
    return buildMillisecondsSql(`percentile_cont(0.5) WITHIN GROUP (ORDER BY ${intervalSql})`);
}

// `waiting.duration` is null unless the task is approved, and the medians ignore nulls.
const PERIOD_COUNTS_SQL = `
    SELECT ${buildCountsSql(PERSON_FIGURES)},
        ${buildMedianSql('t.completed_at - t.started_at - waiting.duration')} AS "medianWorkingMs",
        ${buildMedianSql('waiting.duration')} AS "medianWaitingMs"
    FROM periods p
    LEFT JOIN person_tasks t ON ${buildTaskPeriodSql('p.starts_at', 'p.ends_at')}
    CROSS JOIN LATERAL (
        SELECT sum(d.decided_at - d.waiting_since) AS duration FROM stage_decisions d
        WHERE d.task_id = t.id AND ${TASK_CONDITIONS.approved}
    ) waiting
    GROUP BY p.starts_at ORDER BY p.starts_at`;

const PERIOD_DECISIONS_SQL = `
    SELECT count(DISTINCT w.task_id)::int AS decided, ${buildMedianSql(WAIT_DURATION_SQL)} AS "medianDecisionMs"
    FROM periods p
    LEFT JOIN person_waits w ON ${WAIT_CONDITIONS.decided} AND ${buildWaitPeriodSql('p.starts_at', 'p.ends_at')}
    GROUP BY p.starts_at ORDER BY p.starts_at`;

/**
 * The FROM and WHERE clauses of the waits `w` for the approver `$userId`. An approver who was replaced after an earlier
 * round may have lost access to the task. The first test spares the full visibility check in all other cases.
 */
function buildPersonWaitsSql(actor) {
    return `
        FROM ${APPROVAL_WAITS_SQL} w
        WHERE w.approver_id = $userId AND (
            $actorId IN (SELECT approver_id FROM approval_stages WHERE task_id = w.task_id)
            OR (SELECT ${buildIsVisibleSql(actor)} FROM tasks t WHERE t.id = w.task_id))`;
}

function buildPersonStatsSql(actor) {
    return markPrepared(`
        WITH periods AS (
            SELECT * FROM unnest($periodStarts::timestamptz[], $periodEnds::timestamptz[]) AS p(starts_at, ends_at)
        ), person_tasks AS MATERIALIZED (
            SELECT t.id, t.status, t.round, t.deadline, t.created_at, t.started_at, t.submitted_at, t.completed_at
            FROM task_assignees a ${JOIN_ASSIGNED_TASK_SQL}
            WHERE a.user_id = $userId AND ${IS_OPEN_OR_RECENT_ASSIGNMENT_SQL}
        ), person_waits AS MATERIALIZED (
            SELECT w.* ${buildPersonWaitsSql(actor)}
            AND (${WAIT_CONDITIONS.awaitingDecision} OR ${buildWaitPeriodSql()})
        )
        SELECT ${buildJsonArraySql(PERIOD_COUNTS_SQL)} AS "periodCounts",
            ${buildJsonArraySql(PERIOD_DECISIONS_SQL)} AS "periodDecisions",
            (SELECT count(*)::int FROM person_waits w WHERE ${WAIT_CONDITIONS.awaitingDecision}) AS "awaitingDecision",
            (SELECT to_json(counts) FROM (
                SELECT ${buildCountsSql(CURRENT_FIGURES)}, ${NEXT_DEADLINE_SQL} FROM person_tasks t
            ) counts) AS "currentCounts"`);
}

function bindPerson(actor, person) {
    return { userId: person.id, actorId: actor.id, actorDepartmentId: actor.departmentId };
}

/** Returns the user `userId`, or throws if `actor` may not see that user's figures. */
export async function getVisiblePerson({ models }, actor, userId) {
    const attributes = ['id', 'fullName', 'role', 'departmentId'];
    const person = await models.User.findByPk(userId, { attributes, raw: true });
    assertAllowed(checkPersonAccess(actor, person));
    return person;
}

export async function getPersonStats({ config, database, getNow }, { actor, person, period, date }) {
    const now = getNow();
    const ranges = getTrendRanges(period, date ?? getZonedDate(now, config.timeZone));
    const bounds = ranges.map((range) => getRangeBounds(range, config.timeZone));
    const row = await database.queryRow(buildPersonStatsSql(actor), {
        ...bindPerson(actor, person),
        now,
        periodStarts: bounds.map(({ startsAt }) => startsAt),
        periodEnds: bounds.map(({ endsAt }) => endsAt),
        startsAt: bounds[0].startsAt,
        endsAt: bounds.at(-1).endsAt,
    });

    const canSeeDecisions = checkApproverAccess(actor, person) === null;
    const trend = buildTrend(
        ranges.map((range, index) => ({
            ...range,
            ...row.periodCounts[index],
            decisions: canSeeDecisions ? row.periodDecisions[index] : null,
        })),
    );
    return {
        userId: person.id,
        fullName: person.fullName,
        isApprover: canManage(person),
        period,
        ...trend.at(-1),
        trend,
        current: { ...row.currentCounts, awaitingDecision: canSeeDecisions ? row.awaitingDecision : null },
    };
}

function buildApproverListSource(actor, { figure, from }) {
    return buildFilteredTaskSource(`t.id = ANY(ARRAY(
        SELECT w.task_id ${buildPersonWaitsSql(actor)}
        AND ${WAIT_CONDITIONS[figure]} AND ${from ? buildWaitPeriodSql() : 'true'}))`);
}

function buildAssigneeListSource({ figure, from }) {
    const where = `a.user_id = $userId AND ${TASK_CONDITIONS[figure]} AND ${from ? buildTaskPeriodSql() : 'true'}`;
    return { ...buildAssignmentSource(where), from: `task_assignees a ${JOIN_ASSIGNED_TASK_SQL}` };
}

export function listPersonTasks(context, { actor, person, query }) {
    const isApproverFigure = APPROVER_FIGURES.includes(query.figure);
    if (isApproverFigure) {
        assertAllowed(checkApproverAccess(actor, person));
    }
    const bounds = query.from ? getRangeBounds(query, context.config.timeZone) : {};
    return queryTaskPage(context, {
        source: isApproverFigure ? buildApproverListSource(actor, query) : buildAssigneeListSource(query),
        bind: { ...bindPerson(actor, person), ...bounds },
        limit: query.limit,
        cursor: query.cursor,
    });
}
