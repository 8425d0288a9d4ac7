import {
    changePasswordSchema,
    forgotPasswordSchema,
    loginSchema,
    refreshTokenSchema,
    setPasswordSchema,
    tokenPairSchema,
} from '@countersign/domain/people/authSchemas.js';
import { changePassword, redeemCode, requestPasswordReset, signIn } from './commands.js';
import { endSession, refreshSession } from './sessions.js';

export const authRoutes = [
    {
        method: 'post',
        path: '/auth/login',
        summary: 'Sign in',
        access: 'public',
        body: loginSchema,
        response: tokenPairSchema,
        handle: (context, { body, request }) => signIn(context, { input: body, clientAddress: request.ip }),
    },
    {
        method: 'post',
        path: '/auth/refresh',
        summary: 'Exchange a refresh token for a new token pair',
        access: 'public',
        body: refreshTokenSchema,
        response: tokenPairSchema,
        handle: (context, { body }) => refreshSession(context, body.refreshToken),
    },
    {
        method: 'post',
        path: '/auth/logout',
        summary: 'End the session of a refresh token',
        access: 'public',
        body: refreshTokenSchema,
        handle: (context, { body }) => endSession(context, body.refreshToken),
    },
    {
        method: 'post',
        path: '/auth/forgot',
        summary: 'Mail a password reset code, if the address has an account',
        access: 'public',
        body: forgotPasswordSchema,
        handle: (context, { body, request }) =>
            requestPasswordReset(context, { input: body, clientAddress: request.ip }),
    },
    {
        method: 'post',
        path: '/auth/password',
        summary: 'Set a password with an invitation or reset code, and sign in',
        access: 'public',
        body: setPasswordSchema,
        response: tokenPairSchema,
        handle: (context, { body, request }) => redeemCode(context, { input: body, clientAddress: request.ip }),
    },
    {
        method: 'post',
        path: '/me/password',
        summary: 'Change your password, and end your other sessions',
        body: changePasswordSchema,
        handle: (context, { actor, body, request }) =>
            changePassword(context, { actor, input: body, clientAddress: request.ip }),
    },
];
