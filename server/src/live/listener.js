import pg from 'pg';
import { CONNECT_TIMEOUT_MS } from '../db/database.js';
import { serializeError } from '../http/logging.js';
import { CHANNEL } from './messages.js';

const RECONNECT_DELAY_MS = 500;
const PING_INTERVAL_MS = 15_000;

/** Passes this database's live messages to the stream hub, over one connection that reconnects by itself. */
export async function startListener({ config, logger, streamHub }) {
    let activeClient = null;
    let reconnectTimer;
    let isStopped = false;

    function handleFailure(client, error) {
        client.end();
        if (client === activeClient && !isStopped) {
            logger.warn({ error: serializeError(error) }, 'LISTEN connection lost');
            activeClient = null;
            reconnectTimer = setTimeout(reconnect, RECONNECT_DELAY_MS);
        }
    }

    function createClient() {
        const client = new pg.Client({
            connectionString: config.databaseUrl,
            application_name: 'countersign-listener',
            connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
            query_timeout: CONNECT_TIMEOUT_MS,
        });
        client.on('error', (error) => handleFailure(client, error));
        client.on('notification', ({ payload }) => streamHub.dispatch(JSON.parse(payload)));
        return client;
    }

    async function listen(client) {
        activeClient = client;
        await client.connect();
        await client.query(`LISTEN ${CHANNEL}`);
    }

    async function reconnect() {
        const client = createClient();
        try {
            await listen(client);
            await streamHub.resynchronize();
        } catch (error) {
            handleFailure(client, error);
        }
    }

    await listen(createClient());
    // A connection that a firewall dropped silently shows only when something is sent.
    const pingTimer = setInterval(() => {
        const client = activeClient;
        client?.query('SELECT 1').catch((error) => handleFailure(client, error));
    }, PING_INTERVAL_MS);

    return {
        async stop() {
            isStopped = true;
            clearInterval(pingTimer);
            clearTimeout(reconnectTimer);
            await activeClient?.end();
        },
    };
}
