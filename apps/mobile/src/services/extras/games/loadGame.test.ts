import { LIMITS } from '@deskleaf/api-client';

import { createMemoryFileStore } from '@test/adapters/memoryFileStore';
import { createArchive } from '@test/extraFixtures';

import { loadGame } from './loadGame';

async function storeArchive(content: Uint8Array | string) {
  const files = createMemoryFileStore();
  await files.write('game.zip', content);
  return files;
}

it('writes no file', async () => {
  const files = await storeArchive(await createArchive({ 'index.html': '', 'art/sun.png': '' }));

  await loadGame(files, 'game.zip');

  expect(files.listPaths()).toEqual(['game.zip']);
});

it('keeps all of the game’s markup inside the sandboxed frame, after the policy', async () => {
  const markup = '<p title="&quot;">"></p></iframe><script>escape()</script>';
  const files = await storeArchive(await createArchive({ 'index.html': markup }));

  const html = await loadGame(files, 'game.zip');

  expect(html).toMatch(
    /content="default-src 'none'.*<iframe title="Game" sandbox="allow-scripts" allow="autoplay" srcdoc="[^"]*escape\(\)[^"]*"><\/iframe>$/s,
  );
});

it('rejects an oversized archive without reading it', async () => {
  const files = await storeArchive(new Uint8Array(LIMITS.gamePackageMaxBytes + 1));
  const readBytes = jest.spyOn(files, 'readBytes');

  await expect(loadGame(files, 'game.zip')).rejects.toThrow('This game is damaged');
  expect(readBytes).not.toHaveBeenCalled();
});

it('rejects a file that is not an archive', async () => {
  await expect(loadGame(await storeArchive('text'), 'game.zip')).rejects.toThrow(
    'This game is damaged',
  );
});
