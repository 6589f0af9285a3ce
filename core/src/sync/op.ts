import { z } from 'zod';
import { idSchema, timestampSchema } from '../input/schemas';
import { matchSchema, sideSchema } from '../rounds/match';
import {
  endingSchema,
  grossSchema,
  holeSchema,
  playerSchema,
  pressSchema,
  roundLayoutSchema,
  roundPlayerSchema,
  roundSetupSchema,
  wolfPickSchema,
} from '../rounds/round';

const baseOpSchema = z.object({ id: idSchema, updatedAt: timestampSchema });

export const opSchema = z.discriminatedUnion('type', [
  baseOpSchema.extend({ type: z.literal('create'), setup: roundSetupSchema }),
  baseOpSchema.extend({ type: z.literal('setLayout'), layout: roundLayoutSchema }),
  baseOpSchema.extend({ type: z.literal('addPlayer'), player: roundPlayerSchema }),
  baseOpSchema.extend({
    type: z.literal('updatePlayer'),
    playerId: idSchema,
    changes: playerSchema.omit({ id: true }).partial(),
  }),
  baseOpSchema.extend({ type: z.literal('removePlayer'), playerId: idSchema }),
  baseOpSchema.extend({ type: z.literal('putMatch'), match: matchSchema }),
  baseOpSchema.extend({ type: z.literal('removeMatch'), matchId: idSchema }),
  baseOpSchema.extend({ type: z.literal('start') }),
  baseOpSchema.extend({
    type: z.literal('score'),
    ballId: z.string().max(160),
    hole: holeSchema,
    gross: grossSchema,
    /** The `opId` of the cell as the writer saw it; null when the cell had never been written. */
    seenOpId: idSchema.nullable(),
  }),
  /** A null `wolfId` clears the hole's pick. */
  baseOpSchema.extend({ type: z.literal('pick'), pick: wolfPickSchema.extend({ wolfId: idSchema.nullable() }) }),
  baseOpSchema.extend({ type: z.literal('press'), press: pressSchema }),
  baseOpSchema.extend({ type: z.literal('removePress'), press: pressSchema }),
  /** A null `side` withdraws the concession. */
  baseOpSchema.extend({
    type: z.literal('concede'),
    matchId: idSchema,
    side: sideSchema.nullable(),
    holesCounted: z.int().min(0).max(18),
  }),
  /** A null `ending` reopens the round. */
  baseOpSchema.extend({ type: z.literal('finish'), ending: endingSchema.nullable() }),
]);

/** One change to a round. `updatedAt` is on the writer's clock until the server corrects it. */
export type Op = z.infer<typeof opSchema>;
export type OpOfType<Type extends Op['type']> = Extract<Op, { type: Type }>;

/** An op before it receives its `id` and `updatedAt`. */
export type OpPayload = { [Type in Op['type']]: Omit<OpOfType<Type>, 'id' | 'updatedAt'> }[Op['type']];
