import {
  courseNameSchema,
  createOptionalTextSchema,
  createRange,
  holeHandicapSchema,
  idSchema,
  latitudeSchema,
  LIMITS,
  listRepeatedHandicapHoles,
  longitudeSchema,
  parSchema,
  ratingSchema,
  slopeSchema,
  teeNameSchema,
  teeSchema,
  trimNineHoleCard,
  type PartialCard,
} from '@golf/core';
import { z } from 'zod';
import { createCatalogId, getCatalogTeeName, type CatalogCourse } from '../catalog';
import type { CourseTee } from '../queries';
import type { CourseTable, TableRow } from './course-table';

export interface CourseRow {
  course: CatalogCourse;
  tee: Omit<CourseTee, 'id'> | null;
  /** What the row lacks; empty for a complete row. */
  gaps: string[];
}

/** Rejects one row. The import continues with the next. */
export class RowError extends Error {}

type Cells = TableRow['cells'];
type NumberReader = (cells: Cells, column: string, schema: z.ZodType<number, number>) => number | null;

const BLANK_NUMBER = /^(|0+([.,]0+)?|[-–—?]+|#?n\/?a|null|none|nan)$/i;
const DECIMAL_NUMBER = /^[+-]?\d+([.,]\d+)?(e[+-]?\d+)?$/i;
/** Spreadsheets keep a number as text by writing '4 or ="4". */
const TEXT_MARKERS = /^'|^="|"$/g;
const REPLACEMENT_CHARACTER = '\uFFFD';

const locationNameSchema = createOptionalTextSchema(LIMITS.titleLength);
const totalParSchema = z.int().min(27).max(90);
const updateTimeSchema = z.iso.datetime({ offset: true });

function validateCell<Value>(cells: Cells, column: string, schema: z.ZodType<Value>, value: unknown): Value {
  const parsed = schema.safeParse(value);
  if (parsed.success) return parsed.data;
  throw new RowError(`${column} is ${JSON.stringify(cells[column] ?? '')}. ${parsed.error.issues[0]?.message}`);
}

function readText(cells: Cells, column: string, schema: z.ZodType<string>): string {
  const text = cells[column] ?? '';
  if (text.includes(REPLACEMENT_CHARACTER))
    throw new RowError(`${column} is ${JSON.stringify(text)}, which is not UTF-8. Save the file as "CSV UTF-8".`);
  return validateCell(cells, column, schema, text.normalize());
}

/** Returns null for a blank cell, and NaN for one that is no number. */
function parseNumber(cell = ''): number | null {
  const text = cell.normalize('NFKC').replace(TEXT_MARKERS, '').replace('−', '-');
  if (BLANK_NUMBER.test(text)) return null;
  return DECIMAL_NUMBER.test(text) ? Number(text.replace(',', '.')) : NaN;
}

const readNumber: NumberReader = (cells, column, schema) => {
  const value = parseNumber(cells[column]);
  return value === null ? null : validateCell(cells, column, z.number('Expected a number.').pipe(schema), value);
};

/** Nobody can correct the published directory before importing it, so an illegal value there counts as unknown. */
const readDirectoryNumber: NumberReader = (cells, column, schema) => {
  const value = parseNumber(cells[column]);
  return value === null ? null : (schema.safeParse(value).data ?? null);
};

function readCard(cells: Cells, readValue: NumberReader): PartialCard {
  const holes = createRange(1, 18);
  return {
    pars: holes.map((hole) => readValue(cells, `par${hole}`, parSchema)),
    holeHandicaps: holes.map((hole) => readValue(cells, `hcp${hole}`, holeHandicapSchema)),
  };
}

function readCourse(cells: Cells): CatalogCourse {
  const name = readText(cells, 'course', courseNameSchema);
  const city = readText(cells, 'city', locationNameSchema);
  const region = readText(cells, 'state', locationNameSchema);
  return {
    id: idSchema.safeParse(cells.id?.toLowerCase()).data ?? createCatalogId(`${name} ${city} ${region}`),
    name,
    city,
    region,
    latitude: readNumber(cells, 'latitude', latitudeSchema),
    longitude: readNumber(cells, 'longitude', longitudeSchema),
    totalPar: null,
    pars: Array<null>(18).fill(null),
    holeHandicaps: Array<null>(18).fill(null),
    directoryUpdatedAt: null,
  };
}

function listCardGaps({ pars, holeHandicaps }: PartialCard): string[] {
  const gaps: string[] = [];
  if (pars.includes(null)) gaps.push('missing pars');
  if (holeHandicaps.includes(null)) gaps.push('missing hole handicaps');
  if (listRepeatedHandicapHoles(holeHandicaps).length > 0) gaps.push('repeated hole handicaps');
  return gaps;
}

function readDirectoryRow(cells: Cells): CourseRow {
  const card = readCard(cells, readDirectoryNumber);
  const course = {
    ...readCourse(cells),
    ...card,
    id: validateCell(cells, 'id', idSchema, cells.id?.toLowerCase()),
    totalPar: readDirectoryNumber(cells, 'par', totalParSchema),
    directoryUpdatedAt: new Date(updateTimeSchema.safeParse(cells.updated_at).data ?? 0),
  };
  return { course, tee: null, gaps: listCardGaps(trimNineHoleCard(card, course.totalPar)) };
}

function readTeeRow(cells: Cells): CourseRow {
  const course = readCourse(cells);
  const tee = {
    courseId: course.id,
    name: getCatalogTeeName(readText(cells, 'tee', teeNameSchema), cells.gender ?? ''),
    rating: readNumber(cells, 'rating', ratingSchema),
    slope: readNumber(cells, 'slope', slopeSchema),
    ...readCard(cells, readNumber),
  };
  const repeatedHoles = listRepeatedHandicapHoles(tee.holeHandicaps);
  if (repeatedHoles.length > 0) throw new RowError(`Holes ${repeatedHoles.join(', ')} repeat a hole handicap.`);

  const card = trimNineHoleCard(tee, tee.rating);
  const gaps = listCardGaps(card);
  if (tee.rating === null) gaps.push('missing rating');
  if (tee.slope === null) gaps.push('missing slope');
  const { error } = teeSchema.safeParse({ ...tee, ...card, id: course.id });
  if (gaps.length === 0 && error) throw new RowError(error.issues[0]?.message);
  return { course, tee, gaps };
}

/** Throws a `RowError` that names the column, the value and the rule. */
export function readCourseRow({ cells, hasExtraCells }: TableRow, format: CourseTable['format']): CourseRow {
  if (hasExtraCells) throw new RowError('The row has more cells than the header. Quote any value that holds a comma.');
  return format === 'directory' ? readDirectoryRow(cells) : readTeeRow(cells);
}
