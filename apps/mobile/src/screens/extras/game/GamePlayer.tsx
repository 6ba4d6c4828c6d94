import { useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { useAccount } from '@/hooks/common/useAccount';
import { useAction } from '@/hooks/common/useAction';
import { useIntl } from '@/hooks/common/useIntl';
import { getMainFile, type BookExtra } from '@/services/extras/extraFiles';
import { loadGame } from '@/services/extras/games/loadGame';
import { useTheme } from '@/theme';
import { getUserMessage } from '@/utils/common/userError';

/** A game cannot be paused from outside, so it takes the playback focus back until it closes. */
function useExclusivePlaybackFocus(): void {
  const { focus } = useAccount().playback;
  useEffect(() => {
    function acquireFocus(): () => void {
      return focus.acquire(acquireFocus);
    }
    return acquireFocus();
  }, [focus]);
}

export function GamePlayer({ extra }: { extra: BookExtra }) {
  const { formatMessage } = useIntl();
  const { colors } = useTheme();
  const { adapters, extraDownloads } = useAccount();
  const [status, setStatus] = useState<'loading' | 'running' | 'stopped'>('loading');
  const downloadAgain = useAction(async () => {
    await extraDownloads.remove(extra);
    await extraDownloads.download(extra);
  });
  const { path } = getMainFile(extra);
  const { data: html, error } = useQuery({
    queryKey: ['gameDocument', path],
    queryFn: () => loadGame(adapters.files, path),
    staleTime: Infinity,
    gcTime: 0,
  });
  useExclusivePlaybackFocus();

  if (error) {
    return (
      <EmptyState
        icon="alert-circle-outline"
        tone="error"
        title={formatMessage({
          id: 'extras.game.startError',
          defaultMessage: 'The game did not start',
        })}
        hint={getUserMessage(error)}
      >
        <Button
          label={formatMessage({
            id: 'extras.game.downloadAgain',
            defaultMessage: 'Download again',
          })}
          icon="cloud-download-outline"
          onPress={() => downloadAgain.mutate()}
        />
      </EmptyState>
    );
  }
  if (status === 'stopped') {
    return (
      <EmptyState
        icon="game-controller"
        tone="warning"
        title={formatMessage({
          id: 'extras.game.stoppedTitle',
          defaultMessage: 'The game stopped',
        })}
        hint={formatMessage({
          id: 'extras.game.stoppedHint',
          defaultMessage: 'This can happen when the device is short of memory.',
        })}
      >
        <Button
          label={formatMessage({ id: 'extras.game.restart', defaultMessage: 'Start again' })}
          icon="refresh"
          onPress={() => setStatus('loading')}
        />
      </EmptyState>
    );
  }
  return (
    <>
      {html && (
        <adapters.GameView
          html={html}
          label={extra.title}
          onLoad={() => setStatus('running')}
          onError={() => setStatus('stopped')}
        />
      )}
      {status === 'loading' && (
        <ActivityIndicator
          aria-label={formatMessage({ id: 'extras.game.loading', defaultMessage: 'Loading game' })}
          size="large"
          color={colors.success}
          style={StyleSheet.absoluteFill}
        />
      )}
    </>
  );
}
