import { DISCONNECT, EVERYONE_TOPIC, RESYNC } from './messages.js';

const HEARTBEAT_INTERVAL_MS = 15_000;
const MAX_BUFFERED_BYTES = 1024 * 1024;

function writeFrame(response, frame) {
    if (response.writableLength > MAX_BUFFERED_BYTES) {
        // The client has stopped reading. It refetches when it reconnects.
        response.destroy();
    } else if (!response.writableEnded) {
        response.write(frame);
    }
}

/** The open event streams of this process, by topic. */
export function createStreamHub() {
    const responsesByTopic = new Map();
    const authorizersByResponse = new WeakMap();
    let isClosed = false;

    function getSubscribers(topics) {
        return new Set(topics.flatMap((topic) => [...(responsesByTopic.get(topic) ?? [])]));
    }

    /** `reauthorize` ends the response unless its user may still receive `topics`. */
    function subscribe(response, { topics, reauthorize }) {
        if (isClosed || response.destroyed) {
            response.end();
            return;
        }
        for (const topic of topics) {
            responsesByTopic.set(topic, (responsesByTopic.get(topic) ?? new Set()).add(response));
        }
        authorizersByResponse.set(response, reauthorize);
        response.on('close', () => topics.forEach((topic) => responsesByTopic.get(topic).delete(response)));
        writeFrame(response, ': connected\n\n');
    }

    function dispatch({ name, id = null, topics }) {
        const frame = `event: ${name}\ndata: ${JSON.stringify({ id })}\n\n`;
        for (const response of getSubscribers(topics)) {
            if (name === DISCONNECT) {
                response.end();
            } else {
                writeFrame(response, frame);
            }
        }
    }

    /** For use after messages may have been lost, among which could be a deactivation. */
    async function resynchronize() {
        dispatch({ name: RESYNC, topics: [EVERYONE_TOPIC] });
        for (const response of getSubscribers([EVERYONE_TOPIC])) {
            await authorizersByResponse.get(response)();
        }
    }

    const heartbeatTimer = setInterval(() => {
        getSubscribers([EVERYONE_TOPIC]).forEach((response) => writeFrame(response, ': heartbeat\n\n'));
    }, HEARTBEAT_INTERVAL_MS).unref();

    function close() {
        isClosed = true;
        clearInterval(heartbeatTimer);
        dispatch({ name: DISCONNECT, topics: [EVERYONE_TOPIC] });
    }

    return { subscribe, dispatch, resynchronize, close };
}
