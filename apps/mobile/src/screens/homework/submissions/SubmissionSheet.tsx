import { LIMITS } from '@deskleaf/api-client';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { Chip } from '@/components/common/Chip';
import { ErrorBanner } from '@/components/common/ErrorBanner';
import { FieldError } from '@/components/common/FieldError';
import { Sheet } from '@/components/common/Sheet';
import { Text } from '@/components/common/Text';
import { PhotoHandoutSheet } from '@/components/library/photos/PhotoHandoutSheet';
import { listPhotoActions } from '@/components/library/photos/photoSources';
import { RecordAudioSheet } from '@/components/media/recording/RecordAudioSheet';
import { AttachmentPicker } from '@/components/messages/attachmentPicker/AttachmentPicker';
import { showQueuedToast } from '@/components/messages/showSendingToast';
import type { DraftAttachment } from '@/database/schema/messaging';
import { useAccount } from '@/hooks/common/useAccount';
import { useGuardedMutation } from '@/hooks/common/useGuardedMutation';
import { useIntl } from '@/hooks/common/useIntl';
import type { PhotoSource } from '@/platform/photos';
import { isPagedAttachment } from '@/services/homework/submissions/submissionQueries';
import { submitHomework } from '@/services/homework/submissions/submissionSends';
import { createDraftAttachment } from '@/services/messages/attachments/snapshotAttachments';
import { spacing } from '@/theme';
import { createId } from '@/utils/common/createId';
import type { HomeworkMessage } from '@/utils/homework/homeworkStatus';

import { BlankAttachmentRow, SubmittableCheckbox } from './SubmittableRows';
import { useSubmissionSelection } from './useSubmissionSelection';

interface SubmissionSheetProps {
  message: HomeworkMessage;
  /** The library item that is open in the Reader. */
  openItem?: DraftAttachment;
  /** The attachment that is open in the Reader. */
  openAttachmentId?: string;
  onClose: () => void;
}

export function SubmissionSheet({
  message,
  openItem,
  openAttachmentId,
  onClose,
}: SubmissionSheetProps) {
  const { formatMessage } = useIntl();
  const account = useAccount();
  const [submissionId] = useState(createId);
  const [step, setStep] = useState<PhotoSource | 'review' | 'pick' | 'record'>('review');
  const showReview = () => setStep('review');
  const { rows, blankRows, content, own, setOwn, status, isLoadingPages } = useSubmissionSelection(
    message,
    {
      openItem,
      openAttachmentId,
    },
  );
  const submit = useGuardedMutation({
    mutationFn: () => submitHomework(account, message, { ...content, id: submissionId }),
    onSuccess: () => {
      onClose();
      showQueuedToast(
        account,
        formatMessage({ id: 'homework.submit.toast', defaultMessage: 'Sending to your teacher' }),
      );
    },
  });

  if (step === 'pick')
    return <AttachmentPicker attachments={own} onChange={setOwn} onClose={showReview} />;
  if (step === 'camera' || step === 'gallery') {
    return (
      <PhotoHandoutSheet
        source={step}
        defaultTitle={message.homework.title}
        submitLabel={formatMessage({ id: 'homework.submit.addRecording', defaultMessage: 'Add' })}
        onImported={(item) => setOwn([...own, createDraftAttachment(item)])}
        onClose={showReview}
      />
    );
  }
  if (step === 'record') {
    return (
      <RecordAudioSheet
        submitLabel={formatMessage({ id: 'homework.submit.addRecording', defaultMessage: 'Add' })}
        onRecorded={(item) => setOwn([...own, createDraftAttachment(item)])}
        onClose={showReview}
      />
    );
  }

  const itemCount = content.received.length + own.length;
  const isOverLimit = itemCount > LIMITS.messageMaxAttachments;
  const hasPagedAttachment =
    rows.length > 0
      ? rows.some(({ attachment }) => isPagedAttachment(attachment))
      : blankRows.length > 0;
  const footer = (
    <>
      <ErrorBanner error={submit.error} />
      {isOverLimit && (
        <FieldError
          message={formatMessage(
            {
              id: 'homework.submit.tooManyAttachments',
              defaultMessage: 'Choose up to {maxCount, number} things.',
            },
            { maxCount: LIMITS.messageMaxAttachments },
          )}
        />
      )}
      <Button
        label={formatMessage({ id: 'homework.submit.action', defaultMessage: 'Hand in' })}
        icon="paper-plane"
        disabled={itemCount === 0 || isOverLimit}
        isLoading={submit.isPending || status === 'pending' || isLoadingPages}
        onPress={() => submit.mutate()}
      />
    </>
  );
  return (
    <Sheet
      title={formatMessage({ id: 'homework.submit.action', defaultMessage: 'Hand in' })}
      subtitle={formatMessage(
        { id: 'homework.submit.subtitle', defaultMessage: '{title} · Only your teacher sees it' },
        { title: message.homework.title },
      )}
      footer={footer}
      onClose={onClose}
    >
      {status === 'unavailable' && hasPagedAttachment && (
        <Banner
          tone="warning"
          icon="cloud-offline-outline"
          message={formatMessage({
            id: 'homework.submit.offline',
            defaultMessage:
              'No connection. Writing that you did on another device may be missing here.',
          })}
        />
      )}
      {!message.attachments.some(isPagedAttachment) && rows.length === 0 && (
        <Text color="mutedText">
          {formatMessage({
            id: 'homework.submit.emptyHint',
            defaultMessage:
              'Add the notebook that you worked in, photograph your work, or record your answer.',
          })}
        </Text>
      )}
      {rows.length + blankRows.length > 0 && (
        <View style={styles.rows}>
          {rows.map((row) => (
            <SubmittableCheckbox key={row.key} row={row} />
          ))}
          {blankRows.map((row) => (
            <BlankAttachmentRow key={row.attachment.id} {...row} onOpen={onClose} />
          ))}
        </View>
      )}
      <View style={styles.sources}>
        {listPhotoActions(setStep).map((action) => (
          <Chip key={action.icon} {...action} />
        ))}
        <Chip
          icon="journal-outline"
          label={formatMessage({
            id: 'homework.submit.addFromLibrary',
            defaultMessage: 'Add from library',
          })}
          onPress={() => setStep('pick')}
        />
        <Chip
          icon="mic-outline"
          label={formatMessage({ id: 'homework.submit.record', defaultMessage: 'Record answer' })}
          onPress={() => setStep('record')}
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  rows: { gap: spacing.sm },
  sources: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
