import { useEffect, useState } from 'react';

import { useLayout } from '@/hooks/common/useLayout';
import { BeyondTheTextButton } from '@/screens/extras/BeyondTheTextButton';
import { BeyondTheTextPanel } from '@/screens/extras/list/BeyondTheTextPanel';
import { BeyondTheTextSheet } from '@/screens/extras/list/BeyondTheTextSheet';
import { useBookExtras } from '@/screens/extras/useBookExtras';
import { useOpenExtra } from '@/screens/extras/useOpenExtra';

import { ExtraMarkers } from './pages/ExtraMarkers';
import type { ReaderSlotContext, ReaderSlots } from './readerSlots';
import { PaneMiniPlayerSlot } from './workspace/PaneMiniPlayerSlot';
import { useCurrentPane, useIsSideBySide } from './workspace/workspaceContext';

/** Returns the parts of the Reader that show a book's extras and the mini player. */
export function useExtrasSlots({ document, pageIndex, goToPage }: ReaderSlotContext): ReaderSlots {
  const { isCompact, isWide } = useLayout();
  const { isActive } = useCurrentPane();
  const isSideBySide = useIsSideBySide();
  const canDock = isWide && !isSideBySide;
  const book = useBookExtras(document.source.kind === 'book' ? document.source.bookId : null);
  const openExtra = useOpenExtra(document.title);
  const [isOpen, setIsOpen] = useState(false);
  // Rotation swaps the sheet for the panel, so the scope cannot be their state.
  const [isWholeBook, setIsWholeBook] = useState(false);
  // A docked list would otherwise turn into a sheet over the pane that has just opened.
  useEffect(() => (isActive ? () => setIsOpen(false) : undefined), [isActive]);
  if (!book?.extras.length) return { pageFooter: <PaneMiniPlayerSlot /> };

  function toggleList(): void {
    if (!isOpen) setIsWholeBook(false);
    setIsOpen(!isOpen);
  }

  function showPage(targetIndex: number): void {
    goToPage(targetIndex);
    // The sheet would cover the page without any sign that it has turned.
    if (isWholeBook && !canDock) setIsOpen(false);
  }

  const listExtras = (index: number) => book.extras.filter((extra) => extra.pageIndex === index);
  const listProps = {
    book,
    pageIndex,
    isWholeBook,
    onScopeChange: setIsWholeBook,
    onOpenExtra: openExtra,
    onGoToPage: showPage,
    onClose: () => setIsOpen(false),
  };
  const isDocked = isOpen && canDock;
  return {
    pageMarkers: (page) => (
      <ExtraMarkers extras={listExtras(page.pageIndex)} height={page.height} onOpen={openExtra} />
    ),
    pageControl: (
      <BeyondTheTextButton
        hasPageExtras={listExtras(pageIndex).length > 0}
        isOpen={isOpen}
        hasLabel={!isCompact && !isSideBySide}
        onPress={toggleList}
      />
    ),
    pageFooter: !isDocked && <PaneMiniPlayerSlot />,
    sidePanel: isDocked && <BeyondTheTextPanel {...listProps} />,
    overlay: isOpen && !canDock && <BeyondTheTextSheet {...listProps} />,
  };
}
