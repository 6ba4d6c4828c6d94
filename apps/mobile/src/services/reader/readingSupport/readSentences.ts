import { AppState } from 'react-native';

import { getIntl } from '@/i18n/intl';
import type { UtteranceOptions } from '@/platform/speech';
import type { AccountContext } from '@/services/common/accountContext';
import type { PlaybackFocus } from '@/services/media/playbackFocus';
import { UserError } from '@/utils/common/userError';

type SpeechContext = Pick<AccountContext, 'adapters' | 'signal'> & {
  playback: { focus: PlaybackFocus };
};

interface ReadingOptions extends UtteranceOptions {
  sentences: string[];
  startIndex: number;
  onSentenceStart: (sentenceIndex: number) => void;
}

/** Voices read an answer line as "underscore" once per character. */
function getSpokenText(sentence: string): string {
  return sentence.replace(/_{2,}/g, '…').trim();
}

/** Returns a controller that also aborts on focus loss, in the background and at sign-out. */
function createReadingController(context: SpeechContext, signal: AbortSignal): AbortController {
  const controller = new AbortController();
  const abortReading = () => controller.abort();
  const releaseFocus = context.playback.focus.acquire(abortReading);
  const subscription = AppState.addEventListener('change', (appState) => {
    if (appState === 'background') abortReading();
  });
  signal.addEventListener('abort', abortReading);
  context.signal.addEventListener('abort', abortReading);
  controller.signal.addEventListener('abort', () => {
    releaseFocus();
    subscription.remove();
    context.signal.removeEventListener('abort', abortReading);
  });
  return controller;
}

/** Speaks the sentences from `startIndex`, and resolves to whether it reached their end. */
export async function readSentences(
  context: SpeechContext,
  { sentences, startIndex, onSentenceStart, ...options }: ReadingOptions,
): Promise<boolean> {
  if (context.signal.aborted || AppState.currentState === 'background') return false;
  const { speech } = context.adapters;
  const controller = createReadingController(context, options.signal);
  const { signal } = controller;
  try {
    await speech.prepare(signal);
    for (const [offset, sentence] of sentences.slice(startIndex).entries()) {
      if (signal.aborted) return false;
      onSentenceStart(startIndex + offset);
      if (!(await speech.speak(getSpokenText(sentence), { ...options, signal }))) return false;
    }
    return !signal.aborted;
  } catch {
    throw new UserError(
      getIntl().formatMessage({
        id: 'reader.speech.failed',
        defaultMessage: 'This device could not read aloud. Check its text-to-speech settings.',
      }),
    );
  } finally {
    controller.abort();
  }
}
