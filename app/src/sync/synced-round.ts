import { ApiError, applyChannelMessage, applyOp, findActorPlayerId, replayOps, scoreRound } from '@golf/core';
import type {
  Actor,
  ChannelMessage,
  ErrorCode,
  Gross,
  Op,
  OpContext,
  OpPayload,
  Round,
  RoundResult,
  RoundSnapshot,
  SyncReply,
} from '@golf/core';
import { computed, makeObservable, observable, observableRef, runInAction } from 'mobx';
import type { RoundStorage } from '../storage/round-storage';
import { SerialQueue } from '../storage/serial-queue';
import {
  applyLocalUpdate,
  EMPTY_RECORD,
  type LocalRound,
  type LocalRoundUpdate,
  type RoundRecord,
} from './local-round';
import type { Notice } from './notices';
import { reconcileRefusal, reconcileSnapshot } from './reconcile';
import { RequestLoop } from './request-loop';

/** Small enough to upload within the request timeout on a weak signal. */
const OPS_PER_REQUEST = 150;
const TRANSIENT_ERROR_CODES: readonly ErrorCode[] = ['unauthorized', 'rateLimited', 'internal', 'unavailable'];

export interface SyncEnvironment {
  actor: Actor;
  storage: RoundStorage;
  sendOps(roundId: string, request: { sentAt: number; ops: Op[] }, signal: AbortSignal): Promise<SyncReply>;
  createId(): string;
  getTime(): number;
  /** Replaces the default exponential backoff. */
  getRetryDelay?(failureCount: number): number;
  /** Called when the server first acknowledges a round created on this device. */
  onRoundCreated?(snapshot: RoundSnapshot): void;
}

/** One round on this device: the last snapshot, the queue of ops on top of it, and their sync. */
export class SyncedRound {
  local: LocalRound = { record: EMPTY_RECORD, pendingOps: [], notices: [] };
  /** True when the last sync attempt got no answer. */
  isOffline = false;
  /** Resolves once the stored state is in memory. */
  readonly loading: Promise<void>;

  private readonly context: OpContext;
  private readonly updateQueue = new SerialQueue();
  private readonly requestLoop: RequestLoop;

  constructor(
    readonly id: string,
    private readonly environment: SyncEnvironment,
  ) {
    this.context = { roundId: id, actor: environment.actor };
    this.requestLoop = new RequestLoop((signal) => this.sendPendingOps(signal), environment.getRetryDelay);
    makeObservable(this, {
      local: observableRef,
      isOffline: observable,
      snapshot: computed,
      refusal: computed,
      notices: computed,
      pendingOpCount: computed,
      round: computed,
      result: computed,
      myPlayerId: computed,
    });
    this.loading = this.updateQueue.runTask(async () => this.setLocal(await environment.storage.loadRound(id)));
  }

  get snapshot(): RoundSnapshot | null {
    return this.local.record.snapshot;
  }

  get refusal(): RoundRecord['refusal'] {
    return this.local.record.refusal;
  }

  get notices(): Notice[] {
    return this.local.notices;
  }

  get pendingOpCount(): number {
    return this.local.pendingOps.length;
  }

  /** What the screen shows: the queue replayed over the snapshot. Null when neither exists. */
  get round(): Round | null {
    const { pendingOps, record } = this.local;
    const correctedOps = pendingOps.map((op) => ({ ...op, updatedAt: op.updatedAt + record.clockOffsetMs }));
    return replayOps(record.snapshot?.round ?? null, correctedOps, this.context);
  }

  get result(): RoundResult | null {
    const { round } = this;
    return round && scoreRound(round);
  }

  get myPlayerId(): string | null {
    const { round } = this;
    return round && findActorPlayerId(round, this.environment.actor);
  }

  /** Queues the ops, all or none. Resolves once they are in SQLite; rejects with an `ApiError` when one is refused. */
  submitOps(...payloads: OpPayload[]): Promise<void> {
    return this.queueOps(() => payloads);
  }

  submitScore(ballId: string, hole: number, gross: Gross): Promise<void> {
    return this.queueOps((round) => [
      { type: 'score', ballId, hole, gross, seenOpId: round?.scores[ballId]?.[hole]?.opId ?? null },
    ]);
  }

  /** Sends the queue, or fetches the snapshot when the queue is empty. Never rejects. */
  requestSync(): Promise<void> {
    return this.requestLoop.requestRun();
  }

  restartSync(): Promise<void> {
    return this.requestLoop.restartRun();
  }

