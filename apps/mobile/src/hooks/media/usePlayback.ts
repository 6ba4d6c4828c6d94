import { useStore } from 'zustand';

import { useAccount } from '@/hooks/common/useAccount';
import { useIntl } from '@/hooks/common/useIntl';
import { IDLE_PLAYBACK_STATE, type PlaybackState } from '@/services/media/playbackStore';
import { getUserMessage } from '@/utils/common/userError';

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

/** Returns why the track does not play, in the current language, or `null`. */
export function useTrackErrorMessage(trackId: string): string | null {
  useIntl();
  const error = useTrackPlayback(trackId, (state) => state.error);
  return error === null ? null : getUserMessage(error);
}
