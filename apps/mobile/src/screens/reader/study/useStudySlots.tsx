import { useState } from 'react';

import { IconButton } from '@/components/common/IconButton';
import type { MenuItem } from '@/components/common/MenuSheet';
import { useIntl } from '@/hooks/common/useIntl';
import { useLayout } from '@/hooks/common/useLayout';
import { useExportMenuItems } from '@/screens/reader/export/useExportMenuItems';
import {
  BAR_BUTTONS_MIN_WIDTH,
  type ReaderSlotContext,
  type ReaderSlots,
} from '@/screens/reader/readerSlots';
import { ItemSearchSheet } from '@/screens/search/ItemSearchSheet';

import { BookmarkButton } from './BookmarkButton';
import { StudySheet } from './StudySheet';

/** Returns the parts of the Reader for search, contents, bookmarks, notes and export. */
export function useStudySlots(context: ReaderSlotContext): ReaderSlots {
  const { formatMessage } = useIntl();
  const { itemType, itemId, document, pageIndex, goToPage } = context;
  const hasBarButtons = useLayout().windowWidth >= BAR_BUTTONS_MIN_WIDTH;
  const [openSheet, setOpenSheet] = useState<'search' | 'study' | null>(null);
  const [lastQuery, setLastQuery] = useState('');
  // An attachment can be pages of a book.
  const isBook = document.source.kind === 'book';
  const exportType = isBook ? 'book' : itemType;
  const exportItems = useExportMenuItems({
    type: exportType,
    id: itemId,
    pageCount: document.pageCount,
  });
  const closeSheet = () => setOpenSheet(null);

  function openPage(selectedIndex: number, query = lastQuery): void {
    setLastQuery(query);
    closeSheet();
    goToPage(selectedIndex);
  }

  const studyTitle = isBook
    ? formatMessage({ id: 'reader.study.bookTitle', defaultMessage: 'Contents and notes' })
    : formatMessage({ id: 'reader.study.title', defaultMessage: 'Bookmarks and notes' });
  const sheetActions: MenuItem[] = [
    {
      label: formatMessage({ id: 'reader.study.search', defaultMessage: 'Search' }),
      icon: 'search-outline',
      onPress: () => setOpenSheet('search'),
    },
    {
      label: studyTitle,
      icon: 'list-outline',
      onPress: () => setOpenSheet('study'),
    },
  ];
  const sheetProps = { itemId, onOpenPage: openPage, onClose: closeSheet };
  return {
    topBarButtons: (
      <>
        {hasBarButtons &&
          sheetActions.map((action) => <IconButton key={action.label} {...action} />)}
        <BookmarkButton itemId={itemId} pageIndex={pageIndex} />
      </>
    ),
    menuItems: hasBarButtons ? exportItems : [...sheetActions, ...exportItems],
    overlay: (
      <>
        {openSheet === 'search' && <ItemSearchSheet {...sheetProps} initialQuery={lastQuery} />}
        {openSheet === 'study' && (
          <StudySheet
            {...sheetProps}
            title={studyTitle}
            hasOutline={isBook}
            pageIndex={pageIndex}
          />
        )}
      </>
    ),
  };
}
