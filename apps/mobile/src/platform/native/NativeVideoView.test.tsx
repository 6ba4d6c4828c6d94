import { render } from '@testing-library/react-native';
import { EventEmitter } from 'expo';
import { useVideoPlayer } from 'expo-video';
import { createRef } from 'react';

import type { VideoViewHandle } from '@/platform/mediaPlayers';

import { NativeVideoView } from './NativeVideoView';

jest.mock('expo-video', () => ({ useVideoPlayer: jest.fn(), VideoView: 'VideoView' }));

function renderVideo(status = 'loading') {
  const emitter = new EventEmitter<Record<string, (event: object) => void>>();
  const player = Object.assign(emitter, { status, play: jest.fn(), pause: jest.fn() });
  (useVideoPlayer as jest.Mock).mockImplementation((_source, setUp) => {
    setUp(player);
    return player;
  });
  const props = {
    ref: createRef<VideoViewHandle>(),
    source: { uri: 'https://school.example/files/key', headers: { Authorization: 'Bearer token' } },
    onLoad: jest.fn(),
    onPlay: jest.fn(),
    onError: jest.fn(),
  };
  render(<NativeVideoView {...props} label="Rain" hasFullScreenButton={false} />);
  return { ...props, player };
}

it('starts the source with its headers', () => {
  const { player, source } = renderVideo();

  expect(useVideoPlayer).toHaveBeenLastCalledWith(source, expect.any(Function));
  expect(player.play).toHaveBeenCalled();
});

it('reports a start but not a pause', () => {
  const { player, onPlay } = renderVideo();

  player.emit('playingChange', { isPlaying: true });
  player.emit('playingChange', { isPlaying: false });

  expect(onPlay).toHaveBeenCalledTimes(1);
});

it('reports a load that finished before it mounted', () => {
  const { onLoad } = renderVideo('readyToPlay');

  expect(onLoad).toHaveBeenCalledTimes(1);
});

it('reports an error status', () => {
  const { player, onError } = renderVideo();

  player.emit('statusChange', { status: 'error', error: { message: 'Source error' } });

  expect(onError).toHaveBeenCalledWith(new Error('Source error'));
});

it('pauses through its ref', () => {
  const { player, ref } = renderVideo();

  ref.current?.pause();

  expect(player.pause).toHaveBeenCalled();
});
