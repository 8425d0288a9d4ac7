import { StyleSheet, View } from 'react-native';
import { Text } from './Text';

/** A `value` below its `label`, read as one element by screen readers. Other props go to the value's Text. */
export function LabelledValue({ label, value, style, ...valueProps }) {
    return (
        <View accessible style={[styles.container, style]}>
            <Text variant="caption">{label}</Text>
            <Text variant="label" {...valueProps}>
                {value}
            </Text>
        </View>
    );
}

const styles = StyleSheet.create({
    container: { flexGrow: 1, flexShrink: 1 },
});
