import { Injectable } from '@nestjs/common';
import { and, eq, inArray, isNull, or, sql } from 'drizzle-orm';
import { Database } from '../../database/database.js';
import { bookCodes, bookLicences, catalogBooks } from '../../database/schema/catalog.schema.js';
import { mutedStudents, classes, memberships } from '../../database/schema/classes.schema.js';
import { files } from '../../database/schema/files.schema.js';
import { groups } from '../../database/schema/groups.schema.js';
import { homework, homeworkProgress } from '../../database/schema/homework.schema.js';
import { libraryItems } from '../../database/schema/library.schema.js';
import { attachmentImages, attachments, messages } from '../../database/schema/messages.schema.js';
import { submissionMessages } from '../../database/schema/submissions.schema.js';
import { threadMembers, threads } from '../../database/schema/threads.schema.js';
import { isAttachedForUser } from '../access/attachment-access.sql.js';
import { isProgressOfStudent, isReturnTo, isThreadOfUser } from './user-threads.sql.js';

const attachmentList = sql<object[]>`(
  select coalesce(json_agg(json_build_object(
    'type', type, 'title', title, 'fileKey', file_key, 'snapshotKey', snapshot_key
  ) order by position), '[]')
  from ${attachments} where message_id = ${messages.id}
)`;

function isVisibleReturnTo(userId: string) {
  return and(isReturnTo(messages, userId), eq(messages.removed, false));
}

/** Each query lists its columns, so a new column or another person's data is left out by default. */
@Injectable()
export class AccountExportRepository {
  constructor(private readonly database: Database) {}

  findBooks(userId: string) {
    return this.database
      .select({ id: catalogBooks.id, title: catalogBooks.title, addedAt: bookLicences.addedAt })
      .from(bookLicences)
      .innerJoin(catalogBooks, eq(catalogBooks.id, bookLicences.catalogBookId))
      .where(eq(bookLicences.ownerId, userId));
  }

  findClasses(userId: string) {
    const { id, name, schoolYear, archived } = classes;
    const joinedClassIds = this.database
      .select({ classId: memberships.classId })
      .from(memberships)
      .where(and(eq(memberships.studentId, userId), eq(memberships.status, 'active')));
    return this.database
      .select({ id, name, schoolYear, archived })
      .from(classes)
      .where(or(eq(classes.teacherId, userId), inArray(id, joinedClassIds)));
  }

  findRedeemedCodes(userId: string) {
    return this.database
      .select({ code: bookCodes.code, bookId: bookCodes.catalogBookId })
      .from(bookCodes)
      .where(eq(bookCodes.redeemedBy, userId));
  }

  findMutedClasses(userId: string) {
    return this.database
      .select({ mutedInClassId: mutedStudents.classId })
      .from(mutedStudents)
      .where(eq(mutedStudents.studentId, userId));
  }

  /** Lists the groups that the user teaches or is currently in. */
  findGroups(userId: string) {
    return this.database
      .select({ id: groups.id, classId: groups.classId, name: groups.name })
      .from(threadMembers)
      .innerJoin(threads, eq(threads.id, threadMembers.threadId))
      .innerJoin(groups, eq(groups.id, threads.audienceId))
      .where(
        and(
          eq(threadMembers.userId, userId),
          sql`upper_inf(${threadMembers.periods})`,
          eq(threads.audienceType, 'group'),
          eq(groups.deleted, false),
        ),
      );
  }

  findSentMessages(userId: string) {
    const { id, kind, text, sentAt, removed } = messages;
    const { title, dueDate, steps } = homework;
    return this.database
      .select({
        id,
        kind,
        className: classes.name,
        audienceType: threads.audienceType,
        sentAt,
        text,
        removed,
        attachments: attachmentList,
        homework: { title, dueDate, steps },
        answeredHomeworkTitle: submissionMessages.homeworkTitle,
      })
      .from(messages)
      .innerJoin(threads, eq(threads.id, messages.threadId))
      .innerJoin(classes, eq(classes.id, threads.classId))
      .leftJoin(homework, eq(homework.messageId, id))
      .leftJoin(submissionMessages, eq(submissionMessages.messageId, id))
      .where(
        and(
          isThreadOfUser(messages.threadId, userId),
          eq(messages.senderId, userId),
          inArray(messages.kind, ['message', 'submission', 'return']),
        ),
      )
      .orderBy(sentAt);
  }

  findReceivedReturns(userId: string) {
    const { id, text, sentAt } = messages;
    const { submissionId, homeworkTitle } = submissionMessages;
    return this.database
      .select({ id, submissionId, homeworkTitle, sentAt, text, attachments: attachmentList })
      .from(messages)
      .innerJoin(submissionMessages, eq(submissionMessages.messageId, id))
      .where(isVisibleReturnTo(userId))
      .orderBy(sentAt);
  }

  findHomeworkProgress(userId: string) {
    const { done, completedStepIds, changedAt } = homeworkProgress;
    return this.database
      .select({
        title: homework.title,
        dueDate: homework.dueDate,
        done,
        completedStepIds,
        changedAt,
      })
      .from(homeworkProgress)
      .innerJoin(homework, eq(homework.messageId, homeworkProgress.messageId))
      .where(isProgressOfStudent(homeworkProgress, userId));
  }

  /** Lists the user's uploads, and the files of the submissions that were returned to them. */
  findFiles(userId: string) {
    const { key, kind, extension, sizeBytes, createdAt } = files;
    const returnedKeys = this.database
      .select({
        key: sql`unnest(array[${attachments.fileKey}, ${attachments.snapshotKey},
        ${attachmentImages.fileKey}])`,
      })
      .from(attachments)
      .leftJoin(attachmentImages, eq(attachmentImages.attachmentId, attachments.id))
      .innerJoin(messages, eq(messages.id, attachments.messageId))
      .where(isVisibleReturnTo(userId));
    // A return still refers to the files of withdrawn homework, which the student cannot read.
    const isReadable = isAttachedForUser(files, sql`${userId}::uuid`);
    const isReturned = and(sql`${key} = any(array${returnedKeys})`, isReadable);
    const isExported = or(eq(files.ownerId, userId), isReturned);
    return this.database
      .select({
        key,
        kind,
        extension,
        sizeBytes,
        createdAt,
        itemId: libraryItems.id,
        title: libraryItems.title,
      })
      .from(files)
      .leftJoin(libraryItems, and(eq(libraryItems.fileKey, key), eq(libraryItems.ownerId, userId)))
      .where(and(isExported, isNull(files.receivedBytes)));
  }
}
