import { MIN_RANKED_TASK_COUNT, RANKING_SIZE } from '@countersign/domain/stats/constants.js';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../constants/theme';
import { formatNumber } from '../../utils/format';
import { Avatar } from '../Avatar';
import { Chip } from '../Chip';
import { EmptyState } from '../EmptyState';
import { ListRow } from '../ListRow';
import { Row } from '../Row';
import { Text } from '../Text';
import { StatsCard } from './StatsCard';

const HIGHLIGHTED_RANK_COUNT = 3;

function describeScore({ approved, onTimePct, overdue }) {
    const formula = approved > 0 ? `${formatNumber(approved)} approved × ${onTimePct}% on time` : 'None approved';
    return overdue > 0 ? `${formula}, ${formatNumber(overdue)}\u00A0overdue` : formula;
}

function RankingRow({ person, onPress }) {
    const { rank, fullName, score } = person;
    const isHighlighted = rank <= HIGHLIGHTED_RANK_COUNT && score > 0;
    return (
        <ListRow
            aria-label={`${rank}. ${fullName}: score ${score}, ${describeScore(person)}`}
            title={fullName}
            description={describeScore(person)}
            left={
                <Row>
                    <Text
                        variant="bodyStrong"
                        color={isHighlighted ? colors.brand : colors.textMuted}
                        align="center"
                        style={styles.rank}
                    >
                        {rank}
                    </Text>
                    <Avatar name={fullName} />
                </Row>
            }
            right={<Chip label={formatNumber(score)} tone={isHighlighted ? 'selected' : 'info'} style={styles.score} />}
            onPress={onPress}
            style={styles.row}
        />
    );
}

export function RankingCard({ ranking, onOpenPerson }) {
    return (
        <StatsCard
            icon="award"
            title={`Top ${RANKING_SIZE}`}
            caption="By score"
            topics={['score', 'tie', 'eligibility']}
        >
            {ranking.length > 0 ? (
                <View>
                    {ranking.map((person) => (
                        <RankingRow key={person.userId} person={person} onPress={() => onOpenPerson(person)} />
                    ))}
                </View>
            ) : (
                <EmptyState
                    compact
                    icon="award"
                    title="Nobody to rank"
                    hint={`It takes ${MIN_RANKED_TASK_COUNT} tasks in the period to be ranked. Try a longer period.`}
                />
            )}
        </StatsCard>
    );
}

const styles = StyleSheet.create({
    row: { paddingVertical: spacing.sm },
    rank: { minWidth: 18 },
    score: { minWidth: 36 },
});
