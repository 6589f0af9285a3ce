import { ApiError, normalizeSearchText, STARTER_COURSES, type Course, type NewCourse } from '@golf/core';
import type { Knex } from 'knex';
import { queryRows } from '../database/query';

const MAX_SEARCH_RESULTS = 30;

/** Returns false when a course with the same id exists. */
async function insertCourse(trx: Knex.Transaction, course: Course, createdBy: string | null): Promise<boolean> {
  const { id, name, city, source, tees } = course;
  const insertedRows = await trx('courses')
    .insert({ id, name, city, source, created_by: createdBy, search_text: normalizeSearchText(`${name} ${city}`) })
    .onConflict('id')
    .ignore()
    .returning('id');
  if (insertedRows.length === 0) return false;
  await trx('tees').insert(
    tees.map(({ holeHandicaps, ...tee }) => ({ ...tee, course_id: id, hole_handicaps: holeHandicaps })),
  );
  return true;
}

export async function seedStarterCourses(db: Knex): Promise<void> {
  await db.transaction(async (trx) => {
    for (const course of STARTER_COURSES) await insertCourse(trx, course, null);
  });
}

/** Idempotent for the course's creator. */
export async function createCourse(db: Knex, userId: string, course: NewCourse): Promise<void> {
  await db.transaction(async (trx) => {
    if (await insertCourse(trx, { ...course, source: 'typed' }, userId)) return;
    const ownCourse = await trx('courses').where({ id: course.id, created_by: userId }).first('id');
    if (!ownCourse) throw new ApiError('conflict', 'That course id is already in use.');
  });
}

export function searchCourses(db: Knex, userId: string, text: string): Promise<Course[]> {
  return queryRows<Course>(
    db,
    `select id, name, city, source,
       (select json_agg(json_build_object('id', id, 'name', name, 'rating', rating, 'slope', slope,
          'pars', pars, 'holeHandicaps', hole_handicaps) order by rating desc)
        from tees where course_id = courses.id) as tees
     from courses
     where search_text like all (:patterns) and (created_by is null or created_by = :userId)
     order by name limit :limit`,
    {
      patterns: normalizeSearchText(text)
        .split(' ')
        .map((word) => `%${word}%`),
      userId,
      limit: MAX_SEARCH_RESULTS,
    },
  );
}
