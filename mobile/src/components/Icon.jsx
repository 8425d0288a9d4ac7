import Feather from '@expo/vector-icons/Feather';
import { colors } from '../constants/theme';

/** A Feather icon. Without `label` it is decorative and hidden from screen readers. */
export function Icon({ name, size = 20, color = colors.textMuted, label, style }) {
    const accessibilityProps = label ? { role: 'img', 'aria-label': label } : { 'aria-hidden': true };
    return <Feather name={name} size={size} color={color} style={style} {...accessibilityProps} />;
}
