import { spawn, type ChildProcess } from 'node:child_process';
import { setTimeout as sleep } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';
import { copyPublicFilesToDevEntry, EXPO_CLI_PATH, EXPO_ENVIRONMENT } from '../../scripts/expo-cli';

const DEV_ENTRY_DIRECTORY = fileURLToPath(new URL('../../app/dev', import.meta.url));
const POLL_INTERVAL_MS = 250;

export function startMetro(port: number): ChildProcess {
  copyPublicFilesToDevEntry();
  return spawn(process.execPath, [EXPO_CLI_PATH, 'start', '--port', String(port)], {
    cwd: DEV_ENTRY_DIRECTORY,
    env: EXPO_ENVIRONMENT,
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

/** Resolves once Metro serves the page and has built its bundle. */
export async function waitForBundle(metroUrl: string): Promise<void> {
  let page: Response | null = null;
  while (!page?.ok) {
    await sleep(POLL_INTERVAL_MS);
    page = await fetch(metroUrl).catch(() => null);
  }
  const bundlePath = /<script src="([^"]+)"/.exec(await page.text())?.[1];
  if (!bundlePath) throw new Error('The page served by Metro has no script element');
  const bundle = await fetch(new URL(bundlePath, metroUrl));
  const bundleText = await bundle.text();
  if (!bundle.ok) throw new Error(`Metro failed to build the bundle: ${bundleText}`);
}
