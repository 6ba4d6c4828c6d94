import { View } from 'react-native';

import { Button } from '@/components/common/Button';
import { IconButton } from '@/components/common/IconButton';
import { Text } from '@/components/common/Text';
import { useAccount } from '@/hooks/common/useAccount';
import { useConfirmedAction } from '@/hooks/common/useConfirmedAction';
import { removeMessages } from '@/services/messages/moderation';
import { createStyles, LARGE_FONT_SCALE, spacing } from '@/theme';
import { formatCount } from '@/utils/common/format';

interface SelectionBarProps {
  threadId: string;
  selectedIds: string[];
  onClose: () => void;
}

export function SelectionBar({ threadId, selectedIds, onClose }: SelectionBarProps) {
  const styles = useStyles();
  const account = useAccount();
  const removal = useConfirmedAction();
  const countText = formatCount(selectedIds.length, 'message');

  function confirmRemoval(): void {
    const confirmation = {
      title: `Remove ${countText}?`,
      message: 'Students will no longer see what you selected, or its attachments.',
      confirmLabel: 'Remove',
      isDestructive: true,
    };
    removal.run(confirmation, async () => {
      await removeMessages(account, threadId, selectedIds);
      onClose();
    });
  }

  return (
    <View style={styles.bar}>
      <IconButton icon="close" label="Stop selecting" onPress={onClose} />
      <Text
        variant="bodyStrong"
        aria-live="polite"
        maxFontSizeMultiplier={LARGE_FONT_SCALE}
        style={styles.count}
      >
        {`${selectedIds.length} selected`}
      </Text>
      <Button
        variant="destructive"
        icon="trash-outline"
        label="Remove"
        aria-label={`Remove ${countText}`}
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
