import { useEventListener } from 'expo';
import { useVideoPlayer, VideoView, type StatusChangeEventPayload } from 'expo-video';
import { useEffect, useEffectEvent, useImperativeHandle } from 'react';
import { StyleSheet } from 'react-native';

import type { VideoViewProps } from '@/platform/mediaPlayers';

export function NativeVideoView({
  ref,
  source,
  label,
  hasFullScreenButton,
  onLoad,
  onPlay,
  onError,
}: VideoViewProps) {
  const player = useVideoPlayer(source, (createdPlayer) => createdPlayer.play());

  useImperativeHandle(ref, () => ({ pause: () => player.pause() }), [player]);
  useEventListener(player, 'playingChange', ({ isPlaying }) => isPlaying && onPlay());

  function reportStatus({ status, error }: StatusChangeEventPayload): void {
    if (status === 'readyToPlay') onLoad();
    if (status === 'error') onError(new Error(error?.message));
  }

  useEventListener(player, 'statusChange', reportStatus);
  // The player starts during render, so a local file can load before the listener exists.
  const reportInitialStatus = useEffectEvent(() => reportStatus({ status: player.status }));
  useEffect(() => reportInitialStatus(), []);

  return (
    <VideoView
      aria-label={label}
      player={player}
      nativeControls
      contentFit="contain"
      fullscreenOptions={{ enable: hasFullScreenButton }}
      // An Android SurfaceView ignores rounded corners and screen transitions.
      surfaceType="textureView"
      style={styles.video}
    />
  );
}

const styles = StyleSheet.create({
  video: { flex: 1 },
});
