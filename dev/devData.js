import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import { homedir } from 'node:os';
import path from 'node:path';
import { dropDatabase, ensureDatabase } from './postgres.js';

export const DATABASE_NAME = 'countersign_dev';

// Outside the checkout, because every checkout shares the database that refers to these files.
const DATA_DIRECTORY = path.join(homedir(), '.cache', DATABASE_NAME);
const SECRET_PATH = path.join(DATA_DIRECTORY, 'jwt-secret');

export async function deleteDevData() {
    await dropDatabase(DATABASE_NAME);
    await rm(DATA_DIRECTORY, { recursive: true, force: true });
}

/** Creates what is missing of the database, the data directory and the secret, and returns their server settings. */
export async function prepareDevData() {
    const databaseUrl = await ensureDatabase(DATABASE_NAME);
    const isNewDirectory = !existsSync(SECRET_PATH);
    if (isNewDirectory) {
        await mkdir(DATA_DIRECTORY, { recursive: true });
        await writeFile(SECRET_PATH, randomBytes(32).toString('hex'), { mode: 0o600 });
    }
    const settings = {
        DATABASE_URL: databaseUrl,
        JWT_SECRET: await readFile(SECRET_PATH, 'utf8'),
        STORAGE_DIR: path.join(DATA_DIRECTORY, 'storage'),
    };
    return { settings, isNewDirectory };
}
