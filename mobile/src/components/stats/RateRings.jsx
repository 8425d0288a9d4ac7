import { StyleSheet, View } from 'react-native';
// The default export adds animation, which stays at 0 in a browser and passes a native-only prop to the DOM.
import { ProgressCircle } from 'react-native-progress/Circle';
import { TOPIC_TEXTS } from '../../constants/statsTexts';
import { colors, radii, spacing } from '../../constants/theme';
import { formatCount, formatNumber, formatPercent } from '../../utils/format';
import { formatChange } from '../../utils/statsFormat';
import { Chip } from '../Chip';
import { Row } from '../Row';
import { Skeleton } from '../Skeleton';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { ExplanationButton } from './ExplanationButton';

const RING_SIZE = 96;
const CHANGE_CHIPS_BY_SIGN = {
    1: { icon: 'arrow-up-right', tone: 'success' },
    0: { tone: 'muted' },
    [-1]: { icon: 'arrow-down-right', tone: 'warning' },
};

function RateRing({ label, percent, description, change, color, onPress }) {
    const changeText = typeof change === 'number' ? formatChange(change) : null;
    const spokenParts = [percent === null ? null : formatPercent(percent), description, changeText].filter(Boolean);
    return (
        <Touchable aria-label={`${label}: ${spokenParts.join(', ')}`} onPress={onPress} style={styles.column}>
            <View style={styles.ring}>
                <ProgressCircle
                    progress={(percent ?? 0) / 100}
                    size={RING_SIZE}
                    thickness={9}
                    borderWidth={0}
                    // A round cap would draw a dot at 0.
                    strokeCap={percent > 0 ? 'round' : 'butt'}
                    color={color}
                    unfilledColor={colors.line}
                    fill="none"
                    style={StyleSheet.absoluteFill}
                />
                <Text
                    variant="title"
                    color={percent === null ? colors.textMuted : colors.text}
                    maxFontSizeMultiplier={1.1}
                >
                    {formatPercent(percent)}
                </Text>
            </View>
            <Text variant="bodyStrong" align="center">
                {label}
            </Text>
            <Text variant="caption" align="center">
                {description}
            </Text>
            {change !== undefined && (
                <View style={styles.change}>
                    {changeText && <Chip label={changeText} {...CHANGE_CHIPS_BY_SIGN[Math.sign(change)]} />}
                </View>
            )}
        </Touchable>
    );
}

/** Says what lowers the two shares through no fault of the assignees. */
function describeContext({ assigned, notYetDue, lateSubmittedInTime }) {
    if (assigned === 0) {
        return 'A dash means that there is nothing to measure.';
    }
    const sentences = [
        notYetDue > 0 && `${formatCount(notYetDue, 'task is', 'tasks are')} not due yet.`,
        lateSubmittedInTime > 0 &&
            `${formatCount(lateSubmittedInTime, 'late task was', 'late tasks were')} submitted in time.`,
    ];
    return sentences.filter(Boolean).join('\n') || 'Counts the tasks assigned in this period.';
}

/** The completion and on-time shares of `figures`. Each ring opens the tasks of its denominator. */
export function RateRings({ figures, extraTopics, onOpenFigure }) {
    const { assigned, approved, onTime } = figures;
    return (
        <>
            <View style={styles.rings}>
                <RateRing
                    label={TOPIC_TEXTS.completion.label}
                    percent={figures.completionPct}
                    description={
                        assigned > 0
                            ? `${formatNumber(approved)} of ${formatCount(assigned, 'task')}`
                            : 'No tasks assigned'
                    }
                    change={figures.completionChange}
                    color={colors.primary}
                    onPress={() => onOpenFigure('assigned')}
                />
                <RateRing
                    label={TOPIC_TEXTS.onTimeShare.label}
                    percent={figures.onTimePct}
                    description={
                        approved > 0 ? `${formatNumber(onTime)} of ${formatNumber(approved)} approved` : 'None approved'
                    }
                    change={figures.onTimeChange}
                    color={colors.successLight}
                    onPress={() => onOpenFigure('approved')}
                />
            </View>
            <Row gap="xs" style={styles.note}>
                <Text variant="caption" color={colors.textSecondary} style={styles.noteText}>
                    {describeContext(figures)}
                </Text>
                <ExplanationButton subject="Summary" topics={['completion', 'onTimeShare', 'period', ...extraTopics]} />
            </Row>
        </>
    );
}

export function RateRingsSkeleton() {
    const ringSkeleton = (
        <View style={[styles.column, styles.skeletonColumn]}>
            <Skeleton width={RING_SIZE} height={RING_SIZE} radius={radii.pill} />
            <Skeleton width={84} />
            <Skeleton width={64} height={12} />
        </View>
    );
    return (
        <View accessible role="progressbar" aria-label="Loading" style={styles.rings}>
            {ringSkeleton}
            {ringSkeleton}
        </View>
    );
}

const styles = StyleSheet.create({
    rings: { flexDirection: 'row', marginHorizontal: -spacing.md, marginVertical: 'auto', paddingTop: spacing.xs },
    column: { flex: 1, alignItems: 'center' },
    skeletonColumn: { gap: spacing.sm },
    ring: { width: RING_SIZE, height: RING_SIZE, alignItems: 'center', justifyContent: 'center', marginBottom: 6 },
    // The minimum heights keep the charts below from moving under the finger when another period is selected.
    change: { minHeight: 24, maxWidth: '100%', marginTop: 6 },
    note: { minHeight: 48, paddingLeft: spacing.md, borderRadius: radii.input, backgroundColor: colors.primaryTint },
    noteText: { flex: 1, paddingVertical: 6 },
});
