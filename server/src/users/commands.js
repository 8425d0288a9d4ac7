import { assertAllowed } from '@countersign/domain/errors.js';
import { checkInvitationResend, checkUserUpdate } from '@countersign/domain/people/guards.js';
import { checkAccessLevel } from '@countersign/domain/roles.js';
import { revokeCodes } from '../auth/codes.js';
import { getUserTopic, publishMessages } from '../live/messages.js';
import { changeUserWithTasks } from '../tasks/reconciliation.js';
import { assertStorableUserFields, runWithDirectoryLock } from './directory.js';
import { renewInvitation } from './invitations.js';
import { buildUserChangeMessages, isAccessChanged } from './messages.js';
import { countOtherAdmins, getCurrentUser, getUser } from './queries.js';

async function saveUserUpdate(context, { user, input }) {
    const updatedUser = { ...user, ...input };
    const newEmail = updatedUser.email === user.email ? null : updatedUser.email;
    assertAllowed(checkUserUpdate(user, updatedUser, { otherAdminCount: await countOtherAdmins(context, user.id) }));
    await assertStorableUserFields(context, { email: newEmail, departmentId: input.departmentId });

    if (newEmail || !updatedUser.active) {
        await revokeCodes(context, user.authId);
    }
    await context.models.User.update(input, { where: { id: user.id } });
    if (newEmail && checkInvitationResend(updatedUser) === null) {
        await renewInvitation(context, updatedUser);
    }
    await publishMessages(context, buildUserChangeMessages(user, updatedUser));
    return getUser(context, user.id);
}

export function updateUser(context, { actor, userId, input }) {
    return runWithDirectoryLock(context, async () => {
        // The actor may have been demoted or deactivated while this request waited for the lock.
        assertAllowed(checkAccessLevel(await getUser(context, actor.id), 'admin'));
        const user = await getUser(context, userId);
        const saveUpdate = () => saveUserUpdate(context, { user, input });
        // Reconciling blocks all task writes, and no task depends on a name or an email address.
        return isAccessChanged(user, { ...user, ...input })
            ? changeUserWithTasks(context, { userId, actor }, saveUpdate)
            : saveUpdate();
    });
}

export function updateSettings(context, { actor, input }) {
    return context.database.runInTransaction(async () => {
        await context.models.User.update(input, { where: { id: actor.id } });
        await publishMessages(context, [{ name: 'user', id: actor.id, topics: [getUserTopic(actor.id)] }]);
        return getCurrentUser(context, actor);
    });
}
