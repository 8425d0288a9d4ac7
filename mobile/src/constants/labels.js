export const APP_NAME = 'Countersign';

export const STATUS_LABELS = {
    assigned: 'Assigned',
    in_progress: 'In progress',
    submitted: 'Submitted',
    approved: 'Approved',
    rejected: 'Rejected',
    cancelled: 'Cancelled',
};

export const PRIORITY_LABELS = { low: 'Low', normal: 'Normal', high: 'High' };

export const ROLE_LABELS = { staff: 'Staff', manager: 'Manager', admin: 'Administrator' };

/** Converts a label map to the `options` of SelectField, SegmentedControl and ChipGroup. */
export function createOptions(labels) {
    return Object.entries(labels).map(([value, label]) => ({ value, label }));
}

/** Like createOptions, with a first option that turns the filter off. */
export function createFilterOptions(labels) {
    return [{ value: null, label: 'Any' }, ...createOptions(labels)];
}
