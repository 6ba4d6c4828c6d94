import { LIMITS } from '@deskleaf/api-client';
import { defineMessage } from '@formatjs/intl';
import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { CheckMark } from '@/components/common/CheckMark';
import { Touchable } from '@/components/common/Touchable';
import { HomeworkCard } from '@/components/homework/HomeworkCard';
import { ReadAloudButton } from '@/components/media/ReadAloudButton';
import { AttachmentList } from '@/components/messages/attachments/AttachmentList';
import { SenderLine } from '@/components/messages/SenderLine';
import type { Message } from '@/database/messages/messageRepository';
import type { Thread } from '@/database/messages/threadRepository';
import { usePermission } from '@/hooks/account/usePermission';
import { useProfile } from '@/hooks/common/useAccount';
import { useIntl } from '@/hooks/common/useIntl';
import { useSender } from '@/hooks/messages/useSender';
import { getIntl } from '@/i18n/intl';
import { MIN_TOUCH_SIZE, useTheme } from '@/theme';
import type { Sender } from '@/utils/classes/personNames';
import { formatTime } from '@/utils/common/dateFormats';
import { isHomeworkMessage } from '@/utils/homework/homeworkStatus';
import { isMembershipNotice } from '@/utils/messages/messageKinds';
import { getBubbleText } from '@/utils/messages/threadText';

import { HomeworkSummary } from './HomeworkSummary';
import { MessageBubble } from './MessageBubble';
import { getContentType, MessageLayout, MessageStatus } from './MessageLayout';
import { describeReadReceipts } from './readReceipts';
import { Notice } from './Separators';
import { SubmissionLink } from './SubmissionLink';

interface SentMessageProps {
  message: Message;
  thread: Thread;
  /** `undefined` unless the teacher is selecting messages. */
  isSelected?: boolean;
  onToggleSelection: (messageId: string) => void;
  onOpenMenu: (messageId: string) => void;
}

type NoticeValues = { isOwn: boolean; name: string };

const MEMBERSHIP_NOTICES = {
  studentLeft: {
    icon: 'exit-outline',
    notice: defineMessage<NoticeValues>({
      id: 'messages.message.studentLeft',
      defaultMessage: '{isOwn, select, true {You left the class} other {{name} left the class}}',
    }),
  },
  studentRejoined: {
    icon: 'enter-outline',
    notice: defineMessage<NoticeValues>({
      id: 'messages.message.studentRejoined',
      defaultMessage:
        '{isOwn, select, true {You rejoined the class} other {{name} rejoined the class}}',
    }),
  },
} as const;

function MessageContent({
  message,
  sender,
  isOwn,
}: {
  message: Message;
  sender: Sender;
  isOwn: boolean;
}) {
  const { colors } = useTheme();
  const { text, homework, attachments, submission, removed, sentAt } = message;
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
      heading={
        !isOwn && (
          <SenderLine isTeacher={sender.isTeacher} variant="captionStrong" color="mutedText">
            {`${sender.name} · ${formatTime(sentAt)}`}
          </SenderLine>
        )
      }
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

function getStatusText(message: Message, thread: Thread, sender: Sender, isOwn: boolean): string {
  const { homework, sentAt, updatedAt } = message;
  return [
    !isOwn && homework && sender.name,
    (isOwn || homework) && formatTime(sentAt),
    updatedAt !== sentAt &&
      getIntl().formatMessage({ id: 'messages.message.edited', defaultMessage: 'Edited' }),
    isOwn && describeReadReceipts(message, thread),
  ]
    .filter(Boolean)
    .join(' · ');
}

export const SentMessage = memo(function SentMessage(props: SentMessageProps) {
  const { message, thread, isSelected, onToggleSelection, onOpenMenu } = props;
  const { formatMessage } = useIntl();
  const profile = useProfile();
  const canModerate = usePermission('thread.moderate');
  const isOwn = message.senderId === profile.id;
  const sender = useSender(message);
  const { id, kind, removed, homework, sentAt } = message;
  if (isMembershipNotice(kind)) {
    const { icon, notice } = MEMBERSHIP_NOTICES[kind];
    return <Notice icon={icon} text={formatMessage(notice, { isOwn, name: sender.name })} />;
  }
  // A purged message, or one of a deleted account, has no content, even for the teacher.
  const hasContent = message.text !== '' || message.attachments.length > 0 || !!homework;
  if (removed && !(canModerate && hasContent)) {
    return (
      <Notice
        icon="remove-circle-outline"
        text={formatMessage({
          id: 'messages.message.removed',
          defaultMessage: 'A message was removed',
        })}
      />
    );
  }

  const statusText = getStatusText(message, thread, sender, isOwn);
  const removalText = isOwn
    ? formatMessage({
        id: 'messages.message.removedOwn',
        defaultMessage: 'Removed. Only you can see it.',
      })
    : formatMessage(
        {
          id: 'messages.message.removedRetained',
          defaultMessage:
            'Removed. Only you can see it, for {dayCount, plural, one {# day} other {# days}}.',
        },
        { dayCount: LIMITS.removedMessageRetentionDays },
      );
  const footer = removed ? (
    <MessageStatus icon="eye-off-outline" color="error" text={removalText} />
  ) : (
    statusText !== '' && (
      <SenderLine isTeacher={!isOwn && !!homework} variant="caption" color="mutedText">
        {statusText}
      </SenderLine>
    )
  );
  const labelValues = { name: sender.name, time: formatTime(sentAt) };
  const menu = {
    label: formatMessage(
      {
        id: 'messages.message.options',
        defaultMessage: 'Options for the message from {name} at {time}',
      },
      labelValues,
    ),
    open: () => onOpenMenu(id),
  };
  const isSelecting = isSelected !== undefined;
  const accessory = isSelecting ? (
    <Touchable
      role="checkbox"
      aria-checked={isSelected}
      aria-label={formatMessage(
        {
          id: 'messages.message.select',
          defaultMessage: 'Select the message from {name} at {time}',
        },
        labelValues,
      )}
      style={styles.checkbox}
      onPress={() => onToggleSelection(id)}
    >
      <CheckMark isChecked={isSelected} />
    </Touchable>
  ) : (
    !isOwn && <ReadAloudButton message={message} />
  );
  return (
    <MessageLayout
      senderName={isOwn ? undefined : sender.name}
      contentType={getContentType(message)}
      menu={canModerate && !removed && !isSelecting ? menu : undefined}
      accessory={!removed && accessory}
      footer={footer}
    >
      <MessageContent message={message} sender={sender} isOwn={isOwn} />
    </MessageLayout>
  );
});

const styles = StyleSheet.create({
  checkbox: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
