import { and, eq, lte, not, or, type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import type { ColumnsOf } from '../../database/fragments.sql.js';
import type { messages } from '../../database/schema/messages.schema.js';
import type { threadMembers } from '../../database/schema/threads.schema.js';

export type MemberColumns = ColumnsOf<typeof threadMembers, 'threadId' | 'periods' | 'joinedAt'>;
export type DeliveryColumns = ColumnsOf<
  typeof messages,
  'threadId' | 'sentAt' | 'deliverableUntil'
>;

/** A member of a thread, and whether they teach its class. */
export interface MemberRole {
  userId: SQLWrapper;
  isTeacher: SQL<boolean> | SQL.Aliased<boolean>;
}

/** The deliverable_until of an announcement: a teacher's message to the class, other than homework. */
export const NO_DELIVERY_DEADLINE = sql<Date>`'infinity'::timestamptz`;

export function isCurrentMember(member: Pick<MemberColumns, 'periods'>): SQL<boolean> {
  return sql`upper_inf(${member.periods})`;
}

function overlapsDelivery(
  member: MemberColumns,
  { sentAt }: DeliveryColumns,
  deadline: SQLWrapper,
) {
  return sql`${member.periods} && tstzrange(${sentAt}, greatest(${sentAt}, ${deadline}), '[]')`;
}

function wasMemberBefore(member: MemberColumns, message: DeliveryColumns, deadline: SQLWrapper) {
  return and(
    eq(member.threadId, message.threadId),
    isCurrentMember(member),
    or(
      // The current period starts at joinedAt, so this comparison only avoids the slower range test.
      lte(member.joinedAt, message.sentAt),
      overlapsDelivery(member, message, deadline),
    ),
  )!;
}

/**
 * The audience rule, which governs threads, the agenda, files and events: a current member
 * receives what was sent during their membership, homework not yet due when they joined, and
 * every announcement.
 */
export function isInAudience(member: MemberColumns, message: DeliveryColumns): SQL {
  return wasMemberBefore(member, message, message.deliverableUntil);
}

/** The audience, less those who joined after an announcement. Governs unread counts and receipts. */
export function isExpectedReader(member: MemberColumns, message: DeliveryColumns): SQL {
  const deadline = sql`nullif(${message.deliverableUntil}, ${NO_DELIVERY_DEADLINE})`;
  return wasMemberBefore(member, message, deadline);
}

/** Whether `member` is in the audience of `message`, or was until they left the thread. */
export function wasInAudience(member: MemberColumns, message: DeliveryColumns): SQL {
  return and(
    eq(member.threadId, message.threadId),
    overlapsDelivery(member, message, message.deliverableUntil),
  )!;
}

/** The content of a removed message is visible to teachers alone. */
export function canSeeContent(
  viewer: MemberRole,
  message: ColumnsOf<typeof messages, 'removed'>,
): SQL {
  return or(viewer.isTeacher, not(message.removed))!;
}

/** A teacher sees everyone's reading and progress, and a student only their own. */
export function canSeeActivity(viewer: MemberRole, userId: SQLWrapper): SQL {
  return or(viewer.isTeacher, eq(viewer.userId, userId))!;
}
