import type { Feature } from '../feature';
import { exportOwnCourses } from './user-courses';

export const coursesFeature: Feature = {
  exportUserData: async ({ db }, userId) => ({ courses: await exportOwnCourses(db, userId) }),
};
