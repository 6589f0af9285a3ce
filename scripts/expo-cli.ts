import { execFileSync } from 'node:child_process';
import { cpSync } from 'node:fs';
import { createRequire } from 'node:module';

export const EXPO_CLI_PATH = createRequire(import.meta.url).resolve('expo/bin/cli');

/** Keeps Expo's CLI from calling any outside host. */
export const EXPO_ENVIRONMENT = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

export function runExpo(
  projectDirectory: string,
  commandArguments: string[],
  environment: NodeJS.ProcessEnv = {},
): void {
  execFileSync(process.execPath, [EXPO_CLI_PATH, ...commandArguments], {
    cwd: projectDirectory,
    env: { ...EXPO_ENVIRONMENT, ...environment },
    stdio: 'inherit',
  });
}

/** The dev entry serves the browser entry's static files, and Expo reads them only from inside a project. */
export function copyPublicFilesToDevEntry(): void {
  cpSync(new URL('../app/browser/public', import.meta.url), new URL('../app/dev/public', import.meta.url), {
    recursive: true,
  });
}
