import { ApiError, MAX_UPLOAD_BYTES, UPLOAD_SIZE_MESSAGE, type ScorecardReading, type UploadPurpose } from '@golf/core';
import { readJson, type ApiClient } from '../../api/client';
import { NetworkError } from '../../api/errors';
import type { Photo } from '../../services/photos';

export const UNREADABLE_CARD_MESSAGE = "Couldn't read this card — enter scores manually";

const RETRY_DELAYS_MS = [500, 1000, 2000];
const POLL_INTERVAL_MS = 600;

/** One photo of a card. `reading` is null when it could not be uploaded or read. */
export interface CardSide {
  photo: Photo;
  reading: ScorecardReading | null;
}

export function listReadings(sides: readonly CardSide[]): ScorecardReading[] {
  return sides.flatMap((side) => side.reading ?? []);
}

export function isTemporaryError(error: unknown): boolean {
  return (
    error instanceof NetworkError || (error instanceof ApiError && ['internal', 'unavailable'].includes(error.code))
  );
}

function waitForDelay(delayMs: number): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, delayMs));
}

async function sendWithRetries<Reply>(sendRequest: () => Promise<Reply>): Promise<Reply> {
  for (const delayMs of RETRY_DELAYS_MS) {
    try {
      return await sendRequest();
    } catch (error) {
      if (!isTemporaryError(error)) throw error;
      await waitForDelay(delayMs);
    }
  }
  return sendRequest();
}

/** Uploads `photo` and polls until the server has read it or its deadline has passed. */
export async function readPhoto(api: ApiClient, id: string, purpose: UploadPurpose, photo: Photo): Promise<CardSide> {
  const body = await photo.readBytes();
  if (body.byteLength > MAX_UPLOAD_BYTES) throw new ApiError('tooLarge', UPLOAD_SIZE_MESSAGE);
  const route = api.scorecards[':id'];
  const requestOptions = { init: { body }, headers: { 'Content-Type': 'application/octet-stream' } };
  let upload = await sendWithRetries(() =>
    readJson(route.image.$put({ param: { id }, query: { purpose } }, requestOptions)),
  );
  while (upload.status === 'uploaded' || upload.status === 'parsing') {
    await waitForDelay(POLL_INTERVAL_MS);
    upload = await sendWithRetries(() => readJson(route.$get({ param: { id } })));
  }
  return { photo, reading: upload.reading };
}
