import type { CourseDetail } from '@golf/core';
import { useQuery, type QueryKey } from '@tanstack/react-query';
import type { Account } from '../../account/account';
import { useAccount } from '../../account/context';
import { readJson } from '../../api/client';
import { useRefetchOnFocus } from '../../api/use-refetch-on-focus';
import type { CourseEditRequest } from '../../sync/course-edit-queue';
import { showToast } from '../../ui/toasts';
import { isTemporaryError } from '../scorecards/read-photo';

const SAVED_COURSES_KEY = ['savedCourses'];

export function getCourseKey(courseId: string): QueryKey {
  return ['course', courseId];
}

/** Returns what the server will answer once it receives the edit. `course` is undefined for a new course. */
function applyEdit(course: CourseDetail | undefined, { param, json: edit }: CourseEditRequest): CourseDetail {
  const editedTeeIds = edit.tees.map((tee) => tee.id);
  const otherTees = course?.tees.filter((tee) => !editedTeeIds.includes(tee.id)) ?? [];
  return {
    id: param.id,
    region: '',
    source: edit.source,
    owner: 'user',
    isFromDirectory: false,
    knownCard: { pars: [], holeHandicaps: [] },
    unfinishedTees: [],
    ...course,
    name: edit.name,
    city: edit.city,
    isShared: edit.isShared,
    tees: [...edit.tees, ...otherTees],
    ownTeeIds: [...editedTeeIds, ...(course?.ownTeeIds ?? [])],
  };
}

/** Works offline: the course can be played at once, and the edit is sent when the connection returns. */
export async function saveCourse(
  account: Account,
  course: CourseDetail | undefined,
  request: CourseEditRequest,
): Promise<CourseDetail> {
  const { api, queryClient, courseEdits } = account;
  let savedCourse: CourseDetail;
  try {
    await courseEdits.sendEdits();
    savedCourse = await readJson(api.courses[':id'].$put(request));
  } catch (error) {
    if (!isTemporaryError(error)) throw error;
    await courseEdits.addEdit(request);
    savedCourse = applyEdit(course, request);
    showToast('Saved on this phone, and ready to play.');
  }
  queryClient.setQueryData(getCourseKey(savedCourse.id), savedCourse);
  queryClient.setQueryData<CourseDetail[]>(SAVED_COURSES_KEY, (courses = []) => [
    savedCourse,
    ...courses.filter(({ id }) => id !== savedCourse.id),
  ]);
  return savedCourse;
}

/** The courses with a tee that the user added or that a friend shared, cached for offline use. */
export function useSavedCourses(): CourseDetail[] {
  const account = useAccount();
  const query = useQuery({
    queryKey: SAVED_COURSES_KEY,
    queryFn: async (): Promise<CourseDetail[]> => {
      await account.courseEdits.sendEdits();
      return (await readJson(account.api.courses.saved.$get())).courses;
    },
  });
  useRefetchOnFocus(query);
  return query.data ?? [];
}