  async receiveMessage(message: ChannelMessage): Promise<void> {
    await this.commitUpdate(() => {
      const { snapshot, clockOffsetMs } = this.local.record;
      const nextSnapshot = snapshot && applyChannelMessage(snapshot, message);
      if (!nextSnapshot) void this.requestSync();
      if (!nextSnapshot || nextSnapshot === snapshot) return null;
      return reconcileSnapshot(this.local, this.environment.actor, nextSnapshot, [], clockOffsetMs);
    }).catch(() => this.requestSync());
  }

  dismissNotices(noticeIds: string[]): Promise<void> {
    return this.commitUpdate(() => ({ removedNoticeIds: noticeIds }));
  }

  /** Queues the refused ops again, under new ids because the server remembers each id's outcome. */
  async resendRefusedOps(): Promise<void> {
    await this.commitUpdate(() => {
      const refusedOps = this.notices.flatMap((notice) => notice.refusedOp ?? []);
      return {
        addedOps: refusedOps.map((op) => ({ ...op, id: this.environment.createId() })),
        removedNoticeIds: refusedOps.map((op) => op.id),
      };
    });
    await this.requestSync();
  }

  /** Erases this device's copy, including its queue, at the user's request. */
  discardLocalCopy(): Promise<void> {
    return this.commitUpdate(() => ({
      record: EMPTY_RECORD,
      removedOpIds: this.local.pendingOps.map((op) => op.id),
      removedNoticeIds: this.notices.map((notice) => notice.id),
    }));
  }

  stop(): void {
    this.requestLoop.stop();
  }

  private setLocal(local: LocalRound): void {
    runInAction(() => (this.local = local));
  }

  /** `createUpdate` runs after all earlier updates, and its result reaches SQLite before the screen. */
  private commitUpdate(createUpdate: () => LocalRoundUpdate | null): Promise<void> {
    return this.updateQueue.runTask(async () => {
      const update = createUpdate();
      if (!update) return;
      await this.environment.storage.saveUpdate(this.id, update, this.environment.getTime());
      this.setLocal(applyLocalUpdate(this.local, update));
    });
  }

  private async queueOps(createPayloads: (round: Round | null) => OpPayload[]): Promise<void> {
    await this.commitUpdate(() => {
      let { round } = this;
      const addedOps = createPayloads(round).map((payload): Op => ({
        ...payload,
        id: this.environment.createId(),
        updatedAt: this.environment.getTime(),
      }));
      for (const op of addedOps) {
        const result = applyOp(round, op, this.context);
        if (result.status === 'refused') throw new ApiError('invalid', result.reason);
        if (result.status === 'applied') round = result.round;
      }
      return { addedOps };
    });
    void this.requestSync();
  }

  private async sendPendingOps(signal: AbortSignal): Promise<void> {
    await this.loading;
    const ops = this.local.pendingOps.slice(0, OPS_PER_REQUEST);
    const versionAtRequest = this.snapshot?.version ?? 0;
    try {
      const reply = await this.environment.sendOps(this.id, { sentAt: this.environment.getTime(), ops }, signal);
      if (ops.some((op) => op.type === 'create')) this.environment.onRoundCreated?.(reply.snapshot);
      await this.commitUpdate(() => this.reconcileReply(reply, versionAtRequest));
      if (this.pendingOpCount > 0) void this.requestSync();
    } catch (error) {
      if (!(error instanceof ApiError) || TRANSIENT_ERROR_CODES.includes(error.code)) {
        if (!signal.aborted) runInAction(() => (this.isOffline = true));
        throw error;
      }
      // A read that ran before the round's `create` op was queued says nothing about that op.
      const isOutdated = ops.length === 0 && this.pendingOpCount > 0;
      if (!isOutdated) await this.commitUpdate(() => reconcileRefusal(this.local, error, this.round?.courseName));
    }
    runInAction(() => (this.isOffline = false));
  }

  private reconcileReply({ outcomes, snapshot, serverTime }: SyncReply, versionAtRequest: number): LocalRoundUpdate {
    // Socket messages can overtake a reply. A version below `versionAtRequest` means a restored backup, which wins.
    const current = this.snapshot;
    const isOvertaken = current !== null && current.version > snapshot.version && snapshot.version >= versionAtRequest;
    return reconcileSnapshot(
      this.local,
      this.environment.actor,
      isOvertaken ? current : snapshot,
      outcomes,
      serverTime - this.environment.getTime(),
    );
  }
}
