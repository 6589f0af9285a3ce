import { ApiError, type CourseDetail, type CourseEdit } from '@golf/core';
import { useQuery, type QueryClient, type QueryKey } from '@tanstack/react-query';
import type { Account } from '../../account/account';
import { useAccount } from '../../account/context';
import { readJson } from '../../api/client';
import { isAccessError } from '../../api/errors';
import { useRefetchOnFocus } from '../../api/use-refetch-on-focus';
import { showError, showToast } from '../../ui/toasts';
import { isTemporaryError } from '../scorecards/read-photo';

const SAVED_COURSES_KEY = ['savedCourses'];
/** Edits made offline. The query cache stores them in SQLite until they are sent. */
const PENDING_EDITS_KEY = ['pendingCourseEdits'];

interface CourseEditRequest {
  param: { id: string };
  json: CourseEdit;
}

export function getCourseKey(courseId: string): QueryKey {
  return ['course', courseId];
}

function listPendingEdits(queryClient: QueryClient): CourseEditRequest[] {
  return queryClient.getQueryData(PENDING_EDITS_KEY) ?? [];
}

/** Sends the oldest edit first. An edit that the server refuses is reported and dropped, so that it blocks no other. */
async function sendPendingEdits({ api, queryClient }: Account): Promise<void> {
  for (const request of listPendingEdits(queryClient)) {
    await api.courses[':id'].$put(request).catch((error: unknown) => {
      const isRefused = isAccessError(error) || (error instanceof ApiError && error.code === 'invalid');
      if (!isRefused) throw error;
      showError(error);
    });
    const sentJson = JSON.stringify(request);
    const remainingEdits = listPendingEdits(queryClient).filter((other) => JSON.stringify(other) !== sentJson);
    queryClient.setQueryData(PENDING_EDITS_KEY, remainingEdits);
  }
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

/** Works offline: the course can be played at once, and the edit is sent when the saved courses next load. */
export async function saveCourse(
  account: Account,
  course: CourseDetail | undefined,
  request: CourseEditRequest,
): Promise<CourseDetail> {
  const { api, queryClient } = account;
  let savedCourse: CourseDetail;
  try {
    await sendPendingEdits(account);
    savedCourse = await readJson(api.courses[':id'].$put(request));
  } catch (error) {
    if (!isTemporaryError(error)) throw error;
    queryClient.setQueryData(PENDING_EDITS_KEY, [...listPendingEdits(queryClient), request]);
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
      await sendPendingEdits(account);
      return (await readJson(account.api.courses.saved.$get())).courses;
    },
  });
  useRefetchOnFocus(query);
  return query.data ?? [];
}
