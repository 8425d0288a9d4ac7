import { runCommandLine } from './commandLine.js';
import { parseConfig } from './config.js';
import { startServer } from './server.js';

await runCommandLine(async () => {
    const server = await startServer({ config: parseConfig(process.env) });
    for (const signal of ['SIGTERM', 'SIGINT']) {
        process.on(signal, async () => {
            await server.stop();
            process.exit(0);
        });
    }
});
