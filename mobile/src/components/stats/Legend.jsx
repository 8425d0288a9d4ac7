import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../../constants/theme';
import { Row } from '../Row';
import { Text } from '../Text';

export function LegendDot({ color }) {
    return <View style={[styles.dot, { backgroundColor: color }]} />;
}

/** Names the colors of a chart. `items` are `{ label, color }`. */
export function Legend({ items, justify }) {
    return (
        <Row wrap justify={justify} style={styles.legend}>
            {items.map(({ label, color }) => (
                <Row key={label} gap="xs">
                    <LegendDot color={color} />
                    <Text variant="caption">{label}</Text>
                </Row>
            ))}
        </Row>
    );
}

const styles = StyleSheet.create({
    legend: { flexShrink: 1, columnGap: spacing.md, rowGap: 0 },
    dot: { width: 8, height: 8, borderRadius: radii.pill },
});
