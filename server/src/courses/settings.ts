import { z } from 'zod';
import { optionalUrlSetting } from '../setting-group';

export const COURSE_SETTINGS = {
  COURSE_SERVICE_URL: optionalUrlSetting,
  COURSE_SERVICE_KEY: z.string().optional(),
};
