import { StyleSheet, View } from 'react-native';
import { colors } from '../constants/theme';

export function Divider({ vertical = false }) {
    return <View style={vertical ? styles.vertical : styles.horizontal} />;
}

const styles = StyleSheet.create({
    horizontal: { height: 1, backgroundColor: colors.surfaceMuted },
    vertical: { width: 1, alignSelf: 'stretch', backgroundColor: colors.line },
});
