import { Directory, File, Paths } from 'expo-file-system';
import { startActivityAsync } from 'expo-intent-launcher';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { createRandomId } from './randomId';

const DOWNLOAD_DIRECTORY_NAME = 'downloads';
const FLAG_GRANT_READ_URI_PERMISSION = 1;
// File systems allow 255 bytes in a name, and a code point takes up to 4 bytes in UTF-8.
const MAX_FILE_NAME_LENGTH = 63;
const FILE_NAME_SUFFIX_LENGTH = 10;

/** Replaces path separators and reserved characters, and shortens the middle so that the extension is kept. */
export function sanitizeFileName(fileName) {
    const characters = Array.from(fileName.replace(/[/\\:*?"<>|%#[\]{}^`]|^\.+/g, '_'));
    if (characters.length <= MAX_FILE_NAME_LENGTH) {
        return characters.join('');
    }
    const prefix = characters.slice(0, MAX_FILE_NAME_LENGTH - FILE_NAME_SUFFIX_LENGTH - 1);
    return [...prefix, '…', ...characters.slice(-FILE_NAME_SUFFIX_LENGTH)].join('');
}

function writeCacheFile({ bytes, fileName }) {
    const file = new File(Paths.cache, DOWNLOAD_DIRECTORY_NAME, createRandomId(), sanitizeFileName(fileName));
    file.create({ intermediates: true });
    file.write(bytes);
    return file;
}

function saveInBrowser({ bytes, fileName, mimeType }) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([bytes], { type: mimeType }));
    link.download = fileName;
    link.click();
    // Safari reads the URL asynchronously, after the click has returned.
    setTimeout(() => URL.revokeObjectURL(link.href), 60_000);
}

/** Opens the share sheet on a phone and saves the file in a browser. `bytes` is a Uint8Array or a string. */
export async function shareFile({ bytes, fileName, mimeType }) {
    if (Platform.OS === 'web') {
        saveInBrowser({ bytes, fileName, mimeType });
        return;
    }
    await shareAsync(writeCacheFile({ bytes, fileName }).uri, { mimeType, dialogTitle: fileName });
}

/** Like shareFile, but starts a viewer on Android, whose share sheet lists only apps that send or store files. */
export async function openFile({ bytes, fileName, mimeType }) {
    if (Platform.OS !== 'android') {
        await shareFile({ bytes, fileName, mimeType });
        return;
    }
    const file = writeCacheFile({ bytes, fileName });
    try {
        await startActivityAsync('android.intent.action.VIEW', {
            data: file.contentUri,
            type: mimeType,
            flags: FLAG_GRANT_READ_URI_PERMISSION,
        });
    } catch {
        // No installed app views this MIME type.
        await shareAsync(file.uri, { mimeType, dialogTitle: fileName });
    }
}

/** Stores image bytes and returns a URI for <Image>. Free it with releaseImageUri. */
export function createImageUri(bytes) {
    if (Platform.OS === 'web') {
        return URL.createObjectURL(new Blob([bytes]));
    }
    // iOS appends ".png" to a path without an extension. Both platforms detect the format from the content.
    return writeCacheFile({ bytes, fileName: 'image.jpg' }).uri;
}

function deleteDirectory(directory) {
    if (directory.exists) {
        directory.delete();
    }
}

export function releaseImageUri(uri) {
    if (Platform.OS === 'web') {
        URL.revokeObjectURL(uri);
    } else {
        deleteDirectory(new File(uri).parentDirectory);
    }
}

export function deleteDownloadedFiles() {
    if (Platform.OS !== 'web') {
        deleteDirectory(new Directory(Paths.cache, DOWNLOAD_DIRECTORY_NAME));
    }
}
