import { createTransport } from 'nodemailer';
import { afterEach, beforeEach, expect, test } from 'vitest';

import { startInbox } from './inbox.js';

let inbox;

function sendMail(message) {
    return createTransport(inbox.smtpUrl).sendMail({
        from: 'app@university.example',
        to: 'lena@university.example',
        ...message,
    });
}

async function readPage(pagePath) {
    const response = await fetch(new URL(pagePath, inbox.url));
    return response.text();
}

beforeEach(async () => {
    inbox = await startInbox({ port: 0 });
});

afterEach(() => inbox.stop());

test('lists received mail, newest first', async () => {
    await sendMail({ subject: 'First subject', text: 'Body' });
    await sendMail({ subject: 'Second subject', text: 'Body' });
    expect(await readPage('/')).toMatch(/Second subject.*First subject/s);
});

test('links to the message body', async () => {
    await sendMail({ subject: 'Invitation', html: '<p>Code 482913</p>' });
    const [messagePath] = (await readPage('/')).match(/\/messages\/[\w-]+/);
    expect(await readPage(messagePath)).toContain('Code 482913');
});

test('escapes markup in a subject', async () => {
    await sendMail({ subject: '<b>Budget</b>', text: 'Body' });
    expect(await readPage('/')).toContain('&lt;b&gt;Budget');
});
