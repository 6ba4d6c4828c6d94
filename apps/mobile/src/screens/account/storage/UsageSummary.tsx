import { StyleSheet, View } from 'react-native';

import { ProgressBar } from '@/components/common/ProgressBar';
import { Text } from '@/components/common/Text';
import { useIntl } from '@/hooks/common/useIntl';
import { spacing } from '@/theme';
import { formatBytes } from '@/utils/common/format';

const WARNING_FRACTION = 0.9;

interface UsageSummaryProps {
  label: string;
  usedBytes: number;
  availableBytes: number;
}

export function UsageSummary({ label, usedBytes, availableBytes }: UsageSummaryProps) {
  const { formatMessage } = useIntl();
  const fraction = usedBytes / (usedBytes + availableBytes);
  return (
    <View style={styles.summary}>
      <View style={styles.figures}>
        <Text variant="title">
          {formatMessage(
            { id: 'account.storage.used', defaultMessage: '{size} used' },
            { size: formatBytes(usedBytes) },
          )}
        </Text>
        <Text color="mutedText">
          {formatMessage(
            { id: 'account.storage.free', defaultMessage: '{size} free' },
            { size: formatBytes(availableBytes) },
          )}
        </Text>
      </View>
      <ProgressBar
        label={label}
        fraction={fraction}
        tone={fraction >= WARNING_FRACTION ? 'warning' : 'primary'}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.gap, padding: spacing.md },
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
  },
});
