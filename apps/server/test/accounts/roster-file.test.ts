import { describe, expect, it } from 'vitest';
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
  return (await readRosterFile(await writeRosterFile(content))).rows;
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

describe('split names', () => {
  function readNames(headings: string, cells: string) {
    return readRoster(
      `${headings},Email,Class,School year,Teacher email\n${cells},ada@school.example,6B,2026/27,ugo@school.example`,
    );
  }

  it.each([
    ['Name,Surname', 'Ada,Neri', 'Ada Neri'],
    ['Surname,Name', 'Neri,Ada', 'Ada Neri'],
    ['First name,Last name', 'Ada,Neri', 'Ada Neri'],
    ['LAST_NAME,FIRST_NAME', 'Neri,Ada', 'Ada Neri'],
    ['Family name,Given name', 'De Neri,Ada', 'Ada De Neri'],
    ['Name,First name', 'Neri,Ada', 'Ada Neri'],
    ['Legal surname,Forename,Middle name(s)', 'Neri,Ada,Maria', 'Ada Maria Neri'],
    ['Name,Surname', 'Ali,Ali', 'Ali Ali'],
    ['First name,Last name', 'Sukarno,', 'Sukarno'],
    ['Student name,Surname', 'Ada Neri,Neri', 'Ada Neri'],
    ['Full name,First name,Last name', '"Neri, Ada",Ada,Neri', 'Ada Neri'],
    ['Name,Parent surname,Username', 'Ada Neri,Poli,aneri', 'Ada Neri'],
  ])('reads the columns %s with %s as %s', async (headings, cells, studentName) => {
    const rows = await readNames(`${headings},Teacher`, `${cells},Ugo Sala`);

    expect(rows).toMatchObject([{ studentName, teacherName: 'Ugo Sala' }]);
  });

  it.each(['Teacher surname,Teacher name', 'Teacher last name,Teacher first name'])(
    "reads a teacher's name from %s",
    async (headings) => {
      const rows = await readNames(`Name,${headings}`, 'Ada Neri,Sala,Ugo');

      expect(rows).toMatchObject([{ studentName: 'Ada Neri', teacherName: 'Ugo Sala' }]);
    },
  );

  it.each([
    ['Name,Cognome', 'Ada,Neri', 'column "Cognome": may hold part of a name'],
    ['Name,Surname,Second surname', 'Ada,Neri,Poli', '"Second surname": may hold part of a name'],
    ['Name,', 'Ada,Neri', 'row 2, column 2: has a value but no heading'],
    ['First name', 'Ada', 'column "Student last name": is missing'],
    ['First name,Last name', ',', 'column "First name" + "Last name": is empty'],
    ['Name,First name,Last name', 'Bea Poli,Ada,Neri', 'hold two different names'],
  ])('rejects the columns %s with %s', async (headings, cells, expectedMessage) => {
    const reading = readNames(`${headings},Teacher`, `${cells},Ugo Sala`);

    await expect(reading).rejects.toThrow(expectedMessage);
  });
});

it.each([
  ['Year 1/2', 'Year 12', 2],
  ['Year 1-2', 'Year 12', 2],
  ['Set 1 1', 'Set 11', 2],
  ['Year I/II', 'Year III', 2],
  ['Year 1/2', 'year 1 - 2', 1],
  ['6B', '6 b', 1],
  ['6B', '6-B', 1],
])('plans "%s" and "%s" as %i classes', async (firstName, secondName, expectedCount) => {
  const lines = [firstName, secondName].map((name) => ROW.replace('6B', name));

  const plan = createRosterPlan(await readRoster([ROSTER_HEADER, ...lines].join('\n')), CATALOG);

  expect(plan.classes.size).toBe(expectedCount);
});
