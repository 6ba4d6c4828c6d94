import { Injectable } from '@nestjs/common';
import { and, eq, inArray, isNotNull, isNull, or, type SQL, sql } from 'drizzle-orm';
import type { Transaction } from '../../database/database.js';
import { knownDevices } from '../../database/schema/auth.schema.js';
import { bookLicences } from '../../database/schema/catalog.schema.js';
import { classes, mutedStudents } from '../../database/schema/classes.schema.js';
import { files } from '../../database/schema/files.schema.js';
import { groups } from '../../database/schema/groups.schema.js';
import { homeworkProgress } from '../../database/schema/homework.schema.js';
import { libraryItems } from '../../database/schema/library.schema.js';
import {
  eraseMessages,
  findThreadIds,
  writeTombstones,
} from '../classroom/messages/message-tombstones.js';
import { attachments, messages } from '../../database/schema/messages.schema.js';
import { syncAccounts } from '../../database/schema/sync.schema.js';
import { threadMembers } from '../../database/schema/threads.schema.js';
import { isProgressOfStudent, isReturnTo, isThreadOfUser } from './user-threads.sql.js';

/** The anonymous profile row outlives the account, so no foreign key cascades: list every table. */
@Injectable()
export class AccountDeletionRepository {
  async deleteKnownDevices(transaction: Transaction, userId: string): Promise<void> {
    await transaction.delete(knownDevices).where(eq(knownDevices.profileId, userId));
  }

  async deleteLibrary(transaction: Transaction, userId: string): Promise<void> {
    await transaction.delete(syncAccounts).where(eq(syncAccounts.ownerId, userId));
    await transaction.delete(bookLicences).where(eq(bookLicences.ownerId, userId));
    await transaction.delete(libraryItems).where(eq(libraryItems.ownerId, userId));
  }

  /** Lists the snapshots that teachers uploaded for returns, which include the student's annotations. */
  async findReturnSnapshotKeys(transaction: Transaction, studentId: string): Promise<string[]> {
    const rows = await transaction
      .select({ key: attachments.snapshotKey })
      .from(attachments)
      .innerJoin(messages, eq(messages.id, attachments.messageId))
      .where(isReturnTo(messages, studentId));
    return rows.flatMap(({ key }) => key ?? []);
  }

  /** Expires the user's files and those of `otherKeys`, and returns them. */
  expireFiles(transaction: Transaction, userId: string, otherKeys: string[]) {
    return transaction
      .update(files)
      .set({ countsTowardQuota: false, expiresAt: sql`now()` })
      .where(or(eq(files.ownerId, userId), inArray(files.key, otherKeys)))
      .returning({ key: files.key, ownerId: files.ownerId });
  }

  async deleteStudentActivity(transaction: Transaction, studentId: string): Promise<void> {
    // A return holds a copy of the student's submission.
    const isReturn = isReturnTo(messages, studentId);
    const isOwnMessage = and(eq(messages.senderId, studentId), isNull(messages.purgeAt));
    await this.eraseUserMessages(transaction, studentId, or(isOwnMessage, isReturn)!);
    await this.retainRemovedMessages(transaction, studentId);
    await transaction.delete(mutedStudents).where(eq(mutedStudents.studentId, studentId));
    await transaction
      .delete(homeworkProgress)
      .where(isProgressOfStudent(homeworkProgress, studentId));
    await transaction.delete(threadMembers).where(eq(threadMembers.userId, studentId));
  }

  /** Also erases what only the teacher could see: focus notes and withdrawn messages. */
  async archiveClasses(transaction: Transaction, teacherId: string): Promise<void> {
    const isOwnClass = eq(classes.teacherId, teacherId);
    const classIds = transaction.select({ id: classes.id }).from(classes).where(isOwnClass);
    await transaction.update(classes).set({ archived: true, joiningOpen: false }).where(isOwnClass);
    await transaction
      .update(groups)
      .set({ focusNote: null })
      .where(inArray(groups.classId, classIds));
    await this.eraseUserMessages(
      transaction,
      teacherId,
      and(eq(messages.senderId, teacherId), eq(messages.removed, true))!,
    );
  }

  private async eraseUserMessages(
    transaction: Transaction,
    userId: string,
    isErased: SQL,
  ): Promise<void> {
    const condition = and(isThreadOfUser(messages.threadId, userId), isErased)!;
    for (const threadId of await findThreadIds(transaction, condition)) {
      await eraseMessages(transaction, threadId, isErased);
    }
  }

  /** A message that the teacher removed stays readable to them, under its sender's name. */
  private async retainRemovedMessages(transaction: Transaction, studentId: string): Promise<void> {
    const isRetained = and(eq(messages.senderId, studentId), isNotNull(messages.purgeAt))!;
    const condition = and(isThreadOfUser(messages.threadId, studentId), isRetained)!;
    const assignment = sql`retained_sender_name = (select display_name from profiles where id = ${studentId})`;
    for (const threadId of await findThreadIds(transaction, condition)) {
      await writeTombstones(transaction, threadId, isRetained, assignment);
    }
  }
}
