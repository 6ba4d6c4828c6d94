import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { CheckMark } from '@/components/common/CheckMark';
import { Icon } from '@/components/common/Icon';
import { IconButton } from '@/components/common/IconButton';
import { IconTile } from '@/components/common/IconTile';
import { ListRow } from '@/components/common/ListRow';
import { Touchable } from '@/components/common/Touchable';
import { useOpenAttachment } from '@/components/messages/attachments/useOpenAttachment';
import type { Attachment } from '@/database/messages/attachmentRepository';
import type { Thread } from '@/database/messages/threadRepository';
import { usePermission } from '@/hooks/account/usePermission';
import { useAccount } from '@/hooks/common/useAccount';
import { showErrorToast, useAction } from '@/hooks/common/useAction';
import { useIntl } from '@/hooks/common/useIntl';
import { useToday } from '@/hooks/common/useToday';
import { useSubmissionStatus } from '@/hooks/homework/useSubmissions';
import { setHomeworkDone } from '@/services/homework/homeworkProgress';
import { isBookLink } from '@/services/messages/attachments/attachmentFiles';
import { showToast } from '@/stores/common/overlayStore';
import { spacing } from '@/theme';
import {
  getEffectiveStepIds,
  formatDoneCount,
  formatStepCount,
  getHomeworkStatus,
  type HomeworkMessage,
} from '@/utils/homework/homeworkStatus';
import { getAudienceLabel } from '@/utils/messages/threadText';

import { HomeworkStatusTag } from './HomeworkStatusTag';

interface HomeworkRowProps {
  message: HomeworkMessage;
  thread: Thread;
  /** Shown while the homework is open, in lists that are not already under its date. */
  dueDateTag?: ReactNode;
  style?: StyleProp<ViewStyle>;
  onPress: () => void;
}

export function HomeworkRow({ message, thread, dueDateTag, style, onPress }: HomeworkRowProps) {
  useIntl();
  const { homework } = message;
  const canComplete = usePermission('homework.complete');
  const canReview = usePermission('submission.review');
  const status = getHomeworkStatus(homework, { today: useToday(), isArchived: thread.archived });
  const studentProgress =
    homework.isStudyPlan && formatStepCount(getEffectiveStepIds(homework), homework);
  const details = [
    canReview ? formatDoneCount(homework) : studentProgress,
    getAudienceLabel(thread),
  ];
  const bookLink = message.attachments.find(isBookLink);
  const canToggle = canComplete && !thread.archived;
  const statusTag = (
    <HomeworkStatusTag homeworkId={message.id} status={status} openTag={dueDateTag} />
  );
  // "Waiting for connection" beside the title would leave it no room on a phone.
  const isTagInFooter = useSubmissionStatus(message.id) === 'offline' && status === 'done';
  return (
    <ListRow
      title={homework.title}
      subtitle={details.filter(Boolean).join(' · ')}
      footer={isTagInFooter && <View style={styles.footer}>{statusTag}</View>}
      leading={!canToggle && <IconTile icon="clipboard" tone="primary" />}
      leadingAction={canToggle && <DoneCheckbox message={message} isDone={status === 'done'} />}
      trailing={
        <>
          {message.attachments.length > 0 && !bookLink && (
            <Icon name="attach" size={20} color="mutedText" />
          )}
          {!isTagInFooter && statusTag}
        </>
      }
      trailingAction={bookLink && <BookLinkButton attachment={bookLink} />}
      style={style}
      onPress={onPress}
    />
  );
}

function BookLinkButton({ attachment }: { attachment: Attachment }) {
  const { formatMessage } = useIntl();
  const openAttachment = useOpenAttachment(attachment);
  return (
    <IconButton
      icon="book"
      label={formatMessage(
        { id: 'homework.row.openPages', defaultMessage: 'Open {title}' },
        { title: attachment.title },
      )}
      variant="tinted"
      onPress={openAttachment}
    />
  );
}

function DoneCheckbox({ message, isDone }: { message: HomeworkMessage; isDone: boolean }) {
  const { formatMessage } = useIntl();
  const { database } = useAccount();
  const { title } = message.homework;
  const toggleDone = useAction(async () => {
    await setHomeworkDone(database, message.id, !isDone);
    if (isDone) return;
    // The row can leave its list now, and its hooks with it.
    const undoDone = () => setHomeworkDone(database, message.id, false).catch(showErrorToast);
    showToast({
      message: formatMessage(
        { id: 'homework.row.doneToast', defaultMessage: '“{title}” is done' },
        { title },
      ),
      action: {
        label: formatMessage({ id: 'common.undo', defaultMessage: 'Undo' }),
        onPress: undoDone,
      },
    });
  });
  return (
    <Touchable
      role="checkbox"
      aria-label={formatMessage(
        { id: 'homework.row.doneCheckbox', defaultMessage: 'Done: {title}' },
        { title },
      )}
      aria-checked={isDone}
      style={styles.checkbox}
      onPress={() => toggleDone.mutate()}
    >
      <CheckMark isChecked={isDone} tone="success" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  footer: { alignItems: 'flex-start', marginTop: spacing.xs },
  checkbox: { alignItems: 'center', justifyContent: 'center' },
});
