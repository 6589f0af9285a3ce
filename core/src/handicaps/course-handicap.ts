import { sumNumbers } from '../collections';
import type { Tee } from '../courses/tee';

/** An unrounded course handicap is an integer multiple of 1 / 2260 (113 × tenths × halves). */
export const COURSE_HANDICAP_DENOMINATOR = 2260;
const STANDARD_SLOPE = 113;

/** Rounds the integer fraction `numerator / denominator`; an exact half rounds towards +∞. */
export function roundFraction(numerator: number, denominator: number): number {
  return Math.floor((2 * numerator + denominator) / (2 * denominator));
}

/** Returns the index in tenths. Nine holes use half of it, rounded to a tenth. */
export function getIndexTenths(handicapIndex: number, holeCount: number): number {
  const fullIndexTenths = Math.round(handicapIndex * 10);
  return holeCount === 9 ? roundFraction(fullIndexTenths, 2) : fullIndexTenths;
}

/** Returns the unrounded course handicap × `COURSE_HANDICAP_DENOMINATOR`, an integer. */
export function getCourseHandicapNumerator(handicapIndex: number, tee: Tee, holeCount: number): number {
  const indexTenths = getIndexTenths(handicapIndex, holeCount);
  const ratingOverParTenths = Math.round(tee.rating * 10) - 10 * sumNumbers(tee.pars);
  // Nine holes on an 18-hole tee take half of its (rating − par).
  const ratingHalves = holeCount < tee.pars.length ? 1 : 2;
  return 2 * indexTenths * tee.slope + ratingHalves * ratingOverParTenths * STANDARD_SLOPE;
}

export function getCourseHandicap(handicapIndex: number, tee: Tee, holeCount: number): number {
  return roundFraction(getCourseHandicapNumerator(handicapIndex, tee, holeCount), COURSE_HANDICAP_DENOMINATOR);
}
