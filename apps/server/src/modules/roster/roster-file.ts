import { readFile, stat } from 'node:fs/promises';
import { parse } from 'csv-parse/sync';
import { mapValues } from 'es-toolkit';
import { assertWithinLimit, InputError } from '../../common/errors/input-error.js';
import { LIMITS } from '../../common/limits.js';
import { assertNoFaults, type RosterField, type RosterRow, rosterRowSchema } from './roster-row.js';

const DELIMITERS = [',', ';', '\t'];
const HEADER_SEARCH_ROW_COUNT = 20;

/** The first heading of each field is the documented one. */
const HEADINGS: Record<RosterField, string[]> = {
  studentName: ['Student name', 'Name', 'Full name', 'Student'],
  studentEmail: ['Student email', 'Email', 'Email address'],
  className: ['Class', 'Class name'],
  schoolYear: ['School year', 'Academic year'],
  teacherName: ['Teacher name', 'Teacher'],
  teacherEmail: ['Teacher email'],
  books: ['Books', 'Book'],
};

function matchesField(cell: string, field: RosterField): boolean {
  const normalizeHeading = (heading: string) => heading.toLowerCase().replace(/[^a-z]/g, '');
  return HEADINGS[field].map(normalizeHeading).includes(normalizeHeading(cell));
}

function isHeader(cells: string[]): boolean {
  return cells.some((cell) => matchesField(cell, 'studentEmail'));
}

/** Keeps empty rows, so that a record's index gives its row number. */
function parseRecords(content: Buffer, delimiter: string, isSample = false): string[][] {
  const records = parse(content, {
    bom: true,
    delimiter,
    record_delimiter: ['\r\n', '\n', '\r'],
    relax_column_count: true,
    relax_quotes: true,
    ...(isSample && { to: HEADER_SEARCH_ROW_COUNT, skip_records_with_error: true }),
  });
  const cleanCell = (cell: string) =>
    cell
      .normalize()
      .replace(/[\u200b\ufeff]/g, '')
      .replace(/[\s\p{Cc}]+/gu, ' ')
      .trim();
  return records.map((cells) => cells.map(cleanCell));
}

function findColumnIndexes(header: string[], rowNumber: number): Record<RosterField, number> {
  const faults: string[] = [];
  const columnIndexes = mapValues(HEADINGS, ([heading], field) => {
    const matchCount = header.filter((cell) => matchesField(cell, field)).length;
    const location = `row ${rowNumber}, column "${heading}"`;
    if (matchCount > 1) faults.push(`${location}: appears ${matchCount} times`);
    if (matchCount === 0 && field !== 'books') faults.push(`${location}: is missing`);
    return header.findIndex((cell) => matchesField(cell, field));
  });
  assertNoFaults(faults);
  return columnIndexes;
}

function parseRows(records: string[][]): RosterRow[] {
  const headerIndex = records.findIndex(isHeader);
  const header = records[headerIndex]!;
  const columnIndexes = findColumnIndexes(header, headerIndex + 1);
  const faults: string[] = [];
  const rows: RosterRow[] = [];

  for (const [index, cells] of records.entries()) {
    if (index <= headerIndex || !cells.some(Boolean) || cells.join() === header.join()) continue;
    const rowNumber = index + 1;
    const locateCell = (field: RosterField) =>
      `row ${rowNumber}, column "${header[columnIndexes[field]]}"`;
    const result = rosterRowSchema.safeParse(
      mapValues(columnIndexes, (columnIndex) => cells[columnIndex] ?? ''),
    );
    if (cells.slice(header.length).some(Boolean)) {
      faults.push(`row ${rowNumber}, column ${header.length + 1}: has a value but no heading`);
    } else if (result.success) {
      rows.push({ ...result.data, rowNumber, locateCell });
    } else {
      for (const { path, message } of result.error.issues) {
        faults.push(`${locateCell(path[0] as RosterField)}: ${message}`);
      }
    }
  }
  assertNoFaults(faults);
  if (rows.length === 0) throw new InputError(['The file has no rows below its header']);
  return rows;
}

/** Legacy encodings cannot be told apart reliably, and a wrong guess would misspell names. */
function assertUnicode(records: string[][]): void {
  for (const [index, cells] of records.entries()) {
    const columnIndex = cells.findIndex((cell) => cell.includes('\ufffd'));
    if (columnIndex === -1) continue;
    const location = `row ${index + 1}, column ${columnIndex + 1}`;
    assertNoFaults([`${location}: is not UTF-8 text. Save the file as "CSV UTF-8"`]);
  }
}

export async function readRosterFile(path: string): Promise<RosterRow[]> {
  assertWithinLimit('The file size', (await stat(path)).size, LIMITS.rosterMaxBytes);
  const content = await readFile(path);
  const delimiter = DELIMITERS.find((candidate) =>
    parseRecords(content, candidate, true).some(isHeader),
  );
  if (!delimiter) {
    throw new InputError([
      `No column "Student email" in the first ${HEADER_SEARCH_ROW_COUNT} rows. Save the file as "CSV UTF-8", with a header row`,
    ]);
  }
  const records = parseRecords(content, delimiter);
  assertUnicode(records);
  return parseRows(records);
}
