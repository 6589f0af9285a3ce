import type { RoundSetup } from '@golf/core';
import { makeObservable, observableRef, runInAction } from 'mobx';
import { SyncedRound, type SyncEnvironment } from './synced-round';

/** The rounds of one account or guest on this device. */
export class RoundStore {
  /** The rounds whose stored state is in memory. */
  loadedRounds: SyncedRound[] = [];

  private readonly roundsById = new Map<string, SyncedRound>();

  constructor(private readonly environment: SyncEnvironment) {
    makeObservable(this, { loadedRounds: observableRef });
  }

  /** Loads the recent rounds, resumes every stored queue and prunes the oldest rounds. */
  async start(): Promise<void> {
    const roundIds = await this.environment.storage.listStartupRoundIds();
    await Promise.all(roundIds.map((roundId) => this.getRound(roundId).loading));
    void this.sendQueues();
    this.environment.storage.pruneRounds().catch(console.warn);
  }

  /** Returns the one `SyncedRound` for `roundId`, loading it from SQLite on first use. */
  getRound(roundId: string): SyncedRound {
    const knownRound = this.roundsById.get(roundId);
    if (knownRound) return knownRound;
    const syncedRound = new SyncedRound(roundId, this.environment);
    this.roundsById.set(roundId, syncedRound);
    syncedRound.loading.then(
      () => runInAction(() => (this.loadedRounds = [...this.loadedRounds, syncedRound])),
      console.warn,
    );
    return syncedRound;
  }

  /** Works offline. A planned round passes the `roundId` that it has had since planning. */
  async createRound(setup: RoundSetup, roundId: string = this.environment.createId()): Promise<SyncedRound> {
    const syncedRound = this.getRound(roundId);
    await syncedRound.submitOps({ type: 'create', setup });
    return syncedRound;
  }

  async sendQueues(): Promise<void> {
    const waitingRounds = [...this.roundsById.values()].filter(
      (syncedRound) => syncedRound.pendingOpCount > 0 || syncedRound.isOffline,
    );
    await Promise.all(waitingRounds.map((syncedRound) => syncedRound.restartSync()));
  }

  /** Pauses all syncing. The queues stay in SQLite. */
  stop(): void {
    for (const syncedRound of this.roundsById.values()) syncedRound.stop();
  }
}
