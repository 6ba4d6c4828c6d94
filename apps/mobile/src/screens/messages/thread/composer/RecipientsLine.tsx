import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/common/Icon';
import { Text } from '@/components/common/Text';
import type { Thread } from '@/database/messages/threadRepository';
import { useProfile } from '@/hooks/common/useAccount';
import { useIntl } from '@/hooks/common/useIntl';
import { useLayout } from '@/hooks/common/useLayout';
import { describeRecipients, getRecipientValues } from '@/screens/messages/thread/audienceText';
import { LARGE_FONT_SCALE, spacing } from '@/theme';

export function RecipientsLine({ thread }: { thread: Thread }) {
  const { formatMessage } = useIntl();
  const { role } = useProfile();
  const { isCompact } = useLayout();
  const isPrivate = thread.audienceType === 'student';
  const color = isPrivate ? 'success' : 'primary';

  function renderStrong(children: ReactNode[]) {
    return (
      <Text key="recipients" variant="label" color={color} maxFontSizeMultiplier={LARGE_FONT_SCALE}>
        {children}
      </Text>
    );
  }

  const sentence = isCompact
    ? formatMessage(
        {
          id: 'messages.composer.compactRecipients',
          defaultMessage: 'To: <strong>{recipients}</strong>',
        },
        { recipients: describeRecipients(thread, role), strong: renderStrong },
      )
    : formatMessage(
        {
          id: 'messages.composer.recipients',
          defaultMessage:
            '{recipients, select, person {<strong>Only {name}</strong> will see this} members {<strong>Everyone in {name}</strong> will see this} membersAndTeacher {<strong>Everyone in {name} and your teacher</strong> will see this} other {<strong>No students</strong> will see this}}',
        },
        { ...getRecipientValues(thread, role), strong: renderStrong },
      );
  return (
    <View style={styles.line}>
      <Icon name={isPrivate ? 'lock-closed' : 'people'} size={16} color={color} />
      <Text
        variant="detail"
        color="mutedText"
        style={styles.recipients}
        maxFontSizeMultiplier={LARGE_FONT_SCALE}
      >
        {sentence}
        {!thread.repliesEnabled &&
          `. ${formatMessage({ id: 'messages.composer.repliesOff', defaultMessage: 'Replies are off.' })}`}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexGrow: 1,
    flexBasis: 200,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingStart: spacing.gap,
  },
  recipients: { flex: 1 },
});
