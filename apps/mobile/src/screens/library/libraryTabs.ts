import { defineMessage, type MessageDescriptor } from '@formatjs/intl';

import type { LibraryItemType } from '@/database/schema/library';
import type { LibraryTab } from '@/navigation/routes';

interface LibraryTabDefinition {
  label: MessageDescriptor;
  itemType: LibraryItemType;
  emptyTitle: MessageDescriptor;
  emptyHint: MessageDescriptor;
}

export const LIBRARY_TAB_ORDER: LibraryTab[] = ['books', 'notebooks', 'handouts', 'media'];

export const LIBRARY_TABS: Record<LibraryTab, LibraryTabDefinition> = {
  books: {
    label: defineMessage({ id: 'library.books.tab', defaultMessage: 'Books' }),
    itemType: 'book',
    emptyTitle: defineMessage({ id: 'library.books.emptyTitle', defaultMessage: 'No books yet' }),
    emptyHint: defineMessage({
      id: 'library.books.emptyHint',
      defaultMessage: 'Enter the code that came with your textbook to read it here.',
    }),
  },
  notebooks: {
    label: defineMessage({ id: 'library.notebooks.tab', defaultMessage: 'Notebooks' }),
    itemType: 'notebook',
    emptyTitle: defineMessage({
      id: 'library.notebooks.emptyTitle',
      defaultMessage: 'No notebooks yet',
    }),
    emptyHint: defineMessage({
      id: 'library.notebooks.emptyHint',
      defaultMessage: 'Start one on ruled or squared paper and write in it by hand.',
    }),
  },
  handouts: {
    label: defineMessage({ id: 'library.handouts.tab', defaultMessage: 'Handouts' }),
    itemType: 'handout',
    emptyTitle: defineMessage({
      id: 'library.handouts.emptyTitle',
      defaultMessage: 'No handouts yet',
    }),
    emptyHint: defineMessage({
      id: 'library.handouts.emptyHint',
      defaultMessage: 'Import a PDF from this device to read it and write on it.',
    }),
  },
  media: {
    label: defineMessage({ id: 'library.media.tab', defaultMessage: 'Media' }),
    itemType: 'media',
    emptyTitle: defineMessage({
      id: 'library.media.emptyTitle',
      defaultMessage: 'No audio or video yet',
    }),
    emptyHint: defineMessage({
      id: 'library.media.emptyHint',
      defaultMessage: 'Import a clip from this device, or record your own voice.',
    }),
  },
};

export const COLLECTION_TABS = {
  book: 'books',
  notebook: 'notebooks',
  handout: 'handouts',
} as const;
