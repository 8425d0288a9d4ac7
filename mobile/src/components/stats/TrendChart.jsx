import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Svg } from 'react-native-svg';
import { VictoryAxis } from 'victory-native/lib/components/victory-axis';
import { colors, fonts, layout, radii } from '../../constants/theme';
import { useDateFormat } from '../../hooks/useDateFormat';
import { triggerHaptic } from '../../utils/haptics';
import { formatPeriod } from '../../utils/statsFormat';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { ChartLabel, ChartLine } from './chartPrimitives';

const MIN_HEIGHT = 148;
const AXIS_WIDTH = 28;
const VERTICAL_PADDING = { top: 24, bottom: 28 };
const TICK_PATTERNS = { week: 'd MMM', month: 'MMM' };

export const CHART_LABEL_STYLE = {
    fontFamily: fonts.medium.fontFamily,
    fontSize: 11,
    fill: colors.textSecondary,
    padding: 3,
};

const AXIS_STYLE = {
    axis: { stroke: 'none' },
    grid: { stroke: colors.line, strokeDasharray: '2 4' },
    tickLabels: { ...CHART_LABEL_STYLE, fontFamily: fonts.regular.fontFamily, fill: colors.textMuted },
};

/**
 * The frame of a chart with one selectable column for each period of `trend`. `renderSeries(seriesProps)` returns
 * Victory series whose x is the period's index. `describePeriod(figures)` gives a column's numbers to screen readers.
 *
 * The series are drawn in a plain Svg, because VictoryContainer's PanResponder claims every touch that starts on it.
 * Buttons above the Svg take the taps, so that an empty period can be selected and the page still scrolls.
 */
export function TrendChart({ trend, selection, maxValue, describePeriod, renderSeries }) {
    const { period, range, selectDate } = selection;
    const dateFormat = useDateFormat();
    const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
    // Every mark carries its value, so the axis labels give way where the columns would be too narrow to tap.
    const hasAxisLabels = width - AXIS_WIDTH >= trend.length * layout.touchTarget;
    const axisWidth = hasAxisLabels ? AXIS_WIDTH : 0;
    const columnWidth = (width - axisWidth) / trend.length;
    const selectedIndex = trend.findIndex(({ from }) => from === range.from);
    const seriesProps = {
        standalone: false,
        width,
        height,
        padding: { ...VERTICAL_PADDING, left: axisWidth, right: 0 },
        domain: { x: [-0.5, trend.length - 0.5], y: [0, maxValue] },
    };

    function selectPeriod(figures) {
        triggerHaptic('selection');
        selectDate(figures.from);
    }

    return (
        <View onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)} style={styles.chart}>
            {width > 0 && (
                <View aria-hidden style={styles.drawing}>
                    <View
                        style={[
                            styles.highlight,
                            { left: axisWidth + selectedIndex * columnWidth, width: columnWidth },
                        ]}
                    />
                    <View>
                        <Svg width={width} height={height}>
                            <VictoryAxis
                                {...seriesProps}
                                dependentAxis
                                crossAxis={false}
                                offsetX={axisWidth}
                                tickValues={[0, maxValue / 2, maxValue]}
                                tickFormat={(value) => (hasAxisLabels ? String(value) : '')}
                                axisComponent={<ChartLine />}
                                gridComponent={<ChartLine />}
                                tickLabelComponent={<ChartLabel />}
                                style={AXIS_STYLE}
                            />
                            {renderSeries(seriesProps)}
                        </Svg>
                    </View>
                </View>
            )}
            <View
                role="radiogroup"
                aria-label={`Choose a ${period}`}
                style={[styles.columns, { marginLeft: axisWidth }]}
            >
                {trend.map((figures, index) => (
                    <Touchable
                        key={figures.from}
                        role="radio"
                        aria-checked={index === selectedIndex}
                        aria-label={`${formatPeriod(dateFormat, period, figures)}: ${describePeriod(figures)}`}
                        onPress={() => selectPeriod(figures)}
                        style={styles.column}
                    >
                        <Text
                            variant="tabLabel"
                            weight={index === selectedIndex ? 'semibold' : 'regular'}
                            color={index === selectedIndex ? colors.brand : colors.textMuted}
                            numberOfLines={1}
                            maxFontSizeMultiplier={1.1}
                        >
                            {dateFormat.formatPattern(figures.from, TICK_PATTERNS[period])}
                        </Text>
                    </Touchable>
                ))}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    chart: { flexGrow: 1, minHeight: MIN_HEIGHT, marginHorizontal: -6 },
    drawing: { position: 'absolute', pointerEvents: 'none' },
    highlight: {
        position: 'absolute',
        top: 0,
        bottom: 0,
        borderRadius: radii.input,
        backgroundColor: colors.primaryTint,
    },
    columns: { flexGrow: 1, flexDirection: 'row' },
    column: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', paddingBottom: 6, borderRadius: radii.input },
});
