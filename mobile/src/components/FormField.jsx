import { useController } from 'react-hook-form';

/** Binds `component`, which takes `value`, `onChange` and `error`, to the react-hook-form field `name`. */
export function FormField({ control, name, component: Component, ...fieldProps }) {
    const { field, fieldState } = useController({ control, name });
    return (
        <Component value={field.value} onChange={field.onChange} error={fieldState.error?.message} {...fieldProps} />
    );
}
