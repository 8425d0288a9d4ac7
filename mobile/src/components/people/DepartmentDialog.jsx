import { createDepartmentSchema } from '@countersign/domain/people/departmentSchemas.js';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { createDepartment, updateDepartment } from '../../api/departments';
import { showToast } from '../../utils/feedback';
import { createSubmitHandler } from '../../utils/formSubmission';
import { FormTextField } from '../FormTextField';
import { FormDialog } from './FormDialog';

const CREATE_LABELS = { title: 'New department', submit: 'Create', toast: 'Department created' };
const RENAME_LABELS = { title: 'Rename department', submit: 'Save', toast: 'Department renamed' };

/** Renames `department`, or creates one if it is undefined. */
export function DepartmentDialog({ department, onSaved, onClose }) {
    const labels = department ? RENAME_LABELS : CREATE_LABELS;
    const form = useForm({
        resolver: zodResolver(createDepartmentSchema),
        defaultValues: { name: department?.name ?? '' },
    });

    const submitForm = createSubmitHandler(form, async (values) => {
        const savedDepartment = await (department ? updateDepartment(department.id, values) : createDepartment(values));
        showToast(labels.toast);
        onSaved?.(savedDepartment);
        onClose();
    });

    return (
        <FormDialog
            form={form}
            title={labels.title}
            submitLabel={labels.submit}
            onSubmit={submitForm}
            onClose={onClose}
        >
            <FormTextField
                control={form.control}
                name="name"
                label="Department name"
                placeholder="For example, Physics"
                autoFocus
                enterKeyHint="done"
                onSubmitEditing={() => submitForm()}
            />
        </FormDialog>
    );
}
