import { idSchema } from '@golf/core';
import { authenticateToken } from '../accounts/sessions';
import type { ChannelAuthorizer, Feature } from '../feature';
import { requireEventMember } from './access';
import { removeAccountFromEvents } from './account-deletion';
import { getEventChannel } from './channel';
import { exportEventData } from './export-data';
import { transferGuestEvents } from './guest-claims';
import { handleRoundChange } from './round-changes';
import { createEventNotFoundError, getEvent } from './storage';

const authorizeEventChannel: ChannelAuthorizer = async (services, { key, token }) => {
  const { userId } = await authenticateToken(services, token);
  if (!idSchema.safeParse(key).success) throw createEventNotFoundError();
  requireEventMember(await getEvent(services.db, key, services.clock.now()), userId);
  return { channel: getEventChannel(key), userId };
};

export const eventsFeature: Feature = {
  channels: { event: authorizeEventChannel },
  onRoundChange: handleRoundChange,
  exportUserData: exportEventData,
  onAccountDeletion: removeAccountFromEvents,
  onGuestClaim: transferGuestEvents,
};
