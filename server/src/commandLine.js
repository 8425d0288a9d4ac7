import { ConnectionError } from 'sequelize';
import { ConfigError } from './config.js';

/** Runs an entry point. A mistake in the settings is reported by name, without a stack trace. */
export async function runCommandLine(main) {
    try {
        await main();
    } catch (error) {
        if (error instanceof ConfigError) {
            console.error(error.message);
        } else if (error instanceof ConnectionError) {
            console.error(`DATABASE_URL: cannot connect to PostgreSQL: ${error.message || error.parent.code}`);
        } else {
            console.error(error);
        }
        process.exit(1);
    }
}
