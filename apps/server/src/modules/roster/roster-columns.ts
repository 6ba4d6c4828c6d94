import { mapValues, pickBy } from 'es-toolkit';
import type { Role } from '../../common/authenticated-user.js';
import type { NamePart } from './join-name-parts.js';
import { assertNoFaults } from './roster-row.js';

const PART_HEADINGS = {
  First: [
    'first name',
    'first names',
    'given name',
    'given names',
    'forename',
    'forenames',
    'first',
  ],
  Middle: ['middle name', 'middle names', 'middle initial', 'middle'],
  Last: ['last name', 'last names', 'surname', 'surnames', 'family name', 'last'],
};

function listPartHeadings(part: keyof typeof PART_HEADINGS, prefixes: string[]): string[] {
  return prefixes.flatMap((prefix) => PART_HEADINGS[part].map((heading) => `${prefix} ${heading}`));
}

const STUDENT_PREFIXES = ['Student', 'Student’s', 'Pupil', 'Legal', ''];
const TEACHER_PREFIXES = ['Teacher', 'Teacher’s'];

/** The first heading of each column is the documented one. */
const HEADINGS = {
  studentName: ['Student name', 'Name', 'Full name', 'Student', 'Student full name'],
  studentFirstName: listPartHeadings('First', STUDENT_PREFIXES),
  studentMiddleName: listPartHeadings('Middle', STUDENT_PREFIXES),
  studentLastName: listPartHeadings('Last', STUDENT_PREFIXES),
  studentEmail: ['Student email', 'Email', 'Email address'],
  className: ['Class', 'Class name'],
  schoolYear: ['School year', 'Academic year'],
  teacherName: ['Teacher name', 'Teacher', 'Teacher full name'],
  teacherFirstName: listPartHeadings('First', TEACHER_PREFIXES),
  teacherMiddleName: listPartHeadings('Middle', TEACHER_PREFIXES),
  teacherLastName: listPartHeadings('Last', TEACHER_PREFIXES),
  teacherEmail: ['Teacher email'],
  books: ['Books', 'Book'],
};

type Column = keyof typeof HEADINGS;

/** An absent column has the index -1. */
export type ColumnIndexes = Record<Column, number>;

const REQUIRED_COLUMNS = ['studentEmail', 'className', 'schoolYear', 'teacherEmail'] as const;

// Both patterns apply to a normalized heading.
const NAME_PART_PATTERN = /name|nome?$|nombre|naam|apellido|patronym|suffix|prefix|initial/;
const OTHER_NAME_PATTERN =
  /parent|guardian|carer|mother|father|contact|school|course|subject|group|house|tutor|book|user|login|nick|preferred/;

function normalizeHeading(heading: string): string {
  return heading.toLowerCase().replace(/[^a-z]/g, '');
}

function matchesColumn(cell: string, column: Column): boolean {
  return HEADINGS[column].map(normalizeHeading).includes(normalizeHeading(cell));
}

export function isHeader(cells: string[]): boolean {
  return cells.some((cell) => matchesColumn(cell, 'studentEmail'));
}

/** Returns the indexes of the name columns that the file has for `role`. */
export function getNameIndexes(
  columnIndexes: ColumnIndexes,
  role: Role,
): Partial<Record<NamePart, number>> {
  const nameIndexes = {
    first: columnIndexes[`${role}FirstName`],
    name: columnIndexes[`${role}Name`],
    middle: columnIndexes[`${role}MiddleName`],
    last: columnIndexes[`${role}LastName`],
  };
  return pickBy(nameIndexes, (index) => index !== -1);
}

export function listIgnoredHeadings(header: string[]): string[] {
  const columns = Object.keys(HEADINGS) as Column[];
  return header.filter((cell) => cell && !columns.some((column) => matchesColumn(cell, column)));
}

function isNamePartHeading(heading: string): boolean {
  const normalizedHeading = normalizeHeading(heading);
  return NAME_PART_PATTERN.test(normalizedHeading) && !OTHER_NAME_PATTERN.test(normalizedHeading);
}

function listRequiredNameColumns(columnIndexes: ColumnIndexes, role: Role): Column[] {
  const parts = Object.keys(getNameIndexes(columnIndexes, role));
  if (parts.length === 0) return [`${role}Name`];
  if (!parts.includes('name')) return [`${role}FirstName`, `${role}LastName`];
  // A middle name cannot be inserted into a full name.
  return parts.includes('middle') && !parts.includes('first') ? [`${role}LastName`] : [];
}

export function findColumnIndexes(header: string[], rowNumber: number): ColumnIndexes {
  const faults: string[] = [];
  const addFault = (heading: string | undefined, message: string) =>
    faults.push(`row ${rowNumber}, column "${heading}": ${message}`);

  const columnIndexes = mapValues(HEADINGS, ([heading], column) => {
    const matchCount = header.filter((cell) => matchesColumn(cell, column)).length;
    if (matchCount > 1) addFault(heading, `appears ${matchCount} times`);
    return header.findIndex((cell) => matchesColumn(cell, column));
  });
  const requiredColumns = [
    ...listRequiredNameColumns(columnIndexes, 'student'),
    ...listRequiredNameColumns(columnIndexes, 'teacher'),
    ...REQUIRED_COLUMNS,
  ];
  for (const column of requiredColumns) {
    if (columnIndexes[column] === -1) addFault(HEADINGS[column][0], 'is missing');
  }
  for (const heading of listIgnoredHeadings(header).filter(isNamePartHeading)) {
    addFault(
      heading,
      'may hold part of a name. Use a heading such as "Student last name" or "Teacher first name", or delete the column',
    );
  }
  assertNoFaults(faults);
  return columnIndexes;
}
