import { STATUS_LABELS } from '../constants/labels';
import { statusTones } from '../constants/theme';
import { Chip } from './Chip';

export function StatusChip({ status, style }) {
    return <Chip label={STATUS_LABELS[status]} tone={statusTones[status]} style={style} />;
}
