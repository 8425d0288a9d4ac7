import { useFormState } from 'react-hook-form';
import { Banner } from './Banner';

/** Shows the form-level error set by applyServerErrors. */
export function FormError({ control }) {
    const { errors } = useFormState({ control });
    const message = errors.root?.server?.message;
    return message ? (
        <Banner role="alert" aria-live="polite" tone="danger" icon="alert-circle" message={message} />
    ) : null;
}
