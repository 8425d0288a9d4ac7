import * as z from 'zod';
import { SUBJECTS } from './subjects.js';

let openApiDocument;

const systemRoutes = [
    {
        method: 'get',
        path: '/health',
        summary: 'Check that the server and its database answer',
        access: 'public',
        response: z.object({ status: z.literal('ok') }),
        async handle({ database }) {
            await database.queryRow('SELECT 1');
            return { status: 'ok' };
        },
    },
    {
        method: 'get',
        path: '/openapi.json',
        summary: 'Describe this API',
        access: 'public',
        response: z.looseObject({ openapi: z.string() }),
        async handle() {
            // Imported on demand, so that a serving process doesn't hold the generator in memory.
            const { buildOpenApiDocument } = await import('./http/openApi.js');
            return (openApiDocument ??= buildOpenApiDocument(ROUTES));
        },
    },
];

export const ROUTES = [...SUBJECTS.flatMap((subject) => subject.routes ?? []), ...systemRoutes];
