import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/common/Icon';
import { ProgressBar } from '@/components/common/ProgressBar';
import { Text } from '@/components/common/Text';
import type { FileItem } from '@/database/library/fileItemRepository';
import { useIntl } from '@/hooks/common/useIntl';
import { useLayout } from '@/hooks/common/useLayout';
import { spacing } from '@/theme';

import { useUploadStatus } from './useUploadStatus';

export function UploadStatusLabel({ item }: { item: FileItem }) {
  const { formatMessage } = useIntl();
  const { label, icon, color, fraction } = useUploadStatus(item);
  const { hasLargeText } = useLayout();
  return (
    <View style={styles.container}>
      <View style={[styles.line, hasLargeText && styles.centeredLine]}>
        <Icon name={icon} size={15} color={color} />
        <Text variant="caption" color={color} style={styles.label}>
          {label}
        </Text>
      </View>
      {fraction !== undefined && (
        <ProgressBar
          label={formatMessage(
            { id: 'library.upload.progress', defaultMessage: 'Uploading {title}' },
            { title: item.title },
          )}
          fraction={fraction}
          style={styles.bar}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.xs, paddingTop: 2 },
  line: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.xs },
  centeredLine: { alignItems: 'center' },
  label: { flexShrink: 1 },
  bar: { maxWidth: 200 },
});
