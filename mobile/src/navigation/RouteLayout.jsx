import { useIsFocused } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

/** Screens in the background stay mounted. In a browser, `inert` takes their controls out of the tab order. */
export function RouteLayout({ children }) {
    const isFocused = useIsFocused();
    return (
        <View inert={!isFocused} style={styles.route}>
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    route: { flex: 1 },
});
