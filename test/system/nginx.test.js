import { spawnSync } from 'node:child_process';
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { describe, expect, onTestFinished } from 'vitest';
import { findFreePort } from '../../dev/network.js';
import { createApiClient } from '../support/apiClient.js';
import { test } from '../support/apiTest.js';
import { startListeningProcess } from '../support/processes.js';
import { createStartedTask, createTask, PDF_BYTES, sendUpload } from '../support/tasks.js';

const HAS_NGINX = spawnSync('nginx', ['-v']).status === 0;
const LARGEST_PDF = Buffer.concat([PDF_BYTES], 20 * 1024 * 1024);
const DOCUMENTED_UPSTREAM = 'http://127.0.0.1:3000';
const DEFAULT_LOCATION = `location / { proxy_pass ${DOCUMENTED_UPSTREAM}; }`;

async function readDocumentedLocation() {
    const page = await readFile(new URL('../../docs/deployment.md', import.meta.url), 'utf8');
    return page.match(/location \/ \{[^}]+\}/)[0];
}

/** Returns `user` with an API client that goes through nginx. */
async function connectThroughNginx(server, user, location) {
    const directory = await mkdtemp(path.join(tmpdir(), 'countersign-nginx-'));
    const port = await findFreePort();
    const temporaryPaths = ['client_body', 'proxy', 'fastcgi', 'uwsgi', 'scgi'].map(
        (name) => `${name}_temp_path ${name};`,
    );
    await writeFile(
        path.join(directory, 'nginx.conf'),
        `daemon off; master_process off; pid nginx.pid; error_log stderr; events {}
        http {
            access_log off; ${temporaryPaths.join(' ')}
            server { listen 127.0.0.1:${port}; ${location.replace(DOCUMENTED_UPSTREAM, server.url)} }
        }`,
    );
    const nginx = await startListeningProcess({ command: 'nginx', args: ['-p', directory, '-c', 'nginx.conf'], port });
    onTestFinished(() => nginx.stop().then(() => rm(directory, { recursive: true })));
    return { ...user, api: createApiClient(nginx.apiUrl, user.accessToken) };
}

// nginx is not among the README's requirements, but CI installs it.
describe.runIf(HAS_NGINX)('behind nginx', () => {
    test('the stream delivers with the default settings', async ({ server, organization }) => {
        const staff = await connectThroughNginx(server, organization.staff, DEFAULT_LOCATION);
        const stream = await staff.api.openStream();
        onTestFinished(stream.close);

        const task = await createTask(organization);

        await expect.poll(() => stream.events).toContainEqual({ name: 'task', id: task.id });
    });

    test('a 20 MB upload is refused with the default settings', async ({ server, organization }) => {
        const staff = await connectThroughNginx(server, organization.staff, DEFAULT_LOCATION);

        const response = await sendUpload(staff, await createStartedTask(organization), { bytes: LARGEST_PDF });

        expect(response.status).toBe(413);
    });

    test('a 20 MB upload succeeds with the documented settings', async ({ server, organization }) => {
        const staff = await connectThroughNginx(server, organization.staff, await readDocumentedLocation());

        const response = await sendUpload(staff, await createStartedTask(organization), { bytes: LARGEST_PDF });

        expect(response).toMatchObject({ status: 201, body: { sizeBytes: LARGEST_PDF.length } });
    });

    test('JSON is compressed with the documented settings', async ({ server, organization }) => {
        const staff = await connectThroughNginx(server, organization.staff, await readDocumentedLocation());

        const { headers } = await staff.api.get('/me');

        expect(headers.get('content-encoding')).toBe('gzip');
    });
});
