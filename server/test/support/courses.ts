import { randomUUID } from 'node:crypto';
import { createRange, STARTER_COURSES } from '@golf/core';
import { stringify } from 'csv-stringify/sync';
import { importCourses } from '../../src/courses/import/import-courses';

export const { pars: PARS, holeHandicaps: HOLE_HANDICAPS } = STARTER_COURSES[0].tees[0];

function createHoleColumns(suffix, values) {
  return Object.fromEntries(createRange(1, 18).map((hole) => [`hole_${hole}_${suffix}`, values[hole - 1]]));
}

/** Imports `courses` as a file in the directory's format, and returns the import's report. */
export function importDirectory(server, courses) {
  const rows = courses.map(({ pars = PARS, holeHandicaps = HOLE_HANDICAPS, ...course }) => ({
    id: randomUUID(),
    name: 'Heron Marsh Golf Club',
    latitude: null,
    longitude: null,
    state: 'NY',
    city: 'Eastport',
    par: 72,
    updated_at: '2026-04-15T22:09:16.005505+00:00',
    ...course,
    ...createHoleColumns('par', pars),
    ...createHoleColumns('hcp', holeHandicaps),
  }));
  return importCourses(server.db, Buffer.from(stringify(rows, { header: true })));
}

export function createTee(overrides = {}) {
  return {
    id: randomUUID(),
    name: 'White',
    rating: 70.4,
    slope: 124,
    pars: PARS,
    holeHandicaps: HOLE_HANDICAPS,
    ...overrides,
  };
}

export function createCourseEdit(overrides = {}) {
  return {
    name: 'Kettle Ridge',
    city: 'Eastport',
    source: 'typed',
    tees: [createTee()],
    isShared: false,
    ...overrides,
  };
}

export async function searchCourses(account, text) {
  return (await account.get(`/courses?text=${encodeURIComponent(text)}`)).body.courses;
}
