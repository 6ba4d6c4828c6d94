import type { Schemas } from '@deskleaf/api-client';

/** The title of a thread where its class is already named. */
export function getThreadTitle(thread: Pick<Schemas['Thread'], 'audienceType' | 'title'>): string {
  return thread.audienceType === 'class' ? 'Whole class' : thread.title;
}

type PreviewContent = Pick<
  Schemas['MessagePreview'],
  'text' | 'homeworkTitle' | 'attachmentTitle'
> &
  Partial<Pick<Schemas['MessagePreview'], 'kind'>>;

export function describeMessage({
  kind,
  text,
  homeworkTitle,
  attachmentTitle,
}: PreviewContent): string {
  if (kind === 'submission') return `Handed in · ${attachmentTitle}`;
  if (kind === 'return') return 'Returned work';
  if (homeworkTitle) return `Homework · ${homeworkTitle}`;
  return text.replace(/\s+/g, ' ').trim() || `Attachment · ${attachmentTitle}`;
}

/** A bubble's text. A submission or a return starts by naming its homework. */
export function getBubbleText({
  kind,
  text,
  submission,
}: Pick<Schemas['Message'], 'kind' | 'text'> & {
  submission?: Schemas['Submission'] | null;
}): string {
  if (!submission) return text;
  return `${kind === 'return' ? 'Returned' : 'Handed in'}: ${submission.homeworkTitle}\n\n${text}`.trim();
}

/** One line about a thread's newest message, which names the sender unless the thread does. */
export function getThreadPreview(
  lastMessage: Schemas['MessagePreview'],
  audienceType: Schemas['AudienceType'],
  userId: string,
): string {
  if (lastMessage.removed) return 'A message was removed';
  const description = describeMessage(lastMessage);
  if (lastMessage.senderId === userId) return `You: ${description}`;
  return audienceType === 'student' ? description : `${lastMessage.senderName}: ${description}`;
}

/** Names a thread's audience and its class, for lists that mix classes. */
export function getAudienceLabel(
  thread: Pick<Schemas['Thread'], 'audienceType' | 'title' | 'className'>,
): string {
  return thread.audienceType === 'class'
    ? thread.className
    : `${thread.title} · ${thread.className}`;
}

export function appendUnreadCount(label: string, unreadCount: number): string {
  return unreadCount > 0 ? `${label}, ${unreadCount} unread` : label;
}
