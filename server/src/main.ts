import { existsSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { pino } from 'pino';
import { createExternalServices } from './external-services';
import { parseSettings } from './settings';
import { startServer } from './start-server';

const BROWSER_APP_DIRECTORY = fileURLToPath(new URL('../../app/browser/dist', import.meta.url));

const logger = pino();

async function runServer(): Promise<void> {
  const settings = parseSettings(process.env);
  if (!existsSync(BROWSER_APP_DIRECTORY)) throw new Error('The browser app is not built: run `npm run build`');
  logger.level = settings.LOG_LEVEL;

  const server = await startServer(createExternalServices(settings, logger), BROWSER_APP_DIRECTORY);
  logger.info({ port: server.port }, 'Server started');

  const signal = await new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));
  await server.stop();
  logger.info({ signal }, 'Server stopped');
}

runServer().catch((error: Error) => {
  logger.fatal({ err: error }, error.message);
  process.exit(1);
});
