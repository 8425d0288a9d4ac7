import { readFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { runMigrations as migrateJobQueue } from 'graphile-worker';
import { SequelizeStorage, Umzug } from 'umzug';
import { createQueueLogger } from '../jobs/queue.js';

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../migrations', import.meta.url));

/** Applies all pending migrations or none. Servers that start together wait for each other. */
export async function migrateDatabase({ config, database, logger }) {
    const { sequelize } = database;
    const umzug = new Umzug({
        migrations: {
            glob: ['*.sql', { cwd: MIGRATIONS_DIRECTORY }],
            resolve: ({ name, path }) => ({ name, up: async () => sequelize.query(await readFile(path, 'utf8')) }),
        },
        storage: new SequelizeStorage({ sequelize, tableName: 'migrations' }),
    });
    await database.runInTransaction(async () => {
        await database.acquireLock('migrations');
        await migrateJobQueue({ connectionString: config.databaseUrl, logger: createQueueLogger(logger) });
        for (const { name } of await umzug.up()) {
            logger.info({ name }, 'Migration applied');
        }
    });
}
