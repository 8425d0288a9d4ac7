import { editTaskSchema } from '@countersign/domain/tasks/inputSchemas.js';
import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { cacheTask, editTask, fetchTask } from '../api/tasks';
import { showToast } from '../utils/feedback';
import { getEditLocks } from '../utils/taskFormLocks';
import { getEditValues, listChangedFields, pickFields, rebaseValues } from '../utils/taskFormValues';
import { useKnownPeople } from './useKnownPeople';
import { useCurrentUser } from './useSession';
import { useUnsavedChangesGuard } from './useUnsavedChangesGuard';

const resolver = zodResolver(editTaskSchema);

/**
 * The state of the form that edits `task`. The form's default values are the version that the user's changes are
 * based on. After a conflict, `conflictingFields` names the changed fields that the other write changed or locked.
 */
export function useEditTaskForm({ task, onSaved }) {
    const user = useCurrentUser();
    const form = useForm({ resolver, defaultValues: getEditValues(task) });
    const { isDirty, defaultValues: baseValues } = form.formState;
    const [conflictingFields, setConflictingFields] = useState([]);
    const { people, addPeople } = useKnownPeople(task.people);
    const disableGuard = useUnsavedChangesGuard(isDirty);

    // Only an untouched form follows live updates. A touched one keeps its version, so the server reports the conflict.
    useEffect(() => {
        if (!isDirty && task.version > baseValues.version) {
            form.reset(getEditValues(task));
        }
    }, [form, task, isDirty, baseValues.version]);

    function finishEditing() {
        disableGuard();
        onSaved();
    }

    async function handleConflict(error) {
        const latestTask = cacheTask(await fetchTask(task.id));
        const latestValues = getEditValues(latestTask);
        const values = rebaseValues({ baseValues, values: form.getValues(), latestValues });
        const ownFields = listChangedFields(latestValues, values);
        // The task already has these changes, as when the response to an earlier attempt was lost.
        if (ownFields.length === 0) {
            finishEditing();
            return;
        }
        const remoteFields = listChangedFields(baseValues, latestValues);
        const latestLocks = getEditLocks(latestTask, user);
        addPeople(Object.values(latestTask.people));
        form.reset(latestValues);
        form.reset(values, { keepDefaultValues: true });
        setConflictingFields(ownFields.filter((name) => remoteFields.includes(name) || latestLocks[name]?.reason));
        showToast(`${error.message} What you typed is still here.`);
    }

    async function saveValues(values) {
        const changedFields = listChangedFields(baseValues, values);
        try {
            if (changedFields.length > 0) {
                await editTask(task.id, { ...pickFields(values, changedFields), version: values.version });
            }
            finishEditing();
        } catch (error) {
            if (error.status !== 409) {
                throw error;
            }
            await handleConflict(error);
        }
    }

    function revertConflictingFields() {
        form.reset({ ...form.getValues(), ...pickFields(baseValues, conflictingFields) }, { keepDefaultValues: true });
        setConflictingFields([]);
    }

    const locks = getEditLocks(task, user);
    return { form, locks, people, addPeople, conflictingFields, saveValues, revertConflictingFields };
}
