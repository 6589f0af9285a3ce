import { normalizeSearchText, STARTER_COURSES, type PartialTee } from '@golf/core';
import type { Knex } from 'knex';

export interface CourseTee extends PartialTee {
  courseId: string;
}

export function createSearchText({ name, city, region = '' }: { name: string; city: string; region?: string }): string {
  return normalizeSearchText(`${name} ${city} ${region}`);
}

export async function addCourseWords(db: Knex, searchTexts: readonly string[]): Promise<void> {
  // Sorted, so that concurrent transactions take their locks in the same order.
  const words = [...new Set(searchTexts.flatMap((searchText) => searchText.split(' ')))].sort();
  await db.raw('insert into course_words select unnest(:words ::text[]) on conflict do nothing', { words });
}

/** Writes public tees when `createdBy` is null. Skips a tee whose id belongs to another creator, and returns the count written. */
export async function upsertTees(db: Knex, tees: readonly CourseTee[], createdBy: string | null): Promise<number> {
  if (tees.length === 0) return 0;
  const writtenRows = await db('tees')
    .insert(
      tees.map(({ courseId, holeHandicaps, ...tee }) => ({
        ...tee,
        course_id: courseId,
        hole_handicaps: holeHandicaps,
        created_by: createdBy,
      })),
    )
    .onConflict(['course_id', 'id'])
    .merge()
    .where('tees.created_by', createdBy)
    .returning('id');
  return writtenRows.length;
}

export async function seedStarterCourses(db: Knex): Promise<void> {
  const rows = STARTER_COURSES.map(({ tees, ...course }) => ({ ...course, search_text: createSearchText(course) }));
  const tees = STARTER_COURSES.flatMap((course) => course.tees.map((tee) => ({ ...tee, courseId: course.id })));
  await db.transaction(async (trx) => {
    await trx('courses').insert(rows).onConflict('id').ignore();
    await addCourseWords(trx, STARTER_COURSES.map(createSearchText));
    await upsertTees(trx, tees, null);
  });
}
