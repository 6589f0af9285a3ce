import { ApiError, type ScorecardUpload, type UploadPurpose } from '@golf/core';
import { addSeconds } from 'date-fns/addSeconds';
import type { Services } from '../services';
import { createImageKey, normalizeImage, writeImage } from './images';
import { addParseJob } from './parse-job';

/** Covers the wait in the job queue and the reading. */
const PARSE_DEADLINE_SECONDS = 150;

interface NewUpload {
  id: string;
  userId: string;
  purpose: UploadPurpose;
  content: Buffer;
}

/** An upload past its deadline has failed, because the job of a killed worker is not run again. */
export async function getUpload({ db, clock }: Services, userId: string, id: string): Promise<ScorecardUpload> {
  const row = await db('scorecard_uploads')
    .where({ id, user_id: userId })
    .first<(ScorecardUpload & { deadlineAt: Date }) | undefined>(
      'id',
      'status',
      'reading',
      'deadline_at as deadlineAt',
    );
  if (!row) throw new ApiError('notFound', 'There is no such scorecard photo.');
  const { deadlineAt, ...upload } = row;
  return upload.status !== 'parsed' && deadlineAt <= clock.now() ? { ...upload, status: 'failed' } : upload;
}

/** Stores the image and queues its parse job. Does nothing when `id` is in use, so that a retry is harmless. */
export async function createUpload(services: Services, { id, userId, purpose, content }: NewUpload): Promise<void> {
  const image = await normalizeImage(content);
  const imageKey = createImageKey(userId, id);
  const now = services.clock.now();
  await services.db.transaction(async (trx) => {
    const insertedRows = await trx('scorecard_uploads')
      .insert({
        id,
        user_id: userId,
        purpose,
        image_key: imageKey,
        status: 'uploaded',
        created_at: now,
        deadline_at: addSeconds(now, PARSE_DEADLINE_SECONDS),
      })
      .onConflict('id')
      .ignore()
      .returning('id');
    if (insertedRows.length === 0) return;
    await writeImage(services.settings, imageKey, image);
    await addParseJob(trx, id);
  });
}

export async function exportUploads({ db }: Services, userId: string): Promise<unknown[]> {
  const rows = await db('scorecard_uploads')
    .where('user_id', userId)
    .orderBy('created_at')
    .select<{ id: string }[]>('id', 'purpose', 'reading', 'created_at as createdAt');
  return rows.map((row) => ({ ...row, imagePath: `/api/scorecards/${row.id}/image` }));
}
