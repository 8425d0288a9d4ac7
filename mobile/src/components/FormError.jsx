import { useFormState } from 'react-hook-form';
import { ErrorBanner } from './ErrorBanner';

/** Shows the form-level error set by applyServerErrors. */
export function FormError({ control }) {
    const { errors } = useFormState({ control });
    return <ErrorBanner message={errors.root?.server?.message} />;
}
