import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import { IconButton } from '@/components/common/IconButton';
import type { MenuItem } from '@/components/common/MenuSheet';
import { useIntl } from '@/hooks/common/useIntl';
import { useLayout } from '@/hooks/common/useLayout';
import { useVoiceOverAnnouncement } from '@/hooks/common/useVoiceOverAnnouncement';
import type { ReaderSlotContext, ReaderSlots } from '@/screens/reader/readerSlots';
import type { PageSource } from '@/services/reader/document/readerDocument';
import type { TextSource } from '@/services/reader/readingSupport/loadPageText';

import { AccessiblePageText } from './AccessiblePageText';
import { TextView } from './TextView';

function getTextSource(source: PageSource, itemId: string): TextSource | null {
  if (source.kind === 'book') return { kind: 'book', itemId: source.bookId };
  return source.kind === 'pdf' ? { kind: 'handout', itemId } : null;
}

/** Returns the parts of the Reader for the text view, read aloud and screen readers. */
export function useReadingSlots(context: ReaderSlotContext): ReaderSlots {
  const { formatMessage } = useIntl();
  const { isWide } = useLayout();
  const [mode, setMode] = useState<'text' | 'speech' | null>(null);
  // The text view is drawn over every screen, so it closes when another one opens.
  useFocusEffect(useCallback(() => () => setMode(null), []));
  useVoiceOverAnnouncement(
    context.pageLabel &&
      formatMessage(
        { id: 'reader.page.title', defaultMessage: 'Page {pageLabel}' },
        { pageLabel: context.pageLabel },
      ),
  );
  const source = getTextSource(context.document.source, context.itemId);
  if (!source) return {};

  const textViewItem: MenuItem = {
    label: formatMessage({ id: 'reader.textView.title', defaultMessage: 'Text view' }),
    icon: 'text-outline',
    onPress: () => setMode('text'),
  };
  return {
    pageText: (pageIndex) => <AccessiblePageText source={source} pageIndex={pageIndex} />,
    topBarButtons: isWide && <IconButton {...textViewItem} />,
    menuItems: [
      textViewItem,
      {
        label: formatMessage({ id: 'reader.speech.start', defaultMessage: 'Read aloud' }),
        icon: 'volume-medium-outline',
        onPress: () => setMode('speech'),
      },
    ],
    overlay: mode && (
      <TextView
        {...context}
        source={source}
        startsReading={mode === 'speech'}
        onClose={() => setMode(null)}
      />
    ),
  };
}
