import { OpenApiGeneratorV31, OpenAPIRegistry } from '@asteasolutions/zod-to-openapi';
import { errorResponseSchema } from '@countersign/domain/schemas.js';
import * as z from 'zod';
import { getSuccessStatus } from './router.js';

const PATH_PARAMETER = /:(\w+)/g;

function describeRequestBody({ body, multipart }) {
    if (multipart) {
        return { content: { 'multipart/form-data': { schema: multipart } } };
    }
    return body && { content: { 'application/json': { schema: body } } };
}

function describeResponseContent({ response, responseType }) {
    if (responseType) {
        return { [responseType]: { schema: { type: 'string' } } };
    }
    return response && { 'application/json': { schema: response } };
}

function describeRoute(route) {
    const parameterNames = [...route.path.matchAll(PATH_PARAMETER)].map(([, name]) => name);
    return {
        method: route.method,
        path: route.path.replaceAll(PATH_PARAMETER, '{$1}'),
        summary: route.summary,
        security: route.access === 'public' ? [] : [{ bearerAuth: [] }],
        request: {
            params: z.object(Object.fromEntries(parameterNames.map((name) => [name, z.string()]))),
            query: route.query,
            headers: route.isIdempotent ? z.object({ 'Idempotency-Key': z.string().optional() }) : undefined,
            body: describeRequestBody(route),
        },
        responses: {
            [getSuccessStatus(route)]: { description: 'Success', content: describeResponseContent(route) },
            default: { description: 'Error', content: { 'application/json': { schema: errorResponseSchema } } },
        },
    };
}

export function buildOpenApiDocument(routes) {
    const registry = new OpenAPIRegistry();
    registry.registerComponent('securitySchemes', 'bearerAuth', { type: 'http', scheme: 'bearer' });
    routes.forEach((route) => registry.registerPath(describeRoute(route)));
    return new OpenApiGeneratorV31(registry.definitions).generateDocument({
        openapi: '3.1.0',
        info: { title: 'Countersign API', version: '1' },
        servers: [{ url: '/api' }],
    });
}
