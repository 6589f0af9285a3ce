import type { Round, RoundResult } from '@golf/core';
import type { Knex } from 'knex';
import type { Services } from './services';

export interface ScoredRound {
  round: Round;
  result: RoundResult;
}

export interface RoundChange {
  roundId: string;
  version: number;
  /** Null when the round was created. */
  before: ScoredRound | null;
  /** Null when the round was deleted. */
  after: ScoredRound | null;
}

/** Runs at least once, so it must be idempotent. */
export type JobHandler = (services: Services, payload: unknown) => Promise<void>;

interface ChannelRequest {
  /** The part of the requested channel after the colon. */
  key: string;
  token: string | undefined;
  clientAddress: string;
}

export interface ChannelGrant {
  /** The channel whose messages the socket receives. */
  channel: string;
  userId?: string;
  expiresAt?: Date | null;
}

/** Throws an `ApiError` to refuse the subscription. */
export type ChannelAuthorizer = (services: Services, request: ChannelRequest) => Promise<ChannelGrant>;

/** What a feature contributes besides its routes. */
export interface Feature {
  /** By job name. */
  jobs?: Record<string, JobHandler>;
  /** Lines in graphile-worker's crontab format. */
  crontab?: string;
  /** By channel kind. */
  channels?: Record<string, ChannelAuthorizer>;
  /** Runs in the transaction of every round write, so it must not query unless the change concerns it. */
  onRoundChange?(services: Services, trx: Knex.Transaction, change: RoundChange): Promise<void>;
  /** Returns the feature's part of the user's data export, by section name. */
  exportUserData?(services: Services, userId: string): Promise<Record<string, unknown>>;
  /** Runs before the user's row is deleted, for whatever the foreign keys do not cover. */
  onAccountDeletion?(services: Services, trx: Knex.Transaction, userId: string): Promise<void>;
  /** Runs when an account claims a guest's history, before the guest's rounds are rewritten. */
  onGuestClaim?(services: Services, trx: Knex.Transaction, guestId: string, userId: string): Promise<void>;
}
