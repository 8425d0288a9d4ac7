import { shiftDate } from '@countersign/domain/periods.js';
import { coverSchema } from '@countersign/domain/tasks/cover.js';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { useSaveCover } from '../../hooks/useCover';
import { useDateFormat } from '../../hooks/useDateFormat';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useUnsavedChangesGuard } from '../../hooks/useUnsavedChangesGuard';
import { showSuccess } from '../../utils/feedback';
import { createSubmitHandler } from '../../utils/formSubmission';
import { Button } from '../Button';
import { ButtonRow } from '../ButtonRow';
import { DateField } from '../DateField';
import { FormError } from '../FormError';
import { FormField } from '../FormField';
import { OfflineHint } from '../OfflineHint';
import { Row } from '../Row';
import { ScrollScreen } from '../ScrollScreen';
import { SectionCard } from '../SectionCard';
import { CoverRulesCard } from './CoverRulesCard';
import { DeputyField } from './DeputyField';

const DEFAULT_DAY_COUNT = 7;

function getDefaultValues(cover, today) {
    return {
        deputyId: cover?.deputyId ?? null,
        from: cover?.from ?? today,
        to: cover?.to ?? shiftDate(today, 'day', DEFAULT_DAY_COUNT - 1),
    };
}

/** Edits `cover`, or creates one if it is null. `onClose` is called after saving or cancelling. */
export function CoverForm({ header, cover, onClose }) {
    const { today } = useDateFormat();
    const isOnline = useIsOnline();
    const { mutateAsync: saveCover } = useSaveCover();
    const [deputyName, setDeputyName] = useState(cover?.deputyName);
    const form = useForm({ resolver: zodResolver(coverSchema), defaultValues: getDefaultValues(cover, today) });
    const { control, formState } = form;
    const deputy = useController({ control, name: 'deputyId' });
    const firstDay = useController({ control, name: 'from' });
    useUnsavedChangesGuard(formState.isDirty);

    function selectDeputy(person) {
        setDeputyName(person.fullName);
        deputy.field.onChange(person.id);
    }

    function changeFirstDay(date) {
        firstDay.field.onChange(date);
        if (date > form.getValues('to')) {
            form.setValue('to', date, { shouldValidate: true });
        }
    }

    async function submitCover(values) {
        await saveCover(values);
        showSuccess('Cover saved');
        onClose();
    }

    const footer = (
        <>
            <FormError control={control} />
            <OfflineHint action="save your cover" />
            <ButtonRow>
                {cover && <Button variant="secondary" label="Cancel" onPress={onClose} />}
                <Button
                    label="Save cover"
                    loading={formState.isSubmitting}
                    disabled={!isOnline}
                    onPress={createSubmitHandler(form, submitCover)}
                />
            </ButtonRow>
        </>
    );

    return (
        <ScrollScreen header={header} footer={footer}>
            <SectionCard icon="umbrella" title="Who and when">
                <DeputyField deputyName={deputyName} error={deputy.fieldState.error?.message} onSelect={selectDeputy} />
                <Row wrap gap="md" align="flex-start">
                    <DateField
                        label="First day away"
                        value={firstDay.field.value}
                        error={firstDay.fieldState.error?.message}
                        minimum={today}
                        onChange={changeFirstDay}
                        style={styles.dateField}
                    />
                    <FormField
                        control={control}
                        name="to"
                        component={DateField}
                        label="Last day away"
                        minimum={firstDay.field.value > today ? firstDay.field.value : today}
                        style={styles.dateField}
                    />
                </Row>
            </SectionCard>
            <CoverRulesCard />
        </ScrollScreen>
    );
}

const styles = StyleSheet.create({
    dateField: { flexGrow: 1, flexBasis: 140 },
});
