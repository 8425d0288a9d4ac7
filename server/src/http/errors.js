import { DomainError } from '@countersign/domain/errors.js';
import { isConnectionFailure } from '../db/database.js';
import { serializeError } from './logging.js';

export const HTTP_REFUSALS = {
    malformed: { kind: 'malformed', code: 'malformed_request', message: "The request couldn't be read." },
    notJson: { kind: 'malformed', code: 'not_json', message: 'The request body must be sent as application/json.' },
    notFound: { kind: 'notFound', code: 'not_found', message: 'There is nothing at this address.' },
    tooLarge: { kind: 'tooLarge', code: 'request_too_large', message: 'The request is too large.' },
    unavailable: {
        kind: 'unavailable',
        code: 'database_unavailable',
        message: 'The service is briefly unavailable. Please try again.',
    },
    internal: { kind: 'internal', code: 'internal_error', message: 'Something went wrong. Please try again.' },
};

const REFUSAL_BY_STATUS = { 404: HTTP_REFUSALS.notFound, 413: HTTP_REFUSALS.tooLarge };

function convertToDomainError(error) {
    if (error instanceof DomainError) {
        return error;
    }
    // Express, its body parser and its file sender put a status on the errors that a client caused.
    if (error.status >= 400 && error.status < 500) {
        return new DomainError(REFUSAL_BY_STATUS[error.status] ?? HTTP_REFUSALS.malformed);
    }
    return new DomainError(isConnectionFailure(error) ? HTTP_REFUSALS.unavailable : HTTP_REFUSALS.internal);
}

export function refuseUnknownRoute() {
    throw new DomainError(HTTP_REFUSALS.notFound);
}

export function createErrorHandler(logger) {
    return (error, request, response, _next) => {
        const domainError = convertToDomainError(error);
        if (domainError.status >= 500) {
            logger.error({ error: serializeError(error), route: request.route?.path }, 'Request failed');
        }
        if (response.headersSent) {
            response.destroy();
            return;
        }
        if (error.retryAfterSeconds) {
            response.setHeader('Retry-After', error.retryAfterSeconds);
        }
        response.status(domainError.status).type('json').json(domainError);
    };
}
