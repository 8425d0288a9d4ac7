import { DomainError } from '@countersign/domain/errors.js';
import { presentTask } from '@countersign/domain/tasks/presentation.js';
import { TASK_REFUSALS } from '@countersign/domain/tasks/refusals.js';
import { assertVisible } from '@countersign/domain/tasks/transitions.js';
import { foldCase } from '@countersign/domain/text.js';
import { markPrepared } from '../db/preparedStatements.js';
import { IS_FLAGGED_SQL, IS_OVERDUE_SQL, IS_WORKLOAD_SQL } from './conditions.js';
import { loadTask } from './loading.js';
import { buildScopeSource } from './scopes.js';
import { queryTaskPage } from './taskPages.js';

function buildFilterConditions({ status, priority, overdue, flagged, q }) {
    const buildBooleanCondition = (value, sql) => (value ? sql : `NOT ${sql}`);
    return [
        status && 't.status = ANY($status)',
        priority && 't.priority = $priority',
        overdue !== undefined && buildBooleanCondition(overdue, IS_OVERDUE_SQL),
        flagged !== undefined && buildBooleanCondition(flagged, IS_FLAGGED_SQL),
        q && 'strpos(t.search_title, $searchText) > 0',
    ].filter(Boolean);
}

function bindActor(actor) {
    return { actorId: actor.id, actorDepartmentId: actor.departmentId };
}

export function listTasks(context, actor, query) {
    const { scope, status, priority, q, limit, cursor } = query;
    return queryTaskPage(context, {
        source: buildScopeSource(scope, actor, context.models),
        conditions: buildFilterConditions(query),
        bind: { status, priority, searchText: q && foldCase(q), ...bindActor(actor) },
        limit,
        cursor,
    });
}

export function countTasks({ database, models, getNow }, actor, scope) {
    const { from, where } = buildScopeSource(scope, actor, models);
    const sql = markPrepared(`
        SELECT count(*) FILTER (WHERE ${IS_WORKLOAD_SQL})::int AS open,
            count(*) FILTER (WHERE t.status = 'submitted')::int AS submitted,
            count(*) FILTER (WHERE ${IS_OVERDUE_SQL})::int AS overdue,
            count(*) FILTER (WHERE t.status = 'approved')::int AS approved,
            count(*)::int AS total
        FROM ${from} WHERE ${where}`);
    return database.queryRow(sql, { ...bindActor(actor), now: getNow() });
}

export async function getTask(context, actor, taskId) {
    const task = await loadTask(context, taskId);
    assertVisible(task, actor);
    return presentTask(task, context.getNow());
}

/** The id of the task that a step, stage or attachment belongs to. A missing record looks like a hidden task. */
export async function getParentTaskId(model, recordId) {
    const record = await model.findByPk(recordId, { attributes: ['taskId'], raw: true });
    if (!record) {
        throw new DomainError(TASK_REFUSALS.notFound);
    }
    return record.taskId;
}
