import { idParamSchema } from '@golf/core';
import type { Feature, JobHandler } from '../feature';
import { selectUnlockedStories } from './access';
import { ensureStories, invalidateStories, WRITE_STORIES_JOB, type VersionedRound } from './storage';

const writeStories: JobHandler = async (services, payload) => {
  const versionedRound = await services
    .db('rounds')
    .where('id', idParamSchema.parse(payload).id)
    .whereNotNull('state')
    .first<VersionedRound | undefined>('state as round', 'version');
  if (versionedRound) await ensureStories(services, versionedRound);
};

export const storiesFeature: Feature = {
  jobs: { [WRITE_STORIES_JOB]: writeStories },
  onRoundChange: invalidateStories,

  async exportUserData({ db }, userId) {
    const stories = await selectUnlockedStories(db, userId)
      .whereIn('round_id', db('round_members').where('user_id', userId).select('round_id'))
      .whereNotNull('stories')
      .orderBy('first_final_at')
      .select('round_id as roundId', 'stories', 'generated_at as generatedAt');
    return { stories };
  },
};
