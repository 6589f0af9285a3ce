import { ApiError, LIMITS, type CourseDetail, type CourseEdit } from '@golf/core';
import type { Knex } from 'knex';
import { queryRows } from '../database/query';
import {
  createCourseNotFoundError,
  getViewer,
  listCourseDetails,
  OWN_OR_SHARED_CONDITION,
  type Viewer,
} from './course-details';
import { addCourseWords, createSearchText, upsertTees } from './queries';

const MAX_LISTED_COURSE_COUNT = 50;

/** Creates or updates the user's own course. A public course stays as it is, and another user's is refused. */
async function upsertOwnCourse(trx: Knex, userId: string, courseId: string, edit: CourseEdit): Promise<void> {
  const { name, city, source, isShared } = edit;
  const searchText = createSearchText(edit);
  await trx('courses')
    .insert({ id: courseId, name, city, source, search_text: searchText, is_shared: isShared, created_by: userId })
    .onConflict('id')
    .merge(['name', 'city', 'search_text', 'is_shared'])
    .where('courses.created_by', userId);
  const [creatorId] = await trx('courses').where('id', courseId).pluck('created_by');
  if (creatorId === userId) await addCourseWords(trx, [searchText]);
  else if (creatorId !== null) throw createCourseNotFoundError();
}

/** Idempotent. The user's tees that `edit` does not list are kept. */
export async function saveCourseEdit(db: Knex, userId: string, courseId: string, edit: CourseEdit): Promise<void> {
  const tees = edit.tees.map((tee) => ({ ...tee, courseId }));
  await db.transaction(async (trx) => {
    await upsertOwnCourse(trx, userId, courseId, edit);
    if ((await upsertTees(trx, tees, userId)) < tees.length)
      throw new ApiError('forbidden', 'You can change only the tees that you added.');
    const ownTeeCount = await trx('tees')
      .where({ course_id: courseId, created_by: userId })
      .update({ is_shared: edit.isShared });
    if (ownTeeCount > LIMITS.teesPerCourse)
      throw new ApiError('invalid', `A course has at most ${LIMITS.teesPerCourse} tees.`);
  });
}

/** Deleting the last tee of the user's own course deletes the course. Rounds keep their own copies. */
export async function deleteOwnTee(db: Knex, userId: string, courseId: string, teeId: string): Promise<void> {
  await db.transaction(async (trx) => {
    const deletedCount = await trx('tees').where({ course_id: courseId, id: teeId, created_by: userId }).delete();
    if (deletedCount === 0) throw new ApiError('notFound', 'That tee isn’t one of yours, or it was already deleted.');
    await trx('courses')
      .where({ id: courseId, created_by: userId })
      .whereNotExists(trx('tees').where('course_id', courseId))
      .delete();
  });
}

async function listSavedCourseIds(db: Knex, viewer: Viewer): Promise<string[]> {
  const rows = await queryRows<{ id: string }>(
    db,
    `select id from courses join (
       select course_id as id, bool_or(created_by = :userId) as has_own_tee
       from tees where ${OWN_OR_SHARED_CONDITION} group by course_id
     ) as saved using (id)
     order by has_own_tee desc, search_text`,
    { ...viewer },
  );
  return rows.map((row) => row.id);
}

/** Lists the courses that have a tee of the user's, then those that have a tee shared by a friend. */
export async function listSavedCourses(db: Knex, userId: string): Promise<CourseDetail[]> {
  const viewer = await getViewer(db, userId);
  const courseIds = await listSavedCourseIds(db, viewer);
  return listCourseDetails(db, viewer, courseIds.slice(0, MAX_LISTED_COURSE_COUNT));
}

export async function exportOwnCourses(db: Knex, userId: string): Promise<unknown[]> {
  const viewer = { userId, friendIds: [] };
  const courses = await listCourseDetails(db, viewer, await listSavedCourseIds(db, viewer));
  return courses.map(({ id, name, city, isShared, tees, ownTeeIds }) => ({
    id,
    name,
    city,
    isShared,
    tees: tees.filter((tee) => ownTeeIds.includes(tee.id)),
  }));
}
