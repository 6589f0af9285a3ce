import {
  getItem,
  normalizeSearchText,
  requireDefined,
  type Coordinates,
  type CourseDetail,
  type NearbyCourse,
} from '@golf/core';
import type { Knex } from 'knex';
import { queryRows } from '../database/query';
import { getViewer, listCourseDetails, OWN_OR_SHARED_CONDITION, type Viewer } from './course-details';
import { listSearchWords, listSingleEdits, listSplits, listSynonyms } from './search-words';

const MAX_RESULT_COUNT = 30;
/** Bounds the cost of ranking for a word that thousands of courses have. */
const MAX_RANKED_COUNT = 400;
/** With fewer results than this, the text may hold a typo. */
const MIN_EXACT_RESULT_COUNT = 3;
const EARTH_DIAMETER_KM = 12_742;

/** Finds the courses that have one of the terms of each group. Terms are normalized words, with `:*` for a prefix. */
async function findCourseIds(db: Knex, viewer: Viewer, text: string, termGroups: string[][]): Promise<string[]> {
  // Materializing hides the limit from the planner, which would otherwise scan the table in the hope of early matches.
  const rows = await queryRows<{ id: string }>(
    db,
    `with public_matches as materialized (
       select id, name, created_by from courses
       where created_by is null and not is_duplicate and search_vector @@ :query ::tsquery
     )
     select id from (
       (select * from public_matches limit ${MAX_RANKED_COUNT})
       union all
       select id, name, created_by from courses
       where ${OWN_OR_SHARED_CONDITION} and search_vector @@ :query ::tsquery
     ) as matches
     order by created_by is null, word_similarity(:text, name) desc, length(name), name
     limit ${MAX_RESULT_COUNT}`,
    { ...viewer, text: normalizeSearchText(text), query: termGroups.map((terms) => `(${terms.join('|')})`).join('&') },
  );
  return rows.map((row) => row.id);
}

function listPrefixTerms(word: string): string[] {
  return [`${word}:*`, ...listSynonyms(word)];
}

/** Returns the terms that are at most one typo away from `words[index]`. A missing or stray space is a typo too. */
async function listTypoTerms(db: Knex, words: string[], index: number): Promise<string[]> {
  const word = getItem(words, index);
  const joinedWords = [`${words[index - 1] ?? ''}${word}`, `${word}${words[index + 1] ?? ''}`];
  const corrections = await db('course_words')
    .whereRaw('word = any (?)', [[...listSingleEdits(word), ...joinedWords]])
    .pluck<string[]>('word');
  const splitTerms = listSplits(word).map(([head, tail]) => `(${head}&${tail})`);
  return [...listPrefixTerms(word), ...corrections, ...splitTerms];
}

/** Lists matches of whole words first, then of the beginnings of words, then of words with one typo. */
export async function searchCourses(db: Knex, userId: string, text: string): Promise<CourseDetail[]> {
  const words = listSearchWords(text);
  if (words.length === 0) return [];
  const viewer = await getViewer(db, userId);
  const courseIds = new Set<string>();
  const addMatches = async (termGroups: string[][]): Promise<void> => {
    for (const id of await findCourseIds(db, viewer, text, termGroups)) courseIds.add(id);
  };

  await addMatches(words.map(listSynonyms));
  if (courseIds.size < MAX_RESULT_COUNT) await addMatches(words.map(listPrefixTerms));
  if (courseIds.size < MIN_EXACT_RESULT_COUNT)
    await addMatches(await Promise.all(words.map((_, index) => listTypoTerms(db, words, index))));
  return listCourseDetails(db, viewer, [...courseIds].slice(0, MAX_RESULT_COUNT));
}

export async function listNearbyCourses(db: Knex, userId: string, coordinates: Coordinates): Promise<NearbyCourse[]> {
  const rows = await queryRows<{ id: string; chordLength: number }>(
    db,
    `select id, unit_vector <-> to_unit_vector(:latitude, :longitude) as "chordLength"
     from courses where unit_vector is not null and not is_duplicate
     order by "chordLength" limit ${MAX_RESULT_COUNT}`,
    // Rounded, because PostgreSQL raises an underflow error for a subnormal product.
    { latitude: coordinates.latitude.toFixed(6), longitude: coordinates.longitude.toFixed(6) },
  );
  const distancesKm = new Map(
    rows.map(({ id, chordLength }) => [id, EARTH_DIAMETER_KM * Math.asin(Math.min(1, chordLength / 2))]),
  );
  const courses = await listCourseDetails(db, await getViewer(db, userId), [...distancesKm.keys()]);
  return courses.map((course) => ({
    ...course,
    distanceKm: requireDefined(distancesKm.get(course.id), 'the distance of a nearby course'),
  }));
}
