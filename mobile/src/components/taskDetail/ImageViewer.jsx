import { StatusBar } from 'expo-status-bar';
import { ActivityIndicator, Image, StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { SafeAreaView } from 'react-native-safe-area-context';

import { isRetryableError } from '../../api/ApiError';
import { getThumbnailUrl } from '../../api/attachments';
import { colors, spacing } from '../../constants/theme';
import { useImageSource } from '../../hooks/useImageSource';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useModalLayer } from '../../hooks/useModalLayer';
import { useOpenAttachment } from '../../hooks/useOpenAttachment';
import { useAnimatedComponents } from '../animated/useAnimatedComponents';
import { Button } from '../Button';
import { IconButton } from '../IconButton';
import { ModalContent } from '../ModalContent';
import { OfflineHint } from '../OfflineHint';
import { Row } from '../Row';
import { Text } from '../Text';

function ViewerContent({ attachment }) {
    const isOnline = useIsOnline();
    // The scaled copy loads faster than the original, and shows TIFF on every platform.
    const { source, error, refetch } = useImageSource(getThumbnailUrl(attachment, 'large'));
    const { ZoomableImage } = useAnimatedComponents();

    if (source && ZoomableImage) {
        return <ZoomableImage source={source} label={`Preview of ${attachment.fileName}`} />;
    }
    if (source) {
        return <Image aria-label={attachment.fileName} source={source} resizeMode="contain" style={styles.viewer} />;
    }
    return (
        <View style={styles.placeholder}>
            <OfflineHint action="see this image" color={colors.textInverse} />
            {isOnline && !error && (
                <ActivityIndicator accessibilityLabel="Loading the image" size="large" color={colors.textInverse} />
            )}
            {isOnline && error && (
                <Text color={colors.textInverse} align="center">
                    {error.message}
                </Text>
            )}
            {isOnline && isRetryableError(error) && <Button variant="secondary" label="Retry" onPress={refetch} />}
        </View>
    );
}

/** Shows an image attachment full screen for as long as it is mounted. */
export function ImageViewer({ attachment, onClose }) {
    const { openFile, isOpening } = useOpenAttachment(attachment);
    useModalLayer(onClose);

    return (
        <Portal>
            <StatusBar style="light" />
            <ModalContent title={attachment.fileName} onClose={onClose} style={styles.viewer}>
                <SafeAreaView style={styles.viewer}>
                    <Row gap="md" style={styles.toolbar}>
                        <IconButton variant="header" icon="x" label="Close" onPress={onClose} />
                        <Text
                            variant="bodyStrong"
                            color={colors.textInverse}
                            align="center"
                            numberOfLines={1}
                            ellipsizeMode="middle"
                            style={styles.title}
                        >
                            {attachment.fileName}
                        </Text>
                        <IconButton
                            variant="header"
                            icon="download"
                            label="Open the original"
                            loading={isOpening}
                            disabled={isOpening}
                            onPress={openFile}
                        />
                    </Row>
                    <ViewerContent attachment={attachment} />
                </SafeAreaView>
            </ModalContent>
        </Portal>
    );
}

const styles = StyleSheet.create({
    viewer: { flex: 1, backgroundColor: colors.viewer },
    toolbar: { padding: spacing.lg },
    title: { flex: 1 },
    placeholder: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.lg, padding: spacing.xxl },
});
