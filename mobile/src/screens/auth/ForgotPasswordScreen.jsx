import { forgotPasswordSchema } from '@countersign/domain/people/authSchemas.js';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { requestPasswordReset } from '../../api/auth';
import { AuthLayout } from '../../components/auth/AuthLayout';
import { EmailField } from '../../components/auth/EmailField';
import { Button } from '../../components/Button';
import { FormError } from '../../components/FormError';
import { createSubmitHandler } from '../../utils/formSubmission';

export function ForgotPasswordScreen({ navigation, route }) {
    const form = useForm({
        resolver: zodResolver(forgotPasswordSchema),
        defaultValues: { email: route.params?.email ?? '' },
    });
    const submitForm = createSubmitHandler(form, async ({ email }) => {
        await requestPasswordReset({ email });
        navigation.replace('Activate', { email, purpose: 'reset' });
    });

    return (
        <AuthLayout
            title="Forgot your password?"
            message="Enter your email, and we will send you a code to set a new one."
        >
            <EmailField control={form.control} enterKeyHint="send" onSubmitEditing={submitForm} />
            <FormError control={form.control} />
            <Button label="Send code" loading={form.formState.isSubmitting} onPress={submitForm} />
            <Button variant="text" label="Back to sign in" onPress={() => navigation.popTo('SignIn')} />
        </AuthLayout>
    );
}
