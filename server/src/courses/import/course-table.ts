import { hasDuplicates, normalizeSearchText } from '@golf/core';
import { parse, type Options } from 'csv-parse/sync';

/** One data row. `cells` is keyed by the names in `COLUMN_ALIASES`, `par1`…`par18` and `hcp1`…`hcp18`. */
export interface TableRow {
  lineNumber: number;
  cells: Record<string, string>;
  hasExtraCells: boolean;
}

export interface CourseTable {
  /** A `directory` row is a course, and a `tees` row is one tee of a course. */
  format: 'directory' | 'tees';
  rows: TableRow[];
}

const DELIMITERS = [',', ';', '\t', '|'];
const MAX_HEADER_LINE_NUMBER = 30;
const PARSE_OPTIONS: Options = {
  bom: true,
  trim: true,
  relax_quotes: true,
  relax_column_count: true,
  record_delimiter: ['\r\n', '\n', '\r'],
};

/** Patterns match a heading without its case, accents, spaces and punctuation. */
const COLUMN_ALIASES: [pattern: RegExp, column: string][] = [
  [/^(course)?id$/, 'id'],
  [/^(course|name|coursename)$/, 'course'],
  [/^(city|town)$/, 'city'],
  [/^(state|region)$/, 'state'],
  [/^(latitude|lat)$/, 'latitude'],
  [/^(longitude|long?|lng)$/, 'longitude'],
  [/^(tees?|teename)$/, 'tee'],
  [/^gender$/, 'gender'],
  [/^(course)?rating$/, 'rating'],
  [/^slope(rating)?$/, 'slope'],
  [/^(total)?par$/, 'par'],
  [/^updatedat$/, 'updated_at'],
  [/^(?:par0?(\d+)|hole0?(\d+)par)$/, 'par$1$2'],
  [/^(?:(?:hcp|handicap|si)0?(\d+)|hole0?(\d+)(?:hcp|handicap|si))$/, 'hcp$1$2'],
];

function findColumnName(heading: string): string | null {
  const compactHeading = normalizeSearchText(heading).replaceAll(' ', '');
  const alias = COLUMN_ALIASES.find(([pattern]) => pattern.test(compactHeading));
  return alias ? compactHeading.replace(...alias) : null;
}

function isHeader(fields: string[]): boolean {
  const columns = fields.map(findColumnName);
  return columns.includes('course') && (columns.includes('tee') || columns.includes('id'));
}

function findDelimiter(content: Buffer): string {
  const delimiter = DELIMITERS.find((candidate) => {
    const options = { delimiter: candidate, to_line: MAX_HEADER_LINE_NUMBER, skip_records_with_error: true };
    return parse(content, { ...PARSE_OPTIONS, ...options }).some(isHeader);
  });
  if (delimiter) return delimiter;
  throw new Error(
    `No header in the first ${MAX_HEADER_LINE_NUMBER} lines: expected a UTF-8 CSV file with the columns "course" and "tee", or "id" and "name"`,
  );
}

/** Skips any title above the header, empty rows and repeats of the header. Throws when `content` is no course table. */
export function parseCourseTable(content: Buffer): CourseTable {
  const records: { fields: string[]; lineNumber: number }[] = [];
  parse(content, {
    ...PARSE_OPTIONS,
    delimiter: findDelimiter(content),
    on_record: (fields, { lines }) => void records.push({ fields, lineNumber: lines }),
  });
  const headerIndex = records.findIndex(({ fields }) => isHeader(fields));
  const headings = records[headerIndex]?.fields ?? [];
  const columns = headings.map(findColumnName);
  const knownColumns = columns.filter((column) => column !== null);
  if (hasDuplicates(knownColumns)) {
    const repeatedColumn = knownColumns.find((column, index) => knownColumns.indexOf(column) !== index);
    throw new Error(`The header has more than one "${repeatedColumn}" column`);
  }
  if (columns.includes('rating') && !columns.includes('tee'))
    throw new Error('The header has a "rating" column but no "tee" column');

  const headerText = headings.join();
  const rows = records
    .slice(headerIndex + 1)
    .filter(({ fields }) => fields.some((field) => field.trim() !== '') && fields.join() !== headerText)
    .map(({ fields, lineNumber }) => ({
      lineNumber,
      cells: Object.fromEntries(knownColumns.map((column) => [column, fields[columns.indexOf(column)]?.trim() ?? ''])),
      hasExtraCells: fields.slice(headings.length).some((field) => field !== ''),
    }));
  return { format: columns.includes('tee') ? 'tees' : 'directory', rows };
}
