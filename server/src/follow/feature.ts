import type { ChannelAuthorizer, Feature } from '../feature';
import { resolveFollowCode } from './follow-codes';

const authorizeFollowChannel: ChannelAuthorizer = async (services, { key, clientAddress }) => {
  const { type, id, expiresAt } = await resolveFollowCode(services, key, clientAddress);
  return { channel: `${type}:${id}`, expiresAt };
};

export const followFeature: Feature = { channels: { follow: authorizeFollowChannel } };
