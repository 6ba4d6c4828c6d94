import { StyleSheet, View } from 'react-native';

import { Avatar } from '@/components/common/Avatar';
import { Icon } from '@/components/common/Icon';
import { ListRow } from '@/components/common/ListRow';
import { Tag } from '@/components/common/Tag';
import { Text } from '@/components/common/Text';
import { getReaderParams } from '@/components/messages/attachments/useOpenAttachment';
import { useIntl } from '@/hooks/common/useIntl';
import { useRootNavigation } from '@/navigation/routes';
import {
  isPagedAttachment,
  type Submission,
} from '@/services/homework/submissions/submissionQueries';
import { spacing } from '@/theme';

interface SubmissionRowProps {
  submission: Submission;
  /** Wraps, so that both of a submission's times stay readable on a phone. */
  details: string;
  avatarSize?: number;
}

/** Opens the submission in the Reader, or on a screen of its own when it includes a recording. */
export function SubmissionRow({ submission, details, avatarSize }: SubmissionRowProps) {
  const { formatMessage } = useIntl();
  const navigation = useRootNavigation();
  const { id: submissionId, homeworkId, studentName, attachments, isLate } = submission;

  function openSubmission() {
    const [firstAttachment] = attachments;
    if (firstAttachment && attachments.every(isPagedAttachment)) {
      navigation.navigate('Reader', getReaderParams(firstAttachment));
    } else {
      navigation.navigate('Submission', { homeworkId, submissionId });
    }
  }

  return (
    <ListRow
      title={studentName}
      footer={
        <Text variant="detail" color="mutedText">
          {details}
        </Text>
      }
      leading={<Avatar name={studentName} size={avatarSize} />}
      trailing={
        <View style={styles.trailing}>
          {isLate && (
            <Tag
              tone="warning"
              label={formatMessage({ id: 'homework.status.late', defaultMessage: 'Late' })}
            />
          )}
          <Icon name="chevron-forward" size={18} color="mutedText" />
        </View>
      }
      onPress={openSubmission}
    />
  );
}

const styles = StyleSheet.create({
  trailing: { flexDirection: 'row', alignItems: 'center', gap: spacing.gap },
});
