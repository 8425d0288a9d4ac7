import { ACCESS_REFUSALS } from '@countersign/domain/roles.js';
import { useMutation } from '@tanstack/react-query';
import { reloadProfile } from '../../api/currentUser';
import { signOut } from '../../api/session';
import { AuthLayout } from '../../components/auth/AuthLayout';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ErrorBanner } from '../../components/ErrorBanner';
import { useSessionStatus } from '../../hooks/useSession';

const EXPLANATIONS = {
    notActivated: {
        icon: 'clock',
        tone: 'warning',
        title: ACCESS_REFUSALS.noProfile.message,
        hint: 'Your password is set. An administrator still has to give you a role and a department.',
    },
    deactivated: {
        icon: 'user-x',
        tone: 'danger',
        title: 'Your account has been deactivated',
        hint: 'If this is a mistake, an administrator can restore your access.',
    },
};

export function AccountBlockedScreen() {
    const sessionStatus = useSessionStatus();
    const profileCheck = useMutation({ mutationFn: reloadProfile });

    return (
        <AuthLayout>
            <EmptyState compact {...EXPLANATIONS[sessionStatus]} />
            {profileCheck.isSuccess && <Banner role="alert" message="Nothing has changed yet." />}
            {profileCheck.isError && <ErrorBanner message={profileCheck.error.message} />}
            <Button label="Check again" loading={profileCheck.isPending} onPress={profileCheck.mutate} />
            <Button variant="text" label="Sign out" onPress={signOut} />
        </AuthLayout>
    );
}
