import { canManage } from '@countersign/domain/roles.js';
import { checkCancel, checkDelete, checkEdit, checkRequestExtension } from '@countersign/domain/tasks/guards.js';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { cancelTask, deleteTask } from '../../api/taskActions';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useCurrentUser } from '../../hooks/useSession';
import { useTaskMutation } from '../../hooks/useTaskMutation';
import { confirmAction, showToast } from '../../utils/feedback';
import { ActionSheet } from '../ActionSheet';
import { IconButton } from '../IconButton';

const CANCEL_CONFIRMATION = {
    title: 'Cancel this task?',
    message: "The assignees are notified. The task stays on record, and can't be reopened.",
    confirmLabel: 'Cancel task',
    cancelLabel: 'Keep task',
    destructive: true,
};

const DELETE_CONFIRMATION = {
    title: 'Delete this task?',
    message: "Its steps, files and history are deleted for everyone. This can't be undone.",
    confirmLabel: 'Delete task',
    cancelLabel: 'Keep task',
    destructive: true,
};

const OFFLINE_ACTION_PROPS = { disabled: true, description: 'Not available offline' };

export function TaskMenu({ task, onRequestExtension, onDeleted }) {
    const navigation = useNavigation();
    const user = useCurrentUser();
    const isOnline = useIsOnline();
    const [isOpen, setIsOpen] = useState(false);
    const cancellation = useTaskMutation(cancelTask, { onSuccess: () => showToast('Task cancelled') });
    const deletion = useTaskMutation(deleteTask, { onSuccess: () => showToast('Task deleted') });
    const variables = { taskId: task.id, version: task.version };

    async function confirmCancellation() {
        if (await confirmAction(CANCEL_CONFIRMATION)) {
            cancellation.mutate(variables);
        }
    }

    async function confirmDeletion() {
        if (await confirmAction(DELETE_CONFIRMATION)) {
            // A callback of `mutate` does not run after unmounting, so a late response closes no other task.
            deletion.mutate(variables, { onSuccess: () => onDeleted() });
        }
    }

    const actions = [
        !checkRequestExtension(task, user) && {
            label: 'Ask for more time',
            icon: 'clock',
            onPress: onRequestExtension,
        },
        !checkEdit(task, user) && {
            label: 'Edit',
            icon: 'edit-2',
            onPress: () => navigation.navigate('TaskForm', { taskId: task.id }),
        },
        canManage(user) && {
            label: 'Duplicate',
            icon: 'copy',
            description: 'Start a new task from this one',
            onPress: () => navigation.navigate('TaskForm', { duplicateOf: task.id }),
        },
        !checkCancel(task, user) && {
            label: 'Cancel task',
            icon: 'slash',
            description: 'Stop the work and keep the record',
            destructive: true,
            onPress: confirmCancellation,
        },
        !checkDelete(task, user) && {
            label: 'Delete task',
            icon: 'trash-2',
            description: 'Remove it with its files and history',
            destructive: true,
            onPress: confirmDeletion,
        },
    ].filter(Boolean);

    if (actions.length === 0) {
        return null;
    }
    const isPending = cancellation.isPending || deletion.isPending;
    return (
        <>
            <IconButton
                variant="header"
                icon="more-horizontal"
                label="More actions"
                loading={isPending}
                disabled={isPending}
                onPress={() => setIsOpen(true)}
            />
            <ActionSheet
                visible={isOpen}
                title="Task actions"
                actions={isOnline ? actions : actions.map((action) => ({ ...action, ...OFFLINE_ACTION_PROPS }))}
                onClose={() => setIsOpen(false)}
            />
        </>
    );
}
