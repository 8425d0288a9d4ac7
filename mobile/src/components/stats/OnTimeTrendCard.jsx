import { G } from 'react-native-svg';
import { VictoryLine } from 'victory-native/lib/components/victory-line';
import { VictoryScatter } from 'victory-native/lib/components/victory-scatter';
import { colors } from '../../constants/theme';
import { getLabelOffset } from '../../utils/chartLabels';
import { ChartCurve, ChartLabel, ChartPoint } from './chartPrimitives';
import { StatsCard } from './StatsCard';
import { CHART_LABEL_STYLE, TrendChart } from './TrendChart';

const LINE_STYLE = { data: { stroke: colors.successLight, strokeWidth: 3 } };
const POINT_STYLE = {
    data: { fill: colors.surface, stroke: colors.successLight, strokeWidth: 2.5 },
    labels: CHART_LABEL_STYLE,
};

function describePeriod({ approved, onTime, onTimePct }) {
    return onTimePct === null ? 'none approved' : `${onTimePct}% on time, ${onTime} of ${approved}`;
}

export function OnTimeTrendCard({ trend, selection }) {
    // VictoryLine leaves a gap at a point whose y is null.
    const points = trend.map(({ onTimePct }, index) => ({ x: index, y: onTimePct }));
    const definedPoints = points.filter(({ y }) => y !== null);

    function renderLine(seriesProps) {
        if (definedPoints.length === 0) {
            return null;
        }
        return (
            <>
                {/* The default group clips at the plot's edge, which would halve the line at 0 and 100. */}
                <VictoryLine
                    {...seriesProps}
                    data={points}
                    dataComponent={<ChartCurve />}
                    groupComponent={<G />}
                    style={LINE_STYLE}
                />
                <VictoryScatter
                    {...seriesProps}
                    data={definedPoints}
                    dataComponent={<ChartPoint />}
                    labels={({ datum }) => String(datum.y)}
                    labelComponent={
                        <ChartLabel
                            verticalAnchor="middle"
                            dx={({ datum }) => getLabelOffset(points, datum).dx}
                            dy={({ datum }) => getLabelOffset(points, datum).dy}
                        />
                    }
                    size={4}
                    style={POINT_STYLE}
                />
            </>
        );
    }

    return (
        <StatsCard icon="trending-up" title="On time, %" topics={['onTimeShare', 'gap']} gap="sm">
            <TrendChart
                trend={trend}
                selection={selection}
                maxValue={100}
                describePeriod={describePeriod}
                renderSeries={renderLine}
            />
        </StatsCard>
    );
}
