import type { ChannelAuthorizer, Feature } from '../feature';
import { getRoundChannel } from '../rounds/save-round';
import { updateGuestRounds } from './guest-rounds';
import { resolvePersonalLink, revokeStaleLinks } from './personal-links';

const authorizeGuestChannel: ChannelAuthorizer = async ({ db, clock }, { key }) => {
  const { roundId, expiresAt } = await resolvePersonalLink(db, key, clock.now());
  return { channel: getRoundChannel(roundId), expiresAt };
};

export const guestsFeature: Feature = {
  channels: { guest: authorizeGuestChannel },
  async onRoundChange(_services, trx, change) {
    await updateGuestRounds(trx, change);
    await revokeStaleLinks(trx, change);
  },
  async exportUserData({ db }, userId) {
    return {
      guests: await db('guests')
        .where({ host_id: userId, claimed_by: null })
        .orderBy('name')
        .select('name', 'handicap_index as handicapIndex'),
    };
  },
};
