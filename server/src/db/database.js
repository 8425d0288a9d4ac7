import { ConnectionError, DatabaseError, Sequelize } from 'sequelize';
import { preparingDriver } from './preparedStatements.js';
import { transactionNamespace } from './transactionNamespace.js';

const POOL_SIZE = 10;
export const CONNECT_TIMEOUT_MS = 10_000;
// SQLSTATE classes for connection exceptions, exhausted resources and operator intervention.
const CONNECTION_FAILURE_CODE = /^(08|53|57)/;

Sequelize.useCLS(transactionNamespace);

export function isConnectionFailure(error) {
    if (error instanceof DatabaseError) {
        // Only an error that PostgreSQL sent has a severity. The others come from the socket.
        return !error.parent.severity || CONNECTION_FAILURE_CODE.test(error.parent.code);
    }
    return error instanceof ConnectionError;
}

export function connectDatabase(databaseUrl) {
    const sequelize = new Sequelize(databaseUrl, {
        dialectModule: preparingDriver,
        dialectOptions: {
            application_name: 'countersign',
            connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
            keepAlive: true,
            // Compiling a statement takes longer than running any of ours.
            options: '-c jit=off',
        },
        pool: { max: POOL_SIZE, idle: 60_000 },
        define: { underscored: true, timestamps: false },
        logging: false,
    });

    /** Runs `sql`, in which `$name` is bound to `bind.name`. */
    async function queryRows(sql, bind) {
        const [rows] = await sequelize.query(sql, { bind });
        return rows;
    }

    async function queryRow(sql, bind) {
        const [row = null] = await queryRows(sql, bind);
        return row;
    }

    /** Runs `callback` in the open transaction, or in a new one. Queries and models inside join it by themselves. */
    function runInTransaction(callback) {
        return transactionNamespace.get('transaction') ? callback() : sequelize.transaction(() => callback());
    }

    /** Holds an exclusive lock on `name`, across all servers, until the open transaction ends. */
    async function acquireLock(name) {
        await queryRows('SELECT pg_advisory_xact_lock(hashtextextended($name, 0))', { name });
    }

    return { sequelize, queryRows, queryRow, runInTransaction, acquireLock, close: () => sequelize.close() };
}
