import { z } from 'zod';
import type { ScorecardReading } from './reading';

export const MAX_UPLOAD_BYTES = 15 * 1024 * 1024;
export const UPLOAD_SIZE_MESSAGE = 'That photo is larger than 15 MB. Crop it or take another.';

/** A `course` scan is free and its reading has no players. A `round` upload needs a subscription. */
export const uploadQuerySchema = z.object({ purpose: z.enum(['course', 'round']) });
export type UploadPurpose = z.infer<typeof uploadQuerySchema>['purpose'];

export interface ScorecardUpload {
  id: string;
  status: 'uploaded' | 'parsing' | 'parsed' | 'failed';
  /** Null unless `status` is `parsed`. */
  reading: ScorecardReading | null;
}
