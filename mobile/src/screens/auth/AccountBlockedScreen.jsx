import { AuthLayout } from '../../components/auth/AuthLayout';

export function AccountBlockedScreen() {
    return <AuthLayout title="Your account" />;
}
