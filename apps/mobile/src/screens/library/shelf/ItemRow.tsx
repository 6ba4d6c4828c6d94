import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/common/IconButton';
import { ListRow } from '@/components/common/ListRow';
import { Text } from '@/components/common/Text';
import { Cover } from '@/components/library/Cover';
import {
  describeDownload,
  describeItem,
  describePosition,
} from '@/components/library/describeItem';
import type { ReadableItem } from '@/database/library/libraryRepository';
import { useIntl } from '@/hooks/common/useIntl';
import { useLayout } from '@/hooks/common/useLayout';
import { useBookDownloadState } from '@/hooks/library/useBookDownloads';
import { useOpenItem } from '@/hooks/library/useOpenItem';
import { MIN_TOUCH_SIZE, spacing } from '@/theme';

import { ItemProgressBar } from './ItemProgressBar';

export const ROW_COVER_WIDTH = 45;

interface ItemRowProps {
  item: ReadableItem;
  footer?: ReactNode;
  /** Shown before the menu button, outside the pressable area. */
  accessory?: ReactNode;
  onOpenMenu: () => void;
}

export function ItemRow({ item, footer, accessory, onOpenMenu }: ItemRowProps) {
  const { formatMessage } = useIntl();
  const openItem = useOpenItem();
  const { isCompact } = useLayout();
  const download = useBookDownloadState(item.type === 'book' ? item.id : null);
  const status = describeDownload(download);
  const statusText = (
    <Text variant="detail" color={status?.color ?? 'mutedText'}>
      {status?.label ?? describePosition(item)}
    </Text>
  );
  const trailing = !isCompact && (
    <View style={styles.progress}>
      {statusText}
      <ItemProgressBar item={item} download={download} />
    </View>
  );
  return (
    <ListRow
      title={item.title}
      subtitle={describeItem(item)}
      footer={isCompact && status ? statusText : footer}
      leading={<Cover item={item} width={ROW_COVER_WIDTH} />}
      trailing={trailing}
      trailingAction={
        <>
          {!!accessory && <View style={!isCompact && styles.accessory}>{accessory}</View>}
          <IconButton
            icon="ellipsis-vertical"
            label={formatMessage(
              { id: 'library.item.options', defaultMessage: 'Options for {title}' },
              { title: item.title },
            )}
            color="mutedText"
            onPress={onOpenMenu}
          />
        </>
      }
      onPress={() => openItem(item)}
      onLongPress={onOpenMenu}
    />
  );
}

const styles = StyleSheet.create({
  progress: { width: 170, gap: spacing.xs },
  // Keeps the progress column aligned in rows whose accessory renders nothing.
  accessory: { minWidth: MIN_TOUCH_SIZE },
});
