import type { Course } from './course';
import type { Tee } from './tee';

type TeeRating = [name: string, rating: number, slope: number];

function createSampleId(courseNumber: number, teeNumber: number): string {
  return `00000000-0000-4000-8000-000000000${courseNumber}0${teeNumber}`;
}

function createSampleCourse(
  courseNumber: number,
  name: string,
  card: Pick<Tee, 'pars' | 'holeHandicaps'>,
  teeRatings: TeeRating[],
): Course {
  const tees = teeRatings.map(([teeName, rating, slope], index) => ({
    id: createSampleId(courseNumber, index + 1),
    name: teeName,
    rating,
    slope,
    ...card,
  }));
  return { id: createSampleId(courseNumber, 0), name, city: '', source: 'sample', tees };
}

/** Fictional courses bundled with the app and the database, so that a first round needs no typing. */
export const STARTER_COURSES: Course[] = [
  createSampleCourse(
    1,
    'Pine Hollow (sample)',
    {
      pars: [4, 5, 3, 4, 4, 3, 5, 4, 4, 4, 3, 5, 4, 4, 3, 4, 5, 4],
      holeHandicaps: [7, 3, 15, 1, 11, 17, 5, 9, 13, 8, 16, 4, 2, 10, 18, 12, 6, 14],
    },
    [
      ['Blue', 72, 130],
      ['White', 70.4, 124],
      ['Red', 67.8, 115],
    ],
  ),
  createSampleCourse(
    2,
    'Gorse Point Links (sample)',
    {
      pars: [4, 4, 4, 3, 5, 4, 4, 3, 5, 4, 4, 3, 5, 4, 4, 3, 4, 5],
      holeHandicaps: [12, 4, 8, 16, 6, 2, 10, 18, 14, 5, 1, 15, 11, 7, 3, 17, 9, 13],
    },
    [
      ['White', 72, 113],
      ['Gold', 69.1, 108],
    ],
  ),
  createSampleCourse(
    3,
    'Millbrook Nine (sample)',
    { pars: [4, 3, 5, 4, 4, 3, 4, 5, 4], holeHandicaps: [4, 9, 2, 6, 1, 8, 5, 3, 7] },
    [
      ['White', 35.2, 118],
      ['Red', 33.6, 110],
    ],
  ),
];
