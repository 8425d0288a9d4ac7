import { assertAllowed } from '@countersign/domain/errors.js';
import { checkInvitationResend, checkUserUpdate } from '@countersign/domain/people/guards.js';
import { checkAccessLevel } from '@countersign/domain/roles.js';
import { revokeCodes } from '../auth/codes.js';
import { getUserTopic, publishMessages } from '../live/messages.js';
import { changeUserWithTasks } from '../tasks/reconciliation.js';
import { assertStorableUserFields, runWithDirectoryLock } from './directory.js';
import { renewInvitation } from './invitations.js';
import { buildUserChangeMessages } from './messages.js';
import { countOtherAdmins, getCurrentUser, getUser } from './queries.js';

async function saveUserUpdate(context, { actor, userId, input }) {
    // The actor may have been demoted or deactivated while this request waited for the lock.
    assertAllowed(checkAccessLevel(await getUser(context, actor.id), 'admin'));
    const user = await getUser(context, userId);
    const updatedUser = { ...user, ...input };
    const newEmail = updatedUser.email === user.email ? null : updatedUser.email;
    assertAllowed(checkUserUpdate(user, updatedUser, { otherAdminCount: await countOtherAdmins(context, userId) }));
    await assertStorableUserFields(context, { email: newEmail, departmentId: input.departmentId });

    if (newEmail || !updatedUser.active) {
        await revokeCodes(context, user.authId);
    }
    await context.models.User.update(input, { where: { id: userId } });
    if (newEmail && checkInvitationResend(updatedUser) === null) {
        await renewInvitation(context, updatedUser);
    }
    await publishMessages(context, buildUserChangeMessages(user, updatedUser));
    return getUser(context, userId);
}

export function updateUser(context, { actor, userId, input }) {
    return runWithDirectoryLock(context, () =>
        changeUserWithTasks(context, { userId, actor }, () => saveUserUpdate(context, { actor, userId, input })),
    );
}

export function updateSettings(context, { actor, input }) {
    return context.database.runInTransaction(async () => {
        await context.models.User.update(input, { where: { id: actor.id } });
        await publishMessages(context, [{ name: 'user', id: actor.id, topics: [getUserTopic(actor.id)] }]);
        return getCurrentUser(context, actor);
    });
}
