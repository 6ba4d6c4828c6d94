import type { AudioRecorder } from '@deskleaf/mobile/src/platform/audioRecorder';
import { PermissionDeniedError } from '@deskleaf/mobile/src/platform/permissions';

async function openMicrophone(): Promise<MediaStream> {
  try {
    return await navigator.mediaDevices.getUserMedia({ audio: true });
  } catch (cause) {
    const isDenied = cause instanceof DOMException && cause.name === 'NotAllowedError';
    throw isDenied ? new PermissionDeniedError('getUserMedia was denied', { cause }) : cause;
  }
}

function readPeakLevel(analyser: AnalyserNode): number {
  const samples = new Float32Array(analyser.fftSize);
  analyser.getFloatTimeDomainData(samples);
  return Math.min(1, Math.max(0, ...samples));
}

export const browserAudioRecorder: AudioRecorder = {
  async start() {
    const stream = await openMicrophone();
    const audioContext = new AudioContext();
    const analyser = audioContext.createAnalyser();
    audioContext.createMediaStreamSource(stream).connect(analyser);
    const recorder = new MediaRecorder(stream, { mimeType: 'audio/mp4' });
    const result = new Promise<BlobEvent>((resolve) => (recorder.ondataavailable = resolve));
    const startedAtMs = performance.now();
    const getDurationSec = () => (performance.now() - startedAtMs) / 1000;
    recorder.start();

    return {
      getStatus: () => ({
        durationSec: getDurationSec(),
        level: readPeakLevel(analyser),
        isInterrupted: recorder.state !== 'recording',
      }),
      async stop() {
        const durationSec = getDurationSec();
        recorder.stop();
        stream.getTracks().forEach((track) => track.stop());
        await audioContext.close();
        return { uri: URL.createObjectURL((await result).data), extension: 'm4a', durationSec };
      },
    };
  },
};
