import { randomUUID } from 'node:crypto';
import { createCourseEdit } from '../support/courses';
import { NEUTRAL_COURSE } from '../support/rounds';
import { ACCOUNTS, listAccountsExcept, NOBODY, SUBSCRIBERS } from './roles';

export const COURSE_ROWS = [
  { route: 'GET /api/courses', allowed: ACCOUNTS, createInput: () => ({ query: { text: 'kettle' } }) },
  {
    route: 'POST /api/courses/nearby',
    allowed: ACCOUNTS,
    createInput: () => ({ body: { latitude: 56.3, longitude: -2.8 } }),
  },
  { route: 'GET /api/courses/saved', allowed: ACCOUNTS },
  {
    route: 'GET /api/courses/:id',
    variant: 'private',
    allowed: ['owner'],
    createInput: ({ privateCourse }) => ({ params: [privateCourse.id] }),
  },
  {
    route: 'GET /api/courses/:id',
    variant: 'shared',
    allowed: ['owner', 'friend'],
    createInput: ({ sharedCourse }) => ({ params: [sharedCourse.id] }),
  },
  {
    route: 'PUT /api/courses/:id',
    variant: 'new',
    allowed: ACCOUNTS,
    createInput: () => ({ params: [randomUUID()], body: createCourseEdit() }),
  },
  {
    route: 'PUT /api/courses/:id',
    variant: 'shared',
    allowed: ['owner'],
    createInput: ({ sharedCourse }) => ({ params: [sharedCourse.id], body: createCourseEdit() }),
  },
  {
    route: 'DELETE /api/courses/:id/tees/:teeId',
    variant: 'shared',
    allowed: ['owner'],
    createInput: ({ sharedCourse }) => ({ params: [sharedCourse.id, sharedCourse.tees[0].id] }),
  },
  {
    route: 'DELETE /api/courses/:id/tees/:teeId',
    variant: 'public',
    allowed: NOBODY,
    createInput: () => ({ params: [NEUTRAL_COURSE.id, NEUTRAL_COURSE.tees[0].id] }),
  },

  {
    route: 'PUT /api/scorecards/:id/image',
    variant: 'a course scan under the owner’s upload id',
    allowed: ['owner'],
    createInput: ({ uploadId, image }) => ({ params: [uploadId], query: { purpose: 'course' }, body: image }),
  },
  {
    route: 'PUT /api/scorecards/:id/image',
    variant: 'a paper round under the owner’s upload id',
    allowed: ['owner'],
    subscriptionRequired: listAccountsExcept(...SUBSCRIBERS),
    createInput: ({ uploadId, image }) => ({ params: [uploadId], query: { purpose: 'round' }, body: image }),
  },
  { route: 'GET /api/scorecards/:id', allowed: ['owner'], createInput: ({ uploadId }) => ({ params: [uploadId] }) },
  {
    route: 'GET /api/scorecards/:id/image',
    allowed: ['owner'],
    createInput: ({ uploadId }) => ({ params: [uploadId] }),
  },
];
