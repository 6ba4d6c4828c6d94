import { useEffect, useEffectEvent, useState } from 'react';

import { useAccount } from '@/hooks/common/useAccount';
import { showErrorToast } from '@/hooks/common/useAction';
import { useReadingPreferences } from '@/hooks/reader/useReadingPreferences';
import { readSentences } from '@/services/reader/readingSupport/readSentences';

interface SpeechOptions {
  /** Must keep its identity: another array starts at its first sentence. Empty waits for one. */
  sentences: string[];
  language: string | null;
  isActive: boolean;
  /** `isFinished` is false when something else interrupted the speech, or it failed. */
  onEnd: (isFinished: boolean) => void;
}

/** Speaks while `isActive`. It resumes, and changes its rate, from the current sentence's start. */
export function useSpeech({ sentences, language, isActive, onEnd }: SpeechOptions) {
  const account = useAccount();
  const rate = useReadingPreferences().speechRate;
  const [position, setPosition] = useState<{ sentences: string[]; index: number } | null>(null);
  const [seekCount, setSeekCount] = useState(0);
  const sentenceIndex = position?.sentences === sentences ? position.index : null;
  const getStartIndex = useEffectEvent(() => sentenceIndex ?? 0);
  const handleEnd = useEffectEvent((isFinished: boolean) => {
    if (isFinished) setPosition(null);
    onEnd(isFinished);
  });

  useEffect(() => {
    if (!isActive || sentences.length === 0) return;
    const controller = new AbortController();
    const { signal } = controller;
    const onSentenceStart = (index: number) => setPosition({ sentences, index });
    const startIndex = getStartIndex();
    void readSentences(account, { sentences, startIndex, language, rate, signal, onSentenceStart })
      .catch(showErrorToast)
      .then((isFinished) => {
        if (!signal.aborted) handleEnd(isFinished === true);
      });
    return () => controller.abort();
  }, [account, isActive, sentences, language, rate, seekCount]);

  function seekToSentence(index: number): void {
    setPosition({ sentences, index });
    setSeekCount((count) => count + 1);
  }
  return { sentenceIndex, seekToSentence };
}
