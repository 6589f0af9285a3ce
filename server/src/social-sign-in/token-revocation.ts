import { requireDefined, socialProviderParamSchema, type SocialProvider } from '@golf/core';
import type { Knex } from 'knex';
import { z } from 'zod';
import type { JobHandler } from '../feature';
import { addJob } from '../jobs/add-job';

const revocationSchema = socialProviderParamSchema.extend({ refreshToken: z.string() });

/** Each job carries its token, because the identity is deleted in the same transaction. */
export async function queueTokenRevocations(
  trx: Knex.Transaction,
  userId: string,
  providers: readonly SocialProvider[],
): Promise<void> {
  const revocations = await trx('identities')
    .where('user_id', userId)
    .whereIn('provider', providers)
    .whereNotNull('refresh_token')
    .select<z.infer<typeof revocationSchema>[]>('provider', 'refresh_token as refreshToken');
  for (const revocation of revocations) await addJob(trx, 'revokeRefreshToken', revocation);
}

export const revokeRefreshToken: JobHandler = async ({ identityProviders }, payload) => {
  const { provider, refreshToken } = revocationSchema.parse(payload);
  const refreshTokens = requireDefined(identityProviders[provider]?.refreshTokens, `identityProviders.${provider}`);
  await refreshTokens.revokeToken(refreshToken);
};
