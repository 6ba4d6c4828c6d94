import { TransactionRollbackError } from 'drizzle-orm';
import { difference, groupBy, zip } from 'es-toolkit';
import { LIMITS } from '../../common/limits.js';
import type { Database, Transaction } from '../../database/database.js';
import type { ProfileRow } from '../../database/schema/auth.schema.js';
import type { SignInCodesRepository } from '../auth/sign-in-codes.repository.js';
import type { ClassRow } from '../../database/schema/classes.schema.js';
import type { ThreadMembersRepository } from '../classroom/threads/thread-members.repository.js';
import type { EventNotifier } from '../events/event-notifier.js';
import { findImportedLabels, getClassKey } from './class-key.js';
import { createRosterPlan, type PlannedClass, type PlannedPerson } from './roster-plan.js';
import { assertNoFaults, type RosterRow } from './roster-row.js';
import { RosterRepository } from './roster.repository.js';

export interface RosterImportOptions {
  dryRun?: boolean;
  includeExisting?: boolean;
  newCodes?: boolean;
}

interface RosterImportResult {
  counts: Record<'accounts' | 'classes' | 'memberships' | 'licences' | 'codes', number>;
  codeRows: Record<'name' | 'email' | 'role' | 'classes' | 'code' | 'expires', string>[];
  renames: { profileId: string; email: string; previousName: string; name: string }[];
  changedClassIds: string[];
  newLicences: { ownerId: string }[];
}

interface ImportRun {
  transaction: Transaction;
  repository: RosterRepository;
  options: RosterImportOptions;
  result: RosterImportResult;
  profilesByEmail: Map<string, ProfileRow>;
}

/** Sign-up does not verify emails, so an account that predates the roster could be an impostor's. */
function findAccountFaults(
  person: PlannedPerson,
  { profilesByEmail, options }: ImportRun,
): string[] {
  const { role, isFromRoster, displayName } = profilesByEmail.get(person.email)!;
  const subject = `${person.firstRow.locateCell(`${person.role}Email`)}: ${person.email}`;
  if (role !== person.role) return [`${subject} belongs to a ${role} account`];
  if (isFromRoster || options.includeExisting) return [];
  return [
    `${subject} signed up in the app as ${JSON.stringify(displayName)}. If that is the right person, add --include-existing`,
  ];
}

/** Finds the class that an earlier import stored for `plannedClass`, whatever its name is now. */
function findImportedClass(
  plannedClass: PlannedClass,
  teacherClasses: PlannedClass[],
  ownClasses: ClassRow[],
): ClassRow | undefined {
  const classRow = ownClasses.find((row) => findImportedLabels(row, [plannedClass]).length > 0);
  const labels = classRow ? findImportedLabels(classRow, teacherClasses) : [];
  if (labels.length > 1) {
    const names = labels.map(({ name }) => JSON.stringify(name)).join(' or ');
    assertNoFaults([
      `${plannedClass.firstRow.locateCell('className')}: the class ${JSON.stringify(classRow?.name)} could be ${names}. Ask its teacher to give it that name for this import`,
    ]);
  }
  return classRow;
}

export class RosterImportService {
  constructor(
    private readonly database: Database,
    private readonly threadMembers: ThreadMembersRepository,
    private readonly codes: SignInCodesRepository,
    private readonly notifier: EventNotifier,
  ) {}

  /** All or nothing. A dry run performs the same writes and rolls them back. */
  async importRoster(rows: RosterRow[], options: RosterImportOptions): Promise<RosterImportResult> {
    const counts = { accounts: 0, classes: 0, memberships: 0, licences: 0, codes: 0 };
    const result: RosterImportResult = {
      counts,
      codeRows: [],
      renames: [],
      changedClassIds: [],
      newLicences: [],
    };
    try {
      await this.database.transaction(async (transaction) => {
        const repository = new RosterRepository(transaction);
        await this.storeRows(rows, {
          transaction,
          repository,
          options,
          result,
          profilesByEmail: new Map(),
        });
        if (options.dryRun) transaction.rollback();
      });
    } catch (error) {
      if (error instanceof TransactionRollbackError) return result;
      throw error;
    }
    for (const classId of result.changedClassIds) await this.notifier.notifyRosterChange(classId);
    await this.notifier.notifyNewLicences(result.newLicences);
    for (const { profileId } of result.renames) await this.notifier.notifyProfileChange(profileId);
    return result;
  }

  private async storeRows(rows: RosterRow[], run: ImportRun): Promise<void> {
    await run.repository.lockImports();
    const plan = createRosterPlan(rows, await run.repository.findBooks());
    const people = [...plan.people.values()];
    await this.storePeople(people, run);
    await this.issueCodes(people, run);
    const classesByTeacher = groupBy(
      [...plan.classes.values()],
      ({ firstRow }) => firstRow.teacherEmail,
    );
    for (const teacherClasses of Object.values(classesByTeacher)) {
      for (const plannedClass of teacherClasses) {
        const classRow = await this.ensureClass(plannedClass, teacherClasses, run);
        await this.enrolStudents(classRow, plannedClass, run);
      }
    }
  }

