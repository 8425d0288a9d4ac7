import { StyleSheet } from 'react-native';
import { radii, spacing, tones } from '../constants/theme';
import { useIsOnline } from '../hooks/useIsOnline';
import { Icon } from './Icon';
import { Row } from './Row';
import { Text } from './Text';

export function OfflineBanner() {
    const isOnline = useIsOnline();
    if (isOnline) {
        return null;
    }
    return (
        <Row accessible role="alert" aria-label="Offline" aria-live="polite" style={styles.banner}>
            <Icon name="wifi-off" size={14} color={tones.warning.text} />
            <Text variant="captionStrong" color={tones.warning.text}>
                Offline
            </Text>
            <Text variant="caption" color={tones.warning.text} style={styles.message}>
                Showing what was last loaded
            </Text>
        </Row>
    );
}

const styles = StyleSheet.create({
    banner: {
        paddingHorizontal: spacing.md,
        paddingVertical: 6,
        borderRadius: radii.input,
        backgroundColor: tones.warning.background,
    },
    message: { flex: 1 },
});
