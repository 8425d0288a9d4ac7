// The recipients and texts of the notices about a task change. A draft is `{ userIds, type?, title, detail }`.
import { formatTimestamp } from '../periods.js';
import { isActiveManager, isAdmin } from '../roles.js';
import { truncateText } from '../text.js';
import {
    canDecideExtension,
    canSeeTask,
    getExtensionDeciderId,
    isAvailableManager,
    isTaskSupervisor,
} from './access.js';
import { diffIds } from './assignees.js';
import { describeFlag, getDecidableStage, subtractFlags } from './flags.js';
import { getChainUserIds, getCurrentStage, isOpen, isPending, wasEverSubmitted } from './state.js';

const MAX_BODY_LENGTH = 300;

/** Admins other than the creator are included only if none of the other `people` satisfies `canAct`. */
function selectResponsibleIds(task, people, canAct) {
    const closestPeople = people.filter((person) => !isAdmin(person) || person.id === task.createdBy);
    return (closestPeople.some(canAct) ? closestPeople : people).map(({ id }) => id);
}

function draftApprovalNotices({ before, after, formatTime }) {
    const stage = getDecidableStage(after);
    const previousStage = before && getDecidableStage(before);
    if (!stage || (stage.id === previousStage?.id && stage.approverId === previousStage.approverId)) {
        return [];
    }
    const coverText = stage.coveringForId ? `, covering for ${after.people[stage.coveringForId].fullName}` : '';
    const detail = `Stage ${stage.order} of ${after.stages.length}${coverText}. Due ${formatTime(after.deadline)}.`;
    return [{ userIds: [stage.approverId], type: 'approval_needed', title: 'Your approval is needed', detail }];
}

function draftAssignmentNotices({ before, after, actor, formatTime }) {
    if (before?.assigneeIds === after.assigneeIds) {
        return [];
    }
    const { addedIds, removedIds } = diffIds(before?.assigneeIds ?? [], after.assigneeIds);
    const detail = `From ${actor.fullName}, due ${formatTime(after.deadline)}.`;
    return [
        { userIds: addedIds, type: 'task_assigned', title: 'New task for you', detail },
        { userIds: removedIds, title: 'Task reassigned', detail: `${actor.fullName} took you off this task.` },
    ];
}

function draftReplacementNotices({ before, after }) {
    if (!wasEverSubmitted(after) || !isOpen(after)) {
        return [];
    }
    const { removedIds } = diffIds(getChainUserIds(before.stages.filter(isPending)), getChainUserIds(after.stages));
    const deferredIds = getChainUserIds(after.stages.slice(after.currentStage)).filter(
        (id) => id === getCurrentStage(before)?.approverId,
    );
    return [
        { userIds: removedIds, title: 'Your approval is no longer needed', detail: 'Someone else will decide.' },
        { userIds: deferredIds, title: 'Your turn comes later', detail: 'Someone else will decide first.' },
    ];
}

function draftFlagNotices({ before, after }) {
    const newFlags = subtractFlags(after.flags, before?.flags ?? []);
    if (newFlags.length === 0) {
        return [];
    }
    const people = Object.values(after.people).filter(
        (person) => person.id === after.createdBy || isTaskSupervisor(after, person),
    );
    const detail = newFlags.map((flag) => describeFlag(after, flag)).join(' ');
    return [{ userIds: selectResponsibleIds(after, people, isActiveManager), title: 'A task needs attention', detail }];
}

/** For a new request for more time, and for a waiting one that an edit passes to another person. */
function draftExtensionNotices({ before, after, formatTime }) {
    const request = after.extensionRequest;
    if (!request || (before.extensionRequest && getExtensionDeciderId(before) === getExtensionDeciderId(after))) {
        return [];
    }
    const deciders = Object.values(after.people).filter((person) => canDecideExtension(after, person));
    const userIds = selectResponsibleIds(after, deciders, isAvailableManager);
    const { fullName } = after.people[request.requestedBy];
    const detail = `${fullName} asks for ${formatTime(request.deadline)}: ${request.reason}`;
    return [{ userIds, title: 'More time requested', detail }];
}

/** The current approver, and the commenters who still see the task. */
function listCommentFollowerIds(task) {
    const commenterIds = task.activity.filter(({ action }) => action === 'commented').map(({ actorId }) => actorId);
    const followerIds = new Set([getCurrentStage(task)?.approverId, ...commenterIds]);
    return [...followerIds].filter((id) => id && canSeeTask(task, task.people[id]));
}

function draftActivityNotice({ action, details }, { after: task, actor, formatTime }) {
    const userIds = [...task.assigneeIds, task.createdBy];
    const name = actor?.fullName;
    switch (action) {
        case 'started':
            return { userIds, title: 'Task started', detail: `${name} started work.` };
        case 'submitted':
            return { userIds, title: 'Task submitted', detail: `${name} submitted it for approval.` };
        case 'cancelled':
            return { userIds, title: 'Task cancelled', detail: `${name} cancelled it.` };
        case 'stage_approved': {
            const stageTitle = `Stage ${details.stageOrder} of ${task.stages.length} approved`;
            return { userIds, title: isOpen(task) ? stageTitle : 'Task approved', detail: `${name} signed it off.` };
        }
        case 'stage_rejected':
            return { userIds, title: 'Task rejected', detail: `${name}: ${details.comment}` };
        case 'commented':
            return {
                userIds: [...userIds, ...listCommentFollowerIds(task)],
                title: 'New comment',
                detail: `${name}: ${details.text}`,
            };
        case 'edited':
            return details.changes.some(({ field }) => field === 'deadline')
                ? { userIds, title: 'Deadline changed', detail: `Now due ${formatTime(task.deadline)}.` }
                : null;
        case 'extension_granted':
            return { userIds, title: 'More time granted', detail: `Now due ${formatTime(task.deadline)}.` };
        case 'extension_declined':
            return { userIds, title: 'More time declined', detail: `Still due ${formatTime(task.deadline)}.` };
        default:
            return null;
    }
}

/** Returns `[{ userId, type, targetId, title, body }]`: at most one notice a person, and none for the actor. */
export function deriveNotices({ before, after, newEntries }, { actor, timeZone }) {
    const change = { before, after, actor, formatTime: (timestamp) => formatTimestamp(timestamp, timeZone) };
    const draftsByPrecedence = [
        ...draftApprovalNotices(change),
        ...draftAssignmentNotices(change),
        ...draftFlagNotices(change),
        ...draftReplacementNotices(change),
        ...draftExtensionNotices(change),
        ...newEntries.map((entry) => draftActivityNotice(entry, change)).filter(Boolean),
    ];
    const noticesByUserId = new Map();
    for (const { userIds, type = 'status_changed', title, detail } of draftsByPrecedence) {
        for (const userId of userIds) {
            if (userId !== actor?.id && after.people[userId].active && !noticesByUserId.has(userId)) {
                const lastVisibleTask = canSeeTask(after, after.people[userId]) ? after : before;
                const body = truncateText(`${lastVisibleTask.title} · ${detail}`, MAX_BODY_LENGTH);
                noticesByUserId.set(userId, { userId, type, targetId: after.id, title, body });
            }
        }
    }
    return [...noticesByUserId.values()];
}
