import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';
import { StyleSheet } from 'react-native';
import { isRetryableError } from '../../api/ApiError';
import { createOptions, PRIORITY_LABELS } from '../../constants/labels';
import { spacing } from '../../constants/theme';
import { useDateFormat } from '../../hooks/useDateFormat';
import { useIsOnline } from '../../hooks/useIsOnline';
import { applyServerErrors } from '../../utils/formSubmission';
import { Button } from '../Button';
import { DateTimeField } from '../DateTimeField';
import { FormError } from '../FormError';
import { FormField } from '../FormField';
import { FormTextField } from '../FormTextField';
import { Header } from '../Header';
import { RetryBanner } from '../RetryBanner';
import { Row } from '../Row';
import { ScrollScreen } from '../ScrollScreen';
import { SectionCard } from '../SectionCard';
import { SelectField } from '../SelectField';
import { Text } from '../Text';
import { AssigneesField } from './AssigneesField';
import { ChainSection } from './ChainSection';
import { PerAssigneeField } from './PerAssigneeField';
import { StepsSection } from './StepsSection';

const PRIORITY_OPTIONS = createOptions(PRIORITY_LABELS);
const OFFLINE_REASON = "You're offline. You can save when the connection is back.";

/**
 * The fields and the Save button for `taskForm`, the result of useCreateTaskForm or useEditTaskForm.
 * A `refusal` disables saving, and `notice` is shown above the button.
 */
export function TaskForm({ title, taskForm, isNew = false, refusal, notice }) {
    const { form, locks, people, addPeople, saveValues } = taskForm;
    const { control } = form;
    const { today } = useDateFormat();
    const isOnline = useIsOnline();
    const scrollViewRef = useRef(null);
    const disabledReason = refusal?.message ?? (isOnline ? null : OFFLINE_REASON);

    function removeBlankSteps() {
        const steps = form.getValues('steps');
        const filledSteps = steps.filter(({ text }) => text.trim() !== '');
        if (filledSteps.length < steps.length) {
            form.setValue('steps', filledSteps, { shouldDirty: true });
        }
    }

    // An invalid text input is focused, which scrolls to it. The other fields cannot take the focus.
    function scrollToError(errorsByField = {}) {
        if (errorsByField.title || errorsByField.deadline || errorsByField.assigneeIds) {
            scrollViewRef.current?.scrollTo({ y: 0 });
        } else if (errorsByField.approverIds) {
            scrollViewRef.current?.scrollToEnd();
        }
    }

    function showSaveError(error) {
        if (!isRetryableError(error)) {
            applyServerErrors(form, error);
            scrollToError(error.fields);
        }
    }

    const mutation = useMutation({ mutationFn: saveValues, onError: showSaveError });

    function submitForm() {
        removeBlankSteps();
        return form.handleSubmit((values) => mutation.mutate(values), scrollToError)();
    }

    const peopleProps = { control, people, onPickPeople: addPeople };
    const footer = (
        <>
            {notice}
            <FormError control={control} />
            <RetryBanner mutation={mutation} onRetry={submitForm} />
            {disabledReason !== null && (
                <Text variant="caption" align="center" aria-live="polite">
                    {disabledReason}
                </Text>
            )}
            <Button label="Save" loading={mutation.isPending} disabled={disabledReason !== null} onPress={submitForm} />
        </>
    );

    return (
        <ScrollScreen ref={scrollViewRef} header={<Header variant="close" title={title} />} footer={footer}>
            <SectionCard icon="edit-3" title="What and when">
                <FormTextField
                    control={control}
                    name="title"
                    label="Title"
                    placeholder="What is the task?"
                    autoGrow
                    enterKeyHint="next"
                    submitBehavior="submit"
                    onSubmitEditing={() => form.setFocus('description')}
                />
                <FormTextField
                    control={control}
                    name="description"
                    label="Description"
                    placeholder="What does a good result look like?"
                    multiline
                />
                <Row wrap align="flex-start" style={styles.schedule}>
                    <FormField
                        control={control}
                        name="deadline"
                        component={DateTimeField}
                        label="Deadline"
                        minimum={today}
                        style={styles.deadline}
                    />
                    <FormField
                        control={control}
                        name="priority"
                        component={SelectField}
                        label="Priority"
                        options={PRIORITY_OPTIONS}
                        style={styles.priority}
                    />
                </Row>
                <AssigneesField {...peopleProps} lock={locks.assigneeIds} />
                {isNew && <PerAssigneeField control={control} lock={locks.isPerAssignee} />}
            </SectionCard>
            <StepsSection control={control} lock={locks.steps} />
            <ChainSection {...peopleProps} lock={locks.approverIds} />
        </ScrollScreen>
    );
}

const styles = StyleSheet.create({
    schedule: { rowGap: spacing.md },
    deadline: { flexGrow: 2, flexBasis: 180 },
    priority: { flexGrow: 1, flexBasis: 105 },
});
