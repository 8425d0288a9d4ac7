import { USER_STATUS_LABELS } from '../../utils/peopleFormat';
import { Chip } from '../Chip';

const STATUS_TONES = { active: 'success', invited: 'info', incomplete: 'warning', deactivated: 'neutral' };
const INVITATION_PROBLEM_LABELS = { expired: 'Expired', undeliverable: 'Not delivered' };

export function UserStatusChip({ user: { status, invitation } }) {
    const problemLabel = status === 'invited' && INVITATION_PROBLEM_LABELS[invitation.state];
    if (problemLabel) {
        return <Chip tone="danger" label={problemLabel} />;
    }
    return <Chip tone={STATUS_TONES[status]} label={USER_STATUS_LABELS[status]} />;
}
