import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { Icon } from '../Icon';
import { ProgressBar } from '../ProgressBar';
import { Row } from '../Row';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

/** One bar of a horizontal bar chart. Its labels are above the bar, where a long name can wrap. */
export function BarRow({ title, description, valueText, progress, color, onPress }) {
    return (
        <Touchable aria-label={`${title}: ${valueText}, ${description}`} onPress={onPress} style={styles.row}>
            <Row gap="xs">
                <View style={styles.labels}>
                    <Text weight="medium" align="left">
                        {title}
                    </Text>
                    <Text variant="caption">{description}</Text>
                </View>
                <Text variant="heading">{valueText}</Text>
                <Icon name="chevron-right" size={18} />
            </Row>
            <ProgressBar progress={progress} color={color} height={8} />
        </Touchable>
    );
}

const styles = StyleSheet.create({
    row: { gap: spacing.xs, paddingVertical: spacing.sm },
    labels: { flex: 1 },
});
