import { View } from 'react-native';

import { Button } from '@/components/common/Button';
import { Text } from '@/components/common/Text';
import type { Thread } from '@/database/messages/threadRepository';
import { useIntl } from '@/hooks/common/useIntl';
import { useClass, useThreads } from '@/hooks/messages/useClassroom';
import { useOpenThread } from '@/hooks/messages/useOpenThread';
import { getIntl } from '@/i18n/intl';
import { Notice } from '@/screens/messages/thread/messages/Separators';
import { createStyles, spacing } from '@/theme';

import { useDraft } from './useDraft';

function getArchiveReason({ audienceType }: Thread, isClassArchived: boolean): string {
  if (isClassArchived)
    return getIntl().formatMessage({
      id: 'messages.readOnly.classArchived',
      defaultMessage: 'This class is archived. You can still read it.',
    });
  if (audienceType === 'group')
    return getIntl().formatMessage({
      id: 'messages.readOnly.groupDeleted',
      defaultMessage: 'This group was deleted. You can still read it.',
    });
  return getIntl().formatMessage({
    id: 'messages.readOnly.ended',
    defaultMessage: 'This conversation has ended. You can still read it.',
  });
}

// In an open thread whose replies are on, only a muted student cannot send.
function getRestrictionReason({ repliesEnabled }: Thread): string {
  return repliesEnabled
    ? getIntl().formatMessage({
        id: 'messages.readOnly.muted',
        defaultMessage: 'Your teacher has muted you here. You can still read and hand in work.',
      })
    : getIntl().formatMessage({
        id: 'messages.readOnly.repliesOff',
        defaultMessage: 'Your teacher has turned off replies here.',
      });
}

/** Replaces the composer where the user cannot write. */
export function ReadOnlyNotice({ thread }: { thread: Thread }) {
  const { formatMessage } = useIntl();
  const styles = useStyles();
  const openThread = useOpenThread();
  const isClassArchived = useClass(thread.classId)?.archived ?? false;
  const { draft } = useDraft(thread.id);
  const privateThread = useThreads().data?.find(
    ({ classId, audienceType, canSend }) =>
      classId === thread.classId && audienceType === 'student' && canSend,
  );
  const reason = thread.archived
    ? getArchiveReason(thread, isClassArchived)
    : getRestrictionReason(thread);
  return (
    <View style={styles.notice}>
      <Notice icon="lock-closed-outline" text={reason} />
      {draft.text !== '' && (
        <Text selectable variant="detail" align="center" numberOfLines={4}>
          {formatMessage(
            { id: 'messages.readOnly.draft', defaultMessage: 'Your draft is kept: {text}' },
            { text: draft.text },
          )}
        </Text>
      )}
      {!thread.archived && privateThread && (
        <Button
          variant="link"
          label={formatMessage(
            { id: 'messages.readOnly.writePrivately', defaultMessage: 'Write to {name} privately' },
            { name: privateThread.title },
          )}
          onPress={() => openThread(privateThread.id)}
        />
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  notice: {
    paddingHorizontal: spacing.md,
    paddingBottom: spacing.sm,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
}));
