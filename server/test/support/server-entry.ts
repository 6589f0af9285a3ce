/** The entry of a server process started by `startServerProcess`. */
import { pino } from 'pino';
import { createExternalServices } from '../../src/external-services';
import { parseSettings } from '../../src/settings';
import { startServer } from '../../src/start-server';

process.on('disconnect', () => process.exit(1));

const settings = parseSettings(process.env);
const server = await startServer(
  createExternalServices(settings, pino({ level: settings.LOG_LEVEL })),
  process.argv[2],
);
process.send({ port: server.port });
