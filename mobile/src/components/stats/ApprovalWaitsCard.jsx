import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { colors } from '../../constants/theme';
import { formatCount, formatNumber } from '../../utils/format';
import { formatPreciseDuration } from '../../utils/statsFormat';
import { EmptyState } from '../EmptyState';
import { Text } from '../Text';
import { BarRow } from './BarRow';
import { StatsCard } from './StatsCard';

function describeWaits({ decisionCount, awaitingDecision }) {
    const decisions = formatCount(decisionCount, 'decision');
    return awaitingDecision > 0 ? `${decisions}, ${formatNumber(awaitingDecision)} still waiting` : decisions;
}

/** `approvalWaits` is ordered by descending average wait. */
export function ApprovalWaitsCard({ approvalWaits, range }) {
    const navigation = useNavigation();

    function openApprover({ userId, fullName }) {
        navigation.navigate('StatsTasks', { scope: 'person', figure: 'received', userId, name: fullName, ...range });
    }

    return (
        <StatsCard icon="clock" title="Longest waits" topics={['decisionTime', 'received']}>
            {approvalWaits.length > 0 ? (
                <View>
                    <Text variant="label" color={colors.textSecondary}>
                        Average wait for each approver
                    </Text>
                    {approvalWaits.map((approver) => (
                        <BarRow
                            key={approver.userId}
                            title={approver.fullName}
                            description={describeWaits(approver)}
                            valueText={formatPreciseDuration(approver.averageWaitMs)}
                            progress={approver.averageWaitMs / approvalWaits[0].averageWaitMs}
                            color={colors.warning}
                            onPress={() => openApprover(approver)}
                        />
                    ))}
                </View>
            ) : (
                <EmptyState
                    compact
                    icon="clock"
                    title="No waits to show"
                    hint="No approver decided a task in this period."
                />
            )}
        </StatsCard>
    );
}
