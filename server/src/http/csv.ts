import { stringify } from 'csv-stringify/sync';

export type CsvCell = string | number | undefined;

/**
 * Text that a spreadsheet would run as a formula is escaped; numbers stay numbers. Excel needs the byte order mark
 * to read UTF-8, and `Response.text()` strips a leading one, so routes send the result inside JSON.
 */
export function createCsv(lines: CsvCell[][]): string {
  // Quoting text stops a spreadsheet that splits on semicolons from finding a formula inside a cell.
  return stringify(lines, { bom: true, escape_formulas: true, quoted_match: ';', record_delimiter: 'windows' });
}
