import { and, eq, exists, sql } from 'drizzle-orm';
import type { PgTable } from 'drizzle-orm/pg-core';
import type { Database } from '../../../database/database.js';
import {
  formatIsoTimestamp,
  selectIf,
  selectJsonRows,
  toLiteral,
} from '../../../database/fragments.sql.js';
import { classes } from '../../../database/schema/classes.schema.js';
import { homework } from '../../../database/schema/homework.schema.js';
import { submissionMessages } from '../../../database/schema/submissions.schema.js';
import { isCurrentMember, NO_DELIVERY_DEADLINE } from '../../access/audience.sql.js';
import { canSend, isTeacherOfClass } from '../../access/thread-access.sql.js';
import { getNextClock } from '../threads/thread-clock.js';
import { selectDisplayName } from '../threads/thread-summary.sql.js';
import { threadMembers, threads } from '../../../database/schema/threads.schema.js';
import {
  attachmentImages,
  attachments,
  messages,
} from '../../../database/schema/messages.schema.js';

/** The tables that hold the parts of a message, by the name of the placeholder for their JSON rows. */
const PART_TABLES = { attachments, attachmentImages, homework, submissionMessages };

export type MessageParts = {
  [Name in keyof typeof PART_TABLES]: (typeof PART_TABLES)[Name]['$inferInsert'][];
};

// Locking the member too makes PostgreSQL evaluate canSend on the latest version of both rows.
function lockSendableThread(database: Database) {
  const { userId } = threadMembers;
  const sender = { userId, isTeacher: isTeacherOfClass(userId, threads.classId) };
  const isAnnouncement = and(eq(threads.audienceType, toLiteral('class')), sender.isTeacher)!;
  return database.$with('sendable_thread').as(
    database
      .select({
        id: threads.id,
        classId: threads.classId,
        audienceType: threads.audienceType,
        audienceId: threads.audienceId,
        isAnnouncement: isAnnouncement.as('is_announcement'),
      })
      .from(threadMembers)
      .innerJoin(threads, eq(threads.id, threadMembers.threadId))
      .innerJoin(classes, eq(classes.id, threads.classId))
      .where(
        and(
          eq(threads.id, sql.placeholder('threadId')),
          eq(userId, sql.placeholder('senderId')),
          isCurrentMember(threadMembers),
          canSend(sender, threads, classes),
        ),
      )
      .for('no key update', { of: [threads, threadMembers] }),
  );
}

function selectPlaceholder(name: string) {
  return sql`${sql.placeholder(name)}`.as(name);
}

/**
 * One statement, so the thread's lock is never held across a round trip to the application. It
 * returns no row if the sender cannot send to the thread. Without `hasParts` it writes no table of
 * `MessageParts`, which PostgreSQL would otherwise open and lock for every text message.
 */
export function buildMessageInsert(database: Database, { hasParts }: { hasParts: boolean }) {
  const sendableThread = lockSendableThread(database);
  const nextClock = getNextClock(threads);
  const clock = database.$with('clock').as(
    database
      .update(threads)
      .set({ clockAt: nextClock, updatedAt: nextClock })
      .where(eq(threads.id, database.select({ id: sendableThread.id }).from(sendableThread)))
      .returning({ clockAt: threads.clockAt }),
  );
  const messageRow = database
    .select({
      id: selectPlaceholder('id'),
      threadId: sendableThread.id,
      senderId: selectPlaceholder('senderId'),
      kind: selectPlaceholder('kind'),
      text: selectPlaceholder('text'),
      sentAt: clock.clockAt,
      updatedAt: clock.clockAt,
      deliverableUntil: sql`coalesce(${sql.placeholder('deliverableUntil')},
        ${selectIf(sendableThread.isAnnouncement, NO_DELIVERY_DEADLINE)})`.as('deliverableUntil'),
      removed: sql`false`.as('removed'),
      purgeAt: sql`null`.as('purgeAt'),
      retainedSenderName: sql`null`.as('retainedSenderName'),
    })
    .from(sendableThread)
    .crossJoin(clock);
  const message = database
    .$with('message')
    .as(
      database
        .insert(messages)
        .select(messageRow)
        .returning({ senderId: messages.senderId, sentAt: messages.sentAt }),
    );

  const isStored = exists(database.select().from(message));
  const partInserts = Object.entries<PgTable>(hasParts ? PART_TABLES : {}).map(([name, table]) => {
    const rows = sql`${selectJsonRows(table, sql.placeholder(name))} where ${isStored}`;
    return database.$with(`inserted_${name}`).as(database.insert(table).select(rows));
  });
  return database
    .with(sendableThread, clock, message, ...partInserts)
    .select({
      classId: sendableThread.classId,
      audienceType: sendableThread.audienceType,
      audienceId: sendableThread.audienceId,
      senderName: selectDisplayName(message.senderId),
      sentAt: formatIsoTimestamp(message.sentAt),
    })
    .from(message)
    .crossJoin(sendableThread);
}
