import { defineMessage } from '@formatjs/intl';

import { handouts } from '@/database/schema/library';
import { pageTexts } from '@/database/schema/study';
import { useAccount } from '@/hooks/common/useAccount';
import { useLocalQuery } from '@/hooks/common/useLocalQuery';
import {
  loadPageText,
  type MissingTextReason,
  type TextSource,
} from '@/services/reader/readingSupport/loadPageText';

const UNUSED_TEXT_TIMEOUT_MS = 10_000;

export const MISSING_TEXT_MESSAGES = {
  noText: {
    icon: 'image-outline',
    title: defineMessage({ id: 'reader.textView.noText', defaultMessage: 'This page has no text' }),
    hint: defineMessage({
      id: 'reader.textView.noTextHint',
      defaultMessage:
        'It is a scan, a picture or a blank page, so there are no words to show or read aloud.',
    }),
  },
  notUploaded: {
    icon: 'cloud-upload-outline',
    title: defineMessage({
      id: 'reader.textView.notUploaded',
      defaultMessage: 'The text is not ready yet',
    }),
    hint: defineMessage({
      id: 'reader.textView.notUploadedHint',
      defaultMessage:
        'It appears here once this handout has been uploaded. My Library shows how the upload is going.',
    }),
  },
  notExtracted: {
    icon: 'document-outline',
    title: defineMessage({
      id: 'reader.textView.notExtracted',
      defaultMessage: 'No text for this page',
    }),
    hint: defineMessage({
      id: 'reader.textView.notExtractedHint',
      defaultMessage:
        'This PDF is too long or too complex to turn into text. A shorter PDF with this page may work.',
    }),
  },
} as const satisfies Record<MissingTextReason, object>;

export function usePageText(source: TextSource, pageIndex: number) {
  const account = useAccount();
  return useLocalQuery({
    queryKey: ['pageText', source, pageIndex],
    tables: [pageTexts, handouts],
    read: () => loadPageText(account, source, pageIndex),
    gcTime: UNUSED_TEXT_TIMEOUT_MS,
  });
}
