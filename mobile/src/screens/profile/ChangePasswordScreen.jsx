import { ACCOUNT_LIMITS, changePasswordSchema } from '@countersign/domain/people/authSchemas.js';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { changePassword } from '../../api/profile';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { FormError } from '../../components/FormError';
import { FormTextField } from '../../components/FormTextField';
import { Header } from '../../components/Header';
import { OfflineHint } from '../../components/OfflineHint';
import { ScrollScreen } from '../../components/ScrollScreen';
import { SectionCard } from '../../components/SectionCard';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useUnsavedChangesGuard } from '../../hooks/useUnsavedChangesGuard';
import { showSuccess } from '../../utils/feedback';
import { createSubmitHandler } from '../../utils/formSubmission';

export function ChangePasswordScreen({ navigation }) {
    const isOnline = useIsOnline();
    const form = useForm({
        resolver: zodResolver(changePasswordSchema),
        defaultValues: { currentPassword: '', newPassword: '' },
    });
    const { control, formState } = form;
    const disableGuard = useUnsavedChangesGuard(formState.isDirty);

    const submitForm = createSubmitHandler(form, async (values) => {
        await changePassword(values);
        showSuccess('Password changed');
        disableGuard();
        // The user may have left the form while the request was in flight.
        if (navigation.isFocused()) {
            navigation.goBack();
        }
    });

    const footer = (
        <>
            <FormError control={control} />
            <OfflineHint action="change your password" />
            <Button label="Save password" loading={formState.isSubmitting} disabled={!isOnline} onPress={submitForm} />
        </>
    );

    return (
        <ScrollScreen header={<Header title="Change password" />} footer={footer}>
            <SectionCard icon="lock" title="Your password">
                <FormTextField
                    password
                    control={control}
                    name="currentPassword"
                    label="Current password"
                    autoComplete="current-password"
                    enterKeyHint="next"
                    submitBehavior="submit"
                    onSubmitEditing={() => form.setFocus('newPassword')}
                />
                <FormTextField
                    password
                    control={control}
                    name="newPassword"
                    label="New password"
                    hint={`At least ${ACCOUNT_LIMITS.minPasswordLength} characters. A few words work well.`}
                    autoComplete="new-password"
                    enterKeyHint="done"
                    onSubmitEditing={submitForm}
                />
            </SectionCard>
            <Banner icon="smartphone" message="You stay signed in here. Your other devices are signed out." />
        </ScrollScreen>
    );
}
