import { createLockScreenContent, idSchema } from '@golf/core';
import { z } from 'zod';
import type { Feature, ScoredRound } from '../feature';
import { addJob } from '../jobs/add-job';
import { pushLiveActivities } from './push-job';

const MAX_PUSH_ATTEMPTS = 5;

const payloadSchema = z.object({ roundId: idSchema });

function serializeContents(scoredRound: ScoredRound | null): string {
  if (!scoredRound) return '';
  const { round, result } = scoredRound;
  return JSON.stringify(
    round.players.map((player) => player.userId && createLockScreenContent(round, result, player.id)),
  );
}

export const liveActivitiesFeature: Feature = {
  jobs: {
    async pushLiveActivities(services, payload) {
      if (services.apnsClient)
        await pushLiveActivities(services, services.apnsClient, payloadSchema.parse(payload).roundId);
    },
  },
  async onRoundChange({ apnsClient }, trx, { roundId, before, after }) {
    if (!apnsClient || serializeContents(before) === serializeContents(after)) return;
    const hasActivity = await trx('live_activities').where('round_id', roundId).first('round_id');
    if (hasActivity)
      await addJob(trx, 'pushLiveActivities', { roundId }, { key: roundId, maxAttempts: MAX_PUSH_ATTEMPTS });
  },
};
