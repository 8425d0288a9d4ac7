import { listSubscribedTopics } from './messages.js';

const STREAM_HEADERS = {
    'Content-Type': 'text/event-stream',
    // Keeps proxies from compressing or buffering the events.
    'Cache-Control': 'no-store, no-transform',
    'X-Accel-Buffering': 'no',
};

async function openStream(context, { actor, request, response }) {
    const topics = listSubscribedTopics(actor);

    async function reauthorize() {
        // After any failure the client reconnects, and gets the reason as a status.
        const currentActor = await context.authenticateRequest(request).catch(() => null);
        if (!currentActor?.active || listSubscribedTopics(currentActor).join() !== topics.join()) {
            response.end();
        }
    }

    response.writeHead(200, STREAM_HEADERS);
    context.streamHub.subscribe(response, { topics, reauthorize });
    // A disconnect message that arrived between authentication and subscription would have missed this stream.
    await reauthorize();
}

export const liveSubject = {
    routes: [
        {
            method: 'get',
            path: '/events/stream',
            summary: 'Receive task, notification, event, user and resync events',
            responseType: 'text/event-stream',
            handle: openStream,
        },
    ],
};
