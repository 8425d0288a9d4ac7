import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { APP_NAME } from '../../constants/labels';
import { colors, layout, spacing } from '../../constants/theme';
import { Card } from '../Card';
import { FormScrollView } from '../FormScrollView';
import { Screen } from '../Screen';
import { Text } from '../Text';
import { CampusSkyline } from './CampusSkyline';
import { Logo } from './Logo';

/** The page of every screen before sign-in: the logo, a card with `children`, `extras` below it, and the skyline. */
export function AuthLayout({ title, message, extras, children }) {
    const insets = useSafeAreaInsets();
    return (
        <Screen>
            <FormScrollView style={{ marginTop: insets.top }} contentContainerStyle={styles.page}>
                <View style={styles.column}>
                    <View style={styles.brand}>
                        <Logo />
                        <Text variant="display" role="heading" aria-level={1} color={colors.brand} style={styles.name}>
                            {APP_NAME}
                        </Text>
                        <Text color={colors.textMuted}>Assigned, done, signed off.</Text>
                    </View>
                    <Card style={styles.card}>
                        {title && (
                            <View style={styles.introduction}>
                                <Text variant="subtitle" role="heading" aria-level={2}>
                                    {title}
                                </Text>
                                <Text color={colors.textSecondary}>{message}</Text>
                            </View>
                        )}
                        {children}
                    </Card>
                    {extras}
                </View>
                <CampusSkyline />
            </FormScrollView>
        </Screen>
    );
}

const styles = StyleSheet.create({
    page: { flexGrow: 1 },
    column: {
        flexGrow: 1,
        width: '100%',
        maxWidth: layout.dialogWidth,
        alignSelf: 'center',
        justifyContent: 'center',
        gap: spacing.lg,
        paddingHorizontal: spacing.lg,
        paddingVertical: spacing.xxl,
    },
    brand: { alignItems: 'center', marginVertical: spacing.sm },
    name: { marginTop: spacing.md },
    card: { padding: spacing.xl, paddingBottom: spacing.md },
    introduction: { gap: spacing.xs },
});
