import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/common/Button';
import { ProgressBar } from '@/components/common/ProgressBar';
import { Text } from '@/components/common/Text';
import { useIntl } from '@/hooks/common/useIntl';
import { spacing } from '@/theme';
import { formatBytes } from '@/utils/common/format';

interface DownloadProgressProps {
  receivedBytes: number;
  totalBytes: number;
  onCancel: () => void;
}

export function DownloadProgress({ receivedBytes, totalBytes, onCancel }: DownloadProgressProps) {
  const { formatMessage } = useIntl();
  return (
    <View style={styles.row}>
      <View style={styles.progress}>
        <Text variant="detail" color="mutedText">
          {formatMessage(
            {
              id: 'extras.download.progress',
              defaultMessage: 'Downloading {receivedSize} of {totalSize}',
            },
            { receivedSize: formatBytes(receivedBytes), totalSize: formatBytes(totalBytes) },
          )}
        </Text>
        <ProgressBar
          label={formatMessage({
            id: 'library.download.progress',
            defaultMessage: 'Download progress',
          })}
          fraction={receivedBytes / totalBytes}
        />
      </View>
      <Button
        label={formatMessage({ id: 'common.cancel', defaultMessage: 'Cancel' })}
        variant="neutral"
        onPress={onCancel}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  progress: { flexGrow: 1, flexShrink: 1, gap: spacing.sm },
});
