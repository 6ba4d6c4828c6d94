import type { AudioPlayer, AudioPlayerStatus, MediaSource } from '@/platform/mediaPlayers';
import type { AccountContext } from '@/services/common/accountContext';

import { createPlaybackError, resolveMediaSource } from './mediaFile';
import { createPlaybackFocus } from './playbackFocus';
import { createPlaybackStore, IDLE_PLAYBACK_STATE, type AudioTrack } from './playbackStore';

/** The account's one audio player. It outlives screens and stops at sign-out. */
export class PlaybackService {
  readonly store = createPlaybackStore();
  readonly focus = createPlaybackFocus();
  private player: AudioPlayer | null = null;
  private wasPlayerPlaying = false;
  /** Changes when the player is released, which cancels a load in progress. */
  private loadId = 0;

  constructor(private readonly context: AccountContext) {
    context.signal.addEventListener('abort', () => this.stop());
  }

  /** Starts `track`, or resumes it when it is the current one. Failures go to `error`. */
  play(track: AudioTrack): void {
    if (this.context.signal.aborted) return;
    if (this.store.getState().track?.id !== track.id) {
      this.releasePlayer();
      this.store.setState({ ...IDLE_PLAYBACK_STATE, durationSec: track.durationSec ?? 0 });
    }
    this.store.setState({ track, isPlaying: true, error: null });
    if (this.player) this.player.play();
    else void this.loadTrack(track);
    // Last, because a holder that takes the focus back pauses this track again.
    this.focus.acquire(this.pause);
  }

  // A property, because its identity names this service as the holder of the focus.
  readonly pause = (): void => {
    this.player?.pause();
    this.store.setState({ isPlaying: false });
  };

  toggle(track: AudioTrack): void {
    const state = this.store.getState();
    if (state.track?.id === track.id && state.isPlaying) this.pause();
    else this.play(track);
  }

  seekTo(requestedSec: number): void {
    const positionSec = Math.max(0, Math.min(requestedSec, this.store.getState().durationSec));
    this.player?.seekTo(positionSec);
    this.store.setState({ positionSec });
  }

  setRate(rate: number): void {
    this.player?.setRate(rate);
    this.store.setState({ rate });
  }

  /** Closes the player. With `trackId`, only when that track is the current one. */
  stop(trackId?: string): void {
    if (trackId !== undefined && this.store.getState().track?.id !== trackId) return;
    this.releasePlayer();
    this.store.setState(IDLE_PLAYBACK_STATE);
  }

  private async loadTrack(track: AudioTrack): Promise<void> {
    const loadId = ++this.loadId;
    this.store.setState({ isBuffering: true });
    try {
      const source = await resolveMediaSource(this.context, track.file);
      if (loadId === this.loadId) this.openPlayer(track, source);
    } catch (error) {
      if (loadId === this.loadId) this.handleError(error);
    }
  }

  private openPlayer({ title, subtitle }: AudioTrack, source: MediaSource): void {
    this.player = this.context.adapters.createAudioPlayer({
      source,
      title,
      subtitle,
      onStatusChange: (status) => this.handleStatus(status),
      onError: (error) => this.handleError(createPlaybackError(source, error)),
    });
    const { rate, positionSec, isPlaying } = this.store.getState();
    this.player.setRate(rate);
    if (positionSec > 0) this.player.seekTo(positionSec);
    if (isPlaying) this.player.play();
  }

  private handleStatus({ isPlaying, isBuffering, hasEnded, ...times }: AudioPlayerStatus): void {
    // Only a change counts: a status sent before the latest command arrived must not undo it.
    if (isPlaying !== this.wasPlayerPlaying) {
      this.wasPlayerPlaying = isPlaying;
      this.store.setState({ isPlaying });
      if (isPlaying) this.focus.acquire(this.pause);
    }
    this.store.setState({ isBuffering, ...(times.durationSec > 0 && times) });
    if (hasEnded) {
      this.pause();
      this.seekTo(0);
    }
  }

  /** Keeps the track and position, so `play` retries from where playback failed. */
  private handleError(error: unknown): void {
    this.releasePlayer();
    this.store.setState({ isPlaying: false, isBuffering: false, error });
  }

  private releasePlayer(): void {
    this.loadId += 1;
    this.player?.release();
    this.player = null;
    this.wasPlayerPlaying = false;
  }
}
