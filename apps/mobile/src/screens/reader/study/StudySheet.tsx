import { defineMessages } from '@formatjs/intl';
import { useState } from 'react';

import { Chip } from '@/components/common/Chip';
import { ChipRow } from '@/components/common/ChipRow';
import { Sheet } from '@/components/common/Sheet';
import { useIntl } from '@/hooks/common/useIntl';

import { AnnotatedPageList } from './AnnotatedPageList';
import { BookmarkList } from './BookmarkList';
import { OutlineList } from './OutlineList';
import type { PageListProps } from './PageList';

const BOOK_TABS = ['contents', 'bookmarks', 'notes'] as const;
const OTHER_TABS = ['bookmarks', 'notes'] as const;
const TAB_LABELS = defineMessages({
  contents: { id: 'reader.study.contentsTab', defaultMessage: 'Contents' },
  bookmarks: { id: 'reader.study.bookmarksTab', defaultMessage: 'Bookmarks' },
  notes: { id: 'reader.study.notesTab', defaultMessage: 'Notes' },
});

interface StudySheetProps extends PageListProps {
  title: string;
  hasOutline: boolean;
  pageIndex: number;
  onClose: () => void;
}

export function StudySheet({
  title,
  hasOutline,
  pageIndex,
  onClose,
  ...listProps
}: StudySheetProps) {
  const { formatMessage } = useIntl();
  const tabs = hasOutline ? BOOK_TABS : OTHER_TABS;
  const [selectedTab, setSelectedTab] = useState<(typeof BOOK_TABS)[number]>(tabs[0]);
  return (
    <Sheet hasOwnList title={title} onClose={onClose}>
      <ChipRow>
        {tabs.map((tab) => (
          <Chip
            key={tab}
            label={formatMessage(TAB_LABELS[tab])}
            isSelected={tab === selectedTab}
            onPress={() => setSelectedTab(tab)}
          />
        ))}
      </ChipRow>
      {selectedTab === 'contents' && <OutlineList {...listProps} pageIndex={pageIndex} />}
      {selectedTab === 'bookmarks' && <BookmarkList {...listProps} />}
      {selectedTab === 'notes' && <AnnotatedPageList {...listProps} />}
    </Sheet>
  );
}
