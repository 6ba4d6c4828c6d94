import { useState } from 'react';

import { Button } from '@/components/common/Button';
import { Sheet } from '@/components/common/Sheet';
import { MeasuredArea } from '@/components/reader/MeasuredArea';
import { useIntl } from '@/hooks/common/useIntl';
import type { ReaderSlotContext } from '@/screens/reader/readerSlots';

import { PageGrid } from './PageGrid';
import { PageMenuSheet } from './PageMenuSheet';
import { usePageActions } from './usePageActions';

export type PageGridContext = Pick<
  ReaderSlotContext,
  'itemType' | 'itemId' | 'document' | 'pageIndex' | 'goToPage'
>;

/** Shows every page. A notebook's pages can also be added, moved, copied and deleted. */
export function PageGridSheet(props: PageGridContext & { onClose: () => void }) {
  const { itemType, itemId, document, pageIndex, goToPage, onClose } = props;
  const { formatMessage } = useIntl();
  const actions = usePageActions(itemId);
  // It holds an ID, because a sync can reorder or delete pages while the sheet is open.
  const [task, setTask] = useState<{ name: 'menu' | 'move'; pageId: string } | null>(null);
  const taskPageIndex = document.pageIds.indexOf(task?.pageId ?? '');
  const activeTask = taskPageIndex >= 0 ? task : null;
  const movingPageId = activeTask?.name === 'move' ? activeTask.pageId : null;
  const isEditable = itemType === 'notebook';
  const { source } = document;

  function pressPage(pressedIndex: number): void {
    if (movingPageId === null) {
      onClose();
      goToPage(pressedIndex);
      return;
    }
    setTask(null);
    actions.movePage({ pageId: movingPageId, pageIndex: pressedIndex });
  }

  const subtitle = movingPageId
    ? formatMessage(
        {
          id: 'reader.pageGrid.moveHint',
          defaultMessage: 'Tap where page {pageNumber, number} should go.',
        },
        { pageNumber: taskPageIndex + 1 },
      )
    : formatMessage({ id: 'reader.pageGrid.dragHint', defaultMessage: 'Hold a page to drag it.' });
  const cancelButton = movingPageId !== null && (
    <Button
      variant="neutral"
      label={formatMessage({ id: 'common.cancel', defaultMessage: 'Cancel' })}
      onPress={() => setTask(null)}
    />
  );
  return (
    <>
      <Sheet
        hasOwnList
        isWide
        title={formatMessage({ id: 'reader.pageGrid.title', defaultMessage: 'All pages' })}
        subtitle={isEditable ? subtitle : undefined}
        footer={cancelButton}
        onClose={onClose}
      >
        <MeasuredArea>
          {(size) => (
            <PageGrid
              itemId={itemId}
              document={document}
              pageIndex={pageIndex}
              size={size}
              movingPageId={movingPageId}
              onPressPage={pressPage}
              onOpenMenu={
                isEditable && movingPageId === null
                  ? (pageId) => setTask({ name: 'menu', pageId })
                  : undefined
              }
              onDrop={actions.movePage}
            />
          )}
        </MeasuredArea>
      </Sheet>
      {activeTask?.name === 'menu' && (
        <PageMenuSheet
          pageId={activeTask.pageId}
          pageIndex={taskPageIndex}
          paper={source.kind === 'paper' ? source.papers[taskPageIndex] : undefined}
          actions={actions}
          onStartMove={() => setTask({ name: 'move', pageId: activeTask.pageId })}
          onClose={() => setTask(null)}
        />
      )}
    </>
  );
}
