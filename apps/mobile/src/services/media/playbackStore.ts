import { createStore, type StoreApi } from 'zustand';

import type { MediaFile } from './mediaFile';

export interface AudioTrack {
  id: string;
  title: string;
  subtitle?: string;
  /** Shown until the player has read the file. */
  durationSec?: number;
  file: MediaFile;
}

export interface PlaybackState {
  track: AudioTrack | null;
  isPlaying: boolean;
  isBuffering: boolean;
  positionSec: number;
  durationSec: number;
  rate: number;
  /** Why the track does not play, or `null`. */
  error: unknown;
}

export const IDLE_PLAYBACK_STATE: PlaybackState = {
  track: null,
  isPlaying: false,
  isBuffering: false,
  positionSec: 0,
  durationSec: 0,
  rate: 1,
  error: null,
};

/** Each account has its own store, so the next user of the device never sees the last track. */
export function createPlaybackStore(): StoreApi<PlaybackState> {
  return createStore(() => IDLE_PLAYBACK_STATE);
}
