import { useFormState } from 'react-hook-form';

import { useIsOnline } from '../../hooks/useIsOnline';
import { DISCARD_CONFIRMATION } from '../../hooks/useUnsavedChangesGuard';
import { confirmAction } from '../../utils/feedback';
import { Button } from '../Button';
import { ButtonRow } from '../ButtonRow';
import { Dialog } from '../Dialog';
import { FormError } from '../FormError';

/** An open Dialog around the fields of `form`. It asks before it closes with unsaved changes. */
export function FormDialog({ form, title, submitLabel, onSubmit, onClose, children }) {
    const { isDirty, isSubmitting } = useFormState({ control: form.control });
    const isOnline = useIsOnline();

    async function requestClose() {
        if (!isDirty || (await confirmAction(DISCARD_CONFIRMATION))) {
            onClose();
        }
    }

    const footer = (
        <>
            <FormError control={form.control} />
            <ButtonRow>
                <Button variant="secondary" label="Cancel" onPress={requestClose} />
                <Button label={submitLabel} loading={isSubmitting} disabled={!isOnline} onPress={onSubmit} />
            </ButtonRow>
        </>
    );

    return (
        <Dialog visible title={title} footer={footer} onClose={requestClose}>
            {children}
        </Dialog>
    );
}
