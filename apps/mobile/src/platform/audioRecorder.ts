export interface RecordingStatus {
  durationSec: number;
  /** The input level, from 0 for silence to 1. */
  level: number;
  /** The system has taken the microphone, for a call or an alarm, and may not return it. */
  isInterrupted: boolean;
}

export interface RecordedAudio {
  /** A temporary file. */
  uri: string;
  extension: string;
  durationSec: number;
}

export interface Recording {
  getStatus(): RecordingStatus;
  /** Releases the microphone. Call it once. */
  stop(): Promise<RecordedAudio>;
}

export interface AudioRecorder {
  /** Asks for the microphone if necessary, and rejects with `PermissionDeniedError` without it. */
  start(): Promise<Recording>;
}
