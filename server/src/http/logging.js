/** Logs the route's pattern and never the URL or headers, which can hold codes and tokens. */
export function createRequestLogger(logger) {
    return (request, response, next) => {
        const startTime = performance.now();
        const { ip } = request;
        response.on('close', () => {
            logger.info({
                method: request.method,
                route: request.route?.path,
                id: response.locals.resourceId,
                status: response.statusCode,
                durationMs: Math.round(performance.now() - startTime),
                userId: response.locals.userId,
                ip,
            });
        });
        next();
    };
}

/** Database errors carry their statement's parameters, so only these properties are logged. */
export function serializeError(error) {
    return { type: error.name, message: error.message, code: error.code ?? error.parent?.code, stack: error.stack };
}
