import { once } from 'node:events';
import net from 'node:net';
import { networkInterfaces } from 'node:os';
import { ConfigError } from '@countersign/server/src/config.js';

export const LOOPBACK_ADDRESS = '127.0.0.1';

async function probePort(port, host) {
    const server = net.createServer().listen(port, host);
    await once(server, 'listening');
    const boundPort = server.address().port;
    await once(server.close(), 'close');
    return boundPort;
}

/** Returns `preferredPort` if it is free on `host`, and otherwise any free port. */
export function findFreePort(preferredPort = 0, host = LOOPBACK_ADDRESS) {
    return probePort(preferredPort, host).catch(() => probePort(0, host));
}

export function getLanAddress() {
    const addresses = Object.values(networkInterfaces()).flat();
    const lanAddress =
        process.env.LAN_ADDRESS || addresses.find(({ family, internal }) => family === 'IPv4' && !internal)?.address;
    if (!lanAddress) {
        throw new ConfigError(
            '--lan: no network interface has an IPv4 address. Connect to a network or set LAN_ADDRESS.',
        );
    }
    return lanAddress;
}
