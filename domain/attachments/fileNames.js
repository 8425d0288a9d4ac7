import { findTypeByExtension, findTypeByMimeType } from './fileTypes.js';

// Control characters, and the bidirectional overrides that can make "fdp.exe" read as "exe.pdf".
// eslint-disable-next-line no-control-regex
const INVISIBLE_CHARACTERS = /[\u0000-\u001F\u007F-\u009F\u202A-\u202E\u2066-\u2069]/g;

/** Removes directories and invisible characters from `fileName`. Script, spaces and case stay as they are. */
export function sanitizeFileName(fileName) {
    return fileName.split(/[/\\]/).at(-1).replace(INVISIBLE_CHARACTERS, '');
}

/** The extension of `fileName` in lower case and without the dot, or null. The "2" of "Draft 1.2" is none. */
export function getExtension(fileName) {
    return /\.(\d?[a-z][a-z\d]{0,7})$/i.exec(fileName)?.[1].toLowerCase() ?? null;
}

/**
 * The name under which an attachment is saved. Devices choose a program by extension, so a name without an allowed
 * extension gets that of its content: a PDF named "run.bat" must not run.
 */
export function getDownloadName({ fileName, mimeType }) {
    if (findTypeByExtension(getExtension(fileName))) {
        return fileName;
    }
    return `${fileName}.${findTypeByMimeType(mimeType).extensions[0]}`;
}
