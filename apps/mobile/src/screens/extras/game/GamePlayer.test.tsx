import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { getMainFile } from '@/services/extras/extraFiles';
import { createArchive, createExtra } from '@test/extraFixtures';
import { installFakeServer } from '@test/fakeServer';
import { createTestAccount, renderWithAccount } from '@test/testAccount';

import { GamePlayer } from './GamePlayer';

const extra = createExtra({ kind: 'play', gamePackageKey: 'game', media: [] });
const { path } = getMainFile(extra);

async function renderGame(files: Record<string, string> = { 'index.html': '<p>Game</p>' }) {
  installFakeServer();
  const account = await createTestAccount();
  await account.adapters.files.write(path, await createArchive(files));
  renderWithAccount(account, <GamePlayer extra={extra} />);
  return account;
}

it('keeps audio paused while the game is open', async () => {
  const { playback } = await renderGame();
  await screen.findByTestId('game');

  await act(async () => playback.play({ id: 'a', title: 'A', file: { path } }));

  expect(playback.store.getState()).toMatchObject({ isPlaying: false, error: null });
});

it('starts again after the system ends the web view', async () => {
  await renderGame();
  fireEvent(await screen.findByTestId('game'), 'error');

  fireEvent.press(screen.getByRole('button', { name: 'Start again' }));

  expect(screen.getByTestId('game')).toBeOnTheScreen();
});

it('removes a damaged package before it downloads the game again', async () => {
  const { adapters } = await renderGame({ 'other.html': '' });

  fireEvent.press(await screen.findByRole('button', { name: 'Download again' }));

  await waitFor(async () => expect(await adapters.files.getSize(path)).toBeNull());
});
