import { memo } from 'react';

import { AttachmentList } from '../../../../components/attachments/AttachmentList';
import { HomeworkCard } from '../../../../components/homework/HomeworkCard';
import { ReadAloudButton } from '../../../../components/ReadAloudButton';
import type { Message } from '../../../../database/messageRepository';
import type { Thread } from '../../../../database/threadRepository';
import { useProfile } from '../../../../hooks/useAccount';
import { useTheme } from '../../../../theme';
import { formatTime } from '../../../../utils/calendarDates';
import { isHomeworkMessage } from '../../../../utils/homeworkStatus';
import { getBubbleText } from '../../../../utils/threadText';
import { HomeworkSummary } from './HomeworkSummary';
import { MessageBubble } from './MessageBubble';
import { getContentType, MessageLayout, MessageStatus } from './MessageLayout';
import { describeReadReceipts } from './readReceipts';
import { Notice } from './Separators';
import { SubmissionLink } from './SubmissionLink';

interface SentMessageProps {
  message: Message;
  thread: Thread;
  onOpenMenu: (messageId: string) => void;
}

function MessageContent({ message, isOwn }: { message: Message; isOwn: boolean }) {
  const { colors } = useTheme();
  const { text, homework, attachments, submission, removed, senderName, sentAt } = message;
  if (isHomeworkMessage(message) && !removed) return <HomeworkCard message={message} />;
  if (homework) {
    return (
      <HomeworkSummary messageId={message.id} homework={homework} text={text}>
        <AttachmentList attachments={attachments} />
      </HomeworkSummary>
    );
  }
  const variant = isOwn ? 'own' : 'received';
  return (
    <MessageBubble
      variant={removed ? 'muted' : variant}
      heading={isOwn ? undefined : `${senderName} · ${formatTime(sentAt)}`}
      text={getBubbleText(message)}
    >
      <AttachmentList
        attachments={attachments}
        itemStyle={!removed && { backgroundColor: colors.background }}
      />
      {submission && !isOwn && !removed && <SubmissionLink submission={submission} />}
    </MessageBubble>
  );
}

function getStatusText(message: Message, thread: Thread, isOwn: boolean): string {
  const { homework, senderName, sentAt, updatedAt } = message;
  return [
    !isOwn && homework && senderName,
    (isOwn || homework) && formatTime(sentAt),
    updatedAt !== sentAt && 'Edited',
    isOwn && describeReadReceipts(message, thread),
  ]
    .filter(Boolean)
    .join(' · ');
}

export const SentMessage = memo(function SentMessage(props: SentMessageProps) {
  const { message, thread, onOpenMenu } = props;
  const profile = useProfile();
  const isTeacher = profile.role === 'teacher';
  const isOwn = message.senderId === profile.id;
  const { id, kind, removed, senderName, sentAt } = message;
  if (kind === 'studentLeft') {
    return <Notice icon="exit-outline" text={`${isOwn ? 'You' : senderName} left the class`} />;
  }
  // The messages of a deleted account have no content, even for the teacher.
  const hasContent = message.text !== '' || message.attachments.length > 0 || !!message.homework;
  if (removed && !(isTeacher && hasContent)) {
    return <Notice icon="remove-circle-outline" text="A message was removed" />;
  }

  const statusText = getStatusText(message, thread, isOwn);
  const footer = removed ? (
    <MessageStatus icon="eye-off-outline" color="error" text="Removed. Only you can see it." />
  ) : (
    statusText !== '' && <MessageStatus text={statusText} />
  );
  const menu = {
    label: `Options for the message from ${senderName} at ${formatTime(sentAt)}`,
    open: () => onOpenMenu(id),
  };
  return (
    <MessageLayout
      senderName={isOwn ? undefined : senderName}
      contentType={getContentType(message)}
      menu={isTeacher && !removed ? menu : undefined}
      accessory={!isOwn && !removed && <ReadAloudButton message={message} />}
      footer={footer}
    >
      <MessageContent message={message} isOwn={isOwn} />
    </MessageLayout>
  );
});
