import { once } from 'node:events';
import express from 'express';
import { renderInboxPage, renderMessagePage } from './inboxPages.js';
import { startSmtpSink } from './smtpSink.js';

// The inbox shows sign-in codes without authentication, so it never listens beyond loopback.
const HOST = '127.0.0.1';

function createInboxApp(messages) {
    const app = express();
    app.get('/', (_request, response) => response.send(renderInboxPage(messages)));
    app.get('/messages/:index', (request, response) => {
        const message = messages[Number(request.params.index)];
        if (message) {
            response.send(renderMessagePage(message));
        } else {
            response.redirect('/');
        }
    });
    return app;
}

/** Starts an SMTP sink and a page on `port` that shows its mail. */
export async function startInbox({ port }) {
    const smtpSink = await startSmtpSink();
    const httpServer = createInboxApp(smtpSink.messages).listen(port, HOST);
    await once(httpServer, 'listening');
    return {
        url: `http://${HOST}:${httpServer.address().port}`,
        smtpUrl: smtpSink.url,
        async stop() {
            httpServer.close();
            httpServer.closeAllConnections();
            await smtpSink.stop();
        },
    };
}
