import { assertAllowed } from '@countersign/domain/errors.js';
import { checkInvitationResend } from '@countersign/domain/people/guards.js';
import { getSearchName } from '@countersign/domain/people/names.js';
import { enqueueCodeMail } from '../auth/codeDelivery.js';
import { replaceCodeRecord } from '../auth/codes.js';
import { createId } from '../db/ids.js';
import { deriveRecordId } from '../http/idempotency.js';
import { ADMINS_TOPIC, publishMessages } from '../live/messages.js';
import { assertStorableUserFields, runWithDirectoryLock } from './directory.js';
import { listManagersTopics } from './messages.js';
import { getUser } from './queries.js';

// One statement, because building model instances for a large import would block the event loop for seconds.
const INSERT_INVITEES_SQL = `
    WITH invitees AS (
        SELECT * FROM json_to_recordset($records) AS record(
            id uuid, "authId" uuid, "codeId" uuid, "fullName" text, "searchName" text, email text, role text,
            "departmentId" uuid)
    ), new_accounts AS (
        INSERT INTO accounts (id, created_at) SELECT "authId", $now FROM invitees
    ), new_users AS (
        INSERT INTO users (id, auth_id, full_name, search_name, email, role, department_id, created_at)
        SELECT id, "authId", "fullName", "searchName", email, role, "departmentId", $now FROM invitees
    )
    INSERT INTO account_codes (id, account_id, purpose) SELECT "codeId", "authId", 'invitation' FROM invitees`;

/**
 * Creates an account, a user and an unsent invitation for each `{ id, fullName, email, role, departmentId }`.
 * Returns the ids of the invitations' code records. The caller holds the directory lock.
 */
export async function insertInvitees(context, invitees) {
    const records = invitees.map((invitee) => ({
        ...invitee,
        authId: createId(),
        codeId: createId(),
        searchName: getSearchName(invitee.fullName),
    }));
    await context.database.queryRows(INSERT_INVITEES_SQL, { records: JSON.stringify(records), now: context.getNow() });
    // Any user event refreshes a client's lists, so one serves the whole batch.
    const topics = [ADMINS_TOPIC, ...listManagersTopics(invitees)];
    await publishMessages(context, [{ name: 'user', id: invitees[0].id, topics }]);
    return records.map(({ codeId }) => codeId);
}

export function inviteUser(context, { actor, input, idempotencyKey }) {
    const id = deriveRecordId(idempotencyKey, 'user', actor.id, input.email);
    return runWithDirectoryLock(context, async () => {
        const isRetry = Boolean(await context.models.User.findByPk(id));
        if (!isRetry) {
            await assertStorableUserFields(context, input);
            const [codeId] = await insertInvitees(context, [{ ...input, id }]);
            await enqueueCodeMail(context, codeId);
        }
        return getUser(context, id);
    });
}

/** Revokes the user's invitation and queues a new one. */
export async function renewInvitation(context, user) {
    const codeId = await replaceCodeRecord(context, { email: user.email, purpose: 'invitation' });
    await enqueueCodeMail(context, codeId);
}

export function resendInvitation(context, userId) {
    return runWithDirectoryLock(context, async () => {
        const user = await getUser(context, userId);
        assertAllowed(checkInvitationResend(user));
        await renewInvitation(context, user);
        await publishMessages(context, [{ name: 'user', id: userId, topics: [ADMINS_TOPIC] }]);
        return getUser(context, userId);
    });
}
