import { setTimeout as sleep } from 'node:timers/promises';
import { idParamSchema, type ScorecardReading, type UploadPurpose } from '@golf/core';
import { readScorecard } from '../scorecard-reader/read-scorecard';
import type { Services } from '../services';
import { getImagePath } from './images';

interface ClaimedUpload {
  purpose: UploadPurpose;
  imageKey: string;
  deadlineAt: Date;
}

async function rejectAfterTimeout(timeoutMs: number): Promise<never> {
  await sleep(timeoutMs, undefined, { ref: false });
  throw new Error(`readScorecard timed out after ${timeoutMs} ms`);
}

/** Resolves with null when the image shows no scorecard, the reader fails or the deadline passes. */
async function readUpload(services: Services, upload: ClaimedUpload): Promise<ScorecardReading | null> {
  const { clock, logger, settings } = services;
  try {
    const reading = await Promise.race([
      readScorecard(getImagePath(settings, upload.imageKey)),
      rejectAfterTimeout(upload.deadlineAt.getTime() - clock.now().getTime()),
    ]);
    // Reading scores is the paid feature.
    return reading && upload.purpose === 'course' ? { ...reading, players: [] } : reading;
  } catch (error) {
    logger.error({ err: error }, 'Scorecard reading failed');
    return null;
  }
}

export async function parseScorecard(services: Services, payload: unknown): Promise<void> {
  const { db, clock } = services;
  const { id } = idParamSchema.parse(payload);
  const [upload] = await db('scorecard_uploads')
    .where({ id, status: 'uploaded' })
    .where('deadline_at', '>', clock.now())
    .update({ status: 'parsing' })
    .returning<ClaimedUpload[]>(['purpose', 'image_key as imageKey', 'deadline_at as deadlineAt']);
  if (!upload) return;
  const reading = await readUpload(services, upload);
  await db('scorecard_uploads')
    .where({ id })
    .update({ status: reading ? 'parsed' : 'failed', reading });
}
