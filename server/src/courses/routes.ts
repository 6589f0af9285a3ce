import { courseSearchSchema, newCourseSchema } from '@golf/core';
import { Hono } from 'hono';
import { requireUser } from '../accounts/sessions';
import type { AppEnv } from '../http/env';
import { validateInput } from '../http/validation';
import { createCourse, searchCourses } from './queries';

export const courseRoutes = new Hono<AppEnv>()
  .get('/', requireUser, validateInput('query', courseSearchSchema), async (context) => {
    const { services, userId } = context.var;
    return context.json({ courses: await searchCourses(services.db, userId, context.req.valid('query').text) });
  })
  .post('/', requireUser, validateInput('json', newCourseSchema), async (context) => {
    await createCourse(context.var.services.db, context.var.userId, context.req.valid('json'));
    return context.json({});
  });
