import { ROLE_LABELS } from '../constants/labels';
import { formatCount } from './format';

export const USER_STATUS_LABELS = {
    active: 'Active',
    invited: 'Invited',
    incomplete: 'To set up',
    deactivated: 'Deactivated',
};

export function formatPeopleCount(count) {
    return formatCount(count, 'person', 'people');
}

/** "Manager, Physics"; "No role, no department"; "Administrator" */
export function formatPosition({ role, departmentName }) {
    const missingDepartmentText = role === 'admin' ? null : 'no department';
    return [ROLE_LABELS[role] ?? 'No role', departmentName ?? missingDepartmentText].filter(Boolean).join(', ');
}

/** Describes the effects of a deactivation. `counts` is the body of GET /users/:id/open-task-counts. */
export function describeDeactivation(counts, { isOwnAccount }) {
    const accessText = isOwnAccount
        ? 'You lose access at once. Only another administrator can undo this.'
        : 'They lose access at once. Their history stays, and you can reactivate them later.';
    if (counts.total === 0) {
        return `${accessText}\n\nNo unfinished task is affected.`;
    }
    const relations = [
        ['assignee', counts.assigned],
        ['creator', counts.created],
        ['approver', counts.approving],
    ]
        .filter(([, count]) => count > 0)
        .map(([relation, count]) => `${count} as ${relation}`);
    const flagText = `${formatCount(counts.total, 'unfinished task')} will be flagged under “Needs attention”`;
    return `${accessText}\n\n${flagText} (${relations.join(', ')}).`;
}
