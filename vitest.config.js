import { defineConfig } from 'vitest/config';

export default defineConfig({
    test: {
        include: ['{domain,server,dev,test}/**/*.test.js'],
        exclude: ['**/node_modules/**', 'dev/app/**'],
        // Each worker runs a server with its own pools; three stay under PostgreSQL's default max_connections.
        maxWorkers: 3,
        testTimeout: 60_000,
        hookTimeout: 60_000,
        expect: { poll: { timeout: 15_000 } },
    },
});
