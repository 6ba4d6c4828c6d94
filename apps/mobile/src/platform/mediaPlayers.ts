import type { Ref } from 'react';

/** Credentials go in `headers`, because a URI reaches logs and the system's media session. */
export interface MediaSource {
  uri: string;
  headers?: Record<string, string>;
}

export interface AudioPlayerStatus {
  /** Also true while playback waits for data. */
  isPlaying: boolean;
  isBuffering: boolean;
  hasEnded: boolean;
  positionSec: number;
  /** 0 until the source has loaded. */
  durationSec: number;
}

export interface AudioPlayerOptions {
  source: MediaSource;
  /** Shown on the lock screen. */
  title: string;
  subtitle?: string;
  /** Also reports changes that the system makes: a call, unplugged headphones, the lock screen. */
  onStatusChange: (status: AudioPlayerStatus) => void;
  onError: (error: unknown) => void;
}

/** Plays one source, also in the background. No callback runs after `release`. */
export interface AudioPlayer {
  play(): void;
  pause(): void;
  seekTo(positionSec: number): void;
  setRate(rate: number): void;
  release(): void;
}

export interface VideoViewHandle {
  pause(): void;
}

/** A view that fills its parent, starts at once and has the platform's playback controls. */
export interface VideoViewProps {
  ref: Ref<VideoViewHandle>;
  source: MediaSource;
  label: string;
  hasFullScreenButton: boolean;
  onLoad: () => void;
  onPlay: () => void;
  onError: (error: unknown) => void;
}
