import { HomeworkRow } from '../../components/homework/HomeworkRow';
import { ListRow } from '../../components/ListRow';
import { Text } from '../../components/Text';
import { ThreadAvatar } from '../../components/ThreadAvatar';
import { createMessagePreview } from '../../database/messageRepository';
import { useProfile } from '../../hooks/useAccount';
import type { AgendaEntry } from '../../services/homework/agendaEntries';
import { createStyles, spacing } from '../../theme';
import { formatTime } from '../../utils/calendarDates';
import { isHomeworkMessage } from '../../utils/homeworkStatus';
import { getAudienceLabel, getThreadPreview } from '../../utils/threadText';

interface AgendaRowProps {
  entry: AgendaEntry;
  isSelected?: boolean;
  onPress: () => void;
}

export function AgendaRow({ entry: { message, thread }, isSelected, onPress }: AgendaRowProps) {
  const styles = useStyles();
  const userId = useProfile().id;
  const style = [styles.row, isSelected && styles.selectedRow];
  if (isHomeworkMessage(message)) {
    return <HomeworkRow message={message} thread={thread} style={style} onPress={onPress} />;
  }
  return (
    <ListRow
      title={getAudienceLabel(thread)}
      subtitle={getThreadPreview({ ...thread, lastMessage: createMessagePreview(message) }, userId)}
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
