import { isDeepStrictEqual } from 'node:util';
import { idSchema, SCORES_ONLY_VERSION, type MatchResult } from '@golf/core';
import { z } from 'zod';
import { getEventChannel } from '../events/channel';
import type { Feature, ScoredRound } from '../feature';
import { publishMessage } from '../realtime/publish';
import { queueStandingsRefresh, REFRESH_STANDINGS_JOB } from './queue-refresh';
import { findStandings } from './storage';

const payloadSchema = z.object({ eventId: idSchema });

function listFinalResults(scoredRound: ScoredRound | null): MatchResult[] {
  return scoredRound?.result.matches.filter((result) => result.isFinal) ?? [];
}

export const standingsFeature: Feature = {
  jobs: {
    async [REFRESH_STANDINGS_JOB](services, payload) {
      await findStandings(services, payloadSchema.parse(payload).eventId);
    },
  },

  async onRoundChange(_services, trx, { before, after }) {
    const eventId = (after ?? before)?.round.eventId;
    if (!eventId) return;
    if (!isDeepStrictEqual(listFinalResults(before), listFinalResults(after)))
      await queueStandingsRefresh(trx, eventId);
    await publishMessage(trx, getEventChannel(eventId), { type: 'changed', version: SCORES_ONLY_VERSION });
  },
};
