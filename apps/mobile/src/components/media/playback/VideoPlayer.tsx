import { NavigationContext } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { use, useCallback, useEffect, useId, useRef, useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Button } from '@/components/common/Button';
import { ErrorState } from '@/components/common/ErrorState';
import { Text } from '@/components/common/Text';
import { useAccount } from '@/hooks/common/useAccount';
import { useIntl } from '@/hooks/common/useIntl';
import type { VideoViewHandle } from '@/platform/mediaPlayers';
import {
  createPlaybackError,
  resolveMediaSource,
  type MediaFile,
} from '@/services/media/mediaFile';
import { palettes, spacing, ThemeContext, themes } from '@/theme';
import { getUserMessage } from '@/utils/common/userError';

interface VideoPlayerProps {
  title: string;
  file: MediaFile;
  hasFullScreenButton?: boolean;
}

/** Fills its parent and starts at once. It pauses when its screen is left or something else plays. */
export function VideoPlayer(props: VideoPlayerProps) {
  const [attemptCount, setAttemptCount] = useState(1);
  return (
    <ThemeContext value={themes.dark}>
      <View style={styles.player}>
        <VideoAttempt
          key={attemptCount}
          {...props}
          onRetry={() => setAttemptCount(attemptCount + 1)}
        />
      </View>
    </ThemeContext>
  );
}

function VideoAttempt({
  title,
  file,
  hasFullScreenButton = false,
  onRetry,
}: VideoPlayerProps & { onRetry: () => void }) {
  const { formatMessage } = useIntl();
  const account = useAccount();
  const { VideoView } = account.adapters;
  const navigation = use(NavigationContext);
  const viewRef = useRef<VideoViewHandle>(null);
  const [isLoaded, setIsLoaded] = useState(false);
  const [playerError, setPlayerError] = useState<Error | null>(null);
  // Resolved once per attempt: a new source would restart the video.
  const { data: source, error: sourceError } = useQuery({
    queryKey: ['videoSource', useId(), file],
    queryFn: () => resolveMediaSource(account, file),
    staleTime: Infinity,
    gcTime: 0,
    retry: false,
  });

  const pauseVideo = useCallback(() => viewRef.current?.pause(), []);
  useEffect(() => navigation?.addListener('blur', pauseVideo), [navigation, pauseVideo]);

  const error = sourceError ?? playerError;
  if (error && !hasFullScreenButton) {
    return (
      <ErrorState
        title={formatMessage({
          id: 'media.player.videoError',
          defaultMessage: 'This video did not play',
        })}
        error={error}
        onRetry={onRetry}
      />
    );
  }
  // An inline player has no space for an illustration.
  if (error) {
    return (
      <View style={styles.overlay}>
        <Text role="alert" align="center">
          {getUserMessage(error)}
        </Text>
        <Button
          label={formatMessage({ id: 'common.retry', defaultMessage: 'Retry' })}
          icon="refresh"
          variant="neutral"
          onPress={onRetry}
        />
      </View>
    );
  }
  return (
    <>
      {source && (
        <VideoView
          ref={viewRef}
          source={source}
          label={title}
          hasFullScreenButton={hasFullScreenButton}
          onLoad={() => setIsLoaded(true)}
          onPlay={() => account.playback.focus.acquire(pauseVideo)}
          onError={(cause) => setPlayerError(createPlaybackError(source, cause))}
        />
      )}
      {!isLoaded && (
        <View style={styles.overlay}>
          <ActivityIndicator
            aria-label={formatMessage({
              id: 'media.player.loadingVideo',
              defaultMessage: 'Loading video',
            })}
            size="large"
            color={palettes.dark.text}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  player: { flex: 1, backgroundColor: 'black' },
  overlay: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.gap,
    padding: spacing.md,
  },
});
