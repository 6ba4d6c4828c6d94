import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/common/Button';
import { SectionHeader } from '@/components/common/SectionHeader';
import { Text } from '@/components/common/Text';
import { AttachmentList } from '@/components/messages/attachments/AttachmentList';
import { useIntl } from '@/hooks/common/useIntl';
import { useSubmissions } from '@/hooks/homework/useSubmissions';
import { DoneControl } from '@/screens/homework/detail/DoneControl';
import { spacing } from '@/theme';
import { isHomeworkDone, type HomeworkMessage } from '@/utils/homework/homeworkStatus';

import { ReturnCard } from './ReturnCard';
import { SubmissionSheet } from './SubmissionSheet';
import { formatSubmissionTimes } from './submissionText';
import { UnsentBanner } from './UnsentBanner';

interface StudentSubmissionProps {
  message: HomeworkMessage;
  isArchived: boolean;
}

/** The student's submission and its return, and the controls to finish the homework. */
export function StudentSubmission({ message, isArchived }: StudentSubmissionProps) {
  const { formatMessage } = useIntl();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { data } = useSubmissions(message.id);
  if (!data) return null;

  const queuedEntry = data.queuedEntries.at(-1);
  const submission = data.submissions.at(-1);
  const returnMessage = data.submissions.filter((item) => item.returnMessage).at(-1)?.returnMessage;
  const hasSubmitted = !!(queuedEntry ?? submission);
  return (
    <>
      {(hasSubmitted || !isArchived) && (
        <View style={styles.header}>
          <SectionHeader
            title={formatMessage({
              id: 'homework.submission.ownTitle',
              defaultMessage: 'Your work',
            })}
          />
        </View>
      )}
      {queuedEntry && <UnsentBanner entry={queuedEntry} />}
      {returnMessage && <ReturnCard message={returnMessage} />}
      {submission && (
        <>
          <Text variant="detail" color="mutedText">
            {formatSubmissionTimes(submission)}
          </Text>
          <AttachmentList
            attachments={submission.attachments}
            caption={formatMessage({
              id: 'homework.submission.attachmentCaption',
              defaultMessage: 'As you handed it in',
            })}
          />
        </>
      )}
      {!isArchived && (
        <View style={styles.actions}>
          <Button
            label={
              hasSubmitted
                ? formatMessage({ id: 'homework.submit.again', defaultMessage: 'Hand in again' })
                : formatMessage({ id: 'homework.submit.action', defaultMessage: 'Hand in' })
            }
            icon="paper-plane"
            variant={hasSubmitted ? 'tinted' : 'primary'}
            style={styles.action}
            onPress={() => setIsSheetOpen(true)}
          />
          {!(hasSubmitted && isHomeworkDone(message.homework)) && (
            <DoneControl homework={message.homework} style={styles.action} />
          )}
        </View>
      )}
      {isSheetOpen && <SubmissionSheet message={message} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  header: { marginBottom: -spacing.gap },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1, flexBasis: 240 },
});
