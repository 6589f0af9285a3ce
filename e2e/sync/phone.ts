import { randomUUID } from 'node:crypto';
import { open } from '@op-engineering/op-sqlite';
import { createApiClient } from '../../app/src/api/client';
import { LocalDatabase, prepareConnection } from '../../app/src/storage/local-database';
import { RoundStorage } from '../../app/src/storage/round-storage';
import { RoundStore } from '../../app/src/sync/round-store';
import { createOpSender } from '../../app/src/sync/send-ops';
import { createSession } from '../../server/src/accounts/sessions';

/** Retries happen as simulation steps, so that a run depends on its seed and not on real timers. */
const DISABLED_RETRY_DELAY_MS = 3_600_000;

/** The app's real storage and sync code, on a clock that may be hours wrong. */
export class SimulatedPhone {
  databasesByUserId = new Map();
  /** Null while the app is closed or signed out. */
  rounds = null;
  account = null;
  token = null;
  /** Identifies the running app process. A killed process can no longer reach SQLite. */
  processId = null;

  constructor(world, owner, clockErrorMs) {
    this.world = world;
    this.owner = owner;
    this.clockErrorMs = clockErrorMs;
  }

  async signIn(account) {
    this.killApp();
    this.account = account;
    this.token = (await createSession(this.world.server.services, account.id)).token;
    this.world.userIdsByToken.set(this.token, account.id);
    await this.launchApp();
  }

  killApp() {
    this.processId = null;
    this.rounds?.stop();
    this.rounds = null;
  }

  async launchApp() {
    const { server, network } = this.world;
    this.processId = randomUUID();
    const api = createApiClient({
      serverUrl: server.url,
      token: this.token,
      fetch: network.fetch,
      onUnauthorized: () => this.killApp(),
    });
    this.rounds = new RoundStore({
      actor: { type: 'user', userId: this.account.id },
      storage: new RoundStorage(new LocalDatabase(await prepareConnection(this.openConnection()), this.account.id)),
      sendOps: createOpSender(api),
      createId: () => randomUUID(),
      getTime: () => server.clock.now().getTime() + this.clockErrorMs,
      getRetryDelay: () => DISABLED_RETRY_DELAY_MS,
    });
    await this.rounds.start();
  }

  /** Reports each op to the world at the moment that SQLite commits it. */
  openConnection() {
    const { processId, world } = this;
    const userId = this.account.id;
    const database = this.databasesByUserId.get(userId) ?? open({ name: userId, location: ':memory:' });
    this.databasesByUserId.set(userId, database);
    const executeBatch = async (statements) => {
      if (this.processId !== processId) throw new Error('The app process was killed');
      await database.executeBatch(statements);
      for (const row of database.executeSync('select id, round_id, payload from pending_ops order by sequence').rows) {
        if (world.savedOps.has(row.id)) continue;
        world.savedOps.set(row.id, {
          op: JSON.parse(row.payload),
          roundId: row.round_id,
          userId,
          trueTime: world.server.clock.now().getTime(),
        });
      }
    };
    return { execute: (sql, parameters) => database.execute(sql, parameters), executeBatch };
  }

  dispose() {
    this.killApp();
    for (const database of this.databasesByUserId.values()) database.close();
  }
}
