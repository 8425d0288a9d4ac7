import { errorResponseSchema } from '@countersign/domain/schemas.js';
import fc from 'fast-check';
import { expect } from 'vitest';
import { getRouteName } from '../../dev/fake-server/routes.js';
import { ROUTES } from '../../server/src/routes.js';
import { getAllowedUser } from '../support/accessTable.js';
import { test } from '../support/apiTest.js';
import { prepareRequest, sendRequest } from '../support/routeRequests.js';

const SEED = 20270108;
const RUNS_PER_FIELD = 10;
const UNKNOWN_ID = '00000000-0000-4000-8000-000000000000';

// prettier-ignore
const BOUNDARY_VALUES = [
    '', ' ', 'a\0b', 'abc\ud800', "O'Brien; --", '$now', '%_\\', '__proto__', 'constructor', 'x'.repeat(5000),
    0, -1, 1.5, 2 ** 31, 1e308, true, null, [], {}, [null], [[]], [{ text: 'a\0b' }], [{ id: UNKNOWN_ID, text: 'Step' }],
    UNKNOWN_ID, [UNKNOWN_ID], `9999999999999999_${UNKNOWN_ID}`, `-1_${UNKNOWN_ID}`, `9999999999999_${UNKNOWN_ID}`,
    '0000-01-01', '2000-01-01', '2199-12-31', '9999-12-31', '2027-02-30',
    '0000-01-01T00:00:00Z', '2199-12-31T23:59:59.999999-23:59', '9999-12-31T23:59:59Z', '2030-01-01T24:00:00Z',
];

const valueArbitrary = fc.oneof(fc.string({ unit: 'binary' }), fc.jsonValue({ maxDepth: 2 }));

function listFields(route) {
    const listSchemaFields = (part) => Object.keys(route[part]?.shape ?? {}).map((name) => ({ part, name }));
    return [
        ...['query', 'body', 'multipart'].flatMap(listSchemaFields),
        { part: 'query', name: 'unknown' },
        ...(route.path.includes(':id') ? [{ part: 'path' }] : []),
        ...(route.method === 'get' ? [] : [{ part: 'wholeBody' }]),
    ];
}

function replaceFormField(form, name, value) {
    const changedForm = new FormData();
    form.forEach((entry, key) => changedForm.append(key, entry));
    changedForm.set(name, name === 'file' ? new File([value], value) : value);
    return changedForm;
}

function replaceField(request, { part, name }, value) {
    const text = typeof value === 'string' ? value : JSON.stringify(value);
    switch (part) {
        case 'path':
            return {
                ...request,
                path: request.path.replace(/[\da-f-]{36}/, () => `0${encodeURIComponent(text.toWellFormed())}`),
            };
        case 'query':
            return { ...request, query: { ...request.query, [name]: text } };
        case 'body':
            return { ...request, body: { ...request.body, [name]: value } };
        case 'multipart':
            return { ...request, body: replaceFormField(request.body, name, text) };
        default:
            return { ...request, body: value };
    }
}

test.for(ROUTES.filter(({ path }) => path !== '/events/stream').map((route) => [getRouteName(route), route]))(
    '%s answers generated input with a success or a clear refusal',
    { timeout: 180_000 },
    async ([routeName, route], { server, organization }) => {
        const { api } = getAllowedUser(routeName, organization);
        let request = await prepareRequest(routeName, organization, server);

        async function assertHandled(field, value) {
            const { status, body } = await sendRequest(api, replaceField(request, field, value));
            expect(status, `${field.part} ${field.name}`).toBeLessThan(500);
            if (status >= 400) {
                expect(errorResponseSchema.safeParse(body).success).toBe(true);
            } else if (request.body?.version) {
                // With a stale version, later values would never reach the rules.
                request = await prepareRequest(routeName, organization, server);
            }
        }

        for (const field of listFields(route)) {
            const isUnread = field.name === 'unknown' || (field.part === 'wholeBody' && !route.body);
            const examples = isUnread ? [] : BOUNDARY_VALUES.map((value) => [value]);
            const property = fc.asyncProperty(valueArbitrary, (value) => assertHandled(field, value));
            await fc.assert(property, {
                seed: SEED,
                examples,
                numRuns: isUnread ? 3 : examples.length + RUNS_PER_FIELD,
            });
        }
    },
);
