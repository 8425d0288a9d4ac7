import { buildTaskSource } from '../tasks/scopes.js';

/**
 * A list source that applies `where` first and sorts the result. Adding 0 keeps the planner from walking the sort_key
 * index, in which the tasks of an earlier period come after all newer ones.
 */
export function buildFilteredTaskSource(where) {
    return { ...buildTaskSource(where), sortKey: 't.sort_key + 0' };
}
