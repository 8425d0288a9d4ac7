import { useDateFormat } from '../../hooks/useDateFormat';
import { useOpenFigure } from '../../hooks/useOpenFigure';
import { useOrganizationStats } from '../../hooks/useStats';
import { QueryState } from '../QueryState';
import { Text } from '../Text';
import { OutcomeCard } from './OutcomeCard';
import { RateRings, RateRingsSkeleton } from './RateRings';
import { StatsGrid } from './StatsGrid';
import { SummaryCard } from './SummaryCard';

/** One department's row of the comparison for `range`, in full. */
export function DepartmentResults({ departmentId, range }) {
    const { formatDateRange } = useDateFormat();
    const query = useOrganizationStats(range);
    const figures = query.data?.departments.find((department) => department.departmentId === departmentId);
    const openFigure = useOpenFigure({ scope: 'organization', departmentId, name: figures?.name, ...range });

    if (query.data && !figures) {
        return null;
    }
    return (
        <StatsGrid>
            <SummaryCard>
                <Text variant="heading" align="center">
                    {formatDateRange(range.from, range.to)}
                </Text>
                <QueryState compact query={query} skeleton={<RateRingsSkeleton />}>
                    {() => <RateRings figures={figures} extraTopics={['department']} onOpenFigure={openFigure} />}
                </QueryState>
            </SummaryCard>
            {figures && <OutcomeCard figures={figures} onOpenFigure={openFigure} />}
        </StatsGrid>
    );
}
