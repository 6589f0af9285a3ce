import { ApiError, idParamSchema, MAX_UPLOAD_BYTES, UPLOAD_SIZE_MESSAGE, uploadQuerySchema } from '@golf/core';
import { Hono } from 'hono';
import { bodyLimit } from 'hono/body-limit';
import { requireUser } from '../accounts/sessions';
import { requireSubscription } from '../accounts/subscription';
import type { AppEnv } from '../http/env';
import { consumeRateLimit, type RateLimit } from '../http/rate-limit';
import { validateInput } from '../http/validation';
import { createImageKey, readImage } from './images';
import { createUpload, getUpload } from './uploads';

const UPLOAD_LIMITS: RateLimit[] = [
  { name: 'uploadBurst', maxCount: 10, windowMinutes: 1, message: 'That’s a lot of photos. Try again in a minute.' },
  {
    name: 'uploadDaily',
    maxCount: 100,
    windowMinutes: 24 * 60,
    message: 'That’s 100 photos today. Try again tomorrow.',
  },
];

const limitImageSize = bodyLimit({
  maxSize: MAX_UPLOAD_BYTES,
  onError: () => {
    throw new ApiError('tooLarge', UPLOAD_SIZE_MESSAGE);
  },
});

export const scorecardRoutes = new Hono<AppEnv>()
  .put(
    '/:id/image',
    requireUser,
    validateInput('param', idParamSchema),
    validateInput('query', uploadQuerySchema),
    limitImageSize,
    async (context) => {
      const { services, userId } = context.var;
      const { id } = context.req.valid('param');
      const { purpose } = context.req.valid('query');
      if (purpose === 'round')
        await requireSubscription(services.db, [userId], services.clock.now(), 'Uploading a scorecard needs Pro.');
      for (const limit of UPLOAD_LIMITS) await consumeRateLimit(services, limit, userId);
      await createUpload(services, { id, userId, purpose, content: Buffer.from(await context.req.arrayBuffer()) });
      return context.json(await getUpload(services, userId, id));
    },
  )
  .get('/:id', requireUser, validateInput('param', idParamSchema), async (context) =>
    context.json(await getUpload(context.var.services, context.var.userId, context.req.valid('param').id)),
  )
  .get('/:id/image', requireUser, validateInput('param', idParamSchema), async (context) => {
    const { services, userId } = context.var;
    const { id } = await getUpload(services, userId, context.req.valid('param').id);
    const image = await readImage(services.settings, createImageKey(userId, id));
    return context.body(new Uint8Array(image), 200, { 'Content-Type': 'image/jpeg' });
  });
