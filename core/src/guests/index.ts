import { z } from 'zod';
import { idSchema } from '../input/schemas';

/** The name of the guest that replaces a deleted account. */
export const ANONYMOUS_PLAYER_NAME = 'Former player';

export const guestLinkRequestSchema = z.object({ roundId: idSchema, playerId: idSchema });

/** The round that a personal link scores, and the player it scores as. */
export type GuestLinkTarget = z.infer<typeof guestLinkRequestSchema>;

/** What an account receives by claiming a link. */
export interface GuestClaimPreview {
  guestName: string;
  /** The host, who becomes a friend. Null when the link claims one round only. */
  hostName: string | null;
  roundCount: number;
}
