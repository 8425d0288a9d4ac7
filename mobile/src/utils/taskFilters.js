import { canManage, isAdmin } from '@countersign/domain/roles.js';
import { WORKLOAD_STATUSES } from '@countersign/domain/tasks/constants.js';
import { PRIORITY_LABELS, STATUS_LABELS } from '../constants/labels';

/** `status` is null, a task status, or 'open' for all of WORKLOAD_STATUSES. */
export const DEFAULT_FILTERS = { status: null, priority: null, overdue: false };

export const STATUS_FILTER_LABELS = { open: 'Open', ...STATUS_LABELS };

/** The list scopes that `user` can switch between, as SegmentedControl options. */
export function getScopeOptions(user) {
    const assignedOption = { value: 'assigned', label: 'Assigned to me' };
    if (!canManage(user)) {
        return [assignedOption];
    }
    return [
        assignedOption,
        { value: 'created', label: 'Created by me' },
        { value: 'team', label: isAdmin(user) ? 'All' : 'Team' },
    ];
}

/** Returns `requestedScope` (a route parameter) if `user` has it, and the default scope of their role otherwise. */
export function resolveScope(user, requestedScope) {
    if (getScopeOptions(user).some(({ value }) => value === requestedScope)) {
        return requestedScope;
    }
    return canManage(user) ? 'created' : 'assigned';
}

/** Builds the query parameters of GET /tasks. An unused filter is undefined, so it is neither sent nor keyed. */
export function buildListParams(scope, { status, priority, overdue }, searchText) {
    return {
        scope,
        status: status === 'open' ? WORKLOAD_STATUSES.join() : (status ?? undefined),
        priority: priority ?? undefined,
        overdue: overdue || undefined,
        q: searchText.trim() || undefined,
    };
}

/** Lists the filters in use as `{ name, label }`. */
export function listActiveFilters({ status, priority, overdue }) {
    return [
        status && { name: 'status', label: STATUS_FILTER_LABELS[status] },
        priority && { name: 'priority', label: `${PRIORITY_LABELS[priority]} priority` },
        overdue && { name: 'overdue', label: 'Overdue' },
    ].filter(Boolean);
}

/** The filters that select the tasks behind `countName`, a field of GET /tasks/counts. */
function getCountFilters(countName) {
    return countName === 'overdue' ? { ...DEFAULT_FILTERS, overdue: true } : { ...DEFAULT_FILTERS, status: countName };
}

export function isCountSelected(filters, countName) {
    const { status, overdue } = getCountFilters(countName);
    return filters.status === status && filters.overdue === overdue;
}

export function toggleCountFilter(filters, countName) {
    return isCountSelected(filters, countName) ? DEFAULT_FILTERS : getCountFilters(countName);
}
