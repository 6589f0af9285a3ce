import { idSchema } from '@golf/core';
import { authenticateToken } from '../accounts/sessions';
import type { ChannelAuthorizer, Feature } from '../feature';
import { requireRoundAccess } from './access';
import { getRoundChannel } from './save-round';
import { createRoundNotFoundError, getStoredRound } from './storage';

const authorizeRoundChannel: ChannelAuthorizer = async (services, { key, token }) => {
  const { userId } = await authenticateToken(services, token);
  if (!idSchema.safeParse(key).success) throw createRoundNotFoundError();
  const { round } = await getStoredRound(services.db, key);
  await requireRoundAccess(services.db, round, { type: 'user', userId });
  return { channel: getRoundChannel(round.id), userId };
};

export const roundsFeature: Feature = { channels: { round: authorizeRoundChannel } };
