import { existsSync } from 'node:fs';
import path from 'node:path';
import express from 'express';

/** Serves the web build in `webDirectory`, if there is one. */
export function createWebRouter(webDirectory) {
    const router = express.Router();
    if (!existsSync(path.join(webDirectory, 'index.html'))) {
        return router;
    }
    // File names in these directories contain a content hash.
    for (const directory of ['_expo', 'assets']) {
        const options = { immutable: true, maxAge: '1y', fallthrough: false };
        router.use(`/${directory}`, express.static(path.join(webDirectory, directory), options));
    }
    router.use(express.static(webDirectory));
    router.get('/{*appPath}', (_request, response) => response.sendFile('index.html', { root: webDirectory }));
    return router;
}
