import { promisify } from 'node:util';
import { assertAllowed, DomainError } from '@countersign/domain/errors.js';
import { checkAccessLevel } from '@countersign/domain/roles.js';
import { idSchema, parseInput } from '@countersign/domain/schemas.js';
import express from 'express';
import { HTTP_REFUSALS } from './errors.js';

const parseJsonBody = promisify(express.json({ limit: '256kb' }));

async function authorizeRequest(context, request, access = 'profile') {
    if (access === 'public') {
        return null;
    }
    const actor = await context.authenticateRequest(request);
    assertAllowed(checkAccessLevel(actor, access));
    return actor;
}

function parseParams(params) {
    if (params.id === undefined) {
        return params;
    }
    const { data: id } = idSchema.safeParse(params.id);
    if (!id) {
        throw new DomainError(HTTP_REFUSALS.notFound);
    }
    return { ...params, id };
}

/** A parameter without a value counts as absent. */
function parseQuery(schema, query) {
    return parseInput(schema, Object.fromEntries(Object.entries(query).filter(([, value]) => value !== '')));
}

async function readBody(schema, request, response) {
    if (request.is('json') === false && request.headers['content-length'] !== '0') {
        throw new DomainError(HTTP_REFUSALS.notJson);
    }
    await parseJsonBody(request, response);
    return parseInput(schema, request.body ?? {});
}

export function getSuccessStatus(route) {
    return route.status ?? (route.response || route.responseType ? 200 : 204);
}

function sendResult(route, response, result) {
    response.status(getSuccessStatus(route));
    if (!route.response) {
        response.end();
        return;
    }
    // A string is JSON that PostgreSQL has serialized already.
    response.type('json').end(typeof result === 'string' ? result : JSON.stringify(result));
}

function createHandler(context, route) {
    return async (request, response) => {
        response.setHeader('Cache-Control', 'no-store');
        const actor = await authorizeRequest(context, request, route.access);
        response.locals.userId = actor?.id;
        const params = parseParams(request.params);
        response.locals.resourceId = params.id;
        const query = route.query && parseQuery(route.query, request.query);
        const body = route.body && (await readBody(route.body, request, response));
        const result = await route.handle(context, { actor, params, query, body, request, response });
        if (!route.responseType) {
            sendResult(route, response, result);
        }
    };
}

/**
 * Mounts route definitions. A definition has `method`, `path`, `summary`,
 * `handle(context, { actor, params, query, body, request, response })`, and optionally:
 * - `access`: 'public', 'account', 'profile' (the default), 'manager' or 'admin'
 * - `query`, `body`: zod schemas of the input; `multipart`: the schema of a form that the handler reads itself
 * - `response`: the zod schema of the handler's result, sent as JSON with `status`. Without it the status is 204.
 * - `responseType`: the media type of a response that the handler writes itself
 * - `isIdempotent`: whether it takes an Idempotency-Key header
 */
export function createRouter(context, routes) {
    const router = express.Router();
    for (const route of routes) {
        router[route.method](route.path, createHandler(context, route));
    }
    return router;
}
