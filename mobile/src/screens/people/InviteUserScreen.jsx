import { ACCOUNT_LIMITS } from '@countersign/domain/people/authSchemas.js';
import { inviteUserSchema } from '@countersign/domain/people/userSchemas.js';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { inviteUser, updateUser } from '../../api/users';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { FormError } from '../../components/FormError';
import { Header } from '../../components/Header';
import { ListRow } from '../../components/ListRow';
import { DepartmentDialog } from '../../components/people/DepartmentDialog';
import { IdentityFields, PositionFields } from '../../components/people/UserFields';
import { ScrollScreen } from '../../components/ScrollScreen';
import { SectionCard } from '../../components/SectionCard';
import { spacing } from '../../constants/theme';
import { useIdempotentCreate } from '../../hooks/useIdempotentCreate';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useUnsavedChangesGuard } from '../../hooks/useUnsavedChangesGuard';
import { showSuccess } from '../../utils/feedback';
import { createSubmitHandler } from '../../utils/formSubmission';

const EMAIL_HINT = `The invitation is valid for ${ACCOUNT_LIMITS.invitationLifetimeDays} days.`;

export function InviteUserScreen({ navigation, route }) {
    const isOnline = useIsOnline();
    const saveInvitation = useIdempotentCreate(inviteUser, updateUser);
    const [isDepartmentDialogOpen, setIsDepartmentDialogOpen] = useState(false);
    const form = useForm({
        resolver: zodResolver(inviteUserSchema),
        defaultValues: { fullName: '', email: '', role: 'staff', departmentId: route.params?.departmentId ?? null },
    });
    const { isDirty, isSubmitting } = form.formState;
    const disableGuard = useUnsavedChangesGuard(isDirty);

    const submitForm = createSubmitHandler(form, async (values) => {
        const user = await saveInvitation(values);
        showSuccess('Invited', `An email is on its way to ${user.fullName}.`);
        disableGuard();
        // The user may have left the form while the request was in flight.
        if (navigation.isFocused()) {
            navigation.goBack();
        }
    });

    const footer = (
        <>
            <FormError control={form.control} />
            <Button
                icon="send"
                label="Send invitation"
                loading={isSubmitting}
                disabled={!isOnline}
                onPress={submitForm}
            />
        </>
    );

    return (
        <ScrollScreen header={<Header variant="close" title="Invite someone" />} footer={footer}>
            <SectionCard icon="user-plus" title="Person">
                <IdentityFields form={form} emailHint={EMAIL_HINT} />
            </SectionCard>
            <SectionCard icon="briefcase" title="Position">
                <PositionFields form={form} />
                <Button
                    variant="text"
                    icon="plus"
                    label="New department"
                    onPress={() => setIsDepartmentDialogOpen(true)}
                    style={styles.departmentButton}
                />
            </SectionCard>
            <Card>
                <ListRow
                    icon="upload"
                    title="Invite many at once"
                    description="Import a staff list from a CSV file"
                    onPress={() => navigation.replace('ImportUsers')}
                />
            </Card>
            {isDepartmentDialogOpen && (
                <DepartmentDialog
                    onSaved={({ id }) => form.setValue('departmentId', id, { shouldDirty: true })}
                    onClose={() => setIsDepartmentDialogOpen(false)}
                />
            )}
        </ScrollScreen>
    );
}

const styles = StyleSheet.create({
    departmentButton: { alignSelf: 'flex-start', marginVertical: -spacing.sm },
});
