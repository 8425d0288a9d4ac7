import { expect, test } from 'vitest';
import { createSession, inviteUser, requestResetCode, sendCode, sendLogin, sendRefresh } from '../support/accounts.js';
import { TEST_PASSWORD } from '../support/people.js';
import { startDeployment } from './setup.js';

test('the most verbose log holds no token, code or password, even of a failed request', async () => {
    const { deployment, organization } = await startDeployment();
    const { serverProcess } = deployment;
    const invitee = await inviteUser(deployment, organization);
    await fetch(`${serverProcess.url}/activate?code=${invitee.code}`);
    await sendCode(deployment, invitee);
    await sendLogin(deployment, { email: invitee.email, password: 'a mistyped password' });
    const session = await createSession(deployment, invitee);
    await sendRefresh(deployment, session);
    const resetCode = await requestResetCode(deployment, invitee);
    const feedPath = new URL((await session.api.put('/me/calendar-link')).body.link.url).pathname;
    await fetch(serverProcess.url + feedPath);
    await deployment.context.database.queryRows('ALTER TABLE refresh_tokens RENAME TO missing_table');
    await sendLogin(deployment, invitee);
    await expect.poll(serverProcess.readLog).toContain('"status":500');

    const log = serverProcess.readLog();

    const secrets = [
        invitee.code,
        resetCode,
        TEST_PASSWORD,
        'a mistyped password',
        session.accessToken,
        session.refreshToken,
        feedPath.split('/').at(-1),
        deployment.settings.JWT_SECRET,
    ];
    expect(secrets.filter((secret) => log.includes(secret))).toEqual([]);
});
