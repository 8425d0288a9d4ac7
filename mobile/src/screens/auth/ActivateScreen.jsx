import { AuthLayout } from '../../components/auth/AuthLayout';

export function ActivateScreen() {
    return <AuthLayout title="Activate" />;
}
