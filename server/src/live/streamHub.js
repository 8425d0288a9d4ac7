import { DISCONNECT, EVERYONE_TOPIC } from './messages.js';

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
    let isClosed = false;

    function getSubscribers(topics) {
        return new Set(topics.flatMap((topic) => [...(responsesByTopic.get(topic) ?? [])]));
    }

    function subscribe(response, topics) {
        if (isClosed || response.destroyed) {
            response.end();
            return;
        }
        for (const topic of topics) {
            responsesByTopic.set(topic, (responsesByTopic.get(topic) ?? new Set()).add(response));
        }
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

    const heartbeatTimer = setInterval(() => {
        getSubscribers([EVERYONE_TOPIC]).forEach((response) => writeFrame(response, ': heartbeat\n\n'));
    }, HEARTBEAT_INTERVAL_MS).unref();

    function close() {
        isClosed = true;
        clearInterval(heartbeatTimer);
        dispatch({ name: DISCONNECT, topics: [EVERYONE_TOPIC] });
    }

    return { subscribe, dispatch, close };
}
