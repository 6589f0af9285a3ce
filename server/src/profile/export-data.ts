import { toPublicRound, type Round, type RoundSummary } from '@golf/core';
import { getUser } from '../accounts/users';
import { consumeRateLimit, type RateLimit } from '../http/rate-limit';
import type { Services } from '../services';

const EXPORTS_PER_USER: RateLimit = {
  name: 'dataExport',
  maxCount: 10,
  windowMinutes: 60,
  message: 'That’s 10 exports in an hour. Try again later.',
};

/** The account and its rounds, without other players' account ids. */
export async function exportAccountAndRounds(services: Services, userId: string): Promise<Record<string, unknown>> {
  const { db } = services;
  const roundRows = await db('round_members')
    .join('rounds', 'rounds.id', 'round_id')
    .where('user_id', userId)
    .orderByRaw('round_date desc, round_sequence desc')
    .select<{ state: Round; summary: RoundSummary; isHidden: boolean }[]>('state', 'summary', 'is_hidden as isHidden');
  return {
    account: await getUser(services, userId),
    rounds: roundRows.map(({ state, summary, isHidden }) => ({
      id: state.id,
      isHidden,
      ...toPublicRound(state),
      results: summary.matches,
      points: summary.points,
    })),
  };
}

/** Collects every feature's sections into one document. */
export async function exportUserData(services: Services, userId: string): Promise<Record<string, unknown>> {
  await consumeRateLimit(services, EXPORTS_PER_USER, userId);
  const sections: Record<string, unknown> = { exportedAt: services.clock.now() };
  for (const feature of services.features) Object.assign(sections, await feature.exportUserData?.(services, userId));
  return sections;
}
