import { createHash } from 'node:crypto';
import { fillCardGaps, normalizeSearchText, type PartialCard } from '@golf/core';
import type { Knex } from 'knex';
import { addCourseWords, createSearchText, upsertTees, type CourseTee } from './queries';

/** A public course as a file gives it. An empty string or null is an unknown value. */
export interface CatalogCourse extends PartialCard {
  id: string;
  name: string;
  city: string;
  region: string;
  latitude: number | null;
  longitude: number | null;
  totalPar: number | null;
  /** Null for a course that is not from the directory. */
  directoryUpdatedAt: Date | null;
}

const WOMEN_LABEL = /^(f|w|l|female|wom[ae]ns?|lady|ladies)$/;

/** Returns the same version 8 UUID for every spelling of `name`, so that importing again updates instead of adding. */
export function createCatalogId(name: string): string {
  const hash = createHash('sha256').update(normalizeSearchText(name)).digest('hex');
  return `${hash.slice(0, 8)}-${hash.slice(8, 12)}-8${hash.slice(13, 16)}-8${hash.slice(17, 20)}-${hash.slice(20, 32)}`;
}

/** Men's and women's ratings of one tee are two tees. */
export function getCatalogTeeName(name: string, gender: string): string {
  return WOMEN_LABEL.test(normalizeSearchText(gender)) ? `${name} (women)` : name;
}

/** The later directory release wins, whichever was imported first; the other fills its gaps. */
function mergeCourses(stored: CatalogCourse, incoming: CatalogCourse): CatalogCourse {
  const isOutdated = (incoming.directoryUpdatedAt?.getTime() ?? Infinity) < (stored.directoryUpdatedAt?.getTime() ?? 0);
  const [newer, older] = isOutdated ? [stored, incoming] : [incoming, stored];
  return {
    ...newer,
    ...fillCardGaps(newer, older),
    city: newer.city || older.city,
    region: newer.region || older.region,
    latitude: newer.latitude ?? older.latitude,
    longitude: newer.longitude ?? older.longitude,
    totalPar: newer.totalPar ?? older.totalPar,
    directoryUpdatedAt: newer.directoryUpdatedAt ?? older.directoryUpdatedAt,
  };
}

function mergeTees(stored: CourseTee, incoming: CourseTee): CourseTee {
  return {
    ...incoming,
    ...fillCardGaps(incoming, stored),
    rating: incoming.rating ?? stored.rating,
    slope: incoming.slope ?? stored.slope,
  };
}

function mergeById<Item extends { id: string }>(
  items: Item[],
  mergeItems: (earlier: Item, later: Item) => Item,
): Item[] {
  const itemsById = new Map<string, Item>();
  for (const item of items) {
    const earlierItem = itemsById.get(item.id);
    itemsById.set(item.id, earlierItem ? mergeItems(earlierItem, item) : item);
  }
  return [...itemsById.values()];
}

/** Adds or updates public courses. An unknown value never replaces a known one. */
export async function saveCatalogCourses(trx: Knex.Transaction, incomingCourses: CatalogCourse[]): Promise<void> {
  const storedCourses = await trx('courses')
    .whereRaw('id = any (?)', [incomingCourses.map((course) => course.id)])
    .select('id', 'name', 'city', 'region', 'latitude', 'longitude', 'total_par as totalPar', 'pars')
    .select<CatalogCourse[]>('hole_handicaps as holeHandicaps', 'directory_updated_at as directoryUpdatedAt')
    .forUpdate();
  const courses = mergeById([...storedCourses, ...incomingCourses], mergeCourses);
  const rows = courses.map(({ totalPar, holeHandicaps, directoryUpdatedAt, ...course }) => ({
    ...course,
    search_text: createSearchText(course),
    total_par: totalPar,
    hole_handicaps: holeHandicaps,
    directory_updated_at: directoryUpdatedAt,
    source: 'catalog',
  }));
  await trx('courses').insert(rows).onConflict('id').merge().where('courses.source', 'catalog');
  await addCourseWords(trx, courses.map(createSearchText));
}

/** Adds or updates public tees. An unknown value never replaces a known one. */
export async function saveCatalogTees(trx: Knex.Transaction, incomingTees: Omit<CourseTee, 'id'>[]): Promise<void> {
  const tees = incomingTees.map((tee) => ({ ...tee, id: createCatalogId(`${tee.courseId} ${tee.name}`) }));
  const storedTees = await trx('tees')
    .whereRaw('course_id = any (?) and id = any (?)', [tees.map((tee) => tee.courseId), tees.map((tee) => tee.id)])
    .select('course_id as courseId', 'id', 'name', 'rating', 'slope')
    .select<CourseTee[]>('pars', 'hole_handicaps as holeHandicaps');
  await upsertTees(trx, mergeById([...storedTees, ...tees], mergeTees), null);
}
