import { idSchema } from '@golf/core';
import { z } from 'zod';
import type { Feature, JobHandler } from '../feature';
import { addJob } from '../jobs/add-job';
import { deleteUserImages } from './images';
import { parseScorecard } from './parse-job';
import { exportUploads } from './uploads';

const deletionPayloadSchema = z.object({ userId: idSchema });

const deleteScorecardImages: JobHandler = ({ settings }, payload) =>
  deleteUserImages(settings, deletionPayloadSchema.parse(payload).userId);

export const scorecardsFeature: Feature = {
  jobs: { parseScorecard, deleteScorecardImages },
  exportUserData: async (services, userId) => ({ scorecardUploads: await exportUploads(services, userId) }),
  // As a job, the files go only if the deletion commits, and a failure is retried.
  onAccountDeletion: (_services, trx, userId) => addJob(trx, 'deleteScorecardImages', { userId }),
};
