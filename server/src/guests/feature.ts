import type { Feature } from '../feature';
import { updateGuestRounds } from './guest-rounds';

export const guestsFeature: Feature = {
  onRoundChange: (_services, trx, change) => updateGuestRounds(trx, change),
};
