import { View } from 'react-native';

import { Button } from '@/components/common/Button';
import { Text } from '@/components/common/Text';
import type { Thread } from '@/database/messages/threadRepository';
import { useClass, useThreads } from '@/hooks/messages/useClassroom';
import { useOpenThread } from '@/hooks/messages/useOpenThread';
import { Notice } from '@/screens/messages/thread/messages/Separators';
import { createStyles, spacing } from '@/theme';

import { useDraft } from './useDraft';

function getArchiveReason({ audienceType }: Thread, isClassArchived: boolean): string {
  if (isClassArchived) return 'This class is archived. You can still read it.';
  if (audienceType === 'group') return 'This group was deleted. You can still read it.';
  return 'This conversation has ended. You can still read it.';
}

// In an open thread whose replies are on, only a muted student cannot send.
function getRestrictionReason({ repliesEnabled }: Thread): string {
  return repliesEnabled
    ? 'Your teacher has muted you here. You can still read and hand in work.'
    : 'Your teacher has turned off replies here.';
}

/** Stands in for the composer where the user cannot write. */
export function ReadOnlyNotice({ thread }: { thread: Thread }) {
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
          Your draft is kept: {draft.text}
        </Text>
      )}
      {!thread.archived && privateThread && (
        <Button
          variant="link"
          label={`Write to ${privateThread.title} privately`}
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
