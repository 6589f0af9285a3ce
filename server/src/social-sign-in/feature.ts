import { SOCIAL_PROVIDERS } from '@golf/core';
import type { Feature } from '../feature';
import { getSignInMethods } from './identities';
import { queueTokenRevocations, revokeRefreshToken } from './token-revocation';

export const socialSignInFeature: Feature = {
  jobs: { revokeRefreshToken },
  exportUserData: async ({ db }, userId) => ({ signInMethods: await getSignInMethods(db, userId) }),
  onAccountDeletion: (_services, trx, userId) => queueTokenRevocations(trx, userId, SOCIAL_PROVIDERS),
};
