// Each picker resolves with an array of `{ fileName, mimeType, sizeBytes, formPart }`, which is empty if cancelled.
import { getExtension } from '@countersign/domain/attachments/fileNames.js';
import { FILE_TYPES } from '@countersign/domain/attachments/fileTypes.js';
import { format } from 'date-fns/format';
import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchCameraAsync, launchImageLibraryAsync, requestCameraPermissionsAsync } from 'expo-image-picker';
import { Linking, Platform } from 'react-native';

import { confirmAction } from './feedback';

const JPEG_QUALITY = 0.85;
const HEIC_PATTERN = /^(image\/)?hei[cf]$/;
const BROWSER_FILE_FILTER = FILE_TYPES.flatMap(({ extensions }) => extensions.map((extension) => `.${extension}`));

const CAMERA_SETTINGS_CONFIRMATION = {
    title: 'Allow the camera?',
    message: 'Countersign needs the camera to take a photo. You can allow it in Settings.',
    confirmLabel: 'Open Settings',
    cancelLabel: 'Not now',
};

function isHeic({ fileName, mimeType }) {
    return HEIC_PATTERN.test(mimeType) || HEIC_PATTERN.test(getExtension(fileName));
}

/** Most office computers cannot open HEIC, and the server cannot make a thumbnail of it. */
async function convertToJpeg(asset) {
    const context = ImageManipulator.manipulate(asset.uri);
    let image;
    try {
        image = await context.renderAsync();
        const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
        return { uri, fileName: `${asset.fileName.replace(/\.hei[cf]$/i, '')}.jpg`, mimeType: 'image/jpeg' };
    } catch {
        // Android before version 9 has no HEIC decoder. The server accepts the original.
        return asset;
    } finally {
        image?.release();
        context.release();
    }
}

async function preparePhoneFile(asset) {
    const { uri, fileName, mimeType } = isHeic(asset) ? await convertToJpeg(asset) : asset;
    return {
        fileName,
        mimeType,
        // The pickers' own size is optional, and on Android it is that of the source image.
        sizeBytes: new File(uri).size,
        // Android refuses to send a part without a type.
        formPart: { uri, name: fileName, type: mimeType || 'application/octet-stream' },
    };
}

function prepareBrowserFile({ file }) {
    return { fileName: file.name, mimeType: file.type, sizeBytes: file.size, formPart: file };
}

async function prepareFiles({ assets }, getFileName) {
    const prepareFile = Platform.OS === 'web' ? prepareBrowserFile : preparePhoneFile;
    const files = [];
    // Sequential, because each conversion holds a full-size bitmap in memory.
    for (const asset of assets ?? []) {
        files.push(await prepareFile({ ...asset, fileName: getFileName(asset) }));
    }
    return files;
}

function createPhotoName({ uri }) {
    return `Photo ${format(new Date(), 'yyyy-MM-dd HH.mm.ss')}.${getExtension(uri) ?? 'jpg'}`;
}

export async function takePhoto() {
    const { granted, canAskAgain } = await requestCameraPermissionsAsync();
    if (granted) {
        return prepareFiles(
            await launchCameraAsync({ mediaTypes: ['images'], quality: JPEG_QUALITY }),
            createPhotoName,
        );
    }
    if (!canAskAgain && (await confirmAction(CAMERA_SETTINGS_CONFIRMATION))) {
        await Linking.openSettings();
    }
    return [];
}

/** The system's photo picker needs no permission. */
export async function pickPhotos(maxCount) {
    const options = { mediaTypes: ['images'], allowsMultipleSelection: maxCount > 1, selectionLimit: maxCount };
    return prepareFiles(await launchImageLibraryAsync(options), (asset) => asset.fileName ?? createPhotoName(asset));
}

export async function pickDocuments(maxCount, browserFileFilter = BROWSER_FILE_FILTER) {
    const result = await getDocumentAsync({
        // Phones filter by MIME type, on which their storage providers disagree, so a filter would hide allowed files.
        type: Platform.OS === 'web' ? browserFileFilter : '*/*',
        multiple: maxCount > 1,
        // By default a browser reads the whole file into a string.
        base64: false,
    });
    return prepareFiles(result, (asset) => asset.name);
}
