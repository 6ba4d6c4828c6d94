import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { getAvailableVoicesAsync, speak, stop } from 'expo-speech';
import { Platform } from 'react-native';

import type { Speech } from '@/platform/speech';

import { configureAudioSession } from './audioSession';

const KEEP_AWAKE_TAG = 'speech';

/** Android passes the tag to `Locale(language)`, which does not parse a region. */
function getEngineLanguage(language: string | null): string | undefined {
  return Platform.OS === 'android' ? language?.split('-')[0] : (language ?? undefined);
}

export const nativeSpeech: Speech = {
  async prepare(signal) {
    signal.addEventListener('abort', () => void deactivateKeepAwake(KEEP_AWAKE_TAG));
    await activateKeepAwakeAsync(KEEP_AWAKE_TAG);
    // iOS speaks through the app's audio session, which the silent switch mutes by default.
    await configureAudioSession({ allowsRecording: false });
    // Waits for Android's engine: `stop` does not cancel an utterance queued before it is ready.
    await getAvailableVoicesAsync();
  },

  speak(text, { language, rate, signal }) {
    const stopVoice = () => void stop();
    signal.addEventListener('abort', stopVoice);
    return new Promise<boolean>((resolve, reject) => {
      speak(text, {
        language: getEngineLanguage(language),
        rate,
        onDone: () => resolve(!signal.aborted),
        onStopped: () => resolve(false),
        onError: reject,
      });
    }).finally(() => signal.removeEventListener('abort', stopVoice));
  },
};
