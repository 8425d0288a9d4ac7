import { createTaskSchema } from '@countersign/domain/tasks/inputSchemas.js';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import * as z from 'zod';
import { isRetryableError } from '../api/ApiError';
import { createTask, createTaskPerAssignee, editTask } from '../api/tasks';
import { getRetryLocks, NO_LOCKS } from '../utils/taskFormLocks';
import {
    getDuplicateValues,
    getEditValues,
    listChangedFields,
    matchStepIds,
    NEW_TASK_VALUES,
    pickFields,
} from '../utils/taskFormValues';
import { useIdempotencyKey } from './useIdempotencyKey';
import { useKnownPeople } from './useKnownPeople';
import { useNow } from './useNow';
import { useCurrentUser } from './useSession';
import { useUnsavedChangesGuard } from './useUnsavedChangesGuard';

const resolver = zodResolver(createTaskSchema.extend({ isPerAssignee: z.boolean() }));

/** A retry returns `task` as an earlier attempt stored it. This sends whatever `input` has changed since. */
function applyLaterChanges(task, input) {
    const storedValues = getEditValues(task);
    const values = { ...input, steps: matchStepIds(input.steps, storedValues.steps) };
    const changedFields = listChangedFields(storedValues, values);
    if (changedFields.length === 0) {
        return task;
    }
    return editTask(task.id, { ...pickFields(values, changedFields), version: task.version });
}

async function createTasks({ isPerAssignee, ...input }, idempotencyKey) {
    if (!isPerAssignee) {
        const task = await createTask(input, idempotencyKey);
        return [await applyLaterChanges(task, input)];
    }
    const tasks = await createTaskPerAssignee(input, idempotencyKey);
    return Promise.all(tasks.map((task) => applyLaterChanges(task, { ...input, assigneeIds: task.assigneeIds })));
}

/** The state of the form for a new task, or for a copy of `sourceTask`. `onCreated` receives the created tasks. */
export function useCreateTaskForm({ sourceTask, onCreated }) {
    const user = useCurrentUser();
    const now = useNow();
    const defaultValues = sourceTask ? getDuplicateValues(sourceTask, user, now) : NEW_TASK_VALUES;
    const form = useForm({ resolver, defaultValues });
    const idempotencyKey = useIdempotencyKey();
    const [locks, setLocks] = useState(NO_LOCKS);
    const { people, addPeople } = useKnownPeople(sourceTask?.people);
    const disableGuard = useUnsavedChangesGuard(form.formState.isDirty);

    async function saveValues(values) {
        try {
            const tasks = await createTasks(values, idempotencyKey);
            disableGuard();
            onCreated(tasks);
        } catch (error) {
            if (isRetryableError(error)) {
                setLocks(getRetryLocks(values));
            }
            throw error;
        }
    }

    return { form, locks, people, addPeople, saveValues };
}
