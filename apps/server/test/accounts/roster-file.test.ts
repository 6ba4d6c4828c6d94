import { expect, it } from 'vitest';
import { readRosterFile } from '../../src/modules/roster/roster-file.js';
import { createRosterPlan } from '../../src/modules/roster/roster-plan.js';
import { ROSTER_HEADER, writeRosterFile } from '../support/roster.js';

const ROW =
  'Zoë Rossi,zoe@school.example,6B,2026/27,Ms Neri,neri@school.example,Science 6 | Maths 6';
const CLEAN_CSV = `${ROSTER_HEADER}\n${ROW}\n`;
const CATALOG = [
  { id: 'science', title: 'Science 6' },
  { id: 'maths', title: 'Maths 6' },
  { id: 'atlas-1', title: 'Atlas' },
  { id: 'atlas-2', title: 'Atlas' },
];

async function readRoster(content: string | Buffer) {
  return readRosterFile(await writeRosterFile(content));
}

function mapLines(transform: (cells: string[]) => string) {
  return [ROSTER_HEADER, ROW].map((line) => transform(line.split(','))).join('\n');
}

it.each([
  ['a byte order mark and CRLF', `\ufeff${CLEAN_CSV.replaceAll('\n', '\r\n')}`],
  ['mixed line endings', `Roster\r\n${CLEAN_CSV}`],
  ['semicolons', CLEAN_CSV.replaceAll(',', ';')],
  ['quoted cells and semicolons', mapLines((cells) => `"${cells.join('";"')}"`)],
  ['tabs in UTF-16', Buffer.from(`\ufeff${CLEAN_CSV.replaceAll(',', '\t')}`, 'utf16le')],
  ['reversed columns', mapLines((cells) => cells.reverse().join())],
  ['other header spelling', `${ROSTER_HEADER.toUpperCase().replaceAll(' ', '_')}\n${ROW}`],
  ['a title and empty rows', `Roster\n\n${ROSTER_HEADER}\n,,,\n\n${ROW}\n,,,,,,\n`],
  ['spaces and a capitalized email', CLEAN_CSV.replace('zoe@', 'Zoe@').replaceAll(',', ' , ')],
  ['an extra column', `Notes,${ROSTER_HEADER}\n"a, b",${ROW}`],
])('reads a file with %s', async (_description, content) => {
  expect(await readRoster(content)).toMatchObject([
    {
      studentName: 'Zoë Rossi',
      studentEmail: 'zoe@school.example',
      className: '6B',
      schoolYear: '2026/27',
      teacherName: 'Ms Neri',
      teacherEmail: 'neri@school.example',
      books: ['Science 6', 'Maths 6'],
    },
  ]);
});

it.each([
  [
    'row 4, column "Student email": "zoe" is not an email',
    `${CLEAN_CSV}\n${ROW.replace('@school.example', '')}`,
  ],
  ['row 2, column "Class": is empty', CLEAN_CSV.replace('6B', '')],
  ['row 1, column "Class": is missing', CLEAN_CSV.replace('Class', 'Room')],
  ['row 1, column "Student email": appears 2 times', CLEAN_CSV.replace('Books', 'Email')],
  ['row 2, column 8: has a value but no heading', CLEAN_CSV.replace(' |', ',')],
  ['row 2, column 1: is not UTF-8', Buffer.from(CLEAN_CSV, 'latin1')],
  ['row 2, column "Books": "Art" is not a book', CLEAN_CSV.replace('Maths 6', 'Art')],
  [
    'row 2, column "Books": "Atlas" is the title of several books',
    CLEAN_CSV.replace('Maths 6', 'Atlas'),
  ],
  [
    'row 3, column "Student email": zoe@school.example belongs to the student "Zoë Rossi" in row 2',
    CLEAN_CSV + ROW.replace('Zoë', 'Ada'),
  ],
  ['No column "Student email"', ''],
])('reports %s', async (expectedMessage, content) => {
  const planning = readRoster(content).then((rows) => createRosterPlan(rows, CATALOG));

  await expect(planning).rejects.toThrow(expectedMessage);
});
