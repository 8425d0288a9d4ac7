import { EVENT_REMINDER_LEAD_HOURS } from '@countersign/domain/calendar/events.js';
import { eventInputSchema } from '@countersign/domain/calendar/schemas.js';
import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { addMilliseconds } from 'date-fns/addMilliseconds';
import { differenceInMilliseconds } from 'date-fns/differenceInMilliseconds';
import { useController, useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useUnsavedChangesGuard } from '../../hooks/useUnsavedChangesGuard';
import { createSubmitHandler, pickDirtyValues } from '../../utils/formSubmission';
import { Button } from '../Button';
import { DateTimeField } from '../DateTimeField';
import { FormError } from '../FormError';
import { FormField } from '../FormField';
import { FormTextField } from '../FormTextField';
import { OfflineHint } from '../OfflineHint';
import { Row } from '../Row';
import { ScrollScreen } from '../ScrollScreen';
import { SectionCard } from '../SectionCard';
import { SwitchRow } from '../SwitchRow';

/**
 * `saveEvent({ values, changes })` resolves to the saved event, which `onSaved` then receives.
 * `changes` holds only the edited fields, so that an edit keeps what another admin changed in the meantime.
 */
export function EventForm({ header, defaultValues, saveEvent, onSaved }) {
    const navigation = useNavigation();
    const isOnline = useIsOnline();
    const form = useForm({ resolver: zodResolver(eventInputSchema), defaultValues });
    const { control } = form;
    const { dirtyFields, isDirty, isSubmitting } = form.formState;
    const start = useController({ control, name: 'startsAt' });
    const disableGuard = useUnsavedChangesGuard(isDirty);

    function moveStart(startsAt) {
        const durationMs = differenceInMilliseconds(form.getValues('endsAt'), start.field.value);
        start.field.onChange(startsAt);
        if (durationMs > 0) {
            form.setValue('endsAt', addMilliseconds(startsAt, durationMs).toISOString(), { shouldDirty: true });
        }
        form.trigger('endsAt');
    }

    async function submitEvent(values) {
        const changes = pickDirtyValues(values, dirtyFields);
        const event = await saveEvent({ values, changes });
        disableGuard();
        // The user may have closed the form while the request was in flight.
        if (navigation.isFocused()) {
            onSaved(event);
        }
    }

    const footer = (
        <>
            <FormError control={control} />
            <OfflineHint action="save" />
            <Button
                label="Save event"
                loading={isSubmitting}
                disabled={!isOnline}
                onPress={createSubmitHandler(form, submitEvent)}
            />
        </>
    );

    return (
        <ScrollScreen header={header} footer={footer}>
            <SectionCard icon="file-text" title="Details">
                <FormTextField
                    control={control}
                    name="title"
                    label="Title"
                    placeholder="What is happening?"
                    autoGrow
                    returnKeyType="next"
                    submitBehavior="submit"
                    onSubmitEditing={() => form.setFocus('location')}
                />
                <FormTextField
                    control={control}
                    name="location"
                    label="Location"
                    icon="map-pin"
                    placeholder="Optional"
                    returnKeyType="done"
                />
            </SectionCard>
            <SectionCard icon="clock" title="When">
                <Row wrap gap="md" align="flex-start">
                    <DateTimeField
                        label="Starts"
                        value={start.field.value}
                        error={start.fieldState.error?.message}
                        onChange={moveStart}
                        style={styles.timeField}
                    />
                    <FormField
                        control={control}
                        name="endsAt"
                        component={DateTimeField}
                        label="Ends"
                        minimum={start.field.value}
                        style={styles.timeField}
                    />
                </Row>
            </SectionCard>
            <SectionCard icon="bell" title="Notifications">
                <FormField
                    control={control}
                    name="important"
                    component={SwitchRow}
                    label="Important"
                    description={`Everyone is notified when an event is marked important, and again ${EVENT_REMINDER_LEAD_HOURS} hours before it starts.`}
                />
            </SectionCard>
        </ScrollScreen>
    );
}

const styles = StyleSheet.create({
    timeField: { flexGrow: 1, flexBasis: 220 },
});
