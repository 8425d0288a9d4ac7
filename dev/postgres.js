// The PostgreSQL server on which development, the tests and the benchmark create their own databases.
import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import path from 'node:path';
import pg from 'pg';

const SOCKET_DIRECTORIES = ['/var/run/postgresql', '/tmp'];
const DUPLICATE_DATABASE_CODE = '42P04';

export class PostgresConnectionError extends Error {}

/** Prefers the Unix socket, on which most installations ask the current user for no password. */
function getLocalServerUrl() {
    const socketDirectory = SOCKET_DIRECTORIES.find((directory) => existsSync(path.join(directory, '.s.PGSQL.5432')));
    const query = socketDirectory ? `?host=${socketDirectory}` : '';
    return `postgresql://${encodeURIComponent(userInfo().username)}@localhost:5432/postgres${query}`;
}

export function getServerUrl() {
    return process.env.DATABASE_URL || getLocalServerUrl();
}

export function getDatabaseUrl(databaseName) {
    const url = new URL(getServerUrl());
    url.pathname = `/${databaseName}`;
    return url.href;
}

export async function queryServer(sql, values) {
    const client = new pg.Client({ connectionString: getServerUrl(), connectionTimeoutMillis: 10_000 });
    try {
        await client.connect();
    } catch (error) {
        throw new PostgresConnectionError(
            `Cannot connect to PostgreSQL at ${client.host}:${client.port} as "${client.user}": ` +
                `${error.message || error.code}\nStart it, or set the address of a server where you may create databases:\n` +
                '  DATABASE_URL=postgresql://user:password@localhost:5432/postgres',
        );
    }
    try {
        return (await client.query(sql, values)).rows;
    } finally {
        await client.end();
    }
}

/** Creates the database unless it exists, and returns its URL. */
export async function ensureDatabase(databaseName) {
    try {
        await queryServer(`CREATE DATABASE ${pg.escapeIdentifier(databaseName)} TEMPLATE template0 ENCODING 'UTF8'`);
    } catch (error) {
        if (error.code !== DUPLICATE_DATABASE_CODE) {
            throw error;
        }
    }
    return getDatabaseUrl(databaseName);
}

export async function dropDatabase(databaseName) {
    await queryServer(`DROP DATABASE IF EXISTS ${pg.escapeIdentifier(databaseName)} WITH (FORCE)`);
}
