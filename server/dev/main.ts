import getPort, { portNumbers } from 'get-port';
import { pino } from 'pino';
import { createExternalServices } from '../src/external-services';
import { parseSettings } from '../src/settings';
import { startServer } from '../src/start-server';
import { createDatabaseIfMissing, describeDatabaseError, getDevelopmentDatabaseUrl } from './database';
import { startMetro, waitForBundle } from './metro';
import { addPretendStore } from './pretend-store';
import { startProxy } from './proxy';
import { loadSessionSecret } from './session-secret';
import { terminalMailer } from './terminal-mailer';

const databaseUrl = getDevelopmentDatabaseUrl();
try {
  await createDatabaseIfMissing(databaseUrl);
} catch (error) {
  console.error(describeDatabaseError(error));
  process.exit(1);
}

const metroPort = await getPort();
const metroUrl = `http://localhost:${metroPort}`;
const metro = startMetro(metroPort);
metro.on('exit', (exitCode) => {
  if (exitCode) process.exit(exitCode);
});
process.on('exit', () => metro.kill());

const settings = parseSettings({
  SESSION_SECRET: loadSessionSecret(),
  SMTP_URL: 'smtp://localhost',
  MAIL_FROM: 'golf@localhost',
  LOG_LEVEL: 'warn',
  ...process.env,
  DATABASE_URL: databaseUrl,
  PORT: '0',
});
const logger = pino({ level: settings.LOG_LEVEL });
const externalServices = addPretendStore(createExternalServices(settings, logger));
const server = await startServer({ ...externalServices, mailer: terminalMailer });
void new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve))
  .then(server.stop)
  .then(() => process.exit(0));

const port = Number(process.env.PORT) || (await getPort({ port: portNumbers(3000, 3100) }));
await startProxy(port, `http://localhost:${server.port}`, metroUrl);
console.log('Building the app…');
await waitForBundle(metroUrl);
console.log(`Open http://localhost:${port}`);
