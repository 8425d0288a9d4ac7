import { hasProfile } from '@countersign/domain/roles.js';
import { useWatch } from 'react-hook-form';

import { createOptions, ROLE_LABELS } from '../../constants/labels';
import { EmailField } from '../auth/EmailField';
import { FormField } from '../FormField';
import { FormTextField } from '../FormTextField';
import { SelectField } from '../SelectField';
import { DepartmentField } from './DepartmentField';

const ROLE_OPTIONS = createOptions(ROLE_LABELS);
const UNDECIDED_LABEL = 'Not decided yet';
const ROLE_HINTS = {
    staff: 'Carries out the tasks assigned to them.',
    manager: 'Also assigns tasks in their department, and approves work.',
    admin: 'Also manages people and events, and sees every task.',
};

export function IdentityFields({ form, emailHint }) {
    return (
        <>
            <FormTextField
                control={form.control}
                name="fullName"
                label="Full name"
                icon="user"
                autoCapitalize="words"
                autoComplete="off"
                autoCorrect={false}
                enterKeyHint="next"
                submitBehavior="submit"
                onSubmitEditing={() => form.setFocus('email')}
            />
            <EmailField control={form.control} autoComplete="off" hint={emailHint} />
        </>
    );
}

/** Role and department. Unless `isRequired`, both may stay undecided. */
export function PositionFields({ form: { control }, isRequired = false }) {
    const [role, departmentId] = useWatch({ control, name: ['role', 'departmentId'] });
    const isIncomplete = !isRequired && !hasProfile({ role, departmentId });
    return (
        <>
            <FormField
                control={control}
                name="role"
                component={SelectField}
                label="Role"
                options={isRequired ? ROLE_OPTIONS : [...ROLE_OPTIONS, { value: null, label: UNDECIDED_LABEL }]}
                hint={ROLE_HINTS[role]}
            />
            <FormField
                control={control}
                name="departmentId"
                component={DepartmentField}
                emptyLabel={isRequired || role === 'admin' ? 'No department' : UNDECIDED_LABEL}
                hint={isIncomplete ? 'They can start work once they have a role and a department.' : undefined}
            />
        </>
    );
}
