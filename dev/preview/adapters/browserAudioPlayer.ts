import type { AudioPlayer, AudioPlayerOptions } from '@deskleaf/mobile/src/platform/mediaPlayers';

import { loadMediaUrl } from './loadMediaUrl';

const STATUS_EVENTS = ['play', 'playing', 'pause', 'waiting', 'canplay', 'timeupdate', 'ended'];

export function createBrowserAudioPlayer(options: AudioPlayerOptions): AudioPlayer {
  const abortController = new AbortController();
  const { signal } = abortController;
  // The element is in the document so that end-to-end tests can read its real position.
  const audio = document.body.appendChild(new Audio());

  function reportStatus(event: Event): void {
    options.onStatusChange({
      isPlaying: !audio.paused,
      isBuffering: audio.readyState < audio.HAVE_FUTURE_DATA,
      hasEnded: event.type === 'ended',
      positionSec: audio.currentTime,
      durationSec: audio.duration || 0,
    });
  }

  for (const type of STATUS_EVENTS) audio.addEventListener(type, reportStatus, { signal });
  audio.addEventListener('error', () => options.onError(audio.error), { signal });
  loadMediaUrl(options.source, signal).then(
    (url) => {
      // Assigning a source resets the element to paused.
      audio.autoplay = !audio.paused;
      audio.src = url;
    },
    (error: unknown) => signal.aborted || options.onError(error),
  );

  return {
    // The promise rejects when a pause comes first; the error event reports real failures.
    play: () => void audio.play().catch(() => undefined),
    pause() {
      audio.autoplay = false;
      audio.pause();
    },
    seekTo: (positionSec) => void (audio.currentTime = positionSec),
    setRate: (rate) => void (audio.playbackRate = audio.defaultPlaybackRate = rate),
    release() {
      abortController.abort();
      audio.pause();
      audio.remove();
    },
  };
}
