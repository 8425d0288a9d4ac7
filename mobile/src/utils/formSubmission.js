import { triggerHaptic } from './haptics';

/**
 * Copies an ApiError onto a react-hook-form `form`. Each entry of `error.fields` that names a form field is shown
 * beside that field. If none does, `error.message` becomes the root error that FormError shows.
 */
export function applyServerErrors(form, error) {
    triggerHaptic('error');
    const fieldErrors = Object.entries(error.fields ?? {}).filter(([name]) => form.getValues(name) !== undefined);
    if (fieldErrors.length === 0) {
        form.setError('root.server', { type: 'server', message: error.message });
        return;
    }
    fieldErrors.forEach(([name, message], index) => {
        form.setError(name, { type: 'server', message }, { shouldFocus: index === 0 });
    });
}

/** Returns a handler that validates `form`, awaits `submit(values)`, and shows a rejection on the form. */
export function createSubmitHandler(form, submit) {
    // The submit button is disabled during a request, but the keyboard's return key is not.
    if (form.formState.isSubmitting) {
        return () => {};
    }

    return form.handleSubmit(async (values) => {
        try {
            await submit(values);
        } catch (error) {
            applyServerErrors(form, error);
        }
    });
}

/** The edited entries of `values`. Sending only these keeps a concurrent edit of the other fields. */
export function pickDirtyValues(values, dirtyFields) {
    return Object.fromEntries(Object.entries(values).filter(([name]) => dirtyFields[name]));
}
