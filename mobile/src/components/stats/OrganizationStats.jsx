import { statsRangeSchema } from '@countersign/domain/stats/inputSchemas.js';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useOpenFigure } from '../../hooks/useOpenFigure';
import { usePeriodSelection } from '../../hooks/usePeriodSelection';
import { useCurrentUser } from '../../hooks/useSession';
import { useOrganizationStats } from '../../hooks/useStats';
import { QueryState } from '../QueryState';
import { ApprovalWaitsCard } from './ApprovalWaitsCard';
import { DepartmentComparisonCard } from './DepartmentComparisonCard';
import { OutcomeCard } from './OutcomeCard';
import { RangeControls } from './RangeControls';
import { RankingCard } from './RankingCard';
import { RateRings, RateRingsSkeleton } from './RateRings';
import { ReportButton } from './ReportButton';
import { StatsGrid } from './StatsGrid';
import { SummaryCard } from './SummaryCard';

export function OrganizationStats() {
    const navigation = useNavigation();
    const { organization } = useCurrentUser();
    const selection = usePeriodSelection({ period: 'month' });
    const [customRange, setCustomRange] = useState(null);
    const { data: range, error: rangeError } = statsRangeSchema.safeParse(customRange ?? selection.range);
    const query = useOrganizationStats(range);
    const stats = query.data;
    const openFigure = useOpenFigure({ scope: 'organization', name: organization.name, ...range });

    // PersonStats shows only weeks and months, so a custom range opens the person's tasks instead.
    function openPerson({ userId, fullName }) {
        if (customRange) {
            navigation.navigate('StatsTasks', {
                scope: 'person',
                figure: 'assigned',
                userId,
                name: fullName,
                ...range,
            });
        } else {
            navigation.navigate('PersonStats', { userId, period: selection.period, date: range.from });
        }
    }

    return (
        <>
            <StatsGrid>
                <SummaryCard>
                    <RangeControls
                        selection={selection}
                        customRange={customRange}
                        error={rangeError}
                        onChangeCustomRange={setCustomRange}
                    />
                    {range && (
                        <QueryState compact query={query} skeleton={<RateRingsSkeleton />}>
                            {({ totals }) => (
                                <RateRings figures={totals} extraTopics={['sharedTask']} onOpenFigure={openFigure} />
                            )}
                        </QueryState>
                    )}
                </SummaryCard>
                {stats && (
                    <OutcomeCard figures={stats.totals} onOpenFigure={openFigure}>
                        <ReportButton range={range} />
                    </OutcomeCard>
                )}
            </StatsGrid>
            {stats && (
                <StatsGrid>
                    <DepartmentComparisonCard departments={stats.departments} range={range} />
                    <RankingCard ranking={stats.ranking} onOpenPerson={openPerson} />
                    <ApprovalWaitsCard approvalWaits={stats.approvalWaits} range={range} />
                </StatsGrid>
            )}
        </>
    );
}
