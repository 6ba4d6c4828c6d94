import {
  AudioModule,
  RecordingPresets,
  requestRecordingPermissionsAsync,
  type AudioRecorder as ExpoAudioRecorder,
} from 'expo-audio';
import { Platform } from 'react-native';

import type { AudioRecorder, RecordingStatus } from '@/platform/audioRecorder';
import { PermissionDeniedError } from '@/platform/permissions';

import { configureAudioSession } from './audioSession';

const SILENCE_DECIBELS = -50;

// Mono AAC at 64 kbit/s is clear for speech and takes about 0.5 MB a minute.
const SPEECH_OPTIONS = {
  ...RecordingPresets.HIGH_QUALITY,
  numberOfChannels: 1,
  bitRate: 64_000,
  isMeteringEnabled: true,
};

function readStatus(recorder: ExpoAudioRecorder): RecordingStatus {
  const { durationMillis, isRecording, metering = SILENCE_DECIBELS } = recorder.getStatus();
  const level = Math.min(1, Math.max(0, 1 - metering / SILENCE_DECIBELS));
  return { durationSec: durationMillis / 1000, level, isInterrupted: !isRecording };
}

async function releaseRecorder(recorder: ExpoAudioRecorder): Promise<void> {
  recorder.release();
  await configureAudioSession({ allowsRecording: false });
}

export const nativeAudioRecorder: AudioRecorder = {
  async start() {
    const { granted } = await requestRecordingPermissionsAsync();
    if (!granted) throw new PermissionDeniedError('The microphone permission is not granted');

    // The constructor takes the platform's options at the top level.
    const platformOptions = Platform.OS === 'ios' ? SPEECH_OPTIONS.ios : SPEECH_OPTIONS.android;
    const recorder = new AudioModule.AudioRecorder({ ...SPEECH_OPTIONS, ...platformOptions });
    try {
      await configureAudioSession({ allowsRecording: true });
      await recorder.prepareToRecordAsync();
      recorder.record();
    } catch (error) {
      await releaseRecorder(recorder);
      throw error;
    }

    return {
      getStatus: () => readStatus(recorder),
      async stop() {
        // Stopping resets the duration.
        const { durationSec } = readStatus(recorder);
        const { uri } = recorder;
        await recorder.stop().finally(() => releaseRecorder(recorder));
        if (!uri) throw new Error('The recorder has no uri');
        return { uri, extension: 'm4a', durationSec };
      },
    };
  },
};
