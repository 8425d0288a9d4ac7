import { readFile } from 'node:fs/promises';
import pg from 'pg';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { createSession } from '../support/accounts.js';
import { createApiClient } from '../support/apiClient.js';
import { createTestEnvironment } from '../support/environment.js';
import { startServerProcess } from '../support/processes.js';
import { getTask, listNoticeTitles, listTaskIds } from '../support/tasks.js';

const RELEASE_MIGRATIONS = [
    '001-people.sql',
    '002-tasks.sql',
    '003-notifications.sql',
    '004-calendar.sql',
    '005-stats.sql',
];

function readSql(relativePath) {
    return readFile(new URL(relativePath, import.meta.url), 'utf8');
}

async function restoreReleaseDatabase(databaseUrl) {
    const client = new pg.Client(databaseUrl);
    await client.connect();
    await client.query('CREATE TABLE migrations (name varchar(255) PRIMARY KEY)');
    for (const name of RELEASE_MIGRATIONS) {
        await client.query(await readSql(`../../server/migrations/${name}`));
        await client.query('INSERT INTO migrations VALUES ($1)', [name]);
    }
    await client.query(await readSql('fixtures/release-1.0.sql'));
    await client.end();
}

describe('a database that release 1.0 wrote', () => {
    let environment;
    let serverProcess;
    let assignee;

    beforeAll(async () => {
        environment = await createTestEnvironment();
        await restoreReleaseDatabase(environment.settings.DATABASE_URL);
        serverProcess = await startServerProcess(environment.settings);
        const { apiUrl } = serverProcess;
        assignee = await createSession(
            { apiUrl, api: createApiClient(apiUrl) },
            { email: 'person5@university.example' },
        );
    });

    afterAll(async () => {
        await serverProcess?.stop();
        await environment.destroy();
    });

    test('still has the whole task', async () => {
        const [id] = await listTaskIds(assignee, { scope: 'assigned', q: 'ОТЧЁТ' });

        const task = await getTask(assignee, { id });

        expect(task).toMatchObject({
            title: 'Годовой отчёт',
            status: 'in_progress',
            round: 2,
            assignees: [{ fullName: 'Lena Fischer' }],
            steps: [{ done: true }, { done: true }],
            stages: [{ decision: 'pending' }, { decision: 'pending' }],
            decisions: [{ comment: 'Looks right' }, { comment: 'Need signature' }],
            attachments: [{ fileName: 'result.pdf' }],
            extensionRequest: { reason: 'The dean is away' },
        });
        expect(task.activity).toHaveLength(8);
    });

    test('still has the notifications', async () => {
        const [id] = await listTaskIds(assignee);

        expect(await listNoticeTitles(assignee, { id })).toEqual(
            expect.arrayContaining(['Task rejected', 'Stage 1 of 2 approved', 'New task for you']),
        );
    });

    test('still has the event', async () => {
        const { body } = await assignee.api.get('/calendar', { from: '2027-01-01', to: '2027-01-31' });

        expect(body.events).toMatchObject([{ title: 'Faculty council', location: 'Main hall' }]);
    });
});
