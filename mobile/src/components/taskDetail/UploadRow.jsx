import { StyleSheet, View } from 'react-native';

import { isRetryableError } from '../../api/ApiError';
import { removeUpload, retryUpload } from '../../api/uploadQueue';
import { colors, spacing } from '../../constants/theme';
import { useIsOnline } from '../../hooks/useIsOnline';
import { formatFileSize } from '../../utils/format';
import { Button } from '../Button';
import { IconButton } from '../IconButton';
import { ProgressBar } from '../ProgressBar';
import { Row } from '../Row';
import { Text } from '../Text';
import { FileTile } from './FileTile';

function UploadProgress({ upload }) {
    const { file, status, progress } = upload;
    return (
        <>
            <ProgressBar progress={progress} label={`Uploading ${file.fileName}`} style={styles.progressBar} />
            <Text variant="caption">
                {status === 'queued'
                    ? 'Waiting'
                    : `${Math.floor(progress * 100)}% of ${formatFileSize(file.sizeBytes)}`}
            </Text>
        </>
    );
}

function UploadFailure({ upload }) {
    const isOnline = useIsOnline();
    return (
        <>
            <Text role="alert" aria-live="polite" variant="caption" color={colors.danger}>
                {upload.error.message}
            </Text>
            {isRetryableError(upload.error) && (
                <Button
                    variant="text"
                    icon="refresh-cw"
                    label="Retry"
                    aria-label={`Retry ${upload.file.fileName}`}
                    disabled={!isOnline}
                    onPress={() => retryUpload(upload.id)}
                    style={styles.retryButton}
                />
            )}
        </>
    );
}

export function UploadRow({ upload }) {
    const { fileName, mimeType } = upload.file;
    const hasFailed = upload.status === 'failed';
    return (
        <Row gap="md" align="flex-start">
            <FileTile mimeType={mimeType} />
            <View style={styles.labels}>
                <Text numberOfLines={1} ellipsizeMode="middle">
                    {fileName}
                </Text>
                {hasFailed ? <UploadFailure upload={upload} /> : <UploadProgress upload={upload} />}
            </View>
            <IconButton
                icon="x"
                label={hasFailed ? `Dismiss ${fileName}` : `Cancel upload of ${fileName}`}
                onPress={() => removeUpload(upload.id)}
                style={styles.removeButton}
            />
        </Row>
    );
}

const styles = StyleSheet.create({
    labels: { flex: 1 },
    progressBar: { marginVertical: spacing.xs },
    retryButton: { alignSelf: 'flex-start' },
    removeButton: { marginHorizontal: -spacing.md },
});
