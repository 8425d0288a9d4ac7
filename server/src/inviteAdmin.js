import { parseArgs } from 'node:util';
import { ACCOUNT_LIMITS } from '@countersign/domain/people/authSchemas.js';
import { inviteUserSchema } from '@countersign/domain/people/userSchemas.js';
import { isAdmin } from '@countersign/domain/roles.js';
import { parseInput } from '@countersign/domain/schemas.js';
import { findAccountByEmail } from './auth/accounts.js';
import { deliverCode } from './auth/codeDelivery.js';
import { replaceCodeRecord } from './auth/codes.js';
import { runCommandLine } from './commandLine.js';
import { ConfigError, parseConfig } from './config.js';
import { createContext } from './context.js';
import { createId } from './db/ids.js';
import { runWithDirectoryLock } from './users/directory.js';
import { insertInvitees } from './users/invitations.js';

const USAGE = 'Usage: npm run admin:invite -- --email ADDRESS --name "FULL NAME"';

function parseInvitee() {
    try {
        const { values } = parseArgs({ options: { email: { type: 'string' }, name: { type: 'string' } } });
        return parseInput(inviteUserSchema, { email: values.email, fullName: values.name, role: 'admin' });
    } catch (error) {
        throw new ConfigError(`${error.message}\n${USAGE}`);
    }
}

/** Returns the id of an unsent invitation. Running the command again replaces an admin's pending invitation. */
function createInvitation(context, invitee) {
    return runWithDirectoryLock(context, async () => {
        const user = await findAccountByEmail(context, invitee.email);
        if (!user) {
            const [codeId] = await insertInvitees(context, [{ ...invitee, id: createId() }]);
            return codeId;
        }
        if (user.passwordHash || !isAdmin(user) || !user.active) {
            throw new ConfigError(
                `--email: ${invitee.email} has an account already. ` +
                    'Reset its password with "Forgot password", or change its role on the Users screen.',
            );
        }
        await context.models.User.update({ fullName: invitee.fullName }, { where: { id: user.id } });
        return replaceCodeRecord(context, { email: user.email, purpose: 'invitation' });
    });
}

/** Sends from this process, because no server may be running yet to work through the queue. */
async function sendInvitation(context, codeId) {
    try {
        await deliverCode(context, codeId);
    } catch (error) {
        throw new ConfigError(
            `SMTP_URL: the invitation was not sent: ${error.message}\n` +
                'It is queued, and a running server retries it. To retry now, run this command again.',
        );
    }
}

await runCommandLine(async () => {
    const invitee = parseInvitee();
    const context = await createContext({ config: parseConfig({ LOG_LEVEL: 'warn', ...process.env }) });
    await sendInvitation(context, await createInvitation(context, invitee));
    await context.database.close();
    console.log(`Invitation sent to ${invitee.email}. It is valid for ${ACCOUNT_LIMITS.invitationLifetimeDays} days.`);
});
