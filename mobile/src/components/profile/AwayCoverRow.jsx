import { useCover } from '../../hooks/useCover';
import { useDateFormat } from '../../hooks/useDateFormat';
import { ListRow } from '../ListRow';

export function AwayCoverRow({ onPress }) {
    const { formatDateRange } = useDateFormat();
    const cover = useCover().data?.cover;
    const description = cover
        ? `${cover.deputyName} covers ${formatDateRange(cover.from, cover.to)}`
        : 'Name a deputy for your approvals';
    return <ListRow icon="umbrella" title="Away cover" description={description} onPress={onPress} />;
}
