import { memo } from 'react';

import { describeItem } from '@/components/library/describeItem';
import type { LibraryItem } from '@/database/library/libraryRepository';
import { useIntl } from '@/hooks/common/useIntl';
import { UploadButton } from '@/screens/library/imports/UploadButton';
import { UploadStatusLabel } from '@/screens/library/imports/UploadStatusLabel';
import { MediaCard } from '@/screens/library/media/MediaCard';

import type { ItemDialog } from './ItemDialogSheet';
import { ItemRow } from './ItemRow';
import { ItemTile } from './ItemTile';

interface ShelfItemProps {
  item: LibraryItem;
  /** The width of a grid tile, or `null` for a list row. */
  tileWidth: number | null;
  onOpenDialog: (dialog: ItemDialog) => void;
}

export const ShelfItem = memo(function ShelfItem({
  item,
  tileWidth,
  onOpenDialog,
}: ShelfItemProps) {
  // The caption depends on the language, which `memo` does not compare.
  useIntl();
  const openMenu = () => onOpenDialog({ name: 'menu', item });
  const showFailure = () => onOpenDialog({ name: 'uploadFailure', item });
  if (item.type === 'media') {
    const layout = tileWidth === null ? 'row' : 'tile';
    // The key keeps a recycled cell from showing the previous item's player.
    return (
      <MediaCard
        key={item.id}
        item={item}
        layout={layout}
        onOpenMenu={openMenu}
        onShowUploadFailure={showFailure}
      />
    );
  }

  const isHandout = item.type === 'handout';
  const uploadStatus = isHandout && <UploadStatusLabel item={item} />;
  const uploadButton = isHandout && (
    <UploadButton item={item} hasLabel={tileWidth !== null} onShowFailure={showFailure} />
  );
  if (tileWidth === null) {
    return (
      <ItemRow item={item} footer={uploadStatus} accessory={uploadButton} onOpenMenu={openMenu} />
    );
  }

  return (
    <ItemTile
      item={item}
      width={tileWidth}
      caption={item.type === 'book' ? (item.subtitle ?? item.subject) : describeItem(item)}
      footer={
        <>
          {uploadStatus}
          {uploadButton}
        </>
      }
      onOpenMenu={openMenu}
    />
  );
});