  private async storePeople(people: PlannedPerson[], run: ImportRun): Promise<void> {
    const { repository, profilesByEmail, result } = run;
    const emails = people.map(({ email }) => email);
    result.counts.accounts = await repository.insertProfiles(people);
    for (const profile of await repository.findProfiles(emails))
      profilesByEmail.set(profile.email, profile);
    assertNoFaults(people.flatMap((person) => findAccountFaults(person, run)));
    await repository.confirmProfiles(emails);
    await this.renamePeople(people, run);

    const licences = people.flatMap(({ email, bookIds }) =>
      [...bookIds].map((catalogBookId) => ({
        ownerId: profilesByEmail.get(email)!.id,
        catalogBookId,
      })),
    );
    result.newLicences = await repository.insertLicences(licences);
    result.counts.licences = result.newLicences.length;
  }

  /** The app locks a roster account's name, so an import is the only way to correct it. */
  private async renamePeople(people: PlannedPerson[], run: ImportRun): Promise<void> {
    for (const { email, displayName } of people) {
      const profile = run.profilesByEmail.get(email)!;
      if (profile.displayName === displayName) continue;
      await run.repository.renameProfile(profile.id, displayName);
      run.result.renames.push({
        profileId: profile.id,
        email,
        previousName: profile.displayName,
        name: displayName,
      });
    }
  }

  /** Skips holders of a valid code, so repeating an import does not invalidate printed codes. */
  private async issueCodes(people: PlannedPerson[], run: ImportRun): Promise<void> {
    const { transaction, profilesByEmail, options, result } = run;
    const holderIds = await this.codes.findSchoolCodeHolderIds(transaction);
    const recipients = people
      .map((person) => ({ person, profile: profilesByEmail.get(person.email)! }))
      .filter(({ profile }) => profile.passwordHash === null)
      .filter(({ profile }) => options.newCodes || !holderIds.has(profile.id));
    const profileIds = recipients.map(({ profile }) => profile.id);
    const codes = await this.codes.issueCodes(profileIds, 'roster', transaction);
    result.codeRows = zip(recipients, codes).map(([{ person }, { code, expiresAt }]) => ({
      name: person.displayName,
      email: person.email,
      role: person.role,
      classes: [...person.classNames].join(' | '),
      code,
      expires: expiresAt.toISOString().slice(0, 10),
    }));
    result.counts.codes = result.codeRows.length;
  }

  private async ensureClass(
    plannedClass: PlannedClass,
    teacherClasses: PlannedClass[],
    run: ImportRun,
  ): Promise<ClassRow> {
    const { name, schoolYear, firstRow } = plannedClass;
    const teacherId = run.profilesByEmail.get(firstRow.teacherEmail)!.id;
    const rosterKey = getClassKey(plannedClass);
    const ownClasses = await run.repository.lockClasses(teacherId);
    const importedClass = findImportedClass(plannedClass, teacherClasses, ownClasses);
    if (importedClass) {
      await run.repository.setRosterKey(importedClass.id, rosterKey);
      return importedClass;
    }
    const sameNameClass = ownClasses.find(
      (row) =>
        getClassKey(row) === rosterKey && findImportedLabels(row, teacherClasses).length === 0,
    );
    if (sameNameClass) {
      if (!sameNameClass.rosterKey) await run.repository.setRosterKey(sameNameClass.id, rosterKey);
      return sameNameClass;
    }

    run.result.counts.classes += 1;
    return run.repository.insertClass({
      teacherId,
      name,
      schoolYear,
      rosterKey,
      joiningOpen: false,
    });
  }

  private async enrolStudents(
    classRow: ClassRow,
    { firstRow, studentEmails }: PlannedClass,
    run: ImportRun,
  ): Promise<void> {
    const { transaction, repository, result } = run;
    const classId = classRow.id;
    const studentIds = [...studentEmails].map((email) => run.profilesByEmail.get(email)!.id);
    const memberships = await repository.findMemberships(classId);
    const newIds = difference(
      studentIds,
      memberships.map((row) => row.studentId),
    );
    const studentCount =
      newIds.length + memberships.filter((row) => row.status === 'active').length;

    const subject = `${firstRow.locateCell('className')}: ${JSON.stringify(classRow.name)}`;
    if (studentCount > LIMITS.classMaxStudents) {
      assertNoFaults([
        `${subject} would have ${studentCount} students, over the limit of ${LIMITS.classMaxStudents}`,
      ]);
    }
    if (classRow.archived && newIds.length > 0) assertNoFaults([`${subject} is archived`]);

    await repository.upsertMemberships(classId, studentIds);
    if (newIds.length === 0) return;
    const privateAudiences = newIds.map(
      (audienceId) => ({ classId, audienceType: 'student', audienceId }) as const,
    );
    await this.threadMembers.openThreads(transaction, privateAudiences);
    const classAudience = { classId, audienceType: 'class', audienceId: classId } as const;
    const threadId = await this.threadMembers.openThread(transaction, classAudience);
    await this.threadMembers.addStudents(transaction, threadId, newIds);
    result.counts.memberships += newIds.length;
    result.changedClassIds.push(classId);
  }
}
