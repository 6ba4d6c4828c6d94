import { ListRow } from '@/components/common/ListRow';
import { Text } from '@/components/common/Text';
import { HomeworkRow } from '@/components/homework/HomeworkRow';
import { ThreadAvatar } from '@/components/messages/ThreadAvatar';
import { ThreadPreview } from '@/components/messages/ThreadPreview';
import { createMessagePreview } from '@/database/messages/messageRepository';
import { useIntl } from '@/hooks/common/useIntl';
import type { AgendaEntry } from '@/services/homework/agendaEntries';
import { createStyles, spacing } from '@/theme';
import { formatTime } from '@/utils/common/dateFormats';
import { isHomeworkMessage } from '@/utils/homework/homeworkStatus';
import { getAudienceLabel } from '@/utils/messages/threadText';

interface AgendaRowProps {
  entry: AgendaEntry;
  isSelected?: boolean;
  onPress: () => void;
}

export function AgendaRow({ entry: { message, thread }, isSelected, onPress }: AgendaRowProps) {
  useIntl();
  const styles = useStyles();
  const style = [styles.row, isSelected && styles.selectedRow];
  if (isHomeworkMessage(message)) {
    return <HomeworkRow message={message} thread={thread} style={style} onPress={onPress} />;
  }
  return (
    <ListRow
      title={getAudienceLabel(thread)}
      footer={<ThreadPreview thread={{ ...thread, lastMessage: createMessagePreview(message) }} />}
      leading={<ThreadAvatar thread={thread} />}
      trailing={
        <Text variant="caption" color="mutedText">
          {formatTime(message.sentAt)}
        </Text>
      }
      style={style}
      onPress={onPress}
    />
  );
}

const useStyles = createStyles((colors) => ({
  row: { marginBottom: spacing.sm },
  selectedRow: { backgroundColor: colors.primaryTint },
}));
