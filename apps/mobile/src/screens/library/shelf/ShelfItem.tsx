import { memo } from 'react';

import { IconButton } from '../../../components/IconButton';
import { ListRow } from '../../../components/ListRow';
import type { LibraryItem } from '../../../database/libraryRepository';
import { describeItem } from './describeItem';
import { ItemRow } from './ItemRow';
import { ItemTile } from './ItemTile';

interface ShelfItemProps {
  item: LibraryItem;
  /** The width of a grid tile, or `null` for a list row. */
  tileWidth: number | null;
  onOpenMenu: (item: LibraryItem) => void;
}

export const ShelfItem = memo(function ShelfItem({ item, tileWidth, onOpenMenu }: ShelfItemProps) {
  const openMenu = () => onOpenMenu(item);
  if (item.type === 'media') {
    const menuButton = (
      <IconButton icon="ellipsis-vertical" label={`Options for ${item.title}`} onPress={openMenu} />
    );
    return <ListRow title={item.title} subtitle={describeItem(item)} trailingAction={menuButton} />;
  }
  if (tileWidth === null) return <ItemRow item={item} onOpenMenu={openMenu} />;
  const caption = item.type === 'book' ? (item.subtitle ?? item.subject) : describeItem(item);
  return <ItemTile item={item} width={tileWidth} caption={caption} onOpenMenu={openMenu} />;
});
