import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

/** An SMTP server on loopback that delivers nothing. `messages` holds each mail as mailparser parsed it. */
export async function startSmtpSink({ port = 0, messages = [], rejectedAddresses = [] } = {}) {
    const smtpServer = new SMTPServer({
        // The certificate that ships with smtp-server has expired.
        disabledCommands: ['STARTTLS', 'AUTH'],
        disableReverseLookup: true,
        closeTimeout: 100,
        onRcptTo({ address }, _connection, callback) {
            callback(rejectedAddresses.includes(address) ? new Error(`No mailbox ${address}`) : null);
        },
        onData(stream, _connection, callback) {
            simpleParser(stream).then((message) => {
                messages.push(message);
                callback();
            }, callback);
        },
    });
    // A client that disconnects mid-message is no failure of the sink.
    smtpServer.on('error', () => {});
    const socketServer = smtpServer.listen(port, '127.0.0.1');
    await once(socketServer, 'listening');
    const boundPort = socketServer.address().port;
    return {
        port: boundPort,
        url: `smtp://127.0.0.1:${boundPort}`,
        messages,
        stop: () => new Promise((resolve) => smtpServer.close(resolve)),
    };
}
