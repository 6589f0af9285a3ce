import { z } from 'zod';
import { dateSchema, idSchema, timestampSchema } from '../input/schemas';
import { LIMITS } from '../limits';
import { setCell, type Cell, type PublicRound, type Round } from '../rounds/round';
import type { RoundSummary } from '../rounds/summary';

/** Only `id` is validated here. Each op is parsed separately, so that an invalid op cannot block its batch. */
export const syncRequestSchema = z.object({
  /** The sender's clock at the time of sending. */
  sentAt: timestampSchema,
  ops: z
    .array(z.looseObject({ id: idSchema }))
    .max(LIMITS.opsPerBatch, `Send at most ${LIMITS.opsPerBatch} changes at a time.`),
});
export type SyncRequest = z.infer<typeof syncRequestSchema>;

export type OpOutcome =
  { opId: string; status: 'applied' | 'superseded' } | { opId: string; status: 'refused'; reason: string };

interface PublicSnapshot {
  round: PublicRound;
  version: number;
}

export interface RoundSnapshot extends PublicSnapshot {
  round: Round;
  /** Null once expired. */
  followCode: string | null;
  /** Null for a guest, who may not invite accounts. */
  invitationToken: string | null;
}

export interface SyncReply {
  outcomes: OpOutcome[];
  snapshot: RoundSnapshot;
  serverTime: number;
}

export interface RoundListItem {
  summary: RoundSummary;
  version: number;
}

export interface RoundListPage {
  items: RoundListItem[];
  nextCursor: string | null;
}

export const roundListQuerySchema = z.object({
  filter: z.enum(['visible', 'hidden']).default('visible'),
  cursor: z
    .string()
    .refine(
      (cursor) => /^.{10}_\d{1,15}$/.test(cursor) && dateSchema.safeParse(cursor.slice(0, 10)).success,
      'Expected a nextCursor value from an earlier page.',
    )
    .optional(),
});
export type RoundListFilter = z.infer<typeof roundListQuerySchema>['filter'];

export const roundVisibilitySchema = z.object({ isHidden: z.boolean() });

/** A random base64url token in an invitation or personal link. */
export const linkTokenParamSchema = z.object({
  token: z.string().regex(/^[\w-]{22}$/, 'That link is incomplete. Ask for it again.'),
});

/** `playerId` names the guest whom the account replaces; null joins as a new player. */
export const invitationAcceptanceSchema = z.object({ playerId: idSchema.nullable() });

/** The first and only message that a client sends on a socket. */
export const subscribeMessageSchema = z.object({
  /** `{kind}:{key}`, such as `round:{id}` or `follow:{code}`. */
  channel: z.string().regex(/^[a-z]{1,20}:[\w-]{1,64}$/),
  token: z.string().max(1000).optional(),
});
export type SubscribeMessage = z.infer<typeof subscribeMessageSchema>;

export interface ScoreMessage extends Cell {
  type: 'score';
  /** The ball id, which for an own ball is the round player's id. */
  roundPlayerId: string;
  hole: number;
  version: number;
}

export type ChannelMessage = ScoreMessage | { type: 'changed'; version: number };

/** `sync` is sent on subscribing and whenever messages may have been missed. */
export type SocketMessage = ChannelMessage | { type: 'sync' } | { type: 'heartbeat' };

export const SOCKET_HEARTBEAT_INTERVAL_MS = 20_000;

/** The close code for a subscription that is refused or has lost access. */
export const SOCKET_REFUSED_CODE = 4403;

/** Returns the snapshot after `message`, or null when the receiver must fetch a new snapshot. */
export function applyChannelMessage<Snapshot extends PublicSnapshot>(
  snapshot: Snapshot,
  message: ChannelMessage,
): Snapshot | null {
  if (message.version === snapshot.version) return snapshot;
  if (message.type !== 'score' || message.version !== snapshot.version + 1) return null;
  const { roundPlayerId, hole, gross, updatedAt, opId, enteredBy, version } = message;
  return {
    ...snapshot,
    version,
    round: setCell(snapshot.round, roundPlayerId, hole, { gross, updatedAt, opId, enteredBy }),
  };
}
