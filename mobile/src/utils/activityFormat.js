import { PRIORITY_LABELS } from '../constants/labels';

function describeListChange({ added, removed }, describeAddition, describeRemoval) {
    return [...added.map(describeAddition), ...removed.map(describeRemoval)];
}

/** The lines that describe one entry of an edit's `details.changes`. */
function describeChange(change, { formatDateTime }) {
    const { field, from, to } = change;
    switch (field) {
        case 'title':
            return [`Renamed from “${from}” to “${to}”`];
        case 'priority':
            return [`Priority changed from ${PRIORITY_LABELS[from]} to ${PRIORITY_LABELS[to]}`];
        case 'deadline':
            return [`Deadline moved from ${formatDateTime(from)} to ${formatDateTime(to)}`];
        case 'description':
            return ['Description changed'];
        case 'assignees':
            return describeListChange(
                change,
                (name) => `Assigned to ${name}`,
                (name) => `No longer assigned to ${name}`,
            );
        case 'steps': {
            const lines = describeListChange(
                change,
                (text) => `Step added: ${text}`,
                (text) => `Step removed: ${text}`,
            );
            return lines.length > 0 ? lines : ['Steps reordered'];
        }
        case 'approvers':
            return [`Approvers changed from ${from.join(', ')} to ${to.join(', ')}`];
        default:
            return [];
    }
}

function describeDecision(verb, { stageOrder, coveringForName, comment }) {
    const coverSuffix = coveringForName ? `, covering for ${coveringForName}` : '';
    return { summary: `${verb} stage ${stageOrder}${coverSuffix}`, quote: comment };
}

/**
 * Words an activity entry as `{ summary, lines?, quote?, subjectName? }`. `summary` continues a sentence that starts
 * with `subjectName`, or with the actor's name if there is none. `quote` is text that a user wrote.
 */
export function describeActivity({ action, details }, dateFormat) {
    const { formatDateTime } = dateFormat;
    switch (action) {
        case 'created':
            return { summary: 'created the task' };
        case 'started':
            return { summary: details.round > 1 ? `started round ${details.round}` : 'started the task' };
        case 'submitted':
            return { summary: 'submitted for approval' };
        case 'cancelled':
            return { summary: 'cancelled the task' };
        case 'stage_approved':
            return describeDecision('approved', details);
        case 'stage_rejected':
            return describeDecision('rejected', details);
        case 'edited':
            return {
                summary: 'edited the task',
                lines: details.changes.flatMap((change) => describeChange(change, dateFormat)),
            };
        case 'attachment_added':
            return { summary: `uploaded a ${details.kind}`, lines: [details.fileName] };
        case 'attachment_removed':
            return { summary: `removed a ${details.kind}`, lines: [details.fileName] };
        case 'commented':
            return { summary: 'commented', quote: details.text };
        case 'extension_requested':
            return { summary: `asked for more time, until ${formatDateTime(details.deadline)}`, quote: details.reason };
        case 'extension_granted': {
            const change = { field: 'deadline', from: details.previousDeadline, to: details.deadline };
            return { summary: 'granted more time', lines: describeChange(change, dateFormat) };
        }
        case 'extension_declined':
            return { summary: 'declined the request for more time' };
        case 'cover_started':
            return {
                subjectName: details.deputyName,
                summary: `took over stage ${details.stageOrder}, covering for ${details.approverName}`,
            };
        case 'cover_ended':
            return {
                subjectName: details.approverName,
                summary: `got stage ${details.stageOrder} back from ${details.deputyName}`,
            };
        default:
            // An installed app can be older than the server.
            return { summary: 'updated the task' };
    }
}
