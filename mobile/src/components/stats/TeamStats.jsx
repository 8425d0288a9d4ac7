import { useOpenFigure } from '../../hooks/useOpenFigure';
import { useTeamStats } from '../../hooks/useStats';
import { EmptyState } from '../EmptyState';
import { QueryState } from '../QueryState';
import { CurrentCard } from './CurrentCard';
import { WorkloadCard } from './WorkloadCard';

const NOT_FOUND = { title: 'Department not found', hint: 'It may have been deleted.' };

export function TeamStats({ departmentId }) {
    const query = useTeamStats(departmentId);
    const openFigure = useOpenFigure({ scope: 'team', departmentId, name: query.data?.department.name });

    if (query.error?.status === 403) {
        return <EmptyState icon="lock" title="This workload is not available" hint={query.error.message} />;
    }
    return (
        <QueryState query={query} notFound={NOT_FOUND}>
            {({ totals, items }) => (
                <>
                    <CurrentCard fullWidth counts={totals} onOpenFigure={openFigure} />
                    <WorkloadCard members={items} />
                </>
            )}
        </QueryState>
    );
}
