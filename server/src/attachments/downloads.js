import { access, open } from 'node:fs/promises';
import { pipeline } from 'node:stream/promises';
import { getDownloadName } from '@countersign/domain/attachments/fileNames.js';
import { hasThumbnail } from '@countersign/domain/attachments/fileTypes.js';
import { FILE_REFUSALS } from '@countersign/domain/attachments/guards.js';
import { DomainError } from '@countersign/domain/errors.js';

const RESIZE_OPTIONS_BY_SIZE = {
    small: { width: 160, height: 160, fit: 'cover' },
    large: { width: 2400, height: 2400, fit: 'inside', withoutEnlargement: true },
};
// A small file can declare an image that would take gigabytes to decode.
const MAX_INPUT_PIXELS = 110_000_000;
const RENDER_TIMEOUT_SECONDS = 10;

export async function sendContent({ storage }, attachment, response) {
    // Opened before any header is set, so that a failure is answered as an ordinary error.
    const file = await open(storage.getFilePath(attachment.storageKey));
    response.attachment(getDownloadName(attachment));
    response.set({ 'Content-Type': attachment.mimeType, 'Content-Length': attachment.sizeBytes });
    try {
        await pipeline(file.createReadStream(), response);
    } catch (error) {
        // Any other error means that the client closed the connection.
        if (error.syscall === 'read') {
            throw error;
        }
    } finally {
        await file.close();
    }
}

async function renderThumbnail(filePath, size) {
    const { default: sharp } = await import('sharp');
    // The cache would hold memory, and descriptors of deleted files.
    sharp.cache(false);
    try {
        return await sharp(filePath, { autoOrient: true, failOn: 'error', limitInputPixels: MAX_INPUT_PIXELS })
            .resize(RESIZE_OPTIONS_BY_SIZE[size])
            .flatten({ background: 'white' })
            .timeout({ seconds: RENDER_TIMEOUT_SECONDS })
            .jpeg()
            .toBuffer();
    } catch {
        throw new DomainError(FILE_REFUSALS.noThumbnail);
    }
}

/** Thumbnails are rendered for each request, so that an attachment is exactly one file in storage. */
export async function sendThumbnail({ storage }, { attachment, size }, response) {
    if (!hasThumbnail(attachment)) {
        throw new DomainError(FILE_REFUSALS.noThumbnail);
    }
    const filePath = storage.getFilePath(attachment.storageKey);
    // sharp reports an unreadable file and an undecodable one alike.
    await access(filePath);
    const thumbnail = await renderThumbnail(filePath, size);
    response.type('image/jpeg').send(thumbnail);
}
