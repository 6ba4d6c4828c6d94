import type { Role } from '../../common/authenticated-user.js';
import { getClassKey } from './class-key.js';
import { assertNoFaults, type RosterRow } from './roster-row.js';

export interface PlannedPerson {
  email: string;
  displayName: string;
  role: Role;
  firstRow: RosterRow;
  bookIds: Set<string>;
  classNames: Set<string>;
}

export interface PlannedClass {
  name: string;
  schoolYear: string;
  firstRow: RosterRow;
  studentEmails: Set<string>;
}

/** People by email, and classes by teacher, name and school year. */
interface RosterPlan {
  people: Map<string, PlannedPerson>;
  classes: Map<string, PlannedClass>;
}

interface CatalogEntry {
  id: string;
  title: string;
}

function resolveBookIds(row: RosterRow, catalog: CatalogEntry[], faults: string[]): string[] {
  return row.books.flatMap((book) => {
    const reference = book.toLowerCase();
    const matches = catalog.filter(
      ({ id, title }) => id === reference || title.toLowerCase() === reference,
    );
    const subject = `${row.locateCell('books')}: ${JSON.stringify(book)}`;
    if (matches.length === 0)
      faults.push(`${subject} is not a book's title or ID. Separate books with |`);
    if (matches.length > 1) faults.push(`${subject} is the title of several books. Use the ID`);
    return matches.map(({ id }) => id);
  });
}

function addPerson(
  { people }: RosterPlan,
  row: RosterRow,
  role: Role,
  faults: string[],
): PlannedPerson {
  const email = row[`${role}Email`];
  const displayName = row[`${role}Name`];
  const person = people.get(email) ?? {
    email,
    displayName,
    role,
    firstRow: row,
    bookIds: new Set(),
    classNames: new Set(),
  };
  people.set(email, person);

  if (person.role !== role || person.displayName.toLowerCase() !== displayName.toLowerCase()) {
    const owner = `the ${person.role} ${JSON.stringify(person.displayName)}`;
    faults.push(
      `${row.locateCell(`${role}Email`)}: ${email} belongs to ${owner} in row ${person.firstRow.rowNumber}`,
    );
  }
  return person;
}

export function createRosterPlan(rows: RosterRow[], catalog: CatalogEntry[]): RosterPlan {
  const plan: RosterPlan = { people: new Map(), classes: new Map() };
  const faults: string[] = [];
  for (const row of rows) {
    const bookIds = resolveBookIds(row, catalog, faults);
    for (const role of ['teacher', 'student'] as const) {
      const person = addPerson(plan, row, role, faults);
      person.classNames.add(row.className);
      for (const bookId of bookIds) person.bookIds.add(bookId);
    }
    const label = { name: row.className, schoolYear: row.schoolYear };
    const key = `${row.teacherEmail} ${getClassKey(label)}`;
    const plannedClass = plan.classes.get(key) ?? {
      ...label,
      firstRow: row,
      studentEmails: new Set(),
    };
    plannedClass.studentEmails.add(row.studentEmail);
    plan.classes.set(key, plannedClass);
  }
  assertNoFaults(faults);
  return plan;
}
