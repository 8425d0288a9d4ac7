import { signOut } from '../../api/session';
import { useUnsentTickCount } from '../../hooks/useStepTicks';
import { confirmAction } from '../../utils/feedback';
import { formatCount } from '../../utils/format';
import { Button } from '../Button';

function buildConfirmation(unsentTickCount) {
    if (unsentTickCount === 0) {
        return {
            title: 'Sign out?',
            message: 'You will need your password to sign in again.',
            confirmLabel: 'Sign out',
        };
    }
    return {
        title: `${formatCount(unsentTickCount, 'tick')} not sent yet`,
        message: 'What you ticked offline is lost if you sign out now. Go back online first to keep it.',
        confirmLabel: 'Sign out',
        cancelLabel: 'Stay',
        destructive: true,
    };
}

export function SignOutButton() {
    const unsentTickCount = useUnsentTickCount();

    async function confirmSignOut() {
        if (await confirmAction(buildConfirmation(unsentTickCount))) {
            await signOut();
        }
    }

    return <Button variant="danger" icon="log-out" label="Sign out" onPress={confirmSignOut} />;
}
