import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../constants/theme';
import { useIsWide } from '../../hooks/useIsWide';
import { PagedList } from '../PagedList';
import { SkeletonCards } from '../Skeleton';
import { Text } from '../Text';
import { EntryCard } from './EntryCard';

const getRowType = (row) => row.type;

function renderRow({ item: row }) {
    if (row.type === 'section') {
        return (
            <View style={styles.section}>
                <Text variant="subtitle" role="heading" aria-level={2}>
                    {row.title}
                </Text>
            </View>
        );
    }
    if (row.type === 'heading') {
        const color = row.isToday ? colors.brand : colors.textSecondary;
        return (
            <Text variant="label" role="heading" aria-level={2} color={color} style={styles.heading}>
                {row.isToday ? `Today, ${row.title}` : row.title}
            </Text>
        );
    }
    return <EntryCard entry={row} />;
}

/** The `rows` of buildAgenda for a `period` ('day' or 'week'), with the states of `query`. */
export function AgendaList({ query, rows, period, ...listProps }) {
    const isWide = useIsWide();
    const empty = {
        icon: 'coffee',
        title: `A free ${period}`,
        hint: `There are no deadlines or events ${period === 'day' ? 'on this day' : 'in this week'}.`,
        compact: !isWide,
    };
    return (
        <PagedList
            query={query}
            items={rows}
            renderItem={renderRow}
            getItemType={getRowType}
            skeleton={<SkeletonCards count={2} />}
            empty={empty}
            {...listProps}
        />
    );
}

const styles = StyleSheet.create({
    section: {
        marginTop: spacing.sm,
        paddingTop: spacing.lg,
        paddingHorizontal: spacing.xs,
        borderTopWidth: 1,
        borderTopColor: colors.line,
    },
    heading: { marginBottom: -spacing.xs, paddingHorizontal: spacing.xs },
});
