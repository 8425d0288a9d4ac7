import { expect } from 'vitest';
import { fakeServerTest as test } from '../../test/contract/contractTest.js';
import { createApiClient, requireSuccess } from '../../test/support/apiClient.js';
import { buildRefusal } from '../../test/support/apiTest.js';
import { HOUR_MS } from '../../test/support/clock.js';
import { buildTaskInput } from '../../test/support/tasks.js';

test.for([
    [401, 'unauthenticated'],
    [409, 'stale_version'],
    [413, 'file_too_large'],
    [422, 'file_type_not_allowed'],
])('status %i responds with the code %s', async ([status, code], { server }) => {
    server.addFault({ status });

    expect(await server.api.get('/health')).toMatchObject(buildRefusal(status, code));
});

test('a write that gets a fault changes nothing', async ({ server, organization }) => {
    server.addFault({ route: 'POST /tasks', status: 409 });

    await organization.manager.api.post('/tasks', buildTaskInput(organization));

    expect(await organization.manager.api.get('/tasks')).toMatchObject({ body: { items: [] } });
});

test('route does not match another route with the same shape', async ({ server, organization }) => {
    server.addFault({ route: 'GET /tasks/:id', status: 409 });

    expect(await organization.staff.api.get('/tasks/counts')).toMatchObject({ status: 200 });
});

test('count limits the number of affected requests', async ({ server }) => {
    server.addFault({ status: 401, count: 1 });

    expect(await server.api.get('/health')).toMatchObject({ status: 401 });
    expect(await server.api.get('/health')).toMatchObject({ status: 200 });
});

test('delayMs holds a response back', async ({ server }) => {
    server.addFault({ delayMs: HOUR_MS });

    const responsePromise = fetch(`${server.apiUrl}/health`, { signal: AbortSignal.timeout(500) });

    await expect(responsePromise).rejects.toMatchObject({ name: 'TimeoutError' });
});

test('a delayed request is then handled normally', async ({ server }) => {
    server.addFault({ delayMs: 1 });

    expect(await server.api.get('/health')).toMatchObject({ status: 200 });
});

test('offline closes connections until the faults are cleared', async ({ server }) => {
    server.addFault({ offline: true });
    await expect(server.api.get('/health')).rejects.toThrow('fetch failed');

    server.clearFaults();

    expect(await server.api.get('/health')).toMatchObject({ status: 200 });
});

test('offline ends open streams', async ({ server, organization }) => {
    const stream = await organization.staff.api.openStream();

    server.addFault({ offline: true });

    await expect.poll(() => stream.isClosed).toBe(true);
});

test('faults are added and cleared over HTTP', async ({ server }) => {
    const control = createApiClient(server.url);

    await requireSuccess(control.post('/faults', { status: 413 }));
    expect(await server.api.get('/health')).toMatchObject({ status: 413 });

    await requireSuccess(control.delete('/faults'));
    expect(await server.api.get('/health')).toMatchObject({ status: 200 });
});

test('a fault for an unknown route is refused', async ({ server }) => {
    const response = await createApiClient(server.url).post('/faults', { route: 'GET /task', status: 409 });

    expect(response).toMatchObject(buildRefusal(422, 'invalid_input'));
});
