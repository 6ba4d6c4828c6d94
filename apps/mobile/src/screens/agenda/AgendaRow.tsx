import { HomeworkRow } from '@/components/homework/HomeworkRow';
import { ListRow } from '@/components/ListRow';
import { Text } from '@/components/Text';
import { ThreadAvatar } from '@/components/ThreadAvatar';
import { ThreadPreview } from '@/components/ThreadPreview';
import { createMessagePreview } from '@/database/messageRepository';
import type { AgendaEntry } from '@/services/homework/agendaEntries';
import { createStyles, spacing } from '@/theme';
import { isHomeworkMessage } from '@/utils/homeworkStatus';
import { getAudienceLabel } from '@/utils/threadText';
import { formatTime } from '@/utils/dateFormats';

interface AgendaRowProps {
  entry: AgendaEntry;
  isSelected?: boolean;
  onPress: () => void;
}

export function AgendaRow({ entry: { message, thread }, isSelected, onPress }: AgendaRowProps) {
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
