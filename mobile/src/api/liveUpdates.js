import { focusManager, onlineManager } from '@tanstack/react-query';

import { markServerReachable, reportRequestFailure } from './connectivity';
import { createInvalidationBatcher } from './invalidation';
import { ALL_QUERIES_KEY, getAffectedKeys } from './queryKeys';
import { connectStream } from './stream';

export const POLL_INTERVAL_MS = 30_000;

const eventListeners = new Set();

/** Calls `listener({ name, id })` for each stream event. Returns the unsubscribe function. */
export function subscribeToStreamEvents(listener) {
    eventListeners.add(listener);
    return () => eventListeners.delete(listener);
}

/** Invalidates queries from the stream, and polls while the stream is down. Returns the stop function. */
function followServerChanges() {
    const scheduleInvalidation = createInvalidationBatcher();
    let isStreamOpen = false;

    const pollTimer = setInterval(() => {
        if (!isStreamOpen) {
            scheduleInvalidation(ALL_QUERIES_KEY);
        }
    }, POLL_INTERVAL_MS);

    const disconnectStream = connectStream({
        onOpen() {
            isStreamOpen = true;
            markServerReachable();
            // The server does not replay the events emitted before this connection.
            scheduleInvalidation(ALL_QUERIES_KEY);
        },
        onEvent(event) {
            getAffectedKeys(event.name, event.id).forEach(scheduleInvalidation);
            eventListeners.forEach((listener) => listener(event));
        },
        onClose() {
            isStreamOpen = false;
            reportRequestFailure();
        },
    });

    return () => {
        clearInterval(pollTimer);
        disconnectStream();
    };
}

/**
 * Keeps queries current while the app is online and in the foreground. Returns the stop function.
 * A phone suspends background sockets, and a hidden tab would occupy one of the browser's six connections to the host.
 */
export function startLiveUpdates() {
    let stopFollowing = null;

    function updateConnection() {
        if (onlineManager.isOnline() && focusManager.isFocused()) {
            stopFollowing ??= followServerChanges();
        } else {
            stopFollowing?.();
            stopFollowing = null;
        }
    }

    const unsubscribeFromOnline = onlineManager.subscribe(updateConnection);
    const unsubscribeFromFocus = focusManager.subscribe(updateConnection);
    updateConnection();

    return () => {
        unsubscribeFromOnline();
        unsubscribeFromFocus();
        stopFollowing?.();
    };
}
