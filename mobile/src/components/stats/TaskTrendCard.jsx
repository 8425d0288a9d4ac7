import { VictoryBar } from 'victory-native/lib/components/victory-bar';
import { FIGURE_TEXTS } from '../../constants/statsTexts';
import { colors } from '../../constants/theme';
import { ChartBar, ChartLabel } from './chartPrimitives';
import { Legend } from './Legend';
import { StatsCard } from './StatsCard';
import { CHART_LABEL_STYLE, TrendChart } from './TrendChart';

// Bar width and offsets are fractions of a column.
const BAR_WIDTH = 0.3;
const SERIES = [
    { figure: 'assigned', label: FIGURE_TEXTS.assigned.label, color: colors.primaryMuted, offset: -0.17 },
    { figure: 'approved', label: FIGURE_TEXTS.approved.label, color: colors.brand, offset: 0.17 },
];

const THREE_DIGIT_LABEL_STYLE = { ...CHART_LABEL_STYLE, fontSize: 8 };

function describePeriod({ assigned, approved }) {
    return `${assigned} assigned, ${approved} approved`;
}

export function TaskTrendCard({ trend, selection }) {
    const maxCount = Math.max(1, ...trend.map(({ assigned }) => assigned));
    // An even maximum puts the middle grid line on a whole number.
    const maxValue = maxCount + (maxCount % 2);
    const labelStyle = maxCount < 100 ? CHART_LABEL_STYLE : THREE_DIGIT_LABEL_STYLE;

    function renderBars(seriesProps) {
        const columnWidth = (seriesProps.width - seriesProps.padding.left) / trend.length;
        return SERIES.map(({ figure, color, offset }) => (
            <VictoryBar
                key={figure}
                {...seriesProps}
                data={trend.map((figures, index) => ({ x: index + offset, y: figures[figure] }))}
                labels={({ datum }) => (datum.y > 0 ? String(datum.y) : null)}
                dataComponent={<ChartBar />}
                labelComponent={<ChartLabel />}
                barWidth={BAR_WIDTH * columnWidth}
                cornerRadius={{ top: ({ datum }) => (datum.y > 0 ? 4 : 0) }}
                style={{ data: { fill: color }, labels: labelStyle }}
            />
        ));
    }

    return (
        <StatsCard icon="bar-chart-2" title="Tasks" topics={['assigned', 'approved', 'period']} gap="sm">
            <TrendChart
                trend={trend}
                selection={selection}
                maxValue={maxValue}
                describePeriod={describePeriod}
                renderSeries={renderBars}
            />
            <Legend items={SERIES} justify="center" />
        </StatsCard>
    );
}
