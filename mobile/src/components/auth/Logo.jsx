import { LinearGradient } from 'expo-linear-gradient';
import Svg, { Path } from 'react-native-svg';
import { colors, gradients } from '../../constants/theme';

const STROKE_PROPS = {
    fill: 'none',
    stroke: colors.textInverse,
    strokeWidth: 4.5,
    strokeLinecap: 'round',
    strokeLinejoin: 'round',
};

/** Two check marks above a signature line. assets/logo.svg has the same paths. */
export function Logo({ size = 72 }) {
    return (
        <LinearGradient
            aria-hidden
            colors={gradients.logo}
            start={[0, 0]}
            end={[1, 1]}
            style={{ width: size, height: size, borderRadius: size * 0.3 }}
        >
            <Svg width={size} height={size} viewBox="0 0 72 72">
                <Path d="M18 32l8 8 15-17M36 38l2 2 16-17" {...STROKE_PROPS} />
                <Path d="M21 50h30" opacity={0.6} {...STROKE_PROPS} />
            </Svg>
        </LinearGradient>
    );
}
