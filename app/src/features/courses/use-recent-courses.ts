import type { Course } from '@golf/core';
import { useAccount } from '../../account/context';

const MAX_RECENT_COURSES = 5;

/** All that a round needs from a course. */
export type PlayableCourse = Pick<Course, 'id' | 'name' | 'tees'>;

/** Derived from the rounds on this device, so it works offline. Call from an `observer` component. */
export function useRecentCourses(): PlayableCourse[] {
  const rounds = useAccount().rounds.loadedRounds.flatMap((syncedRound) => syncedRound.round ?? []);
  const coursesById = new Map<string, PlayableCourse>();
  for (const { courseId, courseName, tees } of rounds.sort((left, right) => right.date.localeCompare(left.date))) {
    if (!coursesById.has(courseId)) coursesById.set(courseId, { id: courseId, name: courseName, tees });
  }
  return [...coursesById.values()].slice(0, MAX_RECENT_COURSES);
}
