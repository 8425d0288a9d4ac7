import { spawn } from 'node:child_process';
import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';

const EXPO_CLI_PATH = createRequire(import.meta.url).resolve('expo/bin/cli');

/** Starts the Expo CLI in `workspace` ('mobile' or 'dev'). It needs no internet access and no terminal. */
export function spawnExpo(workspace, cliArguments, { environment, stdio }) {
    return spawn(process.execPath, [EXPO_CLI_PATH, ...cliArguments], {
        cwd: fileURLToPath(new URL(`../${workspace}`, import.meta.url)),
        env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1', ...environment },
        stdio,
    });
}
