import type { Schemas } from '@deskleaf/api-client';

import { getIntl } from '@/i18n/intl';
import { formatQualifiedName, type NameQualifier } from '@/utils/classes/personNames';

/** The title of a thread where its class is already named. */
export function getThreadTitle(
  thread: Pick<Schemas['Thread'], 'audienceType' | 'title'> & NameQualifier,
): string {
  return thread.audienceType === 'class'
    ? getIntl().formatMessage({ id: 'messages.thread.wholeClass', defaultMessage: 'Whole class' })
    : formatQualifiedName(thread.title, thread);
}

export type PreviewContent = Pick<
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
  if (kind === 'submission')
    return getIntl().formatMessage(
      { id: 'messages.preview.submission', defaultMessage: 'Handed in · {title}' },
      { title: attachmentTitle },
    );
  if (kind === 'return')
    return getIntl().formatMessage({
      id: 'messages.preview.return',
      defaultMessage: 'Returned work',
    });
  if (kind === 'studentLeft')
    return getIntl().formatMessage({
      id: 'messages.preview.studentLeft',
      defaultMessage: 'Left the class',
    });
  if (kind === 'studentRejoined')
    return getIntl().formatMessage({
      id: 'messages.preview.studentRejoined',
      defaultMessage: 'Rejoined the class',
    });
  if (homeworkTitle)
    return getIntl().formatMessage(
      { id: 'messages.preview.homework', defaultMessage: 'Homework · {title}' },
      { title: homeworkTitle },
    );
  return (
    text.replace(/\s+/g, ' ').trim() ||
    getIntl().formatMessage(
      { id: 'messages.preview.attachment', defaultMessage: 'Attachment · {title}' },
      { title: attachmentTitle },
    )
  );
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
  const heading = getIntl().formatMessage(
    {
      id: 'messages.message.submissionHeading',
      defaultMessage: '{kind, select, return {Returned: {title}} other {Handed in: {title}}}',
    },
    { kind, title: submission.homeworkTitle },
  );
  return `${heading}\n\n${text}`.trim();
}

export function formatOwnPreview(description: string): string {
  return getIntl().formatMessage(
    { id: 'messages.preview.own', defaultMessage: 'You: {description}' },
    { description },
  );
}

/** One line about a thread's newest message, which names the sender unless the thread does. */
export function getThreadPreview(
  lastMessage: Schemas['MessagePreview'],
  audienceType: Schemas['AudienceType'],
  userId: string,
): string {
  if (lastMessage.removed)
    return getIntl().formatMessage({
      id: 'messages.message.removed',
      defaultMessage: 'A message was removed',
    });
  const description = describeMessage(lastMessage);
  if (lastMessage.senderId === userId) return formatOwnPreview(description);
  return audienceType === 'student' ? description : `${lastMessage.senderName}: ${description}`;
}

/** Names a thread's audience and its class, for lists that mix classes. */
export function getAudienceLabel(
  thread: Pick<Schemas['Thread'], 'audienceType' | 'title' | 'className'> & NameQualifier,
): string {
  return thread.audienceType === 'class'
    ? thread.className
    : `${getThreadTitle(thread)} · ${thread.className}`;
}

export function appendUnreadCount(label: string, unreadCount: number): string {
  return unreadCount > 0
    ? getIntl().formatMessage(
        {
          id: 'messages.list.unreadLabel',
          defaultMessage: '{label}, {unreadCount, number} unread',
        },
        { label, unreadCount },
      )
    : label;
}
