import { createParser } from 'eventsource-parser';
import { fetch } from 'expo/fetch';

import { getApiUrl } from '../constants/config';
import { createWatchdog } from '../utils/watchdog';
import { runWithAccessToken } from './accessToken';
import { createResponseError } from './ApiError';

// The server sends a heartbeat every 15 s. Two missed heartbeats mean a dead connection.
export const HEARTBEAT_TIMEOUT_MS = 35_000;
const MIN_RECONNECT_DELAY_MS = 1_000;
export const MAX_RECONNECT_DELAY_MS = 30_000;
// A connection that closes sooner counts as a failure, so a crash-looping server still gets backoff.
const STABLE_CONNECTION_MS = 5_000;

/** Exponential backoff. The jitter spreads the reconnections that follow a server restart. */
export function getReconnectDelay(failureCount) {
    const maxDelayMs = Math.min(MIN_RECONNECT_DELAY_MS * 2 ** failureCount, MAX_RECONNECT_DELAY_MS);
    return maxDelayMs * (0.5 + Math.random() / 2);
}

function requestStream(signal) {
    return runWithAccessToken(async ({ accessToken }) => {
        const response = await fetch(`${getApiUrl()}/events/stream`, {
            headers: { Accept: 'text/event-stream', Authorization: `Bearer ${accessToken}` },
            signal,
        });
        if (!response.ok) {
            throw createResponseError(response.status, await response.json().catch(() => null));
        }
        return response;
    });
}

/** Reads one connection until it ends, fails, misses its heartbeats or `signal` aborts. */
async function readStream({ signal, onOpen, onEvent }) {
    const watchdog = createWatchdog(HEARTBEAT_TIMEOUT_MS, signal);
    const decoder = new TextDecoder();
    const parser = createParser({
        onEvent: ({ event, data }) => onEvent({ name: event, id: JSON.parse(data || '{}').id }),
    });

    try {
        const response = await requestStream(watchdog.signal);
        const reader = response.body.getReader();
        // A buffering proxy forwards the headers and withholds the body, so only a chunk proves that the stream works.
        let chunk = await reader.read();
        if (!chunk.done) {
            onOpen();
        }
        while (!chunk.done && !signal.aborted) {
            watchdog.reset();
            parser.feed(decoder.decode(chunk.value, { stream: true }));
            chunk = await reader.read();
        }
    } finally {
        watchdog.stop();
    }
}

/**
 * Keeps GET /events/stream connected until the returned function is called.
 * `onClose` follows every connection or attempt that ends; `onEvent` receives `{ name, id }`.
 */
export function connectStream({ onOpen, onEvent, onClose }) {
    let controller;
    let reconnectTimer;
    let failureCount = 0;
    let isStopped = false;

    async function runConnection() {
        controller = new AbortController();
        let openedAt = null;
        const handleOpen = () => {
            openedAt = Date.now();
            onOpen();
        };

        // A failure and a clean end are handled alike: reconnect.
        await readStream({ signal: controller.signal, onOpen: handleOpen, onEvent }).catch(() => {});
        controller.abort();
        if (isStopped) {
            return;
        }
        if (openedAt !== null && Date.now() - openedAt >= STABLE_CONNECTION_MS) {
            failureCount = 0;
        }
        reconnectTimer = setTimeout(runConnection, getReconnectDelay(failureCount));
        failureCount += 1;
        onClose();
    }

    runConnection();
    return () => {
        isStopped = true;
        clearTimeout(reconnectTimer);
        controller.abort();
    };
}
