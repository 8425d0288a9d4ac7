import { MAX_FILE_SIZE_MB } from '@countersign/domain/attachments/constants.js';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { enqueueUpload } from '../../api/uploadQueue';
import { spacing } from '../../constants/theme';
import { useIsOnline } from '../../hooks/useIsOnline';
import { showToast } from '../../utils/feedback';
import { pickDocuments, pickPhotos, takePhoto } from '../../utils/filePicker';
import { ActionSheet } from '../ActionSheet';
import { Button } from '../Button';

const APPEARANCES = {
    result: { label: 'Upload a result', icon: 'upload' },
    reference: { label: 'Add a reference', icon: 'plus' },
};

const FILE_SOURCES = [
    { label: 'Take a photo', icon: 'camera', pickFiles: takePhoto },
    { label: 'Choose from library', icon: 'image', pickFiles: pickPhotos },
    {
        label: 'Choose a file',
        icon: 'folder',
        description: `PDF, office document or image, up to ${MAX_FILE_SIZE_MB} MB`,
        pickFiles: pickDocuments,
    },
];

/** Picks up to `maxCount` files and queues them as attachments of `kind`. */
export function UploadButton({ taskId, kind, maxCount }) {
    const isOnline = useIsOnline();
    const [isSheetOpen, setIsSheetOpen] = useState(false);
    const appearance = APPEARANCES[kind];

    async function uploadFrom({ pickFiles }) {
        try {
            const files = await pickFiles(maxCount);
            files.forEach((file) => enqueueUpload({ taskId, kind, file }));
        } catch {
            showToast("The file couldn't be read. Try again, or choose it another way.");
        }
    }

    return (
        <>
            <Button
                variant="dashed"
                {...appearance}
                disabled={!isOnline}
                onPress={() => setIsSheetOpen(true)}
                style={styles.button}
            />
            <ActionSheet
                visible={isSheetOpen}
                title={appearance.label}
                actions={FILE_SOURCES.map((source) => ({ ...source, onPress: () => uploadFrom(source) }))}
                onClose={() => setIsSheetOpen(false)}
            />
        </>
    );
}

const styles = StyleSheet.create({
    button: { marginTop: spacing.xs },
});
