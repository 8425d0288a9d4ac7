import { applyPeopleChange } from '@countersign/domain/tasks/transitions.js';
import { buildCommand } from './commands.js';
import { IS_OPEN_SQL } from './conditions.js';
import { IS_AWAY_SQL, loadTasksForWrite } from './loading.js';
import { lockPeopleExclusively } from './locks.js';
import { saveTransition } from './saving.js';

const AFFECTED_TASKS_SQL = `
    SELECT t.id FROM tasks t
    WHERE ${IS_OPEN_SQL} AND t.id IN (
        SELECT id FROM tasks WHERE created_by = $userId
        UNION SELECT task_id FROM task_assignees WHERE user_id = $userId
        UNION SELECT task_id FROM approval_stages WHERE covering_for_id = $userId
        UNION SELECT task_id FROM approval_stages
            WHERE decision = 'pending' AND approver_id IN (SELECT id FROM users WHERE $userId IN (id, deputy_id)))`;

async function reconcileTasks(context, { userId, actor }) {
    const { database } = context;
    const command = buildCommand(context, actor);
    const { now } = command;
    await database.queryRows(`UPDATE users SET away_applied = ${IS_AWAY_SQL} WHERE id = $userId`, { userId, now });
    const taskIds = (await database.queryRows(AFFECTED_TASKS_SQL, { userId })).map(({ id }) => id);
    for (const { task, revision } of await loadTasksForWrite(context, taskIds)) {
        // The people lock keeps other writes out, so the revision always matches.
        await saveTransition(context, applyPeopleChange(task, command), revision);
    }
}

/**
 * Runs `updateUser`, which may change the role, department, activation or cover of the user `userId`, and brings
 * their open tasks up to date in the same transaction. Such changes run one at a time. Returns its result.
 */
export function changeUserWithTasks(context, { userId, actor }, updateUser) {
    return context.database.runInTransaction(async () => {
        await lockPeopleExclusively(context);
        const result = await updateUser();
        await reconcileTasks(context, { userId, actor });
        return result;
    });
}
