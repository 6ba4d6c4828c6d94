import type { Speech, UtteranceOptions } from '@deskleaf/mobile/src/platform/speech';

const SILENT_CHARACTER_DURATION_MS = 40;

function speakWithVoice(text: string, { language, rate, signal }: UtteranceOptions) {
  const cancelSpeech = () => speechSynthesis.cancel();
  signal.addEventListener('abort', cancelSpeech);
  return new Promise<boolean>((resolve, reject) => {
    const utterance = new SpeechSynthesisUtterance(text);
    utterance.lang = language ?? navigator.language;
    utterance.rate = rate;
    utterance.onend = () => resolve(!signal.aborted);
    utterance.onerror = ({ error }) => (signal.aborted ? resolve(false) : reject(new Error(error)));
    speechSynthesis.speak(utterance);
  }).finally(() => signal.removeEventListener('abort', cancelSpeech));
}

function waitForDuration(text: string, { rate, signal }: UtteranceOptions) {
  return new Promise<boolean>((resolve) => {
    setTimeout(() => resolve(!signal.aborted), (text.length * SILENT_CHARACTER_DURATION_MS) / rate);
  });
}

/** Headless Chromium has no voices, so there an utterance is silence of a similar duration. */
export const browserSpeech: Speech = {
  // Chromium loads its voices after the first request for them.
  prepare: async () => void speechSynthesis.getVoices(),
  speak: (text, options) =>
    speechSynthesis.getVoices().length > 0
      ? speakWithVoice(text, options)
      : waitForDuration(text, options),
};
