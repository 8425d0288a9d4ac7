import * as z from 'zod';

const CLIENT_ERROR_MESSAGES = {
    network: "Can't reach the server. Check your connection and try again.",
    timeout: 'The server is taking too long to answer. Please try again.',
    cancelled: 'This was cancelled.',
    invalid_response: "The server's answer couldn't be read. Try again, or update the app.",
    file_not_opened: "This file couldn't be opened on this device.",
};

// A proxy answers these statuses with its own page instead of the API's error body.
const STATUS_MESSAGES = {
    413: 'This is too large to send.',
    429: 'Too many tries. Wait a moment and try again.',
};
const SERVER_ERROR_MESSAGE = 'Something went wrong on our side. Please try again in a moment.';

const errorBodySchema = z.object({
    error: z.object({ code: z.string(), message: z.string(), fields: z.record(z.string(), z.string()).nullish() }),
});

/** A failed API call. `message` is written for users. `status` is 0 when no usable response arrived. */
export class ApiError extends Error {
    constructor({ status = 0, code, message = CLIENT_ERROR_MESSAGES[code], fields, cause }) {
        super(message, { cause });
        this.name = 'ApiError';
        this.status = status;
        this.code = code;
        this.fields = fields;
    }
}

export function createResponseError(status, body) {
    const result = errorBodySchema.safeParse(body);
    if (result.success) {
        return new ApiError({ status, ...result.data.error });
    }
    return new ApiError({
        status,
        code: 'unexpected_status',
        message: STATUS_MESSAGES[status] ?? SERVER_ERROR_MESSAGE,
    });
}

export function isDeactivationError(error) {
    return error.status === 403 && error.code === 'account_deactivated';
}

/** True when the record is deleted or the user may no longer read it. */
export function isAccessError(error) {
    return error?.status === 403 || error?.status === 404;
}

/** True if sending the same request again may succeed. */
export function isRetryableError(error) {
    // After the session has ended, a retry would be sent as the next user.
    if (!error || error.code === 'session_ended') {
        return false;
    }
    return !error.status || error.status === 429 || error.status >= 500;
}
