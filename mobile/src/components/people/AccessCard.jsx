import { useMutation } from '@tanstack/react-query';

import { fetchOpenTaskCounts, updateUser } from '../../api/users';
import { colors } from '../../constants/theme';
import { useIsMountedRef } from '../../hooks/useIsMountedRef';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useCurrentUser } from '../../hooks/useSession';
import { confirmAction, showToast } from '../../utils/feedback';
import { describeDeactivation } from '../../utils/peopleFormat';
import { Button } from '../Button';
import { ErrorBanner } from '../ErrorBanner';
import { SectionCard } from '../SectionCard';
import { Text } from '../Text';

async function deactivateUser(user, isOwnAccount) {
    const counts = await fetchOpenTaskCounts(user.id);
    const isConfirmed = await confirmAction({
        title: isOwnAccount ? 'Deactivate your own account?' : `Deactivate ${user.fullName}?`,
        message: describeDeactivation(counts, { isOwnAccount }),
        confirmLabel: 'Deactivate',
        destructive: true,
    });
    if (isConfirmed) {
        await updateUser(user.id, { active: false });
        showToast(`${user.fullName} is deactivated`);
    }
}

async function reactivateUser(user) {
    await updateUser(user.id, { active: true });
    showToast(`${user.fullName} is active again`);
}

export function AccessCard({ user, style }) {
    const isOnline = useIsOnline();
    const isOwnAccount = useCurrentUser().id === user.id;
    const isMountedRef = useIsMountedRef();
    const mutation = useMutation({
        mutationFn: () => (user.active ? deactivateUser(user, isOwnAccount) : reactivateUser(user)),
        onError(error) {
            if (!isMountedRef.current) {
                showToast(`Nothing was changed for ${user.fullName}. ${error.message}`);
            }
        },
    });
    const buttonProps = user.active
        ? { variant: 'danger', icon: 'user-x', label: 'Deactivate' }
        : { variant: 'primary', icon: 'user-check', label: 'Reactivate' };
    const description = user.active
        ? 'Deactivate an account when its owner leaves. Their tasks and history are kept.'
        : "This account can't sign in. Reactivating it restores access and clears the flags on its tasks.";
    return (
        <SectionCard icon="shield" title="Access" style={style}>
            {mutation.isError ? (
                <ErrorBanner message={mutation.error.message} />
            ) : (
                <Text color={colors.textSecondary}>{description}</Text>
            )}
            <Button {...buttonProps} loading={mutation.isPending} disabled={!isOnline} onPress={mutation.mutate} />
        </SectionCard>
    );
}
