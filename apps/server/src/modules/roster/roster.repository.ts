import { and, eq, sql } from 'drizzle-orm';
import { buildBulkInsert } from '../../database/bulk-insert.js';
import type { Transaction } from '../../database/database.js';
import { type ProfileRow, profiles } from '../../database/schema/auth.schema.js';
import { bookLicences, catalogBooks } from '../../database/schema/catalog.schema.js';
import {
  classes,
  type ClassRow,
  classTeachers,
  memberships,
} from '../../database/schema/classes.schema.js';
import { generateJoinCode } from '../classroom/classes/join-code.js';
import type { PlannedPerson } from './roster-plan.js';

/** The statements of one import, all in one transaction. */
export class RosterRepository {
  constructor(private readonly transaction: Transaction) {}

  async lockImports(): Promise<void> {
    await this.transaction.execute(
      sql`select pg_advisory_xact_lock(hashtextextended('roster-import', 0))`,
    );
  }

  findBooks() {
    return this.transaction
      .select({ id: catalogBooks.id, title: catalogBooks.title })
      .from(catalogBooks);
  }

  /** Returns the number of new accounts. An existing account is not changed. */
  async insertProfiles(people: PlannedPerson[]): Promise<number> {
    const values = people.map(({ email, displayName, role }) => ({
      email,
      displayName,
      role,
      isFromRoster: true,
    }));
    if (values.length === 0) return 0;
    const { rowCount } = await this.transaction.execute(
      sql`${buildBulkInsert(profiles, values)} on conflict do nothing`,
    );
    return rowCount ?? 0;
  }

  findProfiles(emails: string[]): Promise<ProfileRow[]> {
    return this.transaction
      .select()
      .from(profiles)
      .where(sql`${profiles.email} = any(${sql.param(emails)})`);
  }

  async confirmProfiles(emails: string[]): Promise<void> {
    await this.transaction
      .update(profiles)
      .set({ isFromRoster: true })
      .where(
        and(sql`${profiles.email} = any(${sql.param(emails)})`, eq(profiles.isFromRoster, false)),
      );
  }

  async renameProfile(id: string, displayName: string): Promise<void> {
    await this.transaction.update(profiles).set({ displayName }).where(eq(profiles.id, id));
  }

  /** Returns the licences that are new. */
  async insertLicences(
    values: { ownerId: string; catalogBookId: string }[],
  ): Promise<{ ownerId: string }[]> {
    if (values.length === 0) return [];
    const { rows } = await this.transaction.execute<{ ownerId: string }>(sql`
      ${buildBulkInsert(bookLicences, values)}
      on conflict do nothing returning owner_id as "ownerId"`);
    return rows;
  }

  lockClasses(teacherId: string): Promise<ClassRow[]> {
    return this.transaction
      .select()
      .from(classes)
      .where(eq(classes.teacherId, teacherId))
      .orderBy(classes.id)
      .for('no key update');
  }

  async insertClass(values: Omit<typeof classes.$inferInsert, 'joinCode'>): Promise<ClassRow> {
    const [row] = await this.transaction
      .insert(classes)
      .values({ ...values, joinCode: generateJoinCode() })
      .onConflictDoNothing({ target: classes.joinCode })
      .returning();
    if (!row) return this.insertClass(values);
    await this.transaction
      .insert(classTeachers)
      .values({ classId: row.id, teacherId: row.teacherId });
    return row;
  }

  async setRosterKey(classId: string, rosterKey: string): Promise<void> {
    await this.transaction.update(classes).set({ rosterKey }).where(eq(classes.id, classId));
  }

  findMemberships(classId: string) {
    return this.transaction.select().from(memberships).where(eq(memberships.classId, classId));
  }

  /** Keeps the status of an existing membership, so a student whom the teacher removed stays out. */
  async upsertMemberships(classId: string, studentIds: string[]): Promise<void> {
    const rows = studentIds.map((studentId) => ({ classId, studentId, isFromRoster: true }));
    await this.transaction.execute(sql`
      ${buildBulkInsert(memberships, rows)}
      on conflict (class_id, student_id) do update set is_from_roster = true`);
  }
}
