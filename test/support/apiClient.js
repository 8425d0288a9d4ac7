import { createParser } from 'eventsource-parser';

async function readBody(response) {
    const isJson = response.headers.get('content-type')?.includes('json');
    return isJson ? response.json() : Buffer.from(await response.arrayBuffer());
}

async function collectEvents(response, stream) {
    const parser = createParser({
        onEvent: ({ event, data }) => stream.events.push({ name: event, ...JSON.parse(data) }),
        onComment: (comment) => stream.comments.push(comment),
    });
    // Aborting, or the death of the server, ends the stream with an error.
    await response.body
        .pipeThrough(new TextDecoderStream())
        .pipeTo(new WritableStream({ write: (chunk) => parser.feed(chunk) }))
        .catch(() => {});
    stream.isClosed = true;
}

/** Each method resolves to `{ status, headers, body }`. A body that is not JSON is a Buffer. */
export function createApiClient(apiUrl, accessToken) {
    const authorization = accessToken ? { authorization: `Bearer ${accessToken}` } : {};

    async function send(method, path, body, headers) {
        const isJson = body !== undefined && !(body instanceof FormData);
        const response = await fetch(apiUrl + path, {
            method,
            headers: { ...authorization, ...(isJson && { 'content-type': 'application/json' }), ...headers },
            body: isJson ? JSON.stringify(body) : body,
        });
        return { status: response.status, headers: response.headers, body: await readBody(response) };
    }

    /** Resolves to `{ status, events: [{ name, id }], comments, isClosed, close }`, which fills as events arrive. */
    async function openStream() {
        const controller = new AbortController();
        const response = await fetch(`${apiUrl}/events/stream`, { headers: authorization, signal: controller.signal });
        const close = () => controller.abort();
        const stream = { status: response.status, events: [], comments: [], isClosed: false, close };
        collectEvents(response, stream);
        return stream;
    }

    return {
        send,
        openStream,
        get: (path, query) => send('GET', query ? `${path}?${new URLSearchParams(query)}` : path),
        post: (path, body, headers) => send('POST', path, body, headers),
        put: (path, body) => send('PUT', path, body),
        patch: (path, body) => send('PATCH', path, body),
        delete: (path, body) => send('DELETE', path, body),
    };
}

/** Returns the body of a response that a test's set-up depends on, or throws. */
export async function requireSuccess(responsePromise) {
    const { status, body } = await responsePromise;
    if (status >= 300) {
        throw new Error(`Expected a 2xx status, got ${status}: ${JSON.stringify(body)}`);
    }
    return body;
}
