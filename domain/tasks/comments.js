import { assertAllowed } from '../errors.js';
import { logActivity } from './activity.js';
import { checkComment } from './guards.js';

/** A repeated `input.id` is a retry, and changes nothing. */
export function addComment(task, command) {
    const { id, text } = command.input;
    if (task.activity.some((entry) => entry.id === id)) {
        return task;
    }
    assertAllowed(checkComment(task));
    return logActivity(task, command, { id, action: 'commented', details: { text } });
}
