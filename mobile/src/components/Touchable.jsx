import { Pressable, StyleSheet } from 'react-native';
import { opacities } from '../constants/theme';
import { createSpaceKeyHandler } from '../utils/spaceKey';

/** A Pressable with the button role and the app's pressed and disabled appearance. */
export function Touchable({ role = 'button', disabled = false, onPress, style, ...pressableProps }) {
    return (
        <Pressable
            role={role}
            disabled={disabled}
            onPress={onPress}
            onKeyDown={role === 'button' || disabled ? undefined : createSpaceKeyHandler(onPress)}
            style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
            {...pressableProps}
        />
    );
}

const styles = StyleSheet.create({
    pressed: { opacity: opacities.pressed },
    disabled: { opacity: opacities.disabled },
});
