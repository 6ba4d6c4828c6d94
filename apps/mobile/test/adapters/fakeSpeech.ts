import type { Speech, UtteranceOptions } from '@/platform/speech';

/** Records each utterance, which lasts until its `finish` is called or its signal aborts. */
export function createFakeSpeech() {
  const utterances: (UtteranceOptions & { text: string; finish: () => void })[] = [];
  const speech: Speech = {
    prepare: async () => undefined,
    speak: (text, options) =>
      new Promise((resolve) => {
        options.signal.addEventListener('abort', () => resolve(false));
        utterances.push({ ...options, text, finish: () => resolve(true) });
      }),
  };
  return { ...speech, utterances };
}
