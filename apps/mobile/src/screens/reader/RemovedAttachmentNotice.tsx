import { useEffectEvent, useLayoutEffect } from 'react';

import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { StackHeader } from '@/components/common/StackHeader';
import { useIntl } from '@/hooks/common/useIntl';
import { showToast } from '@/stores/common/overlayStore';

import { PaneMiniPlayerSlot } from './workspace/PaneMiniPlayerSlot';
import { useCurrentPane, useWorkspace } from './workspace/workspaceContext';

/** Fills the only pane. One of two panes closes instead, and a toast gives the reason. */
export function RemovedAttachmentNotice({ hasNotebook }: { hasNotebook: boolean }) {
  const { formatMessage } = useIntl();
  const { openItem, closePane } = useWorkspace();
  const { paneId, item } = useCurrentPane();
  const title = formatMessage({
    id: 'reader.removed.title',
    defaultMessage: 'This is no longer available',
  });
  const hint = hasNotebook
    ? formatMessage({
        id: 'reader.removed.hintWithNotebook',
        defaultMessage: 'It was removed. Your writing is safe in a notebook in your library.',
      })
    : formatMessage({
        id: 'reader.removed.hint',
        defaultMessage: 'It was removed, or you are no longer in its conversation.',
      });

  const closeSecondPane = useEffectEvent(() => {
    if (!closePane(paneId)) return;
    showToast({
      message: formatMessage(
        {
          id: 'reader.removed.paneClosed',
          defaultMessage: 'An attachment is no longer available. {hint}',
        },
        { hint },
      ),
    });
  });
  useLayoutEffect(() => closeSecondPane(), []);

  return (
    <>
      <StackHeader
        title={formatMessage({ id: 'reader.removed.header', defaultMessage: 'Attachment' })}
      />
      <EmptyState icon="document-outline" title={title} hint={hint}>
        {hasNotebook && (
          <Button
            label={formatMessage({
              id: 'reader.removed.openNotebook',
              defaultMessage: 'Open my notebook',
            })}
            onPress={() => openItem({ itemType: 'notebook', itemId: item.itemId }, paneId)}
          />
        )}
      </EmptyState>
      <PaneMiniPlayerSlot />
    </>
  );
}
