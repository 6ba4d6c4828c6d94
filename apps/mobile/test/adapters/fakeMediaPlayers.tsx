import { useImperativeHandle, useState } from 'react';
import { View } from 'react-native';

import type {
  AudioPlayerOptions,
  AudioPlayerStatus,
  VideoViewProps,
} from '@/platform/mediaPlayers';

function createFakeAudioPlayer(options: AudioPlayerOptions) {
  const player = {
    options,
    rate: 1,
    isReleased: false,
    status: { isPlaying: false, isBuffering: false, positionSec: 0, durationSec: 60 },
    /** Reports a change as the device would. */
    emitStatus({ hasEnded = false, ...changes }: Partial<AudioPlayerStatus>) {
      Object.assign(player.status, changes);
      options.onStatusChange({ ...player.status, hasEnded });
    },
    play: () => player.emitStatus({ isPlaying: true }),
    pause: () => player.emitStatus({ isPlaying: false }),
    seekTo: (positionSec: number) => player.emitStatus({ positionSec }),
    setRate: (rate: number) => void (player.rate = rate),
    release: () => void (player.isReleased = true),
  };
  return player;
}

/** Returns a `createAudioPlayer` adapter whose `players` lists every player that it created. */
export function createFakeAudioPlayerFactory() {
  const players: ReturnType<typeof createFakeAudioPlayer>[] = [];
  function createAudioPlayer(options: AudioPlayerOptions) {
    const player = createFakeAudioPlayer(options);
    players.push(player);
    return player;
  }
  return Object.assign(createAudioPlayer, { players });
}

/** Found by `testID`, which is `video` until it is paused and `paused-video` afterwards. */
export function FakeVideoView({ ref, ...props }: VideoViewProps) {
  const [isPaused, setIsPaused] = useState(false);
  useImperativeHandle(ref, () => ({ pause: () => setIsPaused(true) }), []);
  return <View testID={isPaused ? 'paused-video' : 'video'} {...props} />;
}
