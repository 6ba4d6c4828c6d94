import { defineMessage } from '@formatjs/intl';

import { IconButton } from '@/components/common/IconButton';
import { ATTACHMENT_TABLES } from '@/database/messages/attachmentRepository';
import { findPreviousItem } from '@/database/reader/openableItemRepository';
import { useIntl } from '@/hooks/common/useIntl';
import { useLayout } from '@/hooks/common/useLayout';
import { useLocalQuery } from '@/hooks/common/useLocalQuery';

import { useIsSideBySide, useWorkspace, useWorkspaceState } from './workspaceContext';
import { getOtherPane } from './workspaceStore';

export const SWITCH_TO = defineMessage<{ title: string }>({
  id: 'reader.workspace.switch',
  defaultMessage: 'Switch to “{title}”',
});

/** Shows the hidden pane. Without one, a narrow window offers the item that was opened last. */
export function SwitchItemButton({ itemId }: { itemId: string }) {
  const { formatMessage } = useIntl();
  const { isWide } = useLayout();
  const { openItem } = useWorkspace();
  const isSideBySide = useIsSideBySide();
  const otherPane = useWorkspaceState(getOtherPane);
  const { data: previousItem } = useLocalQuery({
    queryKey: ['previousItem', itemId],
    // Not `readingPositions`, which changes at every page turn.
    tables: ATTACHMENT_TABLES,
    read: (database) => findPreviousItem(database, itemId),
    enabled: !isWide && !otherPane,
    gcTime: 0,
  });
  const target = otherPane
    ? { ...otherPane.item, title: otherPane.title }
    : !isWide && previousItem && { ...previousItem, itemId: previousItem.id };
  if (isSideBySide || !target) return null;

  const unopenedTitle = formatMessage({ id: 'reader.opening.title', defaultMessage: 'Opening…' });
  return (
    <IconButton
      icon="swap-horizontal"
      label={formatMessage(SWITCH_TO, { title: target.title ?? unopenedTitle })}
      onPress={() => openItem({ itemType: target.itemType, itemId: target.itemId })}
    />
  );
}
