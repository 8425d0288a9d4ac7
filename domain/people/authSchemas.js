import * as z from 'zod';

export const ACCOUNT_LIMITS = {
    maxEmailLength: 254,
    minPasswordLength: 10,
    maxPasswordLength: 128,
    maxCodeAttemptCount: 5,
    invitationLifetimeDays: 7,
    resetLifetimeMinutes: 30,
};

const { maxEmailLength, minPasswordLength, maxPasswordLength } = ACCOUNT_LIMITS;
// Unicode normalization takes quadratic time. A decomposed password is at most a few times as long as its limit.
const MAX_ENTERED_PASSWORD_LENGTH = 8 * maxPasswordLength;
const EMAIL_REQUIRED_MESSAGE = 'Enter an email address.';
const EMAIL_FORMAT_MESSAGE = 'Enter an email address such as name@university.edu.';
const CODE_REQUIRED_MESSAGE = 'Enter the code from the email.';

export const emailSchema = z
    .string(EMAIL_REQUIRED_MESSAGE)
    .trim()
    .toLowerCase()
    .min(1, { error: EMAIL_REQUIRED_MESSAGE, abort: true })
    .max(maxEmailLength, { error: EMAIL_FORMAT_MESSAGE, abort: true })
    .regex(z.regexes.email, EMAIL_FORMAT_MESSAGE);

/** Never trimmed. Lengths are counted in code points. */
export const newPasswordSchema = z
    .string('Enter a password.')
    .refine((text) => [...text].length >= minPasswordLength, `Use at least ${minPasswordLength} characters.`)
    .refine((text) => [...text].length <= maxPasswordLength, `Use at most ${maxPasswordLength} characters.`)
    .meta({ minLength: minPasswordLength, maxLength: maxPasswordLength });

/** Accepts any letter case, with or without the separator that the mail shows. */
const codeSchema = z
    .string(CODE_REQUIRED_MESSAGE)
    .overwrite((code) => code.replace(/[\s-]/g, '').toUpperCase())
    .min(1, CODE_REQUIRED_MESSAGE);

function createRequiredStringSchema(message) {
    return z.string(message).min(1, message);
}

function createEnteredPasswordSchema(requiredMessage) {
    return createRequiredStringSchema(requiredMessage).max(MAX_ENTERED_PASSWORD_LENGTH, 'This password is too long.');
}

export const loginSchema = z.object({
    email: emailSchema,
    password: createEnteredPasswordSchema('Enter your password.'),
});

export const forgotPasswordSchema = z.object({ email: emailSchema });

export const setPasswordSchema = z.object({ email: emailSchema, code: codeSchema, password: newPasswordSchema });

export const changePasswordSchema = z.object({
    currentPassword: createEnteredPasswordSchema('Enter your current password.'),
    newPassword: newPasswordSchema,
});

export const refreshTokenSchema = z.object({ refreshToken: createRequiredStringSchema('refreshToken is required.') });

export const tokenPairSchema = z.object({ accessToken: z.string(), refreshToken: z.string() });
