import { TOPIC_TEXTS } from '../../constants/statsTexts';
import { colors, tones } from '../../constants/theme';
import { formatCount, formatNumber, formatPercent } from '../../utils/format';
import { formatPreciseDuration } from '../../utils/statsFormat';
import { Row } from '../Row';
import { Text } from '../Text';
import { FigureRow } from './FigureRow';
import { FigureTile } from './FigureTile';
import { StackedBar } from './StackedBar';
import { StatsCard } from './StatsCard';

const TOPICS = ['typicalTime', 'workingTime', 'waitingTime', 'firstRound', 'lateSubmittedInTime'];

/** Separates the assignee's part in the approved tasks of a period from the approvers' part. */
export function PaceCard({ figures, onOpenFigure }) {
    const { approved, firstRound, late } = figures;
    const durations = [
        { topic: 'workingTime', durationMs: figures.medianWorkingMs, tone: 'info' },
        { topic: 'waitingTime', durationMs: figures.medianWaitingMs, tone: 'warning' },
    ];

    return (
        <StatsCard icon="clock" title="Pace and quality" topics={TOPICS} gap="sm">
            <Text variant="label" color={colors.textSecondary}>
                Typical time for a task
            </Text>
            <StackedBar
                segments={durations.map(({ durationMs, tone }) => ({ value: durationMs ?? 0, color: tones[tone].dot }))}
            />
            <Row align="stretch">
                {durations.map(({ topic, durationMs, tone }) => (
                    <FigureTile
                        key={topic}
                        label={TOPIC_TEXTS[topic].label}
                        value={formatPreciseDuration(durationMs)}
                        variant="subtitle"
                        tone={durationMs === null ? 'muted' : tone}
                        onPress={() => onOpenFigure('approved')}
                    />
                ))}
            </Row>
            <FigureRow
                figure="firstRound"
                value={formatPercent(figures.firstRoundPct)}
                description={
                    approved > 0
                        ? `${formatNumber(firstRound)} of ${formatCount(approved, 'approved task')}`
                        : 'None approved'
                }
                onOpenFigure={onOpenFigure}
            />
            <FigureRow
                figure="lateSubmittedInTime"
                value={formatNumber(figures.lateSubmittedInTime)}
                description={late > 0 ? `Out of ${formatCount(late, 'late task')}` : 'No late tasks'}
                onOpenFigure={onOpenFigure}
            />
        </StatsCard>
    );
}
