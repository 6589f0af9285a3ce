import { z } from 'zod';

export const COURSE_SETTINGS = {
  COURSE_SERVICE_URL: z.url({ protocol: /^https?$/, error: 'must be an http:// or https:// URL' }).optional(),
  COURSE_SERVICE_KEY: z.string().optional(),
};
