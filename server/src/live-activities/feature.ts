import { createLockScreenContent, idSchema } from '@golf/core';
import { z } from 'zod';
import type { Feature, ScoredRound } from '../feature';
import { addJob } from '../jobs/add-job';
import type { Settings } from '../settings';
import { createApnsClient } from './apns-client';
import { pushLiveActivities } from './push-job';
import { readApnsSettings } from './settings';

const MAX_PUSH_ATTEMPTS = 5;

const payloadSchema = z.object({ roundId: idSchema });

function serializeContents(scoredRound: ScoredRound | null): string {
  if (!scoredRound) return '';
  const { round, result } = scoredRound;
  return JSON.stringify(
    round.players.map((player) => player.userId && createLockScreenContent(round, result, player.id)),
  );
}

/** Does nothing unless the settings name an APNs server. */
export function createLiveActivitiesFeature(settings: Settings): Feature {
  const apnsSettings = readApnsSettings(settings);
  if (!apnsSettings) return {};
  const apnsClient = createApnsClient(apnsSettings);
  return {
    jobs: {
      pushLiveActivities: (services, payload) =>
        pushLiveActivities(services, apnsClient, payloadSchema.parse(payload).roundId),
    },
    async onRoundChange(_services, trx, { roundId, before, after }) {
      if (serializeContents(before) === serializeContents(after)) return;
      const hasActivity = await trx('live_activities').where('round_id', roundId).first('round_id');
      if (hasActivity)
        await addJob(trx, 'pushLiveActivities', { roundId }, { key: roundId, maxAttempts: MAX_PUSH_ATTEMPTS });
    },
    stop: () => apnsClient.close(),
  };
}
