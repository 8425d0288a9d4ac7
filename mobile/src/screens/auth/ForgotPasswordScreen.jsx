import { AuthLayout } from '../../components/auth/AuthLayout';

export function ForgotPasswordScreen() {
    return <AuthLayout title="Forgot password" />;
}
