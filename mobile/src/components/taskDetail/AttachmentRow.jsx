import { useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { getThumbnailUrl, removeAttachment } from '../../api/attachments';
import { colors, layout, spacing } from '../../constants/theme';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useOpenAttachment } from '../../hooks/useOpenAttachment';
import { useTaskMutation } from '../../hooks/useTaskMutation';
import { confirmAction } from '../../utils/feedback';
import { formatFileSize } from '../../utils/format';
import { Chip } from '../Chip';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { Row } from '../Row';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { FileTile } from './FileTile';
import { ImageViewer } from './ImageViewer';

const KIND_LABELS = { result: 'Result', reference: 'Reference' };

function RemoveButton({ attachment }) {
    const isOnline = useIsOnline();
    const mutation = useTaskMutation(removeAttachment);

    async function confirmRemoval() {
        const isConfirmed = await confirmAction({
            title: 'Remove this file?',
            message: `“${attachment.fileName}” is deleted for everyone.`,
            confirmLabel: 'Remove',
            cancelLabel: 'Keep',
            destructive: true,
        });
        if (isConfirmed) {
            mutation.mutate({ taskId: attachment.taskId, attachmentId: attachment.id });
        }
    }

    return (
        <IconButton
            icon="trash-2"
            label={`Remove ${attachment.fileName}`}
            loading={mutation.isPending}
            disabled={!isOnline || mutation.isPending}
            onPress={confirmRemoval}
            style={styles.removeButton}
        />
    );
}

function OpenButton({ attachment, isNew }) {
    const { openFile, isOpening } = useOpenAttachment(attachment);
    const [isViewerOpen, setIsViewerOpen] = useState(false);
    const thumbnailUrl = getThumbnailUrl(attachment, 'small');
    const description = `${KIND_LABELS[attachment.kind]}, ${formatFileSize(attachment.sizeBytes)}`;

    return (
        <>
            <Touchable
                aria-label={`Open ${attachment.fileName}${isNew ? ', new since the last round' : ''}`}
                accessibilityHint={description}
                aria-busy={isOpening}
                disabled={isOpening}
                onPress={thumbnailUrl ? () => setIsViewerOpen(true) : openFile}
                style={styles.openButton}
            >
                <FileTile mimeType={attachment.mimeType} thumbnailUrl={thumbnailUrl} />
                <View style={styles.labels}>
                    <Text numberOfLines={2}>{attachment.fileName}</Text>
                    <Row wrap gap="xs">
                        {isNew && <Chip tone="info" label="New" style={styles.newChip} />}
                        <Text variant="caption">{description}</Text>
                    </Row>
                </View>
                {isOpening && <ActivityIndicator aria-hidden color={colors.brand} />}
                {!isOpening && <Icon name={thumbnailUrl ? 'maximize-2' : 'download'} size={18} />}
            </Touchable>
            {isViewerOpen && <ImageViewer attachment={attachment} onClose={() => setIsViewerOpen(false)} />}
        </>
    );
}

/** A file that opens when pressed. `isNew` marks it as added since the last round. */
export function AttachmentRow({ attachment, isNew = false, isRemovable = false }) {
    return (
        // The key resets the buttons when a list recycles the row for another file.
        <Row key={attachment.id} gap="xs">
            <OpenButton attachment={attachment} isNew={isNew} />
            {isRemovable && <RemoveButton attachment={attachment} />}
        </Row>
    );
}

const styles = StyleSheet.create({
    openButton: { flex: 1, minHeight: layout.touchTarget, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
    newChip: { paddingHorizontal: spacing.sm, paddingVertical: 0 },
    labels: { flex: 1 },
    removeButton: { marginRight: -spacing.md },
});
