import { API_VERSION, API_VERSION_HEADER } from '@deskleaf/api-client';
import { waitFor } from '@testing-library/react-native';

import { getUserMessage } from '@/utils/common/userError';
import { createFakeAudioPlayerFactory } from '@test/adapters/fakeMediaPlayers';
import { createTestAdapters } from '@test/createTestAdapters';
import { createTestContext } from '@test/testAccount';

import { PlaybackService } from './playbackService';
import { IDLE_PLAYBACK_STATE } from './playbackStore';

const READING = { id: 'reading', title: 'Reading', file: { path: 'a.mp3', fileKey: 'key-a' } };
const SONG = { id: 'song', title: 'Song', file: { path: 'b.mp3', fileKey: 'key-b' } };

async function createPlayback() {
  const createAudioPlayer = createFakeAudioPlayerFactory();
  const context = await createTestContext({ adapters: createTestAdapters({ createAudioPlayer }) });
  const playback = new PlaybackService(context);
  const { players } = createAudioPlayer;

  async function startTrack(track = READING) {
    const playerIndex = players.length;
    playback.play(track);
    await waitFor(() => expect(players).toHaveLength(playerIndex + 1));
    return players[playerIndex]!;
  }
  return { context, playback, players, startTrack };
}

it('plays the local file when it exists', async () => {
  const { context, startTrack } = await createPlayback();
  await context.adapters.files.write('a.mp3', 'audio');

  expect((await startTrack()).options.source).toEqual({ uri: 'file:///documents/a.mp3' });
});

it('streams a missing file with the token in a header and not in the URL', async () => {
  const { context, startTrack } = await createPlayback();

  expect((await startTrack()).options.source).toEqual({
    uri: 'https://school.example/files/key-a',
    headers: {
      Authorization: `Bearer ${context.session.token}`,
      [API_VERSION_HEADER]: API_VERSION,
    },
  });
});

it('reports a missing file while offline', async () => {
  const { context, playback } = await createPlayback();
  context.connectivity.setState({ isOnline: false });

  playback.play(READING);

  await waitFor(() =>
    expect(getUserMessage(playback.store.getState().error)).toContain('You are offline.'),
  );
});

it('releases the first track when a second one starts', async () => {
  const { startTrack } = await createPlayback();
  const firstPlayer = await startTrack(READING);

  await startTrack(SONG);

  expect(firstPlayer.isReleased).toBe(true);
});

it('opens only the last of two tracks that are requested together', async () => {
  const { playback, players, startTrack } = await createPlayback();

  playback.play(READING);
  await startTrack(SONG);

  expect(players.map((player) => player.options.title)).toEqual(['Song']);
});

it('pauses when something else takes the focus', async () => {
  const { playback, startTrack } = await createPlayback();
  const player = await startTrack();

  playback.focus.acquire(jest.fn());

  expect(player.status.isPlaying).toBe(false);
});

it('takes the focus back when the lock screen resumes playback', async () => {
  const { playback, startTrack } = await createPlayback();
  const player = await startTrack();
  const pauseVideo = jest.fn();
  playback.focus.acquire(pauseVideo);

  player.emitStatus({ isPlaying: true });

  expect(pauseVideo).toHaveBeenCalledTimes(1);
});

it('shows a pause that the system caused', async () => {
  const { playback, startTrack } = await createPlayback();

  (await startTrack()).emitStatus({ isPlaying: false, positionSec: 12 });

  expect(playback.store.getState()).toMatchObject({ isPlaying: false, positionSec: 12 });
});

it('returns to the start when the track ends', async () => {
  const { playback, startTrack } = await createPlayback();

  (await startTrack()).emitStatus({ isPlaying: false, hasEnded: true, positionSec: 60 });

  expect(playback.store.getState()).toMatchObject({ isPlaying: false, positionSec: 0 });
});

it.each([
  [-5, 0],
  [75, 60],
])('clamps a seek to %d s to %d s', async (requestedSec, expectedSec) => {
  const { playback, startTrack } = await createPlayback();
  const player = await startTrack();

  playback.seekTo(requestedSec);

  expect(player.status.positionSec).toBe(expectedSec);
});

it('retries at the position and rate at which playback failed', async () => {
  const { playback, startTrack } = await createPlayback();
  const failedPlayer = await startTrack();
  playback.setRate(1.5);
  failedPlayer.emitStatus({ positionSec: 20 });
  failedPlayer.options.onError(new Error('Connection lost'));

  expect(await startTrack()).toMatchObject({
    rate: 1.5,
    status: { isPlaying: true, positionSec: 20 },
  });
});

it('stops and forgets the track at sign-out', async () => {
  const { context, playback, startTrack } = await createPlayback();
  const player = await startTrack();

  context.abort();

  expect(player.isReleased).toBe(true);
  expect(playback.store.getState()).toEqual(IDLE_PLAYBACK_STATE);
});
