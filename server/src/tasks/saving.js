import { getAudience } from '@countersign/domain/tasks/access.js';
import { countRemainingSteps } from '@countersign/domain/tasks/state.js';
import { foldCase } from '@countersign/domain/text.js';
import { saveChanges } from '../db/saveChanges.js';
import { enqueueJob } from '../jobs/queue.js';
import { ADMINS_TOPIC, getManagersTopic, getUserTopic, publishMessages } from '../live/messages.js';
import { buildNotification, buildNotificationMessage } from '../notifications/records.js';
import { buildRevisionPrecondition } from './locks.js';
import { TASK_COLLECTIONS } from './models.js';

function buildTaskRecord(task) {
    const { steps, stages, decisions, attachments, activity, people, ...columns } = task;
    return {
        searchTitle: foldCase(task.title),
        stepsDone: steps.length - countRemainingSteps(task),
        stepsTotal: steps.length,
        stagesTotal: stages.length,
        ...columns,
    };
}

/** The message for everyone who sees any of `taskStates`, which are states of one task. */
export function buildTaskMessage(taskStates) {
    const topics = taskStates
        .map(getAudience)
        .flatMap(({ userIds, departmentIds }) => [
            ...userIds.map(getUserTopic),
            ...departmentIds.map(getManagersTopic),
        ]);
    return { name: 'task', id: taskStates[0].id, topics: [ADMINS_TOPIC, ...new Set(topics)] };
}

// Actions copy only the records that they change, so identity tells which ones to write.
function listChangedRecords({ before, after }, name) {
    const previousRecords = new Set(before?.[name]);
    return after[name].filter((record) => !previousRecords.has(record));
}

function listRemovedRecords({ before, after }, name) {
    const remainingIds = new Set(after[name].map(({ id }) => id));
    return before?.[name].filter(({ id }) => !remainingIds.has(id)) ?? [];
}

function buildFileDeletionJobs(attachments) {
    const storageKeys = attachments.map(({ storageKey }) => storageKey);
    return storageKeys.length > 0 ? [{ name: 'deleteFiles', payload: { storageKeys } }] : [];
}

/**
 * Saves a transition of domain/tasks/transitions.js with its notifications, jobs and live messages.
 * Returns false, and saves nothing, if the task is no longer at `revision`.
 */
export async function saveTransition(context, transition, revision) {
    const { before, after, notices } = transition;
    if (after === before) {
        return true;
    }
    const { models } = context;
    const notifications = notices.map((notice) => buildNotification(notice, after.updatedAt));
    return saveChanges(context, {
        precondition: buildRevisionPrecondition(after.id, revision),
        upserts: [
            { model: models.Task, records: [buildTaskRecord(after)] },
            { model: models.Notification, records: notifications },
            ...TASK_COLLECTIONS.map(({ name, modelName }) => ({
                model: models[modelName],
                records: listChangedRecords(transition, name),
            })),
        ],
        deletions: TASK_COLLECTIONS.map(({ name, modelName }) => ({
            model: models[modelName],
            ids: listRemovedRecords(transition, name).map(({ id }) => id),
        })),
        jobs: buildFileDeletionJobs(listRemovedRecords(transition, 'attachments')),
        messages: [buildTaskMessage([after, before].filter(Boolean)), ...notifications.map(buildNotificationMessage)],
    });
}

export async function destroyTask(context, task) {
    await context.models.Task.destroy({ where: { id: task.id } });
    const notifications = await context.database.queryRows(
        'DELETE FROM notifications WHERE target_id = $taskId RETURNING id, user_id AS "userId"',
        { taskId: task.id },
    );
    await publishMessages(context, [buildTaskMessage([task]), ...notifications.map(buildNotificationMessage)]);
    for (const { name, payload } of buildFileDeletionJobs(task.attachments)) {
        await enqueueJob(context, name, payload);
    }
}
