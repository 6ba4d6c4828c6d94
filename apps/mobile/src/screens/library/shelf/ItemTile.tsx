import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/common/Icon';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { Cover, COVER_ASPECT_RATIO } from '@/components/library/Cover';
import { describeDownload } from '@/components/library/describeItem';
import type { ReadableItem } from '@/database/library/libraryRepository';
import { useIntl } from '@/hooks/common/useIntl';
import { useBookDownloadState } from '@/hooks/library/useBookDownloads';
import { useOpenItem } from '@/hooks/library/useOpenItem';
import { coverColors, radii, spacing } from '@/theme';

import { ItemProgressBar } from './ItemProgressBar';

const MIN_WIDTH_FOR_DETAIL_TEXT = 140;

interface ItemTileProps {
  item: ReadableItem;
  width: number;
  /** Replaced by the download's state while a book is not on the device. */
  caption: string;
  /** Shown below the caption, outside the pressable area. */
  footer?: ReactNode;
  onOpenMenu?: () => void;
}

/** A cover with its progress and title. Pressing it opens the Reader. */
export function ItemTile({ item, width, caption, footer, onOpenMenu }: ItemTileProps) {
  const { formatMessage } = useIntl();
  const openItem = useOpenItem();
  const download = useBookDownloadState(item.type === 'book' ? item.id : null);
  const status = describeDownload(download);
  return (
    <View style={{ width }}>
      <Touchable
        aria-label={`${item.title}, ${status?.label ?? caption}`}
        style={styles.body}
        onPress={() => openItem(item)}
        onLongPress={onOpenMenu}
      >
        <View>
          <Cover item={item} width={width} />
          {status && (
            <View style={styles.badge}>
              <Icon name={status.icon} size={17} fixedColor={coverColors.paper} />
            </View>
          )}
        </View>
        <ItemProgressBar item={item} download={download} />
        <View>
          <Text variant="label" numberOfLines={2} style={onOpenMenu && styles.titleBesideMenu}>
            {item.title}
          </Text>
          <Text
            variant={width < MIN_WIDTH_FOR_DETAIL_TEXT ? 'caption' : 'detail'}
            color={status?.color ?? 'mutedText'}
            numberOfLines={2}
          >
            {status?.label ?? caption}
          </Text>
        </View>
      </Touchable>
      {footer}
      {onOpenMenu && (
        <Touchable
          aria-label={formatMessage(
            { id: 'library.item.options', defaultMessage: 'Options for {title}' },
            { title: item.title },
          )}
          style={[styles.menuButton, { top: width / COVER_ASPECT_RATIO + spacing.xs }]}
          onPress={onOpenMenu}
        >
          <Icon name="ellipsis-vertical" size={16} color="mutedText" />
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  body: { gap: 6 },
  badge: {
    position: 'absolute',
    end: 6,
    bottom: 6,
    width: 30,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: coverColors.scrim,
  },
  titleBesideMenu: { marginEnd: spacing.md },
  menuButton: {
    position: 'absolute',
    end: 0,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
});
