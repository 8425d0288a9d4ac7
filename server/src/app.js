import compression from 'compression';
import cors from 'cors';
import express from 'express';
import helmet from 'helmet';
import { createErrorHandler, refuseUnknownRoute } from './http/errors.js';
import { createRequestLogger } from './http/logging.js';
import { createRouter } from './http/router.js';
import { createWebRouter } from './http/web.js';

function createSecurityHeaders({ publicUrl, sentryOrigin }) {
    return helmet({
        contentSecurityPolicy: {
            directives: {
                'img-src': ["'self'", 'data:', 'blob:'],
                'connect-src': ["'self'", 'data:', 'blob:', sentryOrigin].filter(Boolean),
                'font-src': ["'self'", 'data:'],
                // react-native-web inserts its styles at run time.
                'style-src': ["'self'", "'unsafe-inline'"],
                'upgrade-insecure-requests': publicUrl.startsWith('https:') ? [] : null,
            },
        },
    });
}

export function createApp(context, routes) {
    const { config, logger } = context;
    const app = express();
    app.set('trust proxy', config.trustProxy);
    app.disable('x-powered-by');
    // API responses are never cached, so hashing them is wasted work.
    app.disable('etag');

    app.use(createRequestLogger(logger), createSecurityHeaders(config));
    if (config.corsOrigins.length > 0) {
        app.use(cors({ origin: config.corsOrigins, exposedHeaders: ['Content-Disposition', 'Retry-After'] }));
    }
    app.use('/api', createRouter(context, routes), refuseUnknownRoute);
    // The TLS proxy compresses API responses. Doing it here adds about 50 MiB under load.
    app.use(compression(), createWebRouter(config.webDirectory), refuseUnknownRoute);
    app.use(createErrorHandler(logger));
    return app;
}
