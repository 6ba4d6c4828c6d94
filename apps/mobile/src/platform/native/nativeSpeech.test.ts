import { setAudioModeAsync } from 'expo-audio';
import { deactivateKeepAwake } from 'expo-keep-awake';
import { speak, stop } from 'expo-speech';
import { Platform } from 'react-native';

import { nativeSpeech } from './nativeSpeech';

jest.mock('expo-audio', () => ({ setAudioModeAsync: jest.fn() }));
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));
jest.mock('expo-speech', () => ({
  getAvailableVoicesAsync: jest.fn(),
  speak: jest.fn(),
  stop: jest.fn(),
}));

function startUtterance() {
  const controller = new AbortController();
  const result = nativeSpeech.speak('Ciao', {
    language: 'it-CH',
    rate: 1,
    signal: controller.signal,
  });
  return { controller, result, options: speak.mock.lastCall[1] };
}

it('speaks despite the silent switch', async () => {
  await nativeSpeech.prepare(new AbortController().signal);

  expect(setAudioModeAsync.mock.lastCall[0].playsInSilentMode).toBe(true);
});

it('lets the screen turn off when the signal aborts', async () => {
  const controller = new AbortController();
  await nativeSpeech.prepare(controller.signal);

  controller.abort();

  expect(deactivateKeepAwake).toHaveBeenCalled();
});

it('passes a region only to iOS', () => {
  expect(startUtterance().options.language).toBe(Platform.OS === 'ios' ? 'it-CH' : 'it');
});

it('stops the voice on abort, and reports the utterance as unfinished', async () => {
  const { controller, result, options } = startUtterance();

  controller.abort();
  options.onDone();

  expect(stop).toHaveBeenCalled();
  expect(await result).toBe(false);
});
