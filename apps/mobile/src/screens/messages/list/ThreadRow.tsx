import { defineMessage } from '@formatjs/intl';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { CountBadge } from '@/components/common/CountBadge';
import { Icon } from '@/components/common/Icon';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { TeacherBadge } from '@/components/messages/TeacherBadge';
import { ThreadAvatar } from '@/components/messages/ThreadAvatar';
import type { Thread } from '@/database/messages/threadRepository';
import { useAccount } from '@/hooks/common/useAccount';
import { useIntl } from '@/hooks/common/useIntl';
import { useLayout } from '@/hooks/common/useLayout';
import { useThreadPreview } from '@/hooks/messages/useThreadPreview';
import { hasDraftContent } from '@/services/messages/draftService';
import { createStyles, radii, spacing } from '@/theme';
import { formatRecentTime } from '@/utils/common/dateFormats';
import {
  appendUnreadCount,
  describeMessage,
  formatOwnPreview,
  getThreadTitle,
} from '@/utils/messages/threadText';

import type { UnsentSummary } from './useUnsentMessages';

const SEND_STATES = {
  waiting: {
    icon: 'time-outline',
    color: 'warning',
    label: defineMessage({ id: 'messages.list.waitingLabel', defaultMessage: 'waiting to send' }),
  },
  failed: {
    icon: 'alert-circle',
    color: 'error',
    label: defineMessage({ id: 'messages.list.failedLabel', defaultMessage: 'not sent' }),
  },
} as const;

interface ThreadRowProps {
  thread: Thread;
  unsent: UnsentSummary | undefined;
  isSelected: boolean;
  onSelect: (threadId: string) => void;
}

function useHasDraft({ id, canSend }: Thread): boolean {
  return useStore(
    useAccount().drafts.store,
    ({ [id]: draft }) => canSend && !!draft && hasDraftContent(draft),
  );
}

export function ThreadRow({ thread, unsent, isSelected, onSelect }: ThreadRowProps) {
  const { formatMessage } = useIntl();
  const styles = useStyles();
  const { hasLargeText } = useLayout();
  const { lastMessage, unreadCount } = thread;
  const title = getThreadTitle(thread);
  const sentPreview = useThreadPreview(thread);
  const preview = unsent ? formatOwnPreview(describeMessage(unsent.content)) : sentPreview.text;
  const isFromTeacher = !unsent && sentPreview.isFromTeacher;
  const hasDraft = useHasDraft(thread) && !isSelected;
  const time = lastMessage && formatRecentTime(lastMessage.sentAt);
  const sendStatus = unsent && SEND_STATES[unsent.state];
  const isUnread = unreadCount > 0;
  const labelParts = [
    appendUnreadCount(title, unreadCount),
    sendStatus && formatMessage(sendStatus.label),
    hasDraft && formatMessage({ id: 'messages.list.draftLabel', defaultMessage: 'draft' }),
    preview,
    time,
    // After the time, where no name or message can put it.
    isFromTeacher &&
      formatMessage({ id: 'messages.list.teacherLabel', defaultMessage: 'from your teacher' }),
  ];
  return (
    <Touchable
      aria-label={labelParts.filter(Boolean).join(', ')}
      aria-selected={isSelected}
      style={[styles.row, isSelected && styles.selectedRow]}
      onPress={() => onSelect(thread.id)}
    >
      <ThreadAvatar thread={thread} />
      <View style={styles.fill}>
        <View style={styles.line}>
          <Text variant="bodyStrong" numberOfLines={hasLargeText ? 4 : 2} style={styles.fill}>
            {title}
          </Text>
          <Text
            variant={isUnread ? 'captionStrong' : 'caption'}
            color={isUnread ? 'primary' : 'mutedText'}
          >
            {time}
          </Text>
        </View>
        <View style={styles.line}>
          {isFromTeacher && <TeacherBadge />}
          <Text
            variant="detail"
            color={isUnread ? 'text' : 'mutedText'}
            numberOfLines={1}
            style={styles.fill}
          >
            {preview}
          </Text>
          {hasDraft && (
            <Text variant="captionStrong" color="warning">
              {formatMessage({ id: 'messages.list.draft', defaultMessage: 'Draft' })}
            </Text>
          )}
          {sendStatus && <Icon name={sendStatus.icon} size={18} color={sendStatus.color} />}
          <CountBadge count={unreadCount} />
        </View>
      </View>
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
    paddingHorizontal: spacing.gap,
    paddingVertical: 10,
    borderRadius: radii.lg,
  },
  selectedRow: { backgroundColor: colors.surface },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  fill: { flex: 1 },
}));
