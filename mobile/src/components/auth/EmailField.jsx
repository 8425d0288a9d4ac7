import { FormTextField } from '../FormTextField';

/** The `email` field of the forms before sign-in. */
export function EmailField(fieldProps) {
    return (
        <FormTextField
            name="email"
            label="Email"
            icon="mail"
            placeholder="name@university.edu"
            inputMode="email"
            autoComplete="username"
            autoCapitalize="none"
            autoCorrect={false}
            {...fieldProps}
        />
    );
}
