import {
  ApiError,
  LIMITS,
  teeSchema,
  trimNineHoleCard,
  type CourseDetail,
  type PartialCard,
  type PartialTee,
  type Tee,
} from '@golf/core';
import type { Knex } from 'knex';
import { queryRows } from '../database/query';
import { listFriendIds } from '../friends/round-access';

export interface Viewer {
  userId: string;
  friendIds: string[];
}

interface TeeRow extends PartialTee {
  createdBy: string | null;
  isShared: boolean;
}

interface CourseRow
  extends PartialCard, Pick<CourseDetail, 'id' | 'name' | 'city' | 'region' | 'source' | 'owner' | 'isFromDirectory'> {
  totalPar: number | null;
  teeRows: TeeRow[];
}

/** Selects the rows of `courses` or `tees` that the viewer created or that a friend shared. Binds a `Viewer`. */
export const OWN_OR_SHARED_CONDITION = '(created_by = :userId or (is_shared and created_by = any (:friendIds)))';

export async function getViewer(db: Knex, userId: string): Promise<Viewer> {
  return { userId, friendIds: await listFriendIds(db, userId) };
}

export function createCourseNotFoundError(): ApiError {
  return new ApiError('notFound', 'That course isn’t available. It may have been deleted or made private.');
}

function toCourseDetail(
  { totalPar, pars, holeHandicaps, teeRows, ...course }: CourseRow,
  userId: string,
): CourseDetail {
  const playableTees: Tee[] = [];
  const unfinishedTees: PartialTee[] = [];
  for (const { createdBy, isShared, ...storedTee } of teeRows) {
    const tee = { ...storedTee, ...trimNineHoleCard(storedTee, storedTee.rating) };
    const parsed = teeSchema.safeParse(tee);
    if (parsed.success) playableTees.push(parsed.data);
    else unfinishedTees.push(tee);
  }
  const ownTeeRows = teeRows.filter((row) => row.createdBy === userId);
  return {
    ...course,
    tees: playableTees.slice(0, LIMITS.teesPerCourse).sort((left, right) => right.rating - left.rating),
    unfinishedTees: unfinishedTees.filter(({ name }) => !playableTees.some((tee) => tee.name === name)),
    ownTeeIds: ownTeeRows.map((row) => row.id),
    isShared: ownTeeRows.some((row) => row.isShared),
    knownCard: trimNineHoleCard({ pars, holeHandicaps }, totalPar),
  };
}

/** Returns the courses that `viewer` may see, in the order of `courseIds`. */
export async function listCourseDetails(db: Knex, viewer: Viewer, courseIds: string[]): Promise<CourseDetail[]> {
  // The viewer's own tees come first, so that the limit on a course's tees never drops one of them.
  const rows = await queryRows<CourseRow>(
    db,
    `select id, name, city, region, source, total_par as "totalPar", pars, hole_handicaps as "holeHandicaps",
       directory_updated_at is not null as "isFromDirectory",
       case when created_by is null then 'public' when created_by = :userId then 'user' else 'friend' end as owner,
       (select coalesce(json_agg(json_build_object('id', id, 'name', name, 'rating', rating, 'slope', slope,
           'pars', pars, 'holeHandicaps', hole_handicaps, 'createdBy', created_by, 'isShared', is_shared)
           order by created_by is distinct from :userId, rating desc nulls last, name), '[]')
         from tees where course_id = courses.id and (created_by is null or ${OWN_OR_SHARED_CONDITION})) as "teeRows"
     from unnest(:courseIds ::uuid[]) with ordinality as requested (id, position) join courses using (id)
     where created_by is null or ${OWN_OR_SHARED_CONDITION}
     order by position`,
    { ...viewer, courseIds },
  );
  return rows.map((row) => toCourseDetail(row, viewer.userId));
}

export async function getCourseDetail(db: Knex, userId: string, courseId: string): Promise<CourseDetail> {
  const [course] = await listCourseDetails(db, await getViewer(db, userId), [courseId]);
  if (!course) throw createCourseNotFoundError();
  return course;
}
