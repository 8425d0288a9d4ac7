import { TREND_LENGTH } from '@countersign/domain/stats/constants.js';
import { useOpenFigure } from '../../hooks/useOpenFigure';
import { usePersonStats } from '../../hooks/useStats';
import { Card } from '../Card';
import { EmptyState } from '../EmptyState';
import { QueryState } from '../QueryState';
import { CurrentCard } from './CurrentCard';
import { DecisionsCard } from './DecisionsCard';
import { OnTimeTrendCard } from './OnTimeTrendCard';
import { OutcomeCard } from './OutcomeCard';
import { PaceCard } from './PaceCard';
import { PeriodStepper } from './PeriodStepper';
import { PeriodTabs } from './PeriodTabs';
import { RateRings, RateRingsSkeleton } from './RateRings';
import { StatsGrid, useGridCellStyle } from './StatsGrid';
import { SummaryCard } from './SummaryCard';
import { TaskTrendCard } from './TaskTrendCard';

function EmptyTrendCard({ period }) {
    return (
        <Card style={useGridCellStyle()}>
            <EmptyState
                compact
                icon="bar-chart-2"
                title="Nothing to count here"
                hint={`No tasks were assigned in these ${TREND_LENGTH} ${period}s. Trends appear as soon as there is one.`}
            />
        </Card>
    );
}

/** The performance of the user `userId` in `selection`, the result of usePeriodSelection. */
export function PersonalStats({ userId, selection, hasPeriodTabs = false }) {
    const query = usePersonStats(userId, selection);
    const stats = query.data;
    const figures = stats?.trend.find(({ from }) => from === selection.range.from);
    const hasTrend = stats?.trend.some(({ assigned }) => assigned > 0);
    const listParams = { scope: 'person', userId, name: stats?.fullName };
    const openCurrentFigure = useOpenFigure(listParams);
    const openPeriodFigure = useOpenFigure({ ...listParams, ...selection.range });

    return (
        <StatsGrid>
            <SummaryCard>
                {hasPeriodTabs && <PeriodTabs selection={selection} variant="surface" />}
                <PeriodStepper selection={selection} />
                <QueryState compact query={query} skeleton={<RateRingsSkeleton />}>
                    {() => <RateRings figures={figures} extraTopics={['change']} onOpenFigure={openPeriodFigure} />}
                </QueryState>
            </SummaryCard>
            {hasTrend && (
                <>
                    <TaskTrendCard trend={stats.trend} selection={selection} />
                    <OnTimeTrendCard trend={stats.trend} selection={selection} />
                    <OutcomeCard figures={figures} onOpenFigure={openPeriodFigure} />
                    <PaceCard figures={figures} onOpenFigure={openPeriodFigure} />
                </>
            )}
            {stats && !hasTrend && <EmptyTrendCard period={selection.period} />}
            {stats && <CurrentCard counts={stats.current} onOpenFigure={openCurrentFigure} />}
            {stats?.isApprover && figures.decisions && (
                <DecisionsCard
                    decisions={figures.decisions}
                    awaitingCount={stats.current.awaitingDecision}
                    onOpenPeriodFigure={openPeriodFigure}
                    onOpenCurrentFigure={openCurrentFigure}
                />
            )}
        </StatsGrid>
    );
}
