// Invitations and sign-in over the API. `server` is the result of `startTestServer`.
import { randomUUID } from 'node:crypto';
import { createApiClient, requireSuccess } from './apiClient.js';
import { TEST_PASSWORD } from './people.js';
import { waitUntil } from './processes.js';

const QUEUED_CODE_SQL = `
    SELECT c.id FROM account_codes c JOIN users u ON u.auth_id = c.account_id
    WHERE u.email = $email AND c.state = 'queued'`;

export function createUniqueEmail() {
    return `${randomUUID()}@university.example`;
}

/** Waits until no invitation or reset mail to `email` is queued, then returns its mails, oldest first. */
export async function waitForMails({ context, mailbox }, email) {
    const hasNoQueuedMail = async () => !(await context.database.queryRow(QUEUED_CODE_SQL, { email }));
    await waitUntil(hasNoQueuedMail, `no code mail to ${email} is queued`);
    return mailbox.messages.filter((mail) => mail.to.value[0].address === email);
}

export function getActivationUrl(mail) {
    return new URL(mail.text.match(/\S+\/activate\?\S+/)[0]);
}

/** The code in the latest mail to `email`. */
export async function waitForCode(server, email) {
    const mails = await waitForMails(server, email);
    return getActivationUrl(mails.at(-1)).searchParams.get('code');
}

/** Invites a staff member to `department`. Returns the user with the mailed `code`. */
export async function inviteUser(server, { admin, department }, overrides) {
    const input = {
        fullName: 'Nora Lindqvist',
        email: createUniqueEmail(),
        role: 'staff',
        departmentId: department.id,
    };
    const user = await requireSuccess(admin.api.post('/users', { ...input, ...overrides }));
    return { ...user, code: await waitForCode(server, user.email) };
}

export async function requestResetCode(server, { email }) {
    await requireSuccess(server.api.post('/auth/forgot', { email }));
    return waitForCode(server, email);
}

export function sendCode(server, { email, code, password = TEST_PASSWORD }) {
    return server.api.post('/auth/password', { email, code, password });
}

export function sendLogin(server, { email, password = TEST_PASSWORD }, headers) {
    return server.api.post('/auth/login', { email, password }, headers);
}

export function sendRefresh(server, { refreshToken }) {
    return server.api.post('/auth/refresh', { refreshToken });
}

/** Returns the tokens of a new session, with an `api` that uses them. */
export async function createSession(server, credentials) {
    const tokens = await requireSuccess(sendLogin(server, credentials));
    return { ...tokens, api: createApiClient(server.apiUrl, tokens.accessToken) };
}

/** Every row of every table, the job queue included, as text. */
export async function dumpDatabase({ context }) {
    const { dump } = await context.database.queryRow(
        `SELECT concat(schema_to_xml('public', true, false, ''), schema_to_xml('graphile_worker', true, false, '')) AS dump`,
    );
    return dump;
}
