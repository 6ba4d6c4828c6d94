import { useState } from 'react';

import { Chip } from '@/components/common/Chip';
import { ChipRow } from '@/components/common/ChipRow';
import { Sheet } from '@/components/common/Sheet';

import { AnnotatedPageList } from './AnnotatedPageList';
import { BookmarkList } from './BookmarkList';
import { OutlineList } from './OutlineList';
import type { PageListProps } from './PageList';

const BOOK_TABS = ['Contents', 'Bookmarks', 'Notes'] as const;
const OTHER_TABS = ['Bookmarks', 'Notes'] as const;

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
  const tabs = hasOutline ? BOOK_TABS : OTHER_TABS;
  const [selectedTab, setSelectedTab] = useState<(typeof BOOK_TABS)[number]>(tabs[0]);
  return (
    <Sheet hasOwnList title={title} onClose={onClose}>
      <ChipRow>
        {tabs.map((tab) => (
          <Chip
            key={tab}
            label={tab}
            isSelected={tab === selectedTab}
            onPress={() => setSelectedTab(tab)}
          />
        ))}
      </ChipRow>
      {selectedTab === 'Contents' && <OutlineList {...listProps} pageIndex={pageIndex} />}
      {selectedTab === 'Bookmarks' && <BookmarkList {...listProps} />}
      {selectedTab === 'Notes' && <AnnotatedPageList {...listProps} />}
    </Sheet>
  );
}
