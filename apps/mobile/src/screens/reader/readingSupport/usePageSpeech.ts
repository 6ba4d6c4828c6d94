import { useMemo, useState } from 'react';

import { useIntl } from '@/hooks/common/useIntl';
import { useSpeech } from '@/hooks/media/useSpeech';
import type { ReaderSlotContext } from '@/screens/reader/readerSlots';
import type { PageText } from '@/services/reader/readingSupport/loadPageText';
import { splitSentences } from '@/utils/reader/splitSentences';

import { MISSING_TEXT_MESSAGES } from './usePageText';

export interface Paragraph {
  /** The index of its first sentence among the page's sentences. */
  startIndex: number;
  sentences: string[];
  isHeading: boolean;
}

export type PageSpeech = ReturnType<typeof usePageSpeech>;

function splitPage(pageText: PageText | undefined, notice: string | undefined) {
  const sentences: string[] = [];
  const paragraphs = (pageText?.paragraphs ?? []).map((text, index): Paragraph => {
    const paragraph = {
      startIndex: sentences.length,
      sentences: splitSentences(text),
      isHeading: !!pageText?.headingIndexes.includes(index),
    };
    sentences.push(...paragraph.sentences);
    return paragraph;
  });
  if (notice) sentences.push(notice);
  return { paragraphs, sentences };
}

/** Reads the page aloud and then turns it. A page without text is announced and passed. */
export function usePageSpeech(
  { document, pageIndex, goToPage }: ReaderSlotContext,
  pageText: PageText | undefined,
  startsReading: boolean,
) {
  const [isReading, setIsReading] = useState(startsReading);
  const { formatMessage, locale } = useIntl();
  const missingReason = pageText?.missingReason;
  const notice = missingReason && formatMessage(MISSING_TEXT_MESSAGES[missingReason].title);
  const { paragraphs, sentences } = useMemo(() => splitPage(pageText, notice), [pageText, notice]);
  const hasNextText = pageIndex < document.pageCount - 1 && missingReason !== 'notUploaded';
  const speech = useSpeech({
    sentences,
    language: notice ? locale : (pageText?.language ?? null),
    isActive: isReading,
    onEnd: (isFinished) =>
      isFinished && hasNextText ? goToPage(pageIndex + 1) : setIsReading(false),
  });
  return { ...speech, paragraphs, sentenceCount: sentences.length, isReading, setIsReading };
}
