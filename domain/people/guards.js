// Each guard returns null or a refusal.
import { canManage, hasProfile, isAdmin } from '../roles.js';
import { PEOPLE_REFUSALS } from './refusals.js';

function isActiveAdmin(user) {
    return user.active && isAdmin(user);
}

export function checkUserVisibility(actor, user) {
    const isDepartmentManager = canManage(actor) && hasProfile(user) && user.departmentId === actor.departmentId;
    return isAdmin(actor) || actor.id === user.id || isDepartmentManager ? null : PEOPLE_REFUSALS.userNotFound;
}

/** `otherAdminCount` counts the active admins with a password, other than `user`. */
export function checkUserUpdate(user, updatedUser, { otherAdminCount }) {
    if (isActiveAdmin(user) && !isActiveAdmin(updatedUser) && otherAdminCount === 0) {
        return PEOPLE_REFUSALS.lastAdmin;
    }
    // Losing the profile would lock the user out without flagging their tasks, as deactivation does.
    if (hasProfile(user) && !hasProfile(updatedUser)) {
        return updatedUser.role ? PEOPLE_REFUSALS.departmentRequired : PEOPLE_REFUSALS.roleRequired;
    }
    return null;
}

export function checkInvitationResend(user) {
    if (!user.invitation) return PEOPLE_REFUSALS.invitationAccepted;
    return user.active ? null : PEOPLE_REFUSALS.inviteeDeactivated;
}
