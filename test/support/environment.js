import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { startSmtpSink } from '../../dev/mail/smtpSink.js';
import { dropDatabase, ensureDatabase } from '../../dev/postgres.js';

/** An empty database, a storage directory and an SMTP sink, with the server settings that point to them. */
export async function createTestEnvironment(settingOverrides = {}) {
    const databaseName = `countersign_test_${randomBytes(6).toString('hex')}`;
    const databaseUrl = await ensureDatabase(databaseName);
    const storageDirectory = await mkdtemp(path.join(tmpdir(), 'countersign-test-'));
    const mailbox = await startSmtpSink();
    return {
        databaseName,
        mailbox,
        settings: {
            DATABASE_URL: databaseUrl,
            JWT_SECRET: randomBytes(32).toString('hex'),
            SMTP_URL: mailbox.url,
            MAIL_FROM: 'Countersign <countersign@university.example>',
            PUBLIC_URL: 'http://countersign.example',
            STORAGE_DIR: storageDirectory,
            ORG_TIME_ZONE: 'Europe/Berlin',
            ORG_NAME: 'Test University',
            PORT: '0',
            LOG_LEVEL: 'error',
            ...settingOverrides,
        },
        async destroy() {
            await mailbox.stop();
            await dropDatabase(databaseName);
            await rm(storageDirectory, { recursive: true, force: true });
        },
    };
}
