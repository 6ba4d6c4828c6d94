import { createAudioPlayer, type AudioStatus } from 'expo-audio';

import type { AudioPlayer, AudioPlayerOptions, AudioPlayerStatus } from '@/platform/mediaPlayers';

import { configureAudioSession } from './audioSession';

const STATUS_INTERVAL_MS = 250;

function toPlayerStatus(status: AudioStatus): AudioPlayerStatus {
  return {
    // iOS reports `playing: false` while it waits for data.
    isPlaying: status.timeControlStatus !== 'paused' && !status.didJustFinish,
    isBuffering: status.isBuffering,
    hasEnded: status.didJustFinish,
    positionSec: status.currentTime,
    durationSec: status.duration,
  };
}

export function createNativeAudioPlayer(options: AudioPlayerOptions): AudioPlayer {
  const player = createAudioPlayer(options.source, {
    updateInterval: STATUS_INTERVAL_MS,
    // Otherwise a pause deactivates the iOS session under the video or recording that caused it.
    keepAudioSessionActive: true,
  });
  const subscription = player.addListener('playbackStatusUpdate', (status) => {
    if (status.error) options.onError(new Error(status.error));
    else options.onStatusChange(toPlayerStatus(status));
  });
  let isPlayRequested = false;

  async function startPlayback(): Promise<void> {
    // A recording or a video changes the session, so every start configures it again.
    await configureAudioSession({ allowsRecording: false });
    if (!isPlayRequested) return;
    // Android stops background playback after about three minutes without these controls.
    player.setActiveForLockScreen(
      true,
      { title: options.title, artist: options.subtitle },
      { showSeekBackward: true, showSeekForward: true },
    );
    player.play();
  }

  return {
    play() {
      isPlayRequested = true;
      startPlayback().catch((error: unknown) => isPlayRequested && options.onError(error));
    },
    pause() {
      isPlayRequested = false;
      player.pause();
    },
    // iOS defaults to an unlimited tolerance. A seek rejects only when the player is released first.
    seekTo: (positionSec) => void player.seekTo(positionSec, 0, 0).catch(() => undefined),
    setRate: (rate) => player.setPlaybackRate(rate),
    release() {
      isPlayRequested = false;
      subscription.remove();
      player.pause();
      player.clearLockScreenControls();
      player.remove();
      // `remove` only unregisters the player; `release` frees it.
      player.release();
    },
  };
}
