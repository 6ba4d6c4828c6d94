// SQL fragments. Each `member` parameter is an alias of thread_members, and the enclosing query
// has the messages table under the alias `message`.

export function isCurrentMember(member: string): string {
  return `upper_inf(${member}.periods)`;
}

/** The deliverable_until of an announcement: a teacher's message to the class, other than homework. */
export const NO_DELIVERY_DEADLINE = `'infinity'::timestamptz`;

// The current period starts at joined_at, so that comparison only avoids the slower range test.
function wasMemberBefore(member: string, deadline: string): string {
  return `(
    ${member}.thread_id = message.thread_id
    and ${isCurrentMember(member)}
    and (
      ${member}.joined_at <= message.sent_at
      or ${member}.periods && tstzrange(message.sent_at, greatest(message.sent_at, ${deadline}), '[]')
    )
  )`;
}

/**
 * The audience rule, which governs threads, the agenda, files and events: a current member
 * receives what was sent during their membership, homework not yet due when they joined, and
 * every announcement.
 */
export function isInAudience(member: string): string {
  return wasMemberBefore(member, 'message.deliverable_until');
}

/** The audience, less those who joined after an announcement. Governs unread counts and receipts. */
export function isExpectedReader(member: string): string {
  return wasMemberBefore(member, `nullif(message.deliverable_until, ${NO_DELIVERY_DEADLINE})`);
}

/** The content of a removed message is visible to the teacher alone. */
export function canSeeContent(member: string): string {
  return `(${member}.is_teacher or not message.removed)`;
}

/** The teacher sees everyone's reading and progress, and a student only their own. */
export function canSeeActivity(member: string, userId: string): string {
  return `(${member}.is_teacher or ${userId} = ${member}.user_id)`;
}
