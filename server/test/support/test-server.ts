import { randomBytes, randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { pino } from 'pino';
import { createDatabaseIfMissing, dropDatabase, getSiblingDatabaseUrl } from '../../dev/database';
import { addPretendStore } from '../../dev/pretend-store';
import { createExternalServices } from '../../src/external-services';
import { parseSettings } from '../../src/settings';
import { startServer } from '../../src/start-server';
import { startMailbox } from './mailbox';

/** Follows real time, and can be moved forward. */
function createTestClock() {
  let offsetMs = 0;
  return {
    now: () => new Date(Date.now() + offsetMs),
    advanceTime({ days = 0, hours = 0, minutes = 0 }) {
      offsetMs += ((days * 24 + hours) * 60 + minutes) * 60_000;
    },
  };
}

/** Creates a database, an SMTP server and an upload directory, and the environment variables that name them. */
export async function createTestInfrastructure() {
  const databaseUrl = getSiblingDatabaseUrl(`golf_test_${randomBytes(6).toString('hex')}`);
  await createDatabaseIfMissing(databaseUrl);
  const mailbox = await startMailbox();
  const uploadDirectory = await mkdtemp(path.join(tmpdir(), 'golf-uploads-'));
  return {
    mailbox,
    environment: {
      DATABASE_URL: databaseUrl,
      SESSION_SECRET: randomUUID(),
      SMTP_URL: mailbox.url,
      MAIL_FROM: 'Golf Match <golf@example.com>',
      UPLOAD_DIRECTORY: uploadDirectory,
      PORT: '0',
    },
    async dispose() {
      await Promise.all([mailbox.stop(), dropDatabase(databaseUrl), rm(uploadDirectory, { recursive: true })]);
    },
  };
}

/** Starts the real server in this process, on a database of its own. */
export async function startTestServer({
  environment = {},
  externalServices = {},
  browserAppDirectory = undefined,
} = {}) {
  const infrastructure = await createTestInfrastructure();
  const settings = parseSettings({ ...infrastructure.environment, ...environment });
  const clock = createTestClock();
  const logger = pino({ level: process.env.LOG_LEVEL ?? 'error' });
  const server = await startServer(
    { ...addPretendStore(createExternalServices(settings, logger, clock)), ...externalServices },
    browserAppDirectory,
  );
  return {
    url: `http://localhost:${server.port}`,
    services: server.services,
    db: server.services.db,
    mailbox: infrastructure.mailbox,
    clock,
    async stop() {
      await server.stop();
      await infrastructure.dispose();
    },
  };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

/** Runs one server for the enclosing jest file. The returned object is filled before the first test. */
export function setUpTestServer(getOptions = async () => ({})) {
  const server = {} as TestServer;
  beforeAll(async () => void Object.assign(server, await startTestServer(await getOptions())));
  afterAll(() => server.stop());
  return server;
}
