import { useMutation } from '@tanstack/react-query';
import { StyleSheet } from 'react-native';
import { shareReport } from '../../api/stats';
import { colors } from '../../constants/theme';
import { useDateFormat } from '../../hooks/useDateFormat';
import { useIsOnline } from '../../hooks/useIsOnline';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { IconTile } from '../IconTile';
import { ListRow } from '../ListRow';
import { Text } from '../Text';
import { StatsCard } from './StatsCard';

export function ReportCard({ range }) {
    const isOnline = useIsOnline();
    const { formatDateRange } = useDateFormat();
    const { mutate, isPending, error } = useMutation({ mutationFn: shareReport });

    return (
        <StatsCard icon="download" title="Report">
            <ListRow
                left={<IconTile icon="file-text" tone="success" size={44} square />}
                title={formatDateRange(range.from, range.to)}
                description="CSV file for Excel"
            />
            <Text color={colors.textSecondary} style={styles.description}>
                One row for each person, with their tasks, percentages, score and rank.
            </Text>
            {error && (
                <Banner
                    role="alert"
                    tone="danger"
                    icon="alert-circle"
                    title="The report was not exported"
                    message={error.message}
                />
            )}
            {!isOnline && (
                <Text variant="caption" align="center">
                    Exporting needs a connection.
                </Text>
            )}
            <Button
                label="Export CSV"
                icon="download"
                loading={isPending}
                disabled={!isOnline}
                onPress={() => mutate(range)}
            />
        </StatsCard>
    );
}

const styles = StyleSheet.create({
    description: { flexGrow: 1 },
});
