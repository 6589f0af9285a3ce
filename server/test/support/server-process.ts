import { fork } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { pino } from 'pino';
import { createSessionTokens } from '../../src/accounts/session-tokens';
import { createDatabaseClient } from '../../src/database/connection';

const ENTRY_PATH = fileURLToPath(new URL('server-entry.ts', import.meta.url));

function forkServer(environment, browserAppDirectory) {
  const child = fork(ENTRY_PATH, browserAppDirectory ? [browserAppDirectory] : [], {
    execArgv: ['--import', 'tsx'],
    env: { LOG_LEVEL: 'silent', ...process.env, ...environment },
  });
  return new Promise((resolve, reject) => {
    child.once('message', ({ port }) => resolve({ child, port }));
    child.once('exit', (exitCode) => reject(new Error(`The server process exited with code ${exitCode}`)));
  });
}

/** Starts the real server in a process of its own. The result works with the helpers in clients.ts and rounds.ts. */
export async function startServerProcess(environment, browserAppDirectory = undefined) {
  let running = await forkServer(environment, browserAppDirectory);
  const db = createDatabaseClient(environment.DATABASE_URL, pino({ level: 'silent' }));
  const killProcess = async () => {
    if (running.child.kill('SIGKILL')) await once(running.child, 'exit');
  };
  return {
    url: `http://localhost:${running.port}`,
    db,
    services: {
      db,
      clock: { now: () => new Date() },
      sessionTokens: await createSessionTokens(environment.SESSION_SECRET),
    },
    getProcessId: () => running.child.pid,
    killProcess,
    async restartProcess() {
      running = await forkServer({ ...environment, PORT: String(running.port) }, browserAppDirectory);
    },
    stop: () => Promise.all([killProcess(), db.destroy()]),
  };
}
