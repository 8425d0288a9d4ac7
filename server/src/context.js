import { pino } from 'pino';
import { createAccessTokens } from './auth/accessTokens.js';
import { createAuthenticator } from './auth/authenticate.js';
import { connectDatabase } from './db/database.js';
import { migrateDatabase } from './db/migrate.js';
import { createStreamHub } from './live/streamHub.js';
import { SUBJECTS } from './subjects.js';

/**
 * Migrates the database and returns what every route, command and job is handed.
 * `getNow` returns the current time as an ISO string.
 */
export async function createContext({
    config,
    getNow = () => new Date().toISOString(),
    logger = pino({ level: config.logLevel }),
    accessTokenTtlSeconds,
}) {
    const database = connectDatabase(config.databaseUrl);
    const accessTokens = createAccessTokens({ secret: config.jwtSecret, ttlSeconds: accessTokenTtlSeconds });
    const context = {
        config,
        getNow,
        logger,
        database,
        models: database.sequelize.models,
        accessTokens,
        authenticateRequest: createAuthenticator({ accessTokens, database }),
        streamHub: createStreamHub(),
    };
    for (const subject of SUBJECTS) {
        subject.defineModels?.(database.sequelize);
        Object.assign(context, await subject.createServices?.(context));
    }
    await migrateDatabase(context);
    return context;
}
