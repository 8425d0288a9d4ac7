export const ROLES = ['staff', 'manager', 'admin'];

export function isAdmin(user) {
    return user.role === 'admin';
}

/** Administrators can do everything that managers can. */
export function canManage(user) {
    return user.role === 'manager' || isAdmin(user);
}

export function hasProfile(user) {
    return isAdmin(user) || Boolean(user.role && user.departmentId);
}

export function hasActiveProfile(user) {
    return user.active && hasProfile(user);
}

export function isActiveManager(user) {
    return hasActiveProfile(user) && canManage(user);
}

export const ACCESS_REFUSALS = {
    unauthenticated: { kind: 'unauthenticated', code: 'unauthenticated', message: 'Please sign in again.' },
    deactivated: {
        kind: 'forbidden',
        code: 'account_deactivated',
        message: 'This account has been deactivated. Contact your administrator.',
    },
    noProfile: {
        kind: 'forbidden',
        code: 'account_not_activated',
        message: 'Account not activated, contact administrator',
    },
    notManager: { kind: 'forbidden', code: 'managers_only', message: 'Only managers and administrators can do this.' },
    notAdmin: { kind: 'forbidden', code: 'admins_only', message: 'Only administrators can do this.' },
};

/** Guard for a signed-in user. `accessLevel` is 'account' (no profile needed), 'profile', 'manager' or 'admin'. */
export function checkAccessLevel(user, accessLevel) {
    if (!user.active) return ACCESS_REFUSALS.deactivated;
    if (accessLevel === 'account') return null;
    if (!hasProfile(user)) return ACCESS_REFUSALS.noProfile;
    if (accessLevel === 'manager' && !canManage(user)) return ACCESS_REFUSALS.notManager;
    if (accessLevel === 'admin' && !isAdmin(user)) return ACCESS_REFUSALS.notAdmin;
    return null;
}
