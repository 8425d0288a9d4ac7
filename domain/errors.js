const HTTP_STATUS_BY_KIND = {
    malformed: 400,
    unauthenticated: 401,
    forbidden: 403,
    notFound: 404,
    conflict: 409,
    tooLarge: 413,
    invalid: 422,
    rateLimited: 429,
    internal: 500,
    unavailable: 503,
};

/** A refused request. The app shows `message` and the values of `fields` to the user unchanged. */
export class DomainError extends Error {
    constructor({ kind, code, message, fields, retryAfterSeconds }) {
        super(message);
        this.name = 'DomainError';
        this.status = HTTP_STATUS_BY_KIND[kind];
        this.code = code;
        this.fields = fields;
        this.retryAfterSeconds = retryAfterSeconds;
    }

    toJSON() {
        return { error: { code: this.code, message: this.message, fields: this.fields } };
    }
}

export function defineFieldRefusal(field, code, message) {
    return { kind: 'invalid', code, message, fields: { [field]: message } };
}

export function createFieldError(field, code, message) {
    return new DomainError(defineFieldRefusal(field, code, message));
}

/** Throws the result of a guard, which is a refusal (`{ kind, code, message }`) or null. */
export function assertAllowed(refusal) {
    if (refusal) {
        throw new DomainError(refusal);
    }
}
