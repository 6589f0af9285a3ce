import { normalizeSearchText } from '@golf/core';
import type { Knex } from 'knex';
import { saveCatalogCourses, saveCatalogTees } from '../catalog';
import { readCourseRow, RowError, type CourseRow } from './course-row';
import { parseCourseTable, type CourseTable } from './course-table';
import { markDuplicateCourses } from './mark-duplicates';

const BATCH_SIZE = 1000;

interface Rejection {
  lineNumber: number;
  reason: string;
}

export interface ImportReport {
  completeCount: number;
  partialCount: number;
  /** A partial row counts under each of its gaps. */
  rowCountsByGap: Record<string, number>;
  rejections: Rejection[];
}

function readRows({ format, rows: tableRows }: CourseTable): { rows: CourseRow[]; rejections: Rejection[] } {
  const rows: CourseRow[] = [];
  const rejections: Rejection[] = [];
  const lineNumbersByKey = new Map<string, number>();
  for (const tableRow of tableRows) {
    try {
      const row = readCourseRow(tableRow, format);
      const key = `${row.course.id} ${normalizeSearchText(row.tee?.name ?? '')}`;
      const firstLineNumber = lineNumbersByKey.get(key);
      if (firstLineNumber) throw new RowError(`Line ${firstLineNumber} has the same ${row.tee ? 'tee' : 'id'}.`);
      lineNumbersByKey.set(key, tableRow.lineNumber);
      rows.push(row);
    } catch (error) {
      if (!(error instanceof RowError)) throw error;
      rejections.push({ lineNumber: tableRow.lineNumber, reason: error.message });
    }
  }
  return { rows, rejections };
}

/** Imports a directory or tee CSV file into the public catalog. Importing it again changes nothing. */
export async function importCourses(
  db: Knex,
  content: Buffer,
  onProgress?: (savedCount: number, totalCount: number) => void,
): Promise<ImportReport> {
  const { rows, rejections } = readRows(parseCourseTable(content));
  for (let startIndex = 0; startIndex < rows.length; startIndex += BATCH_SIZE) {
    const batch = rows.slice(startIndex, startIndex + BATCH_SIZE);
    const courses = batch.map((row) => row.course);
    const tees = batch.flatMap((row) => row.tee ?? []);
    await db.transaction(async (trx) => {
      await saveCatalogCourses(trx, courses);
      await saveCatalogTees(trx, tees);
    });
    onProgress?.(startIndex + batch.length, rows.length);
  }
  await db.raw('analyze courses, course_words, tees');
  await markDuplicateCourses(db);

  const rowCountsByGap: Record<string, number> = {};
  for (const gap of rows.flatMap((row) => row.gaps)) rowCountsByGap[gap] = (rowCountsByGap[gap] ?? 0) + 1;
  const completeCount = rows.filter((row) => row.gaps.length === 0).length;
  return { completeCount, partialCount: rows.length - completeCount, rowCountsByGap, rejections };
}
