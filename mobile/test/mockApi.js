import { axiosInstance } from '../src/api/http';

class ErrorResponse {
    constructor(status, error) {
        this.status = status;
        this.error = error;
    }
}

/** A response for mockApi in the API's error format. */
export function createErrorResponse(status, message, { code = 'error', fields } = {}) {
    return new ErrorResponse(status, { code, message, fields });
}

/**
 * Answers the app's HTTP requests from `responses`, keyed like 'GET /tasks/42'. A value is a body, the result of
 * createErrorResponse, or a function of `{ params, body, headers }` that returns either. Other requests get a 404.
 * Returns the array in which the requests are recorded as `{ route, params, body, headers }`.
 */
export function mockApi(responses) {
    const requests = [];

    axiosInstance.defaults.adapter = async (config) => {
        const route = `${config.method.toUpperCase()} ${config.url}`;
        const body = typeof config.data === 'string' ? JSON.parse(config.data) : config.data;
        const request = { route, params: config.params, body, headers: config.headers };
        requests.push(request);

        const handler = route in responses ? responses[route] : createErrorResponse(404, `No mock for ${route}`);
        const result = typeof handler === 'function' ? await handler(request) : handler;
        if (result instanceof ErrorResponse) {
            return { status: result.status, data: { error: result.error }, headers: {}, config };
        }
        return { status: 200, data: result, headers: {}, config };
    };

    return requests;
}
