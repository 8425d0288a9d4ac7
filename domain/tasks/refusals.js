import { defineFieldRefusal } from '../errors.js';
import { TASK_LIMITS } from './constants.js';

function defineRefusal(kind, code, message) {
    return { kind, code, message };
}

export const TASK_REFUSALS = {
    notFound: defineRefusal('notFound', 'not_found', 'This has been removed, or is no longer yours to see.'),

    notAssignee: defineRefusal('forbidden', 'not_assignee', 'Only an assignee of the task can do this.'),
    notCreator: defineRefusal('forbidden', 'not_creator', 'Only the person who created the task can do this.'),
    notCurrentApprover: defineRefusal('forbidden', 'not_current_approver', 'It is not your turn to decide.'),
    notExtensionDecider: defineRefusal('forbidden', 'not_extension_decider', 'Someone else decides on more time.'),
    replacementOnly: defineRefusal('forbidden', 'replacement_only', 'You can only replace a deactivated assignee.'),

    staleVersion: defineRefusal('conflict', 'stale_version', 'Someone else changed this task just now.'),
    approved: defineRefusal('conflict', 'task_approved', 'This task is approved and can no longer change.'),
    cancelled: defineRefusal('conflict', 'task_cancelled', 'This task was cancelled.'),
    underReview: defineRefusal('conflict', 'task_submitted', 'This task is waiting for approval.'),
    notStarted: defineRefusal('conflict', 'task_not_started', 'Start the task first.'),
    alreadyStarted: defineRefusal('conflict', 'task_already_started', 'This task is already in progress.'),
    notSubmitted: defineRefusal('conflict', 'task_not_submitted', 'This task is not waiting for a decision.'),
    stageDecided: defineRefusal('conflict', 'stage_decided', "A stage that has been decided can't change."),
    stepsLocked: defineRefusal('conflict', 'steps_locked', "Steps can't change while the task waits for approval."),
    assigneesLocked: defineRefusal(
        'conflict',
        'assignees_locked',
        'While the task waits for approval, only a deactivated assignee can be replaced.',
    ),
    approvalRecorded: defineRefusal(
        'conflict',
        'approval_recorded',
        "This task has an approval on record, so it can't be deleted.",
    ),
    extensionPending: defineRefusal('conflict', 'extension_pending', 'A request for more time is already waiting.'),
    extensionDecided: defineRefusal('conflict', 'extension_decided', 'This request has already been answered.'),

    deadlineInPast: defineFieldRefusal('deadline', 'deadline_in_past', 'Choose a deadline in the future.'),
    resultMissing: defineRefusal('invalid', 'result_missing', 'Upload a result before you submit.'),
    tooManyAttachments: defineRefusal(
        'invalid',
        'too_many_files',
        `A task can have ${TASK_LIMITS.maxAttachmentCount} files. Remove one to add another.`,
    ),
    tooManyComments: defineRefusal(
        'invalid',
        'too_many_comments',
        `A task can have ${TASK_LIMITS.maxCommentCount} comments.`,
    ),
};
