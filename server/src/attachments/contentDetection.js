import { readFile } from 'node:fs/promises';
import { getExtension } from '@countersign/domain/attachments/fileNames.js';
import { findTypeByExtension, findTypeByMimeType } from '@countersign/domain/attachments/fileTypes.js';
import { isStorageFailure } from '../storage/fileStorage.js';

const COMPOUND_FILE_MIME_TYPE = 'application/x-cfb';
// The layout of a directory entry of a compound file ([MS-CFB] 2.6.1).
const DIRECTORY_ENTRY = { size: 128, nameSizeOffset: 64, typeOffset: 66, maxNameSize: 64, streamType: 2 };
const EXTENSION_BY_STREAM_NAME = { WordDocument: 'doc', Workbook: 'xls', Book: 'xls', 'PowerPoint Document': 'ppt' };
const OPEN_XML_EXTENSION = /^(do[ct]|xl[st]|pp[ts]|pot)[xm]$/;
const BITMAP_INFO_HEADER = { offset: 14, sizes: [12, 40, 52, 56, 64, 108, 124] };

/** file-type takes any file that starts with "BM" for a bitmap. */
function hasBitmapInfoHeader(bytes) {
    const { offset, sizes } = BITMAP_INFO_HEADER;
    return bytes.length >= offset + 4 && sizes.includes(bytes.readUInt32LE(offset));
}

function listStreamNames(bytes) {
    const { size, nameSizeOffset, typeOffset, maxNameSize, streamType } = DIRECTORY_ENTRY;
    const names = new Set();
    for (let offset = 0; offset + size <= bytes.length; offset += size) {
        const nameSize = bytes.readUInt16LE(offset + nameSizeOffset);
        if (bytes[offset + typeOffset] === streamType && nameSize <= maxNameSize) {
            // `nameSize` includes a two-byte terminator.
            names.add(bytes.toString('utf16le', offset, offset + nameSize - 2));
        }
    }
    return names;
}

/** Password-protected and some exported Office files are compound files with no class id, known only by their streams. */
async function detectCompoundFileType(filePath, fileName) {
    const streamNames = listStreamNames(await readFile(filePath));
    const claimedType = findTypeByExtension(getExtension(fileName));
    if (streamNames.has('EncryptedPackage')) {
        // The program that wrote the package is encrypted too, so only the name can tell Word from Excel.
        return claimedType && OPEN_XML_EXTENSION.test(claimedType.extensions[0]) ? claimedType : null;
    }
    const candidates = Object.entries(EXTENSION_BY_STREAM_NAME)
        .filter(([streamName]) => streamNames.has(streamName))
        .map(([, extension]) => findTypeByExtension(extension));
    // A document with an embedded workbook has the streams of both.
    return candidates.includes(claimedType) ? claimedType : (candidates[0] ?? null);
}

async function detectMimeType(filePath) {
    const [{ fileTypeFromFile }, { detectCfbf }] = await Promise.all([import('file-type'), import('@file-type/cfbf')]);
    try {
        return (await fileTypeFromFile(filePath, { customDetectors: [detectCfbf] }))?.mime;
    } catch (error) {
        if (isStorageFailure(error)) {
            throw error;
        }
        // The detectors throw on a corrupt container.
        return null;
    }
}

/** The entry of FILE_TYPES that the content at `filePath` matches, or null. */
export async function detectFileType(filePath, fileName) {
    const mimeType = await detectMimeType(filePath);
    if (mimeType === COMPOUND_FILE_MIME_TYPE) {
        return detectCompoundFileType(filePath, fileName);
    }
    if (mimeType === 'image/bmp' && !hasBitmapInfoHeader(await readFile(filePath))) {
        return null;
    }
    return findTypeByMimeType(mimeType);
}
