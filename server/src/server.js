import { once } from 'node:events';
import { isIPv6 } from 'node:net';
import { createApp } from './app.js';
import { ConfigError } from './config.js';
import { createContext } from './context.js';
import { createHttpServer } from './http/httpServer.js';
import { startWorker } from './jobs/worker.js';
import { startListener } from './live/listener.js';
import { ROUTES } from './routes.js';

const DRAIN_TIMEOUT_MS = 20_000;
const DRAIN_POLL_INTERVAL_MS = 50;

async function listen(httpServer, { host, port }) {
    try {
        await once(httpServer.listen(port, host), 'listening');
    } catch (error) {
        throw new ConfigError(`HOST, PORT: cannot listen on ${host}:${port}: ${error.code}`);
    }
    return `http://${isIPv6(host) ? `[${host}]` : host}:${httpServer.address().port}`;
}

/** Stops accepting connections and waits for the requests in flight. */
async function drainConnections(httpServer, streamHub) {
    const closed = once(httpServer.close(), 'close');
    httpServer.prependListener('request', (_request, response) => response.setHeader('Connection', 'close'));
    streamHub.close();
    const idleTimer = setInterval(() => httpServer.closeIdleConnections(), DRAIN_POLL_INTERVAL_MS);
    const deadlineTimer = setTimeout(() => httpServer.closeAllConnections(), DRAIN_TIMEOUT_MS);
    await closed;
    clearInterval(idleTimer);
    clearTimeout(deadlineTimer);
}

/** Starts one server: HTTP, the live listener and the job worker. Takes the options of `createContext` too. */
export async function startServer({ sweepIntervalMs, ...contextOptions }) {
    const context = await createContext(contextOptions);
    const listener = await startListener(context);
    const httpServer = createHttpServer(createApp(context, ROUTES));
    const worker = await startWorker(context, { sweepIntervalMs });
    const url = await listen(httpServer, context.config);
    context.logger.info({ url }, 'Server started');

    async function shutDown() {
        await drainConnections(httpServer, context.streamHub);
        await Promise.all([worker.stop(), listener.stop()]);
        await context.database.close();
        context.logger.info('Server stopped');
    }

    let shutdown;
    return { url, context, stop: () => (shutdown ??= shutDown()) };
}
