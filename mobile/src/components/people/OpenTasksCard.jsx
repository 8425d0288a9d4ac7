import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '../../constants/theme';
import { useOpenTaskCounts } from '../../hooks/useUsers';
import { formatNumber } from '../../utils/format';
import { ListRow } from '../ListRow';
import { QueryState } from '../QueryState';
import { Row } from '../Row';
import { SectionCard } from '../SectionCard';
import { Skeleton } from '../Skeleton';
import { Text } from '../Text';

const COUNT_LABELS = { assigned: 'Assignee', created: 'Creator', approving: 'Approver' };

function CountTiles({ counts }) {
    return (
        <Row align="stretch">
            {Object.entries(COUNT_LABELS).map(([name, label]) => (
                <View key={name} accessible style={styles.tile}>
                    <Text variant="headline" weight="bold" color={colors.brand}>
                        {formatNumber(counts[name])}
                    </Text>
                    <Text variant="caption" align="center">
                        {label}
                    </Text>
                </View>
            ))}
        </Row>
    );
}

export function OpenTasksCard({ userId, style }) {
    const navigation = useNavigation();
    const query = useOpenTaskCounts(userId);
    return (
        <SectionCard icon="clipboard" title="Unfinished tasks" style={style}>
            <QueryState compact query={query} skeleton={<Skeleton height={62} radius={radii.input} />}>
                {(counts) => <CountTiles counts={counts} />}
            </QueryState>
            <ListRow
                icon="bar-chart-2"
                title="Performance and tasks"
                onPress={() => navigation.navigate('PersonStats', { userId })}
            />
        </SectionCard>
    );
}

const styles = StyleSheet.create({
    tile: {
        flex: 1,
        alignItems: 'center',
        paddingVertical: spacing.sm,
        borderRadius: radii.input,
        backgroundColor: colors.page,
    },
});
