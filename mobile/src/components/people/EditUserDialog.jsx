import { inviteUserSchema } from '@countersign/domain/people/userSchemas.js';
import { canManage, hasProfile } from '@countersign/domain/roles.js';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';

import { updateUser } from '../../api/users';
import { useCurrentUser } from '../../hooks/useSession';
import { showToast } from '../../utils/feedback';
import { createSubmitHandler, pickDirtyValues } from '../../utils/formSubmission';
import { Banner } from '../Banner';
import { FormDialog } from './FormDialog';
import { IdentityFields, PositionFields } from './UserFields';

function getRoleWarning({ user, role, isOwnAccount }) {
    if (isOwnAccount && role !== 'admin') {
        return 'You will no longer be able to manage people. Only another administrator can undo this.';
    }
    if (canManage(user) && !canManage({ role })) {
        return 'Unfinished tasks that they created or have to approve will be flagged under “Needs attention”.';
    }
    return null;
}

export function EditUserDialog({ user, onClose }) {
    const { fullName, email, departmentId } = user;
    const form = useForm({
        resolver: zodResolver(inviteUserSchema),
        defaultValues: { fullName, email, role: user.role, departmentId },
    });
    const { dirtyFields } = form.formState;
    const role = useWatch({ control: form.control, name: 'role' });
    const isOwnAccount = useCurrentUser().id === user.id;
    const roleWarning = getRoleWarning({ user, role, isOwnAccount });

    const submitForm = createSubmitHandler(form, async (values) => {
        await updateUser(user.id, pickDirtyValues(values, dirtyFields));
        showToast('Changes saved');
        onClose();
    });

    return (
        <FormDialog form={form} title="Edit user" submitLabel="Save" onSubmit={submitForm} onClose={onClose}>
            <IdentityFields
                form={form}
                emailHint={user.invitation && user.active ? 'A new address gets a new invitation.' : undefined}
            />
            <PositionFields form={form} isRequired={hasProfile(user)} />
            {roleWarning && <Banner tone="warning" icon="alert-triangle" message={roleWarning} />}
        </FormDialog>
    );
}
