import { useMutation } from '@tanstack/react-query';

import { resendInvitation } from '../../api/users';
import { useDateFormat } from '../../hooks/useDateFormat';
import { useIsOnline } from '../../hooks/useIsOnline';
import { showToast } from '../../utils/feedback';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { SectionCard } from '../SectionCard';

const STATE_BANNERS = {
    queued: {
        tone: 'info',
        icon: 'clock',
        title: 'Waiting to be sent',
        message: 'It goes out as soon as the mail server takes it.',
    },
    undeliverable: {
        tone: 'danger',
        icon: 'alert-circle',
        title: 'The mail server refused this address',
        message: 'Check the spelling. Correcting it sends a new invitation.',
    },
    expired: {
        tone: 'danger',
        icon: 'clock',
        title: 'No longer valid',
        message: 'Resend it so that they can choose a password.',
    },
};

function InvitationBanner({ invitation: { state, expiresAt } }) {
    const { formatDateTime } = useDateFormat();
    if (state === 'sent') {
        return (
            <Banner icon="check" title="Sent, not yet accepted" message={`Valid until ${formatDateTime(expiresAt)}.`} />
        );
    }
    return <Banner {...STATE_BANNERS[state]} />;
}

export function InvitationCard({ user, style }) {
    const isOnline = useIsOnline();
    const mutation = useMutation({
        mutationFn: () => resendInvitation(user.id),
        onSuccess: () => showToast('A new invitation is on its way. The earlier code no longer works.'),
        onError: (error) => showToast(error.message),
    });
    return (
        <SectionCard icon="mail" title="Invitation" style={style}>
            <InvitationBanner invitation={user.invitation} />
            <Button
                variant="secondary"
                icon="send"
                label="Resend invitation"
                loading={mutation.isPending}
                disabled={!isOnline}
                onPress={mutation.mutate}
            />
        </SectionCard>
    );
}
