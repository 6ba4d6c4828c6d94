import { MenuSheet, type MenuItem } from '@/components/common/MenuSheet';
import { NameSheet } from '@/components/common/NameSheet';
import { describeItem } from '@/components/library/describeItem';
import type { LibraryItem } from '@/database/library/libraryRepository';
import { useAccount } from '@/hooks/common/useAccount';
import { showErrorToast, useAction } from '@/hooks/common/useAction';
import { useIntl } from '@/hooks/common/useIntl';
import { MoveToCollectionSheet } from '@/screens/library/collections/MoveToCollectionSheet';
import { CoverColorSheet } from '@/screens/library/forms/CoverColorSheet';
import { UploadFailureSheet } from '@/screens/library/imports/UploadFailureSheet';
import { useUploadAction } from '@/screens/library/imports/useUploadStatus';
import { useExportMenuItems } from '@/screens/reader/export/useExportMenuItems';
import { deleteItem, renameItem, restoreItem } from '@/services/library/libraryItems';
import { showToast } from '@/stores/common/overlayStore';
import { titleField } from '@/utils/library/libraryFields';

import { useDownloadMenuItems } from './useDownloadMenuItems';

export type ItemDialog = {
  name: 'menu' | 'rename' | 'move' | 'coverColor' | 'uploadFailure';
  item: LibraryItem;
};

interface ItemDialogProps {
  dialog: ItemDialog;
  onChange: (dialog: ItemDialog | null) => void;
}

/** An item's menu or sheet. It is mounted outside the list, which recycles and unmounts its cells. */
export function ItemDialogSheet({ dialog, onChange }: ItemDialogProps) {
  const { formatMessage } = useIntl();
  const account = useAccount();
  const { name, item } = dialog;
  const closeDialog = () => onChange(null);
  if (name === 'rename') {
    return (
      <NameSheet
        title={formatMessage({ id: 'library.item.rename', defaultMessage: 'Rename' })}
        label={formatMessage({ id: 'library.item.titleLabel', defaultMessage: 'Title' })}
        field={titleField}
        initialName={item.title}
        onSubmit={(title) => renameItem(account, item, title)}
        onClose={closeDialog}
      />
    );
  }
  if (name === 'move' && item.type !== 'media') {
    return <MoveToCollectionSheet item={item} onClose={closeDialog} />;
  }
  if (name === 'coverColor' && item.type === 'notebook') {
    return <CoverColorSheet notebook={item} onClose={closeDialog} />;
  }
  if (name === 'uploadFailure' && (item.type === 'handout' || item.type === 'media')) {
    return <UploadFailureSheet item={item} onClose={closeDialog} />;
  }
  return <ItemMenu dialog={dialog} onChange={onChange} />;
}

function useDeleteMenuItem(item: LibraryItem): MenuItem {
  const { formatMessage } = useIntl();
  const account = useAccount();
  const isBook = item.type === 'book';
  const remove = useAction(async () => {
    await deleteItem(account, item);
    showToast({
      message: isBook
        ? formatMessage(
            { id: 'library.item.hiddenToast', defaultMessage: 'Hidden: {title}' },
            { title: item.title },
          )
        : formatMessage(
            { id: 'library.item.deletedToast', defaultMessage: 'Deleted: {title}' },
            { title: item.title },
          ),
      action: {
        label: formatMessage({ id: 'common.undo', defaultMessage: 'Undo' }),
        onPress: () => restoreItem(account, item).catch(showErrorToast),
      },
    });
  });
  return {
    label: formatMessage({ id: 'common.delete', defaultMessage: 'Delete' }),
    icon: 'trash-outline',
    description: isBook
      ? formatMessage({
          id: 'library.item.hideHint',
          defaultMessage: 'Hides it from your shelf. You keep the book.',
        })
      : undefined,
    isDestructive: true,
    onPress: () => remove.mutate(),
  };
}

function ItemMenu({ dialog: { item }, onChange }: ItemDialogProps) {
  const { formatMessage } = useIntl();
  const downloadItems = useDownloadMenuItems(item.type === 'book' ? item.id : null);
  const deleteMenuItem = useDeleteMenuItem(item);
  const exportItems = useExportMenuItems(item);
  const upload = useUploadAction();
  const renameMenuItem: MenuItem = {
    label: formatMessage({ id: 'library.item.rename', defaultMessage: 'Rename' }),
    icon: 'create-outline',
    onPress: () => onChange({ name: 'rename', item }),
  };
  const moveMenuItem: MenuItem = {
    label: formatMessage({ id: 'library.collection.move', defaultMessage: 'Move to collection' }),
    icon: 'albums-outline',
    onPress: () => onChange({ name: 'move', item }),
  };
  const coverMenuItem: MenuItem = {
    label: formatMessage({ id: 'library.cover.color', defaultMessage: 'Cover colour' }),
    icon: 'color-palette-outline',
    onPress: () => onChange({ name: 'coverColor', item }),
  };
  const coverItems = item.type === 'notebook' ? [coverMenuItem] : [];
  const shareMenuItems: MenuItem[] =
    item.type === 'media' && item.uploadState === 'local'
      ? [
          {
            label: formatMessage({ id: 'library.upload.share', defaultMessage: 'Share to cloud' }),
            icon: 'cloud-upload-outline',
            description: formatMessage({
              id: 'library.upload.shareHint',
              defaultMessage: 'Keeps a copy in your account. Only you can see it.',
            }),
            onPress: () => upload.mutate(item),
          },
        ]
      : [];
  const typeItems = item.type === 'media' ? shareMenuItems : [moveMenuItem, ...downloadItems];
  return (
    <MenuSheet
      title={item.title}
      subtitle={describeItem(item)}
      items={[renameMenuItem, ...coverItems, ...typeItems, ...exportItems, deleteMenuItem]}
      onClose={() => onChange(null)}
    />
  );
}
