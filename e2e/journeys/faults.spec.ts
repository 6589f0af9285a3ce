import { execFileSync } from 'node:child_process';
import path from 'node:path';
import { createRange } from '@golf/core';
import { createAccount } from '../../server/test/support/clients';
import { createRound, fetchSnapshot, playSinglesHoles } from '../../server/test/support/rounds';
import { startServerProcess } from '../../server/test/support/server-process';
import { createTestInfrastructure } from '../../server/test/support/test-server';
import { waitUntil } from '../../server/test/support/wait-until';
import { getVisibleText } from '../support/actions';
import { expect, test as baseTest } from '../support/fixtures';
import { enterHole, enterScore, getMatchStatus, getSyncBadge } from '../support/round-actions';

const RECOVERY_TIMEOUT = { timeout: 10_000 };

const test = baseTest.extend({
  /** Two server processes on one database, with one player's phone on each. */
  cluster: async ({ openPhone }, provideFixture) => {
    const infrastructure = await createTestInfrastructure();
    const servers = await Promise.all(
      [1, 2].map(() => startServerProcess(infrastructure.environment, path.resolve('app/dev/dist'))),
    );
    const accounts = [await createAccount(servers[0], 'Alex'), await createAccount(servers[1], 'Sam')];
    const created = await createRound(accounts);
    const pages = await Promise.all(
      accounts.map((account, index) => openPhone(account, `/round/${created.id}`, { baseURL: servers[index].url })),
    );
    for (const page of pages) await expect(getSyncBadge(page)).toHaveText('Synced');
    await provideFixture({ servers, accounts, created, pages, databaseUrl: infrastructure.environment.DATABASE_URL });
    await Promise.all(servers.map((server) => server.stop()));
    await infrastructure.dispose();
  },
});

// Two clusters at once can use up PostgreSQL's default 100 connections.
test.describe.configure({ mode: 'default' });

/** Blocks writes to `table`, so that a transaction can be stopped halfway. */
async function blockTableWrites(db, table) {
  const trx = await db.transaction();
  await trx.raw('lock table ?? in exclusive mode', [table]);
  return {
    waitForBlockedWrite: () =>
      waitUntil(() => db('pg_locks').whereRaw('relation = ?::regclass and not granted', [table]).first()),
    release: () => trx.commit(),
  };
}

async function expectRecovery(pages, expectedStatus) {
  await Promise.all(
    pages.flatMap((page) => [
      expect(getMatchStatus(page)).toHaveText(expectedStatus, RECOVERY_TIMEOUT),
      expect(getSyncBadge(page)).toHaveText('Synced', RECOVERY_TIMEOUT),
    ]),
  );
}

test('fault: a server killed in the middle of a write loses no score', async ({ cluster: { servers, pages } }) => {
  await enterHole(pages[0], 1, { Alex: 4, Sam: 5 });
  await expectRecovery(pages, 'Alex 1 UP thru 1');

  const block = await blockTableWrites(servers[1].db, 'round_ops');
  await enterScore(pages[0], 'Alex', 2, 4);
  await block.waitForBlockedWrite();
  await servers[0].killProcess();
  await block.release();
  await enterScore(pages[1], 'Sam', 2, 5);

  await servers[0].restartProcess();
  await expectRecovery(pages, 'Alex 2 UP thru 2');
});

test('fault: a job whose worker is killed is finished by another process', async ({
  cluster: { servers, accounts, created, pages },
}) => {
  await pages[1].goto('/inbox');
  await expect(pages[1].getByRole('heading', { name: 'Inbox' })).toBeVisible();
  await servers[1].killProcess();

  const block = await blockTableWrites(servers[0].db, 'notification_deliveries');
  await playSinglesHoles(accounts[0], created, 'AAAAAAAAAA');
  await block.waitForBlockedWrite();
  await servers[1].restartProcess();
  await servers[0].killProcess();
  await block.release();

  await expect
    .poll(() => servers[1].db('graphile_worker.jobs').whereRaw('run_at <= now()'), RECOVERY_TIMEOUT)
    .toEqual([]);
  await expect(getVisibleText(pages[1], /Alex wins 10&8/)).toHaveCount(1, RECOVERY_TIMEOUT);
});

test('fault: cutting every database connection during play loses no score', async ({ cluster: { servers, pages } }) => {
  for (const hole of createRange(1, 4)) {
    await enterScore(pages[hole % 2], 'Alex', hole, 4);
    await Promise.all([
      enterScore(pages[hole % 2], 'Sam', hole, 5),
      servers[0].db.raw(
        'select pg_terminate_backend(pid) from pg_stat_activity where datname = current_database() and pid <> pg_backend_pid()',
      ),
    ]);
    await expectRecovery(pages, `Alex ${hole} UP thru ${hole}`);
  }
});

test('fault: a restored backup is whole, and phones resend the scores entered since', async ({ cluster }, testInfo) => {
  const { servers, accounts, created, pages, databaseUrl } = cluster;
  const readRounds = () => servers[0].db('rounds').select();
  await enterHole(pages[0], 1, { Alex: 4, Sam: 5 });
  await expectRecovery(pages, 'Alex 1 UP thru 1');
  const dumpPath = testInfo.outputPath('golf.dump');
  execFileSync('pg_dump', ['--format=custom', `--file=${dumpPath}`, databaseUrl]);
  const expectedRounds = await readRounds();
  await enterHole(pages[0], 2, { Alex: 4, Sam: 5 });
  await expectRecovery(pages, 'Alex 2 UP thru 2');

  await Promise.all(servers.map((server) => server.killProcess()));
  execFileSync('pg_restore', [
    '--clean',
    '--if-exists',
    '--no-owner',
    '--single-transaction',
    `--dbname=${databaseUrl}`,
    dumpPath,
  ]);
  expect(await readRounds()).toEqual(expectedRounds);
  await Promise.all(servers.map((server) => server.restartProcess()));

  const fetchSecondHole = async () => {
    const { scores } = (await fetchSnapshot(accounts[0], created.id)).round;
    return created.playerIds.map((playerId) => scores[playerId][2]?.gross);
  };
  await expect.poll(fetchSecondHole, RECOVERY_TIMEOUT).toEqual([4, 5]);
  await expectRecovery(pages, 'Alex 2 UP thru 2');
});
