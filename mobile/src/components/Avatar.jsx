import { StyleSheet, View } from 'react-native';
import { avatarColors, colors, radii } from '../constants/theme';
import { getInitials } from '../utils/format';
import { Text } from './Text';

function getAvatarColor(name) {
    const checksum = Array.from(name).reduce((sum, character) => sum + character.codePointAt(0), 0);
    return avatarColors[checksum % avatarColors.length];
}

/** Decorative initials on a colour derived from `name`. */
export function Avatar({ name, size = 32, style }) {
    const circleStyle = { width: size, height: size, backgroundColor: getAvatarColor(name) };
    const textStyle = { fontSize: Math.round(size * 0.38), lineHeight: Math.round(size * 0.6) };
    return (
        <View aria-hidden style={[styles.circle, circleStyle, style]}>
            <Text weight="semibold" color={colors.textInverse} allowFontScaling={false} style={textStyle}>
                {getInitials(name)}
            </Text>
        </View>
    );
}

const styles = StyleSheet.create({
    circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
});
