import { AuthLayout } from '../../components/auth/AuthLayout';

export function SignInScreen() {
    return <AuthLayout title="Sign in" />;
}
