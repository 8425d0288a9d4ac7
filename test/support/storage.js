import { readdir } from 'node:fs/promises';

export async function listStoredFiles(server) {
    const entries = await readdir(server.settings.STORAGE_DIR, { recursive: true, withFileTypes: true });
    return entries.filter((entry) => entry.isFile()).map(({ name }) => name);
}

/** The names of the files in storage that no attachment record refers to. */
export async function listOrphanFiles(server) {
    const fileNames = await listStoredFiles(server);
    const records = await server.context.models.Attachment.findAll({ attributes: ['storageKey'] });
    const storageKeys = new Set(records.map(({ storageKey }) => storageKey));
    return fileNames.filter((name) => !storageKeys.has(name));
}
