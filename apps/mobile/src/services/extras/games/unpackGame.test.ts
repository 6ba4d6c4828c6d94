import { LIMITS } from '@deskleaf/api-client';

import { createArchive } from '@test/extraFixtures';

import { unpackGame } from './unpackGame';

const CENTRAL_HEADER_SIGNATURE = Buffer.from('PK\x01\x02');
const UNCOMPRESSED_SIZE_OFFSET = 24;

it('returns each file by its path', async () => {
  const files = await unpackGame(await createArchive({ 'index.html': 'a', 'art/sun.png': 'b' }));

  expect([...files].map(([name, bytes]) => [name, Buffer.from(bytes).toString()])).toEqual([
    ['index.html', 'a'],
    ['art/sun.png', 'b'],
  ]);
});

it.each(['../account.db', 'art/../../x', '..\\x', '/etc/hosts', '\\x', 'C:\\x', '../index.html'])(
  'rejects the entry name %s',
  async (name) => {
    const archive = await createArchive({ 'index.html': 'game', [name]: 'content' });

    await expect(unpackGame(archive)).rejects.toThrow('points outside the package');
  },
);

it('rejects more entries than the limit', async () => {
  const entries = Array.from({ length: LIMITS.gameMaxEntryCount + 1 }, (_, index) => [index, '']);

  await expect(unpackGame(await createArchive(Object.fromEntries(entries)))).rejects.toThrow(
    'entryCount 501 exceeds the limit of 500',
  );
});

it('rejects entries whose total size exceeds the limit', async () => {
  const content = new Uint8Array(LIMITS.gameMaxUnpackedBytes / 2 + 1);
  const archive = await createArchive({ first: content, second: content });

  await expect(unpackGame(archive)).rejects.toThrow('Entry "second" exceeds the remaining');
});

it('rejects an oversized entry that declares a small size', async () => {
  const content = new Uint8Array(LIMITS.gameMaxUnpackedBytes + 1);
  const archive = Buffer.from(await createArchive({ large: content }));
  archive.writeUInt32LE(10, archive.indexOf(CENTRAL_HEADER_SIGNATURE) + UNCOMPRESSED_SIZE_OFFSET);

  await expect(unpackGame(new Uint8Array(archive))).rejects.toThrow('exceeds the remaining');
});
