import { IconButton } from '@/components/common/IconButton';
import { IconTile } from '@/components/common/IconTile';
import { ListRow } from '@/components/common/ListRow';
import { useIntl } from '@/hooks/common/useIntl';
import { useReminders } from '@/hooks/homework/useReminders';

/** Leads to the system's permission prompt while the student is looking at homework to do. */
export function ReminderOffer() {
  const { formatMessage } = useIntl();
  const { shouldOffer, setEnabled } = useReminders();
  if (!shouldOffer) return null;
  return (
    <ListRow
      title={formatMessage({
        id: 'homework.reminders.enable',
        defaultMessage: 'Turn on reminders',
      })}
      subtitle={formatMessage({
        id: 'homework.reminders.hint',
        defaultMessage: 'The day before it is due',
      })}
      leading={<IconTile icon="notifications" tone="warning" />}
      trailingAction={
        <IconButton
          icon="close"
          label={formatMessage({
            id: 'homework.reminders.decline',
            defaultMessage: 'No reminders',
          })}
          color="mutedText"
          onPress={() => setEnabled(false)}
        />
      }
      onPress={() => setEnabled(true)}
    />
  );
}
