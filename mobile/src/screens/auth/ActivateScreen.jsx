import { ACCOUNT_LIMITS, setPasswordSchema } from '@countersign/domain/people/authSchemas.js';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { setPassword } from '../../api/session';
import { AuthLayout } from '../../components/auth/AuthLayout';
import { EmailField } from '../../components/auth/EmailField';
import { Button } from '../../components/Button';
import { FormError } from '../../components/FormError';
import { FormTextField } from '../../components/FormTextField';
import { Row } from '../../components/Row';
import { createSubmitHandler } from '../../utils/formSubmission';

function getIntroduction({ code, purpose }) {
    // Invitations and resets use the same link, so a code in the link does not reveal which one it is.
    if (code) {
        return { title: 'Choose your password', message: 'You will use it with your email to sign in.' };
    }
    if (purpose === 'reset') {
        return {
            title: 'Check your email',
            message: `If this address has an account, a code is on its way. It works for ${ACCOUNT_LIMITS.resetLifetimeMinutes} minutes.`,
        };
    }
    return { title: 'Activate your account', message: 'Enter the code from your invitation and choose a password.' };
}

export function ActivateScreen({ navigation, route }) {
    const { email = '', code = '', purpose } = route.params ?? {};
    // `values` also refills the form when a link is opened while this screen is showing.
    const form = useForm({ resolver: zodResolver(setPasswordSchema), values: { email, code, password: '' } });
    const submitForm = createSubmitHandler(form, setPassword);

    return (
        <AuthLayout {...getIntroduction({ code, purpose })}>
            <EmailField
                control={form.control}
                enterKeyHint="next"
                submitBehavior="submit"
                onSubmitEditing={() => form.setFocus('code')}
            />
            <FormTextField
                control={form.control}
                name="code"
                label="Code"
                icon="hash"
                autoComplete="one-time-code"
                autoCapitalize="characters"
                autoCorrect={false}
                enterKeyHint="next"
                submitBehavior="submit"
                onSubmitEditing={() => form.setFocus('password')}
            />
            <FormTextField
                control={form.control}
                name="password"
                label="New password"
                hint={`At least ${ACCOUNT_LIMITS.minPasswordLength} characters`}
                icon="lock"
                password
                autoComplete="new-password"
                enterKeyHint="go"
                onSubmitEditing={submitForm}
            />
            <FormError control={form.control} />
            <Button label="Set password" loading={form.formState.isSubmitting} onPress={submitForm} />
            <Row justify="space-between" wrap>
                <Button variant="text" label="Back to sign in" onPress={() => navigation.popTo('SignIn')} />
                <Button
                    variant="text"
                    label="Get a new code"
                    onPress={() => navigation.replace('ForgotPassword', { email: form.getValues('email') })}
                />
            </Row>
        </AuthLayout>
    );
}
