/**
 * The SQL behind each list scope. A source is `{ from, where, sortKey, taskId, columns? }`:
 * `from` yields each task once as `t`, `(sortKey, taskId)` is the order, and `columns` are added to each row.
 */
import { assertAllowed } from '@countersign/domain/errors.js';
import { canManage, checkAccessLevel, isAdmin } from '@countersign/domain/roles.js';
import { buildColumnsSql, buildJsonArraySql, buildTimestampSql } from '../db/modelSql.js';
import { IS_FLAGGED_SQL } from './conditions.js';

const DEPARTMENT_ASSIGNMENTS_SQL = `
    task_assignees a JOIN users u ON u.id = a.user_id WHERE u.department_id = $actorDepartmentId`;

function buildEpochSql(expression) {
    return `(extract(epoch FROM ${expression}) * 1000)::bigint`;
}

export function buildTaskSource(where) {
    return { from: 'tasks t', where, sortKey: 't.sort_key', taskId: 't.id' };
}

/** The outer join lets PostgreSQL skip `tasks` when no filter reads it. */
export function buildAssignmentSource(where, assignmentsSql = 'task_assignees') {
    const from = `${assignmentsSql} a LEFT JOIN tasks t ON t.id = a.task_id`;
    return { from, where, sortKey: 'a.sort_key', taskId: 'a.task_id' };
}

/** The SQL counterpart of `canSeeTask` for anyone but an admin. */
function buildVisibleIdsSql(actor) {
    return `
        SELECT id FROM tasks WHERE created_by = $actorId
        UNION ALL SELECT task_id FROM task_assignees WHERE user_id = $actorId
        UNION ALL SELECT task_id FROM approval_stages WHERE approver_id = $actorId OR covering_for_id = $actorId
        ${canManage(actor) ? `UNION ALL SELECT task_id FROM ${DEPARTMENT_ASSIGNMENTS_SQL}` : ''}`;
}

export function buildIsVisibleSql(actor) {
    return isAdmin(actor) ? 'true' : `t.id IN (${buildVisibleIdsSql(actor)})`;
}

function buildTeamSource(actor) {
    assertAllowed(checkAccessLevel(actor, 'manager'));
    return isAdmin(actor)
        ? buildTaskSource('true')
        : buildAssignmentSource('true', `(SELECT DISTINCT a.sort_key, a.task_id FROM ${DEPARTMENT_ASSIGNMENTS_SQL})`);
}

function buildAttentionSource(actor) {
    if (isAdmin(actor)) {
        return buildTaskSource(IS_FLAGGED_SQL);
    }
    const isSupervisedSql = canManage(actor)
        ? `EXISTS (SELECT FROM users WHERE id = ANY(t.assignee_ids) AND department_id = $actorDepartmentId)`
        : 'false';
    return buildTaskSource(`${IS_FLAGGED_SQL} AND (t.created_by = $actorId OR ${isSupervisedSql})`);
}

function buildApprovalsSource(_actor, models) {
    const resultsSql = `
        SELECT ${buildColumnsSql(models.Attachment, 'f')} FROM attachments f
        WHERE f.task_id = t.id AND f.kind = 'result' ORDER BY f.created_at DESC`;
    return {
        from: 'approval_stages s JOIN tasks t ON t.id = s.task_id',
        where: `s.approver_id = $actorId AND s.decision = 'pending' AND s.waiting_since IS NOT NULL
            AND t.status = 'submitted'`,
        sortKey: buildEpochSql('s.waiting_since'),
        taskId: 't.id',
        columns: `
            (SELECT json_build_object(
                'id', s.id,
                'waitingSince', ${buildTimestampSql('s.waiting_since')},
                'coveringForName', (SELECT full_name FROM users WHERE id = s.covering_for_id))
            FROM approval_stages s WHERE s.task_id = t.id AND s."order" = t.current_stage) AS stage,
            ${buildJsonArraySql(resultsSql)} AS results`,
    };
}

function buildDecidedSource(actor, models) {
    return {
        from: `(
            SELECT task_id, max(decided_at) AS decided_at FROM stage_decisions
            WHERE approver_id = $actorId GROUP BY task_id
        ) d JOIN tasks t ON t.id = d.task_id`,
        where: buildIsVisibleSql(actor),
        sortKey: `-${buildEpochSql('d.decided_at')}`,
        taskId: 't.id',
        columns: `
            (SELECT to_json(latest) FROM (
                SELECT ${buildColumnsSql(models.StageDecision, 'd')} FROM stage_decisions d
                WHERE d.task_id = t.id AND d.approver_id = $actorId ORDER BY d.round DESC LIMIT 1
            ) latest) AS "ownDecision"`,
    };
}

const SOURCE_BUILDERS = {
    visible: (actor) => buildTaskSource(buildIsVisibleSql(actor)),
    assigned: () => buildAssignmentSource('a.user_id = $actorId'),
    created: () => buildTaskSource('t.created_by = $actorId'),
    team: buildTeamSource,
    attention: buildAttentionSource,
    approvals: buildApprovalsSource,
    decided: buildDecidedSource,
};

/** The source binds `$actorId` and `$actorDepartmentId`. */
export function buildScopeSource(scope, actor, models) {
    return SOURCE_BUILDERS[scope](actor, models);
}
