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

import { HandInSheet } from './SubmissionSheet';
import { ReturnCard } from './ReturnCard';
import { formatSubmissionTimes } from './submissionText';
import { UnsentBanner } from './UnsentBanner';

interface StudentWorkProps {
  message: HomeworkMessage;
  isArchived: boolean;
}

/** What the student has handed in and got back, and the controls to finish the homework. */
export function StudentWork({ message, isArchived }: StudentWorkProps) {
  const { formatMessage } = useIntl();
  const [isHandingIn, setIsHandingIn] = useState(false);
  const { data } = useSubmissions(message.id);
  if (!data) return null;

  const queuedEntry = data.queuedEntries.at(-1);
  const submission = data.submissions.at(-1);
  const returnMessage = data.submissions.filter((item) => item.returnMessage).at(-1)?.returnMessage;
  const hasHandedIn = !!(queuedEntry ?? submission);
  return (
    <>
      {(hasHandedIn || !isArchived) && (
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
              hasHandedIn
                ? formatMessage({ id: 'homework.submit.again', defaultMessage: 'Hand in again' })
                : formatMessage({ id: 'homework.submit.action', defaultMessage: 'Hand in' })
            }
            icon="paper-plane"
            variant={hasHandedIn ? 'tinted' : 'primary'}
            style={styles.action}
            onPress={() => setIsHandingIn(true)}
          />
          {!(hasHandedIn && isHomeworkDone(message.homework)) && (
            <DoneControl homework={message.homework} style={styles.action} />
          )}
        </View>
      )}
      {isHandingIn && <HandInSheet message={message} onClose={() => setIsHandingIn(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  header: { marginBottom: -spacing.gap },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1, flexBasis: 240 },
});
