import { defineFieldRefusal } from '../errors.js';

export const PEOPLE_REFUSALS = {
    wrongCredentials: {
        kind: 'unauthenticated',
        code: 'wrong_credentials',
        message: 'The email address or password is wrong.',
    },
    wrongCode: defineFieldRefusal(
        'code',
        'wrong_code',
        'This code is wrong or no longer valid. Use the latest email, or ask for a new code.',
    ),
    wrongPassword: defineFieldRefusal('currentPassword', 'wrong_password', 'This is not your current password.'),
    userNotFound: { kind: 'notFound', code: 'user_not_found', message: "This person can't be found." },
    emailTaken: defineFieldRefusal('email', 'email_taken', 'Someone with this email address has an account already.'),
    roleRequired: defineFieldRefusal('role', 'role_required', 'Choose a role.'),
    departmentRequired: defineFieldRefusal(
        'departmentId',
        'department_required',
        'Choose a department. Only administrators can work without one.',
    ),
    unknownDepartment: defineFieldRefusal('departmentId', 'unknown_department', 'This department no longer exists.'),
    lastAdmin: {
        kind: 'invalid',
        code: 'last_admin',
        message: 'This is the only administrator who can sign in. Make someone else an administrator first.',
    },
    invitationAccepted: {
        kind: 'conflict',
        code: 'invitation_accepted',
        message: 'This person has set a password already. They can use "Forgot password" to get a new one.',
    },
    inviteeDeactivated: {
        kind: 'conflict',
        code: 'invitee_deactivated',
        message: 'Reactivate this person before inviting them again.',
    },
    departmentNotFound: {
        kind: 'notFound',
        code: 'department_not_found',
        message: 'This department no longer exists.',
    },
    departmentNameTaken: defineFieldRefusal('name', 'department_name_taken', 'A department has this name already.'),
    departmentNotEmpty: {
        kind: 'invalid',
        code: 'department_not_empty',
        message: 'Move everyone out of this department first, including invited and deactivated people.',
    },
    invalidHead: defineFieldRefusal('headUserId', 'invalid_head', 'Choose an active person as the head.'),
};
