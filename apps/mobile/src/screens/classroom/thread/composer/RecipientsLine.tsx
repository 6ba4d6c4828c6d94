import { LIMITS } from '@deskleaf/api-client';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../../../components/Icon';
import { Text } from '../../../../components/Text';
import type { Thread } from '../../../../database/threadRepository';
import { useProfile } from '../../../../hooks/useAccount';
import { spacing } from '../../../../theme';
import { describeRecipients } from '../audienceText';
import { countCharacters } from './validateDraft';

const COUNTER_MIN_LENGTH = LIMITS.messageMaxLength * 0.9;

export function RecipientsLine({ thread, text }: { thread: Thread; text: string }) {
  const isTeacher = useProfile().role === 'teacher';
  const isPrivate = thread.audienceType === 'student';
  const color = isPrivate ? 'success' : 'primary';
  const characterCount = countCharacters(text);
  return (
    <View style={styles.line}>
      <Icon name={isPrivate ? 'lock-closed' : 'people'} size={16} color={color} />
      <Text variant="detail" color="mutedText" style={styles.recipients}>
        <Text variant="label" color={color}>
          {describeRecipients(thread, isTeacher)}
        </Text>{' '}
        will see this{thread.repliesEnabled ? '' : '. Replies are off.'}
      </Text>
      {characterCount >= COUNTER_MIN_LENGTH && (
        <Text variant="caption" color="mutedText">
          {characterCount} / {LIMITS.messageMaxLength}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.gap,
  },
  recipients: { flex: 1 },
});
