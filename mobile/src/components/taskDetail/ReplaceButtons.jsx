import { getReplaceableAssigneeIds } from '@countersign/domain/tasks/access.js';
import { checkEdit } from '@countersign/domain/tasks/guards.js';
import { getChainUserIds, getNamedApproverId, isPending } from '@countersign/domain/tasks/state.js';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { editTask } from '../../api/tasks';
import { colors, spacing } from '../../constants/theme';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useCurrentUser } from '../../hooks/useSession';
import { useTaskMutation } from '../../hooks/useTaskMutation';
import { showToast } from '../../utils/feedback';
import { getEditLocks } from '../../utils/taskFormLocks';
import { Button } from '../Button';
import { IconButton } from '../IconButton';
import { PeoplePickerSheet } from '../people/PeoplePickerSheet';

/** Picks a person in place of `replacedId`, and saves the task fields that `buildChanges(personId)` returns. */
function ReplaceButton({ task, replacedId, purpose, excludedIds, buildChanges, iconOnly = false }) {
    const isOnline = useIsOnline();
    const [isPickerOpen, setIsPickerOpen] = useState(false);
    const mutation = useTaskMutation(({ taskId, changes }) => editTask(taskId, changes), {
        onSuccess: (_task, { successMessage }) => showToast(successMessage),
    });
    const replacedName = task.people[replacedId].fullName;
    const label = `Replace ${replacedName}`;

    function replaceWith(person) {
        mutation.mutate({
            taskId: task.id,
            changes: { version: task.version, ...buildChanges(person.id) },
            successMessage: `${person.fullName} takes over from ${replacedName}.`,
        });
    }

    const buttonProps = {
        label,
        icon: 'repeat',
        loading: mutation.isPending,
        disabled: !isOnline || mutation.isPending,
        onPress: () => setIsPickerOpen(true),
    };
    return (
        <>
            {iconOnly ? (
                <IconButton {...buttonProps} style={styles.iconButton} />
            ) : (
                <Button variant="text" {...buttonProps} style={styles.textButton} />
            )}
            <PeoplePickerSheet
                visible={isPickerOpen}
                title={label}
                hint={`The person you choose becomes the ${purpose} at once.`}
                purpose={purpose}
                excludedIds={excludedIds}
                onSelect={replaceWith}
                onClose={() => setIsPickerOpen(false)}
            />
        </>
    );
}

/** Renders nothing unless the signed-in user may replace the approver of `stage`. */
export function ReplaceApproverButton({ task, stage, iconOnly }) {
    const user = useCurrentUser();
    if (!isPending(stage) || checkEdit(task, user)) {
        return null;
    }
    const excludedIds = [...getChainUserIds(task.stages), ...getEditLocks(task, user).approverIds.excludedIds];
    const buildChanges = (personId) => ({
        approverIds: task.stages.map((other) => (other.id === stage.id ? personId : getNamedApproverId(other))),
    });
    return (
        <ReplaceButton
            task={task}
            replacedId={stage.approverId}
            purpose="approver"
            excludedIds={excludedIds}
            buildChanges={buildChanges}
            iconOnly={iconOnly}
        />
    );
}

/** Renders nothing unless the signed-in user may replace the deactivated assignee `assigneeId`. */
export function ReplaceAssigneeButton({ task, assigneeId }) {
    const user = useCurrentUser();
    if (checkEdit(task, user) && !getReplaceableAssigneeIds(task, user).includes(assigneeId)) {
        return null;
    }
    const excludedIds = [...task.assigneeIds, ...getChainUserIds(task.stages)];
    const buildChanges = (personId) => ({
        assigneeIds: task.assigneeIds.map((id) => (id === assigneeId ? personId : id)),
    });
    return (
        <ReplaceButton
            task={task}
            replacedId={assigneeId}
            purpose="assignee"
            excludedIds={excludedIds}
            buildChanges={buildChanges}
        />
    );
}

const styles = StyleSheet.create({
    textButton: {
        maxWidth: '100%',
        alignSelf: 'flex-start',
        gap: spacing.sm,
        paddingHorizontal: spacing.md,
        backgroundColor: colors.surface,
    },
    iconButton: { marginTop: -6, marginHorizontal: -spacing.md },
});
