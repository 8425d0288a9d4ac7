import { StyleSheet, View } from 'react-native';
import { colors, radii } from '../constants/theme';
import { Text } from './Text';

const MAX_COUNT = 99;

/** A red counter. It is hidden from screen readers, so the parent's label must include `count`. */
export function Badge({ count, style }) {
    if (!count) {
        return null;
    }
    return (
        <View aria-hidden style={[styles.badge, style]}>
            <Text variant="tabLabel" weight="bold" color={colors.textInverse} maxFontSizeMultiplier={1.2}>
                {count > MAX_COUNT ? `${MAX_COUNT}+` : count}
            </Text>
        </View>
    );
}

const styles = StyleSheet.create({
    badge: {
        minWidth: 20,
        minHeight: 20,
        paddingHorizontal: 5,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: radii.pill,
        backgroundColor: colors.danger,
    },
});
