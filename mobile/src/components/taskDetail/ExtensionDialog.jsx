import { getExtensionDeciderId } from '@countersign/domain/tasks/access.js';
import { extensionRequestSchema } from '@countersign/domain/tasks/inputSchemas.js';
import { zodResolver } from '@hookform/resolvers/zod';
import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { useForm } from 'react-hook-form';

import { requestExtension } from '../../api/taskActions';
import { useDateFormat } from '../../hooks/useDateFormat';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useTaskMutation } from '../../hooks/useTaskMutation';
import { createZonedDate } from '../../utils/dateFormat';
import { showToast } from '../../utils/feedback';
import { Button } from '../Button';
import { ButtonRow } from '../ButtonRow';
import { DateTimeField } from '../DateTimeField';
import { Dialog } from '../Dialog';
import { FormError } from '../FormError';
import { FormField } from '../FormField';
import { FormTextField } from '../FormTextField';
import { OfflineHint } from '../OfflineHint';
import { RetryBanner } from '../RetryBanner';

const SUGGESTED_EXTRA_DAYS = 7;

/** The deadline's time of day, a week after the deadline or after today, whichever is later. */
function suggestDeadline(task, { timeZone, today }) {
    const deadline = createZonedDate(task.deadline, timeZone);
    const overdueDays = Math.max(differenceInCalendarDays(createZonedDate(today, timeZone), deadline), 0);
    return new Date(addDays(deadline, overdueDays + SUGGESTED_EXTRA_DAYS).getTime()).toISOString();
}

/** Stays mounted while not `visible`, so closing it keeps the typed reason. */
export function ExtensionDialog({ task, visible, onClose }) {
    const isOnline = useIsOnline();
    const dateFormat = useDateFormat();
    const form = useForm({
        resolver: zodResolver(extensionRequestSchema),
        values: { deadline: suggestDeadline(task, dateFormat), reason: '' },
        resetOptions: { keepDirtyValues: true },
    });
    const deciderName = task.people[getExtensionDeciderId(task)].fullName;

    function handleSuccess() {
        onClose();
        form.reset(undefined, { keepDirtyValues: false });
        showToast(`Request sent to ${deciderName}.`);
    }

    const mutation = useTaskMutation(requestExtension, { form, hasRetryBanner: visible, onSuccess: handleSuccess });
    const submitRequest = form.handleSubmit((values) => mutation.mutate({ ...values, taskId: task.id }));

    const footer = (
        <>
            <RetryBanner mutation={mutation} onRetry={submitRequest} />
            <OfflineHint action="send your request" />
            <ButtonRow>
                <Button variant="secondary" label="Cancel" onPress={onClose} />
                <Button
                    label="Send"
                    icon="send"
                    loading={mutation.isPending}
                    disabled={!isOnline}
                    onPress={submitRequest}
                />
            </ButtonRow>
        </>
    );

    return (
        <Dialog
            visible={visible}
            title="Ask for more time"
            message={`The deadline stays ${dateFormat.formatDateTime(task.deadline)} unless ${deciderName} agrees.`}
            onClose={onClose}
            footer={footer}
        >
            <FormField
                control={form.control}
                name="deadline"
                component={DateTimeField}
                label="New deadline"
                minimum={task.overdue ? dateFormat.today : dateFormat.formatIsoDate(task.deadline)}
            />
            <FormTextField
                control={form.control}
                name="reason"
                label="Reason"
                placeholder="Why do you need longer?"
                multiline
            />
            <FormError control={form.control} />
        </Dialog>
    );
}
