import { StyleSheet, View } from 'react-native';
import { colors, layout, spacing } from '../constants/theme';
import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A row for a Card or a sheet. With `onPress` it is a button, and `right` defaults to a chevron. */
export function ListRow({ title, description, icon, left, right, onPress, destructive, style, ...touchableProps }) {
    const defaultRight = onPress ? <Icon name="chevron-right" size={18} /> : null;
    const content = (
        <>
            {icon ? <IconTile icon={icon} size={36} tone={destructive ? 'danger' : undefined} /> : left}
            <View style={styles.labels}>
                <Text weight="medium" color={destructive ? colors.danger : colors.text}>
                    {title}
                </Text>
                {Boolean(description) && <Text variant="caption">{description}</Text>}
            </View>
            {right === undefined ? defaultRight : right}
        </>
    );

    if (!onPress) {
        return <View style={[styles.row, style]}>{content}</View>;
    }
    return (
        <Touchable onPress={onPress} style={[styles.row, style]} {...touchableProps}>
            {content}
        </Touchable>
    );
}

const styles = StyleSheet.create({
    row: { minHeight: layout.touchTarget, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
    labels: { flex: 1, paddingVertical: spacing.xs },
});
