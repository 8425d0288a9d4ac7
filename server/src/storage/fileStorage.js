import { randomUUID } from 'node:crypto';
import { access, constants, mkdir, open, readdir, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { ConfigError } from '../config.js';

const MARKER_NAME = /^(\d+)_([\da-f-]{36})$/;

/** Errors of the file system name the system call that failed. */
export function isStorageFailure(error) {
    return Boolean(error.syscall);
}

async function syncPath(entryPath, flags) {
    const handle = await open(entryPath, flags);
    try {
        await handle.sync();
    } finally {
        await handle.close();
    }
}

async function assertWritable(rootDirectory) {
    try {
        await mkdir(rootDirectory, { recursive: true });
        await access(rootDirectory, constants.W_OK);
    } catch (error) {
        throw new ConfigError(`STORAGE_DIR: cannot write to ${rootDirectory}: ${error.code}`);
    }
}

/**
 * Files under `rootDirectory`, which several servers may share. A file is `files/<key prefix>/<storageKey>`.
 * Until its record is committed it also has an empty marker in `pending/`, so that the files of a crashed server are
 * found without listing all files.
 */
export async function createFileStorage(rootDirectory) {
    await assertWritable(rootDirectory);
    const filesDirectory = path.join(rootDirectory, 'files');
    const pendingDirectory = path.join(rootDirectory, 'pending');

    function getFilePath(storageKey) {
        return path.join(filesDirectory, storageKey.slice(0, 2), storageKey);
    }

    function getMarkerPath({ storageKey, startTimeMs }) {
        return path.join(pendingDirectory, `${startTimeMs}_${storageKey}`);
    }

    /** Returns a pending upload, `{ storageKey, startTimeMs }`, whose file the caller writes. */
    async function beginUpload(now) {
        const upload = { storageKey: randomUUID(), startTimeMs: Date.parse(now) };
        await mkdir(path.dirname(getFilePath(upload.storageKey)), { recursive: true });
        await mkdir(pendingDirectory, { recursive: true });
        await writeFile(getMarkerPath(upload), '');
        return upload;
    }

    /** Makes the file, and the directory entries that lead to it, survive a power failure. */
    async function syncFile(storageKey) {
        const filePath = getFilePath(storageKey);
        // Windows cannot sync a directory.
        const directories = process.platform === 'win32' ? [] : [path.dirname(filePath), filesDirectory, rootDirectory];
        await Promise.all([syncPath(filePath, 'r+'), ...directories.map((directory) => syncPath(directory, 'r'))]);
    }

    async function removeFile(storageKey) {
        await rm(getFilePath(storageKey), { force: true });
    }

    /** Ends a pending upload. Its file stays only if `isReferenced` by a committed record. */
    async function finishUpload(upload, { isReferenced }) {
        if (!isReferenced) {
            await removeFile(upload.storageKey);
        }
        await rm(getMarkerPath(upload), { force: true });
    }

    async function listPendingUploads() {
        await mkdir(pendingDirectory, { recursive: true });
        const names = await readdir(pendingDirectory);
        return names
            .map((name) => MARKER_NAME.exec(name))
            .filter(Boolean)
            .map(([, startTimeMs, storageKey]) => ({ storageKey, startTimeMs: Number(startTimeMs) }));
    }

    return { getFilePath, beginUpload, syncFile, finishUpload, listPendingUploads, removeFile };
}
