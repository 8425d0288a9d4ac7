import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing, tones } from '../../constants/theme';
import { useDateFormat } from '../../hooks/useDateFormat';
import { useNow } from '../../hooks/useNow';
import { useCurrentUser } from '../../hooks/useSession';
import { describeStage, getPersonName, getStageState } from '../../utils/chainFormat';
import { Icon } from '../Icon';
import { Row } from '../Row';
import { Text } from '../Text';
import { Quote } from './Quote';
import { ReplaceApproverButton } from './ReplaceButtons';

const MARKER_SIZE = 32;
const MARKER_ICONS = { approved: 'check', rejected: 'x' };

function StageMarker({ state, order }) {
    const icon = MARKER_ICONS[state];
    const numberColor = state === 'current' ? tones.warning.text : colors.textSecondary;
    return (
        <View style={[styles.marker, styles[state]]}>
            {icon ? (
                <Icon name={icon} size={16} color={colors.textInverse} />
            ) : (
                <Text variant="label" color={numberColor} allowFontScaling={false}>
                    {order}
                </Text>
            )}
        </View>
    );
}

/** `stages` are the task's stages, or the decisions of one earlier round. */
export function StageTimeline({ task, stages, label }) {
    const user = useCurrentUser();
    const now = useNow();
    const { formatTimestamp } = useDateFormat();

    function renderStage(stage, index) {
        const state = getStageState(task, stage);
        const isLast = index === stages.length - 1;
        return (
            <Row key={index} role="listitem" gap="md" align="stretch">
                <View style={styles.markerColumn}>
                    <StageMarker state={state} order={index + 1} />
                    {!isLast && <View style={[styles.connector, state === 'approved' && styles.approved]} />}
                </View>
                <View style={[styles.labels, !isLast && styles.labelsBeforeStage]}>
                    <Text variant="bodyStrong">{getPersonName(task, stage.approverId, user)}</Text>
                    {stage.coveringForId && (
                        <Text
                            variant="caption"
                            color={colors.brand}
                        >{`Covering for ${task.people[stage.coveringForId].fullName}`}</Text>
                    )}
                    <Text variant="caption">{describeStage(task, stage, { now, formatTimestamp })}</Text>
                    {Boolean(stage.comment) && <Quote text={stage.comment} style={styles.comment} />}
                </View>
                <ReplaceApproverButton task={task} stage={stage} iconOnly />
            </Row>
        );
    }

    return (
        <View role="list" aria-label={label}>
            {stages.map(renderStage)}
        </View>
    );
}

const styles = StyleSheet.create({
    markerColumn: { alignItems: 'center' },
    marker: {
        width: MARKER_SIZE,
        height: MARKER_SIZE,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: radii.pill,
    },
    pending: { backgroundColor: colors.surfaceMuted },
    current: { borderWidth: 2, borderColor: colors.warning, backgroundColor: tones.warning.background },
    approved: { backgroundColor: colors.success },
    rejected: { backgroundColor: colors.danger },
    connector: { flex: 1, width: 2, backgroundColor: colors.line },
    labels: { flex: 1, marginTop: -2 },
    labelsBeforeStage: { paddingBottom: spacing.md },
    comment: { marginTop: spacing.xs },
});
