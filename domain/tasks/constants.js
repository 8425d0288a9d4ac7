/** Statuses in which the next move is the assignee's. These count as workload. */
export const WORKLOAD_STATUSES = ['assigned', 'in_progress', 'rejected'];
export const CLOSED_STATUSES = ['approved', 'cancelled'];
export const TASK_STATUSES = ['assigned', 'in_progress', 'submitted', 'approved', 'rejected', 'cancelled'];
export const PRIORITIES = ['low', 'normal', 'high'];
export const ATTACHMENT_KINDS = ['result', 'reference'];
export const TASK_SCOPES = ['visible', 'assigned', 'created', 'approvals', 'decided', 'team', 'attention'];

export const TASK_LIMITS = {
    minTitleLength: 3,
    maxTitleLength: 120,
    maxDescriptionLength: 4000,
    maxAssigneeCount: 50,
    maxStepCount: 20,
    maxStepLength: 500,
    maxApproverCount: 5,
    maxAttachmentCount: 10,
    minReasonLength: 5,
    maxCommentLength: 2000,
    maxCommentCount: 500,
};
