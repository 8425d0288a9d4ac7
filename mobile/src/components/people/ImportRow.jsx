import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '../../constants/theme';
import { formatPosition } from '../../utils/peopleFormat';
import { Card } from '../Card';
import { IconTile } from '../IconTile';
import { Row } from '../Row';
import { Text } from '../Text';

const OUTCOME_TILES = {
    new: { icon: 'user-plus', tone: 'success' },
    existing: { icon: 'user-check', tone: 'neutral' },
    invalid: { icon: 'alert-circle', tone: 'danger' },
};

function describeOutcome(row) {
    if (row.outcome === 'invalid') {
        return row.problems.join('\n');
    }
    return row.outcome === 'existing' ? 'Has an account already, which stays as it is' : formatPosition(row);
}

export function ImportRow({ row }) {
    return (
        <Card style={styles.card}>
            <IconTile {...OUTCOME_TILES[row.outcome]} />
            <View style={styles.text}>
                <Row align="baseline">
                    <Text variant="bodyStrong" style={styles.text}>
                        {row.fullName || 'No name'}
                    </Text>
                    <Text variant="caption">Row {row.rowNumber}</Text>
                </Row>
                <Text variant="caption">{row.email || 'No email address'}</Text>
                <Text
                    variant="caption"
                    weight="medium"
                    color={row.outcome === 'invalid' ? colors.danger : colors.textSecondary}
                >
                    {describeOutcome(row)}
                </Text>
            </View>
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { flexDirection: 'row', marginBottom: spacing.sm, paddingVertical: spacing.md },
    text: { flex: 1, minWidth: 0 },
});
