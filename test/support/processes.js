import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { closeSync, openSync, readFileSync, rmSync } from 'node:fs';
import net from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';
import { findFreePort } from '../../dev/network.js';

export const SERVER_MAIN_PATH = fileURLToPath(new URL('../../server/src/main.js', import.meta.url));
const POLL_INTERVAL_MS = 50;

export async function waitUntil(isMet, description, timeoutMs = 60_000) {
    const deadline = Date.now() + timeoutMs;
    while (!(await isMet())) {
        if (Date.now() > deadline) {
            throw new Error(`Timed out after ${timeoutMs} ms waiting until ${description}`);
        }
        await sleep(POLL_INTERVAL_MS);
    }
}

function isListening(port) {
    const socket = net.connect(port, '127.0.0.1');
    return once(socket, 'connect')
        .then(
            () => true,
            () => false,
        )
        .finally(() => socket.destroy());
}

/** Starts a program and waits until it listens on `port` of the loopback interface. */
export async function startListeningProcess({ command = process.execPath, args, env, port }) {
    const logPath = path.join(tmpdir(), `countersign-${crypto.randomUUID()}.log`);
    const logDescriptor = openSync(logPath, 'w');
    const child = spawn(command, args, {
        env: { ...process.env, ...env },
        stdio: ['ignore', logDescriptor, logDescriptor],
    });
    closeSync(logDescriptor);
    const exit = once(child, 'exit');
    const readLog = () => readFileSync(logPath, 'utf8');

    await waitUntil(() => {
        if (child.exitCode !== null) {
            throw new Error(`${command} ${args} exited with code ${child.exitCode}:\n${readLog()}`);
        }
        return isListening(port);
    }, `${args} listens on port ${port}`);

    /** Resolves to the exit code, which is null if the signal killed the process. */
    async function stop(signal = 'SIGTERM') {
        child.kill(signal);
        const [exitCode] = await exit;
        rmSync(logPath, { force: true });
        return exitCode;
    }

    const url = `http://127.0.0.1:${port}`;
    return { pid: child.pid, port, url, apiUrl: `${url}/api`, readLog, stop };
}

/** Starts the production entry point as its own process. */
export async function startServerProcess(settings, fixedPort) {
    const port = fixedPort ?? (await findFreePort());
    const env = { ...settings, NODE_ENV: 'production', PORT: String(port) };
    return startListeningProcess({ args: [SERVER_MAIN_PATH], env, port });
}
