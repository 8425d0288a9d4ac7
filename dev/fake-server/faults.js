import { setTimeout as sleep } from 'node:timers/promises';
import { FILE_REFUSALS } from '@countersign/domain/attachments/guards.js';
import { DomainError } from '@countersign/domain/errors.js';
import { ACCESS_REFUSALS } from '@countersign/domain/roles.js';
import { parseInput } from '@countersign/domain/schemas.js';
import { TASK_REFUSALS } from '@countersign/domain/tasks/refusals.js';
import { DISCONNECT, EVERYONE_TOPIC } from '@countersign/server/src/live/messages.js';
import express from 'express';
import * as z from 'zod';
import { FAKE_ROUTES, getRouteName } from './routes.js';

const STREAM_ROUTE_NAME = 'GET /events/stream';
const REFUSAL_BY_STATUS = {
    401: ACCESS_REFUSALS.unauthenticated,
    409: TASK_REFUSALS.staleVersion,
    413: FILE_REFUSALS.tooLarge,
    422: FILE_REFUSALS.typeNotAllowed,
};

const faultSchema = z.strictObject({
    route: z.enum(FAKE_ROUTES.map(getRouteName), 'route must name a route, such as "PATCH /tasks/:id".').optional(),
    count: z.int().positive().optional(),
    status: z.literal(Object.keys(REFUSAL_BY_STATUS).map(Number)).optional(),
    delayMs: z.int32().positive().optional(),
    offline: z.boolean().optional(),
});

function appliesToRoute(fault, routeName) {
    return fault.remainingCount > 0 && (!fault.route || fault.route === routeName);
}

/** `router` applies the faults to /api and serves /faults. Mount it before the app. See docs/fake-server.md. */
export function createFaultInjector({ streamHub }) {
    let faults = [];

    function addFault(input) {
        const { count = Infinity, ...effects } = parseInput(faultSchema, input);
        const fault = { ...effects, remainingCount: count };
        faults.push(fault);
        if (fault.offline && appliesToRoute(fault, STREAM_ROUTE_NAME)) {
            streamHub.dispatch({ name: DISCONNECT, topics: [EVERYONE_TOPIC] });
        }
    }

    function clearFaults() {
        faults = [];
    }

    async function applyFault(fault, request) {
        fault.remainingCount -= 1;
        if (fault.delayMs) {
            await sleep(fault.delayMs, null, { ref: false });
        }
        if (fault.offline) {
            request.socket.destroy();
        } else if (fault.status) {
            throw new DomainError(REFUSAL_BY_STATUS[fault.status]);
        }
    }

    const router = express.Router();
    router.post('/faults', express.json(), (request, response) => {
        addFault(request.body);
        response.sendStatus(204);
    });
    router.delete('/faults', (_request, response) => {
        clearFaults();
        response.sendStatus(204);
    });
    for (const route of FAKE_ROUTES) {
        router[route.method](`/api${route.path}`, async (request, _response, next) => {
            const fault = faults.find((candidate) => appliesToRoute(candidate, getRouteName(route)));
            if (fault) {
                await applyFault(fault, request);
            }
            if (!request.socket.destroyed) {
                // Leaves this router, so that /tasks/counts does not also match /tasks/:id.
                next('router');
            }
        });
    }
    return { router, addFault, clearFaults };
}
