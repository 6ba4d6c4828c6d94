import { LIMITS } from '@deskleaf/api-client';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  ATTACHMENT_FORMATS,
  describeAttachment,
} from '../../components/attachments/attachmentFormats';
import { Button } from '../../components/Button';
import { CheckMark } from '../../components/CheckMark';
import { Chip } from '../../components/Chip';
import { ErrorBanner } from '../../components/ErrorBanner';
import { FieldError } from '../../components/FieldError';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { RecordAudioSheet } from '../../components/recording/RecordAudioSheet';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import type { DraftAttachment } from '../../database/schema/messaging';
import { useAccount } from '../../hooks/useAccount';
import { createDraftAttachment } from '../../services/attachments/freezeAttachments';
import { submitHomework } from '../../services/submissions/submissionSends';
import { showToast } from '../../stores/overlayStore';
import { spacing } from '../../theme';
import type { HomeworkMessage } from '../../utils/homeworkStatus';
import { AttachmentPicker } from '../classroom/attachments/AttachmentPicker';
import { useWorkSelection, type WorkRow } from './useWorkSelection';

interface HandInSheetProps {
  message: HomeworkMessage;
  /** The library item that is open in the Reader. */
  openItem?: DraftAttachment;
  /** The attachment that is open in the Reader. */
  openAttachmentId?: string;
  onClose: () => void;
}

function WorkCheckbox({ row: { attachment, caption, isSelected, toggle } }: { row: WorkRow }) {
  const { icon, tone } = ATTACHMENT_FORMATS[attachment.type];
  return (
    <ListRow
      role="checkbox"
      aria-checked={isSelected}
      title={attachment.title}
      subtitle={caption ?? describeAttachment(attachment)}
      leading={<IconTile icon={icon} tone={tone} />}
      trailing={<CheckMark isChecked={isSelected} />}
      disabled={!toggle}
      onPress={toggle}
    />
  );
}

export function HandInSheet({ message, openItem, openAttachmentId, onClose }: HandInSheetProps) {
  const account = useAccount();
  const [step, setStep] = useState<'review' | 'pick' | 'record'>('review');
  const showReview = () => setStep('review');
  const { rows, work, setOwn, isLoading } = useWorkSelection(message, {
    openItem,
    openAttachmentId,
  });
  const submit = useMutation({
    mutationFn: () => submitHomework(account, message, work),
    onSuccess: () => {
      onClose();
      const { isOnline } = account.connectivity.getState();
      showToast({
        message: isOnline ? 'Sending to your teacher' : 'Saved to send when you are online',
      });
    },
  });

  if (step === 'pick')
    return <AttachmentPicker attachments={work.own} onChange={setOwn} onClose={showReview} />;
  if (step === 'record') {
    return (
      <RecordAudioSheet
        submitLabel="Add"
        onRecorded={(item) => setOwn([...work.own, createDraftAttachment(item)])}
        onClose={showReview}
      />
    );
  }

  const itemCount = work.received.length + work.own.length;
  const isOverLimit = itemCount > LIMITS.messageMaxAttachments;
  const footer = (
    <>
      <ErrorBanner error={submit.error} />
      {isOverLimit && (
        <FieldError message={`Choose up to ${LIMITS.messageMaxAttachments} things.`} />
      )}
      <Button
        label="Hand in"
        icon="paper-plane"
        disabled={itemCount === 0 || isOverLimit}
        isLoading={submit.isPending}
        onPress={() => submit.mutate()}
      />
    </>
  );
  return (
    <Sheet
      title="Hand in"
      subtitle={`${message.homework.title} · Only your teacher sees it`}
      footer={footer}
      onClose={onClose}
    >
      {!isLoading && rows.length === 0 && (
        <Text color="mutedText">Add the notebook that you worked in, or record your answer.</Text>
      )}
      {rows.map((row) => (
        <WorkCheckbox key={row.key} row={row} />
      ))}
      <View style={styles.sources}>
        <Chip icon="journal-outline" label="Add from library" onPress={() => setStep('pick')} />
        <Chip icon="mic-outline" label="Record answer" onPress={() => setStep('record')} />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  sources: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
