import { View } from 'react-native';

import { Button } from '@/components/common/Button';
import { IconButton } from '@/components/common/IconButton';
import { Text } from '@/components/common/Text';
import { useAccount } from '@/hooks/common/useAccount';
import { useConfirmedAction } from '@/hooks/common/useConfirmedAction';
import { useIntl } from '@/hooks/common/useIntl';
import { removeMessages } from '@/services/messages/moderation';
import { createStyles, LARGE_FONT_SCALE, spacing } from '@/theme';

interface SelectionBarProps {
  threadId: string;
  selectedIds: string[];
  onClose: () => void;
}

export function SelectionBar({ threadId, selectedIds, onClose }: SelectionBarProps) {
  const { formatMessage } = useIntl();
  const styles = useStyles();
  const account = useAccount();
  const removal = useConfirmedAction();
  const count = selectedIds.length;

  function confirmRemoval(): void {
    const confirmation = {
      title: formatMessage(
        {
          id: 'messages.selection.removeTitle',
          defaultMessage: '{count, plural, one {Remove # message?} other {Remove # messages?}}',
        },
        { count },
      ),
      message: formatMessage({
        id: 'messages.selection.removeMessage',
        defaultMessage: 'Students will no longer see what you selected, or its attachments.',
      }),
      confirmLabel: formatMessage({ id: 'common.remove', defaultMessage: 'Remove' }),
      isDestructive: true,
    };
    removal.run(confirmation, async () => {
      await removeMessages(account, threadId, selectedIds);
      onClose();
    });
  }

  return (
    <View style={styles.bar}>
      <IconButton
        icon="close"
        label={formatMessage({ id: 'messages.selection.stop', defaultMessage: 'Stop selecting' })}
        onPress={onClose}
      />
      <Text
        variant="bodyStrong"
        aria-live="polite"
        maxFontSizeMultiplier={LARGE_FONT_SCALE}
        style={styles.count}
      >
        {formatMessage(
          {
            id: 'messages.selection.count',
            defaultMessage: '{count, plural, one {# selected} other {# selected}}',
          },
          { count },
        )}
      </Text>
      <Button
        variant="destructive"
        icon="trash-outline"
        label={formatMessage({ id: 'common.remove', defaultMessage: 'Remove' })}
        aria-label={formatMessage(
          {
            id: 'messages.selection.removeLabel',
            defaultMessage: '{count, plural, one {Remove # message} other {Remove # messages}}',
          },
          { count },
        )}
        disabled={selectedIds.length === 0}
        isLoading={removal.isPending}
        onPress={confirmRemoval}
      />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.sm,
    backgroundColor: colors.surface,
  },
  count: { flex: 1 },
}));
