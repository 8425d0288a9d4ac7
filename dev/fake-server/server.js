import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createApp } from '@countersign/server/src/app.js';
import { createAccessTokens } from '@countersign/server/src/auth/accessTokens.js';
import { createErrorHandler } from '@countersign/server/src/http/errors.js';
import { createStreamHub } from '@countersign/server/src/live/streamHub.js';
import { createFileStorage } from '@countersign/server/src/storage/fileStorage.js';
import express from 'express';
import { pino } from 'pino';
import { LOOPBACK_ADDRESS } from '../network.js';
import { createFaultInjector } from './faults.js';
import { FAKE_ROUTES } from './routes.js';
import { authenticateRequest } from './sessions.js';
import { createStore } from './store.js';

/** Starts an empty server on loopback. `config` is `{ port, timeZone, organizationName, webDirectory }`. */
export async function startFakeServer({ config, getNow = () => new Date().toISOString() }) {
    // Uploads go through the real multipart parser and content detection, which work on files.
    const storageDirectory = await mkdtemp(path.join(tmpdir(), 'countersign-fake-'));
    const context = {
        config: { publicUrl: `http://${LOOPBACK_ADDRESS}`, corsOrigins: [], trustProxy: false, ...config },
        getNow,
        logger: pino({ level: 'error' }),
        store: createStore(),
        storage: await createFileStorage(storageDirectory),
        accessTokens: createAccessTokens({ secret: randomUUID() }),
        authenticateRequest: (request) => authenticateRequest(context, request),
        streamHub: createStreamHub(),
    };
    const { router: faultRouter, addFault, clearFaults } = createFaultInjector(context);
    const app = express().use(faultRouter, createApp(context, FAKE_ROUTES), createErrorHandler(context.logger));
    const httpServer = app.listen(config.port, LOOPBACK_ADDRESS);
    await once(httpServer, 'listening');

    async function stop() {
        context.streamHub.close();
        httpServer.close().closeAllConnections();
        await once(httpServer, 'close');
        await rm(storageDirectory, { recursive: true, force: true });
    }

    return { url: `http://${LOOPBACK_ADDRESS}:${httpServer.address().port}`, context, addFault, clearFaults, stop };
}
