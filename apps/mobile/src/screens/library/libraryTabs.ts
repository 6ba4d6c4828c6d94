import type { LibraryItemType } from '@/database/schema/library';
import type { LibraryTab } from '@/navigation/routes';

interface LibraryTabDefinition {
  label: string;
  itemType: LibraryItemType;
  emptyTitle: string;
  emptyHint: string;
}

export const LIBRARY_TAB_ORDER: LibraryTab[] = ['books', 'notebooks', 'handouts', 'media'];

export const LIBRARY_TABS: Record<LibraryTab, LibraryTabDefinition> = {
  books: {
    label: 'Books',
    itemType: 'book',
    emptyTitle: 'No books yet',
    emptyHint: 'Enter the code that came with your textbook to read it here.',
  },
  notebooks: {
    label: 'Notebooks',
    itemType: 'notebook',
    emptyTitle: 'No notebooks yet',
    emptyHint: 'Start one on ruled or squared paper and write in it by hand.',
  },
  handouts: {
    label: 'Handouts',
    itemType: 'handout',
    emptyTitle: 'No handouts yet',
    emptyHint: 'Import a PDF from this device to read it and write on it.',
  },
  media: {
    label: 'Media',
    itemType: 'media',
    emptyTitle: 'No audio or video yet',
    emptyHint: 'Import a clip from this device, or record your own voice.',
  },
};

export const COLLECTION_TABS = {
  book: 'books',
  notebook: 'notebooks',
  handout: 'handouts',
} as const;
