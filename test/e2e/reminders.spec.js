import { requireSuccess } from '../support/apiClient.js';
import { HOUR_MS, MINUTE_MS } from '../support/clock.js';
import { listNotifications } from '../support/notifications.js';
import { createTask } from '../support/tasks.js';
import { expect, test } from './support/browserTest.js';
import { submitSignInForm } from './support/pages.js';

test.use({ serverOptions: { sweepIntervalMs: 250 } });

test('acceptance check 9: a task due in 3 hours gets exactly one reminder at a 3-hour lead time', async ({
    server,
    organization,
    openApp,
}) => {
    const { staff, clock } = organization;
    await requireSuccess(staff.api.patch('/me', { reminderLeadHours: 3 }));
    const page = await openApp(staff, { path: '/notifications' });

    await createTask(organization, { deadline: clock.getTimeIn(3 * HOUR_MS) });

    await expect(page.getByText('Deadline approaching')).toBeVisible();
    await server.runSweep('sendDeadlineReminders');
    expect(await listNotifications(staff, { type: 'deadline_soon' })).toHaveLength(1);
});

test("a digest's link opens the task after sign-in", async ({ server, organization, openApp }) => {
    const task = await createTask(organization);
    server.clock.advance(10 * MINUTE_MS);
    await expect.poll(() => server.mailbox.messages).toHaveLength(1);
    const [, url] = server.mailbox.messages[0].html.match(/href="([^"]+)"/);

    // The test server's PUBLIC_URL is not its real address.
    const page = await openApp(null, { path: new URL(url).pathname });
    await submitSignInForm(page, organization.staff);

    await expect(page.getByRole('heading', { name: task.title })).toBeVisible();
    await expect(page).toHaveURL(`/tasks/${task.id}`);
});
