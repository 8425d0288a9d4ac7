// The real server's route definitions, with their access levels and schemas, and in-memory handlers.
import { DomainError } from '@countersign/domain/errors.js';
import { ROUTES } from '@countersign/server/src/routes.js';
import { attachmentHandlers } from './handlers/attachments.js';
import { authHandlers } from './handlers/auth.js';
import { calendarHandlers } from './handlers/calendar.js';
import { departmentHandlers } from './handlers/departments.js';
import { notificationHandlers } from './handlers/notifications.js';
import { organizationStatsHandlers } from './handlers/organizationStats.js';
import { personStatsHandlers } from './handlers/personStats.js';
import { profileHandlers } from './handlers/profile.js';
import { taskListHandlers } from './handlers/taskLists.js';
import { taskHandlers } from './handlers/tasks.js';
import { userHandlers } from './handlers/users.js';

export function getRouteName({ method, path }) {
    return `${method.toUpperCase()} ${path}`;
}

function getRealHandler(routeName) {
    return ROUTES.find((route) => getRouteName(route) === routeName).handle;
}

export const HANDLERS = {
    'GET /health': () => ({ status: 'ok' }),
    'GET /openapi.json': getRealHandler('GET /openapi.json'),
    'GET /events/stream': getRealHandler('GET /events/stream'),
    ...authHandlers,
    ...profileHandlers,
    ...userHandlers,
    ...departmentHandlers,
    ...taskHandlers,
    ...taskListHandlers,
    ...attachmentHandlers,
    ...notificationHandlers,
    ...calendarHandlers,
    ...personStatsHandlers,
    ...organizationStatsHandlers,
};

function refuseUnsupportedRoute() {
    const message = 'The fake server does not have this feature.';
    throw new DomainError({ kind: 'notFound', code: 'not_in_fake_server', message });
}

export const FAKE_ROUTES = ROUTES.map((route) => ({
    ...route,
    handle: HANDLERS[getRouteName(route)] ?? refuseUnsupportedRoute,
}));
