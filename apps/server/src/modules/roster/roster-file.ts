import { readFile, stat } from 'node:fs/promises';
import { parse } from 'csv-parse/sync';
import { mapValues } from 'es-toolkit';
import type { Role } from '../../common/authenticated-user.js';
import { assertWithinLimit, InputError } from '../../common/errors/input-error.js';
import { LIMITS } from '../../common/limits.js';
import { joinNameParts } from './join-name-parts.js';
import {
  type ColumnIndexes,
  findColumnIndexes,
  getNameIndexes,
  isHeader,
  listIgnoredHeadings,
} from './roster-columns.js';
import { assertNoFaults, type RosterField, type RosterRow, rosterRowSchema } from './roster-row.js';

const DELIMITERS = [',', ';', '\t'];
const HEADER_SEARCH_ROW_COUNT = 20;

interface RosterFile {
  rows: RosterRow[];
  ignoredHeadings: string[];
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

function readFields(cells: string[], columnIndexes: ColumnIndexes) {
  const readCell = (columnIndex = -1) => cells[columnIndex] ?? '';
  const readName = (role: Role) =>
    joinNameParts(mapValues(getNameIndexes(columnIndexes, role), readCell));
  return {
    ...mapValues(columnIndexes, readCell),
    studentName: readName('student'),
    teacherName: readName('teacher'),
  };
}

/** Text under an empty heading can be half of a name, as under a merged heading. Numbers cannot. */
function findUnlabelledIndex(cells: string[], header: string[]): number {
  return cells.findIndex((cell, index) =>
    index < header.length ? !header[index] && /\p{L}/u.test(cell) : cell !== '',
  );
}

function parseRoster(records: string[][]): RosterFile {
  const headerIndex = records.findIndex(isHeader);
  const header = records[headerIndex]!;
  const columnIndexes = findColumnIndexes(header, headerIndex + 1);
  const getNameHeading = (role: Role) =>
    Object.values(getNameIndexes(columnIndexes, role))
      .map((columnIndex) => header[columnIndex])
      .join('" + "');
  const headings = {
    ...mapValues(columnIndexes, (columnIndex) => header[columnIndex]),
    studentName: getNameHeading('student'),
    teacherName: getNameHeading('teacher'),
  };
  const faults: string[] = [];
  const rows: RosterRow[] = [];

  for (const [index, cells] of records.entries()) {
    if (index <= headerIndex || !cells.some(Boolean) || cells.join() === header.join()) continue;
    const rowNumber = index + 1;
    const locateCell = (field: RosterField) => `row ${rowNumber}, column "${headings[field]}"`;
    const result = rosterRowSchema.safeParse(readFields(cells, columnIndexes));
    const unlabelledIndex = findUnlabelledIndex(cells, header);
    if (unlabelledIndex !== -1) {
      faults.push(`row ${rowNumber}, column ${unlabelledIndex + 1}: has a value but no heading`);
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
  return { rows, ignoredHeadings: listIgnoredHeadings(header) };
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

export async function readRosterFile(path: string): Promise<RosterFile> {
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
  return parseRoster(records);
}
