import { decisionSchema } from '@countersign/domain/tasks/inputSchemas.js';
import { getCurrentStage } from '@countersign/domain/tasks/state.js';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { decideStage } from '../../api/taskActions';
import { useIsOnline } from '../../hooks/useIsOnline';
import { isStaleTaskError, useTaskMutation } from '../../hooks/useTaskMutation';
import { showSuccess } from '../../utils/feedback';
import { Button } from '../Button';
import { ButtonRow } from '../ButtonRow';
import { Dialog } from '../Dialog';
import { FormError } from '../FormError';
import { FormTextField } from '../FormTextField';
import { OfflineHint } from '../OfflineHint';
import { RetryBanner } from '../RetryBanner';

const APPEARANCES = {
    rejected: {
        button: { label: 'Reject', icon: 'x', variant: 'danger' },
        confirmVariant: 'destructive',
        dialogTitle: 'Reject this work?',
        field: { label: 'Reason', placeholder: 'What needs to change?', autoFocus: true },
    },
    approved: {
        button: { label: 'Approve', icon: 'check', variant: 'success' },
        confirmVariant: 'success',
        dialogTitle: 'Approve this work?',
        field: { label: 'Comment (optional)', placeholder: 'Add a note for the record' },
    },
};

function announceDecision(task) {
    if (task.status === 'rejected') {
        showSuccess('Sent back for rework', 'Your reason is shown at the top of the task.');
    } else if (task.status === 'approved') {
        showSuccess('Task approved', 'Every stage has signed off.');
    } else {
        showSuccess('Stage approved', `${task.people[getCurrentStage(task).approverId].fullName} decides next.`);
    }
}

/** The form belongs to the button and not to its dialog, so closing the dialog keeps the typed comment. */
function DecisionButton({ decision, taskId, stageId, version, title }) {
    const { button, confirmVariant, dialogTitle, field } = APPEARANCES[decision];
    const isOnline = useIsOnline();
    const [isDialogOpen, setIsDialogOpen] = useState(false);
    const form = useForm({ resolver: zodResolver(decisionSchema), defaultValues: { decision, comment: '', version } });
    const mutation = useTaskMutation(decideStage, { form, hasRetryBanner: isDialogOpen, onSuccess: announceDecision });
    const closeDialog = () => setIsDialogOpen(false);

    function openDialog() {
        // An edit that arrives behind the open dialog was not seen by the approver, and must cause a conflict.
        form.setValue('version', version);
        setIsDialogOpen(true);
    }

    function handleError(error) {
        // The approver reads the reloaded task before deciding again.
        if (isStaleTaskError(error)) {
            closeDialog();
        }
    }

    const submitDecision = form.handleSubmit((values) =>
        mutation.mutate({ ...values, taskId, stageId }, { onSuccess: closeDialog, onError: handleError }),
    );
    const buttonProps = { ...button, loading: mutation.isPending, disabled: !isOnline };

    const footer = (
        <>
            <RetryBanner mutation={mutation} onRetry={submitDecision} />
            <OfflineHint action="send your decision" />
            <ButtonRow>
                <Button variant="secondary" label="Cancel" onPress={closeDialog} />
                <Button {...buttonProps} variant={confirmVariant} onPress={submitDecision} />
            </ButtonRow>
        </>
    );

    return (
        <>
            <Button {...buttonProps} accessibilityHint={title} onPress={openDialog} />
            <Dialog visible={isDialogOpen} title={dialogTitle} message={title} onClose={closeDialog} footer={footer}>
                <FormTextField control={form.control} name="comment" multiline {...field} />
                <FormError control={form.control} />
            </Dialog>
        </>
    );
}

/** Reject and Approve for the stage `stageId`. `version` and `title` are those of the task on screen. */
export function DecisionButtons({ taskId, stageId, version, title }) {
    const stageProps = { taskId, stageId, version, title };
    return (
        // The key resets the forms when a list recycles the row for another task.
        <ButtonRow key={stageId}>
            <DecisionButton decision="rejected" {...stageProps} />
            <DecisionButton decision="approved" {...stageProps} />
        </ButtonRow>
    );
}
