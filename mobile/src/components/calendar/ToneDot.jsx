import { View } from 'react-native';
import { radii, tones } from '../../constants/theme';

export function ToneDot({ tone, size = 6 }) {
    return <View style={{ width: size, height: size, borderRadius: radii.pill, backgroundColor: tones[tone].dot }} />;
}
