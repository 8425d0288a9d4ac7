import { loginSchema } from '@countersign/domain/people/authSchemas.js';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { signIn } from '../../api/session';
import { AuthLayout } from '../../components/auth/AuthLayout';
import { EmailField } from '../../components/auth/EmailField';
import { Button } from '../../components/Button';
import { FormError } from '../../components/FormError';
import { FormTextField } from '../../components/FormTextField';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { spacing } from '../../constants/theme';
import { useAppServices } from '../../hooks/useAppServices';
import { createSubmitHandler } from '../../utils/formSubmission';

export function SignInScreen({ navigation }) {
    const { SignInExtras } = useAppServices();
    const form = useForm({ resolver: zodResolver(loginSchema), defaultValues: { email: '', password: '' } });
    const submitForm = createSubmitHandler(form, signIn);

    function navigateWithEmail(routeName) {
        const email = form.getValues('email').trim();
        navigation.navigate(routeName, email ? { email } : undefined);
    }

    return (
        <AuthLayout extras={SignInExtras && <SignInExtras />}>
            <EmailField
                control={form.control}
                enterKeyHint="next"
                submitBehavior="submit"
                onSubmitEditing={() => form.setFocus('password')}
            />
            <FormTextField
                control={form.control}
                name="password"
                label="Password"
                icon="lock"
                password
                autoComplete="current-password"
                enterKeyHint="go"
                onSubmitEditing={submitForm}
            />
            <Button
                variant="text"
                label="Forgot password?"
                onPress={() => navigateWithEmail('ForgotPassword')}
                style={styles.forgotPassword}
            />
            <FormError control={form.control} />
            <Button label="Sign in" loading={form.formState.isSubmitting} onPress={submitForm} />
            <Row gap="xs" justify="center" wrap style={styles.invitation}>
                <Text>Invited?</Text>
                <Button variant="text" label="Activate your account" onPress={() => navigateWithEmail('Activate')} />
            </Row>
        </AuthLayout>
    );
}

const styles = StyleSheet.create({
    forgotPassword: { alignSelf: 'flex-start', marginVertical: -spacing.sm },
    invitation: { marginTop: -spacing.sm },
});
