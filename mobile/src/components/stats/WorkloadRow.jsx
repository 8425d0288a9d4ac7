import { StyleSheet, View } from 'react-native';
import { STATUS_LABELS } from '../../constants/labels';
import { FIGURE_TEXTS } from '../../constants/statsTexts';
import { colors, spacing, statusTones, tones } from '../../constants/theme';
import { useIsWide } from '../../hooks/useIsWide';
import { formatNumber } from '../../utils/format';
import { Avatar } from '../Avatar';
import { Chip } from '../Chip';
import { Icon } from '../Icon';
import { Row } from '../Row';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { StackedBar } from './StackedBar';

const CHEVRON_SIZE = 18;
const STATUSES_BY_FIGURE = { notStarted: 'assigned', inProgress: 'in_progress', rejected: 'rejected' };

export const WORKLOAD_SEGMENTS = Object.entries(STATUSES_BY_FIGURE).map(([figure, status]) => ({
    figure,
    label: STATUS_LABELS[status],
    color: tones[statusTones[status]].dot,
}));

const COUNT_COLUMNS = [
    { figure: 'workload', color: colors.text },
    { figure: 'overdue', color: colors.danger },
    { figure: 'submitted', color: tones.warning.text },
];

function describeWorkload(member) {
    const parts = WORKLOAD_SEGMENTS.filter(({ figure }) => member[figure] > 0).map(
        ({ figure, label }) => `${formatNumber(member[figure])}\u00A0${label.toLowerCase()}`,
    );
    return parts.join(', ') || 'No open tasks';
}

function getDisplayName(member) {
    return member.active ? member.fullName : `${member.fullName} (deactivated)`;
}

function MemberLabel({ member }) {
    return (
        <Row gap="md" style={styles.flexibleCell}>
            <Avatar name={member.fullName} size={36} />
            <View style={styles.flexibleCell}>
                <Text weight="medium" align="left">
                    {getDisplayName(member)}
                </Text>
                <Text variant="caption">{describeWorkload(member)}</Text>
            </View>
        </Row>
    );
}

function WideCells({ member, bar }) {
    return (
        <Row gap="md">
            <MemberLabel member={member} />
            <View style={styles.barCell}>{bar}</View>
            {COUNT_COLUMNS.map(({ figure, color }) => (
                <Text
                    key={figure}
                    variant={member[figure] > 0 ? 'heading' : 'body'}
                    color={member[figure] > 0 ? color : colors.textMuted}
                    align="center"
                    style={styles.countCell}
                >
                    {formatNumber(member[figure])}
                </Text>
            ))}
            <Icon name="chevron-right" size={CHEVRON_SIZE} />
        </Row>
    );
}

function NarrowCells({ member, bar }) {
    const { workload, overdue, submitted } = member;
    return (
        <>
            <Row gap="xs">
                <MemberLabel member={member} />
                <Text variant="subtitle" color={workload > 0 ? colors.text : colors.textMuted}>
                    {formatNumber(workload)}
                </Text>
                <Icon name="chevron-right" size={CHEVRON_SIZE} />
            </Row>
            {workload > 0 && bar}
            {overdue + submitted > 0 && (
                <Row wrap>
                    {overdue > 0 && (
                        <Chip tone="overdue" icon="alert-circle" label={`${formatNumber(overdue)} overdue`} />
                    )}
                    {submitted > 0 && <Chip tone="warning" label={`${formatNumber(submitted)} awaiting approval`} />}
                </Row>
            )}
        </>
    );
}

/** The column headings above WorkloadRows on a wide screen. Each row's own label names its numbers. */
export function WorkloadHeadings() {
    return (
        <Row aria-hidden gap="md" align="flex-end" style={styles.headings}>
            {COUNT_COLUMNS.map(({ figure }) => (
                <Text
                    key={figure}
                    variant="caption"
                    align="center"
                    maxFontSizeMultiplier={1.2}
                    style={styles.countCell}
                >
                    {FIGURE_TEXTS[figure].label}
                </Text>
            ))}
        </Row>
    );
}

/** One member of the workload table. `maxWorkload` fills the bar. */
export function WorkloadRow({ member, maxWorkload, onPress }) {
    const Cells = useIsWide() ? WideCells : NarrowCells;
    const segments = WORKLOAD_SEGMENTS.map(({ figure, color }) => ({ value: member[figure], color }));
    const spokenCounts = `${member.workload} open, ${member.overdue} overdue, ${member.submitted} awaiting approval`;
    return (
        <Touchable
            aria-label={`${getDisplayName(member)}: ${spokenCounts}. ${describeWorkload(member)}`}
            onPress={onPress}
            style={styles.row}
        >
            <Cells member={member} bar={<StackedBar segments={segments} maxValue={maxWorkload} />} />
        </Touchable>
    );
}

const styles = StyleSheet.create({
    row: { gap: spacing.sm, paddingVertical: spacing.md, borderTopWidth: 1, borderTopColor: colors.surfaceMuted },
    headings: { paddingRight: CHEVRON_SIZE + spacing.md },
    flexibleCell: { flex: 1 },
    barCell: { width: '26%' },
    countCell: { width: 64 },
});
