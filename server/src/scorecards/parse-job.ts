import { idParamSchema, type ScorecardReading, type UploadPurpose } from '@golf/core';
import { addSeconds } from 'date-fns/addSeconds';
import type { Knex } from 'knex';
import { addJob } from '../jobs/add-job';
import { readScorecard } from '../scorecard-reader/read-scorecard';
import type { Services } from '../services';
import { getImagePath } from './images';

const REQUEUE_DELAY_SECONDS = 1;

interface ClaimedUpload {
  purpose: UploadPurpose;
  imageKey: string;
}

let isReaderBusy = false;

export function addParseJob(db: Knex, uploadId: string, runAt?: Date): Promise<void> {
  return addJob(db, 'parseScorecard', { id: uploadId }, { maxAttempts: 1, runAt });
}

/** Resolves with null when the image shows no scorecard or the reader fails. */
async function readUpload({ logger, settings }: Services, upload: ClaimedUpload): Promise<ScorecardReading | null> {
  try {
    const reading = await readScorecard(getImagePath(settings, upload.imageKey));
    // Reading scores is the paid feature.
    return reading && upload.purpose === 'course' ? { ...reading, players: [] } : reading;
  } catch (error) {
    logger.error({ err: error }, 'Scorecard reading failed');
    return null;
  }
}

async function parseUpload(services: Services, id: string): Promise<void> {
  const { db, clock } = services;
  const [upload] = await db('scorecard_uploads')
    .where({ id, status: 'uploaded' })
    .where('deadline_at', '>', clock.now())
    .update({ status: 'parsing' })
    .returning<ClaimedUpload[]>(['purpose', 'image_key as imageKey']);
  if (!upload) return;
  const reading = await readUpload(services, upload);
  await db('scorecard_uploads')
    .where({ id })
    .update({ status: reading ? 'parsed' : 'failed', reading });
}

/** A process reads one photo at a time. Other photos return to the queue, so that they hold no worker slot. */
export async function parseScorecard(services: Services, payload: unknown): Promise<void> {
  const { id } = idParamSchema.parse(payload);
  if (isReaderBusy) return addParseJob(services.db, id, addSeconds(Date.now(), REQUEUE_DELAY_SECONDS));
  isReaderBusy = true;
  try {
    await parseUpload(services, id);
  } finally {
    isReaderBusy = false;
  }
}
