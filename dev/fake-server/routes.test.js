import { ROUTES } from '@countersign/server/src/routes.js';
import { expect, test } from 'vitest';
import { getRouteName, HANDLERS } from './routes.js';

const REAL_ROUTE_NAMES = ROUTES.map(getRouteName);

test('lacks only the calendar link and the user import', () => {
    expect(REAL_ROUTE_NAMES.filter((name) => !(name in HANDLERS)).sort()).toEqual([
        'DELETE /me/calendar-link',
        'GET /calendar/feeds/:id/:secret.ics',
        'GET /me/calendar-link',
        'POST /users/import',
        'POST /users/import/preview',
        'PUT /me/calendar-link',
    ]);
});

test('has no handler for a route that the real server lacks', () => {
    expect(Object.keys(HANDLERS).filter((name) => !REAL_ROUTE_NAMES.includes(name))).toEqual([]);
});
