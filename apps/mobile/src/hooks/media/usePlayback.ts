import { useStore } from 'zustand';

import { useAccount } from '@/hooks/common/useAccount';
import { IDLE_PLAYBACK_STATE, type PlaybackState } from '@/services/media/playbackStore';

/** Select one field at a time: the position changes four times a second. */
export function usePlayback<Value>(selector: (state: PlaybackState) => Value): Value {
  return useStore(useAccount().playback.store, selector);
}

/** Like `usePlayback`, but reads the idle state while another track is the current one. */
export function useTrackPlayback<Value>(
  trackId: string,
  selector: (state: PlaybackState) => Value,
): Value {
  return usePlayback((state) =>
    selector(state.track?.id === trackId ? state : IDLE_PLAYBACK_STATE),
  );
}
