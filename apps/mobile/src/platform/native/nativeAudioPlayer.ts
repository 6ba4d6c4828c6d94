import { createAudioPlayer, setAudioModeAsync, type AudioMode, type AudioStatus } from 'expo-audio';

import type { AudioPlayer, AudioPlayerOptions, AudioPlayerStatus } from '../mediaPlayers';

const STATUS_INTERVAL_MS = 250;

// The system shows lock-screen controls only for a session that does not mix with others.
const PLAYBACK_MODE: Partial<AudioMode> = {
  playsInSilentMode: true,
  shouldPlayInBackground: true,
  interruptionMode: 'doNotMix',
};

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
    // A recording changes the mode, which is global, so every start sets it again.
    await setAudioModeAsync(PLAYBACK_MODE);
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
    // A seek rejects only when the player is released first.
    seekTo: (positionSec) => void player.seekTo(positionSec).catch(() => undefined),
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
