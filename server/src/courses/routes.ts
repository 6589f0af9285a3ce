import { coordinatesSchema, courseEditSchema, courseSearchSchema, idParamSchema, teeParamSchema } from '@golf/core';
import { Hono } from 'hono';
import { requireUser } from '../accounts/sessions';
import type { AppEnv } from '../http/env';
import { consumeRateLimit, type RateLimit } from '../http/rate-limit';
import { validateInput } from '../http/validation';
import { getCourseDetail } from './course-details';
import { fetchTeesIfDue } from './course-service';
import { listNearbyCourses, searchCourses } from './search';
import { deleteOwnTee, listSavedCourses, saveCourseEdit } from './user-courses';

const COURSE_EDIT_LIMIT: RateLimit = {
  name: 'courseEdit',
  maxCount: 120,
  windowMinutes: 60,
  message: 'That’s a lot of course changes. Try again in an hour.',
};

export const courseRoutes = new Hono<AppEnv>()
  .get('/', requireUser, validateInput('query', courseSearchSchema), async (context) => {
    const { services, userId } = context.var;
    return context.json({ courses: await searchCourses(services.db, userId, context.req.valid('query').text) });
  })
  // A POST keeps the user's position out of URLs, which proxies log.
  .post('/nearby', requireUser, validateInput('json', coordinatesSchema), async (context) => {
    const { services, userId } = context.var;
    return context.json({ courses: await listNearbyCourses(services.db, userId, context.req.valid('json')) });
  })
  .get('/saved', requireUser, async (context) =>
    context.json({ courses: await listSavedCourses(context.var.services.db, context.var.userId) }),
  )
  .get('/:id', requireUser, validateInput('param', idParamSchema), async (context) => {
    const { services, userId } = context.var;
    const { id } = context.req.valid('param');
    await fetchTeesIfDue(services, id);
    return context.json(await getCourseDetail(services.db, userId, id));
  })
  .put(
    '/:id',
    requireUser,
    validateInput('param', idParamSchema),
    validateInput('json', courseEditSchema),
    async (context) => {
      const { services, userId } = context.var;
      const { id } = context.req.valid('param');
      await consumeRateLimit(services, COURSE_EDIT_LIMIT, userId);
      await saveCourseEdit(services.db, userId, id, context.req.valid('json'));
      return context.json(await getCourseDetail(services.db, userId, id));
    },
  )
  .delete('/:id/tees/:teeId', requireUser, validateInput('param', teeParamSchema), async (context) => {
    const { id, teeId } = context.req.valid('param');
    await deleteOwnTee(context.var.services.db, context.var.userId, id, teeId);
    return context.json({});
  });
