import { AudioModule, requestRecordingPermissionsAsync, setAudioModeAsync } from 'expo-audio';
import { Platform } from 'react-native';

import { PermissionDeniedError } from '@/platform/permissions';

import { nativeAudioRecorder } from './nativeAudioRecorder';

jest.mock('expo-audio', () => ({
  AudioModule: { AudioRecorder: jest.fn() },
  RecordingPresets: {
    HIGH_QUALITY: { ios: { outputFormat: 'aac ' }, android: { outputFormat: 'mpeg4' } },
  },
  requestRecordingPermissionsAsync: jest.fn(),
  setAudioModeAsync: jest.fn(),
}));

function mockRecorder({ granted = true } = {}) {
  const recorder = {
    uri: 'file:///cache/a.m4a',
    prepareToRecordAsync: jest.fn(),
    record: jest.fn(),
    release: jest.fn(),
    getStatus: jest.fn(() => ({ durationMillis: 2500, metering: -25 })),
    stop: async () => void recorder.getStatus.mockReturnValue({ durationMillis: 0, metering: 0 }),
  };
  jest.mocked(requestRecordingPermissionsAsync).mockResolvedValue({ granted } as never);
  jest.mocked(AudioModule.AudioRecorder).mockImplementation(() => recorder as never);
  return recorder;
}

it('rejects when the microphone is denied', async () => {
  mockRecorder({ granted: false });

  await expect(nativeAudioRecorder.start()).rejects.toBeInstanceOf(PermissionDeniedError);
});

it("records in the platform's AAC format", async () => {
  mockRecorder();

  await nativeAudioRecorder.start();

  const outputFormat = Platform.OS === 'ios' ? 'aac ' : 'mpeg4';
  expect(AudioModule.AudioRecorder).toHaveBeenLastCalledWith(
    expect.objectContaining({ outputFormat }),
  );
});

it('maps decibels to a level from 0 to 1', async () => {
  mockRecorder();

  expect((await nativeAudioRecorder.start()).getStatus().level).toBe(0.5);
});

it('returns the duration from before the stop', async () => {
  mockRecorder();

  const audio = await (await nativeAudioRecorder.start()).stop();

  expect(audio).toEqual({ uri: 'file:///cache/a.m4a', extension: 'm4a', durationSec: 2.5 });
});

it('releases the microphone when preparing fails', async () => {
  const recorder = mockRecorder();
  recorder.prepareToRecordAsync.mockRejectedValue(new Error('The microphone is in use'));

  await expect(nativeAudioRecorder.start()).rejects.toThrow('in use');

  expect(recorder.release).toHaveBeenCalled();
  expect(setAudioModeAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({ allowsRecording: false }),
  );
});

it('reports a recording that the system paused as interrupted', async () => {
  const recorder = mockRecorder();
  const recording = await nativeAudioRecorder.start();

  recorder.getStatus.mockReturnValue({ durationMillis: 2500, isRecording: false });

  expect(recording.getStatus().isInterrupted).toBe(true);
});

it('keeps background playback enabled after a recording', async () => {
  mockRecorder();

  await (await nativeAudioRecorder.start()).stop();

  expect(setAudioModeAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({ shouldPlayInBackground: true, interruptionMode: 'doNotMix' }),
  );
});
