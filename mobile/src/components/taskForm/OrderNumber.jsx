import { StyleSheet } from 'react-native';
import { colors } from '../../constants/theme';
import { Text } from '../Text';

/** The position of a step or stage, counted from 1. */
export function OrderNumber({ index, style }) {
    return (
        <Text variant="bodyStrong" color={colors.brand} align="center" style={[styles.number, style]}>
            {index + 1}
        </Text>
    );
}

const styles = StyleSheet.create({
    number: { minWidth: 18 },
});
