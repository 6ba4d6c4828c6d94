import { Injectable } from '@nestjs/common';
import { and, eq, inArray, ne } from 'drizzle-orm';
import { Database, type QueryExecutor, type Transaction } from '../../database/database.js';
import { classTeachers, memberships } from '../../database/schema/classes.schema.js';
import { type ProfileRow, profiles } from '../../database/schema/auth.schema.js';

@Injectable()
export class ProfilesRepository {
  constructor(private readonly database: Database) {}

  /** Resolves to undefined when the email already has a profile. */
  async insertProfile(values: typeof profiles.$inferInsert): Promise<ProfileRow | undefined> {
    const [profile] = await this.database
      .insert(profiles)
      .values(values)
      .onConflictDoNothing({ target: profiles.email })
      .returning();
    return profile;
  }

  async updateProfile(
    id: string,
    changes: Partial<ProfileRow>,
    executor: QueryExecutor = this.database,
  ): Promise<ProfileRow> {
    const [profile] = await executor
      .update(profiles)
      .set(changes)
      .where(eq(profiles.id, id))
      .returning();
    return profile!;
  }

  /** Sets the password again for a retry. Resolves to undefined when another request set the last. */
  async repeatPasswordChange(
    transaction: Transaction,
    email: string,
    passwordHash: string,
    requestHash: string | undefined,
  ): Promise<ProfileRow | undefined> {
    if (!requestHash) return undefined;
    const [profile] = await transaction
      .update(profiles)
      .set({ passwordHash })
      .where(and(eq(profiles.email, email), eq(profiles.passwordRequestHash, requestHash)))
      .returning();
    return profile;
  }

  /** Returns the current hash, and blocks a password change until the transaction ends. */
  async lockPasswordHash(transaction: Transaction, id: string): Promise<string | null | undefined> {
    const [profile] = await transaction
      .select({ passwordHash: profiles.passwordHash })
      .from(profiles)
      .where(eq(profiles.id, id))
      .for('share');
    return profile?.passwordHash;
  }

  async hasRosterProfile(): Promise<boolean> {
    const rows = await this.database
      .select({ id: profiles.id })
      .from(profiles)
      .where(eq(profiles.isFromRoster, true))
      .limit(1);
    return rows.length > 0;
  }

  /** Lists the names of the other teachers and students in the user's classes. */
  async findClassMemberNames(userId: string): Promise<string[]> {
    const isActive = eq(memberships.status, 'active');
    const classIds = this.database
      .select({ id: classTeachers.classId })
      .from(classTeachers)
      .where(eq(classTeachers.teacherId, userId))
      .union(
        this.database
          .select({ id: memberships.classId })
          .from(memberships)
          .where(and(eq(memberships.studentId, userId), isActive)),
      );
    const memberIds = this.database
      .select({ id: classTeachers.teacherId })
      .from(classTeachers)
      .where(inArray(classTeachers.classId, classIds))
      .union(
        this.database
          .select({ id: memberships.studentId })
          .from(memberships)
          .where(and(inArray(memberships.classId, classIds), isActive)),
      );
    const rows = await this.database
      .select({ displayName: profiles.displayName })
      .from(profiles)
      .where(and(inArray(profiles.id, memberIds), ne(profiles.id, userId)));
    return rows.map((row) => row.displayName);
  }

  async findByEmail(email: string): Promise<ProfileRow | undefined> {
    const [profile] = await this.database.select().from(profiles).where(eq(profiles.email, email));
    return profile;
  }

  async findById(id: string): Promise<ProfileRow | undefined> {
    const [profile] = await this.database.select().from(profiles).where(eq(profiles.id, id));
    return profile;
  }
}
