import { Directory, File, Paths } from 'expo-file-system';

import { nativeFileStore as files } from './nativeFileStore';

// jest-expo replaces the native module with the in-memory one that expo-file-system publishes.
beforeEach(() => Paths.document.list().forEach((entry) => entry.delete()));
afterEach(() => jest.restoreAllMocks());

it('creates missing parent directories when it writes', async () => {
  await files.write('accounts/a/note.txt', 'città');

  expect(await files.readText('accounts/a/note.txt')).toBe('città');
});

it('returns the size in bytes', async () => {
  await files.write('page.webp', new Uint8Array(3));

  expect(await files.getSize('page.webp')).toBe(3);
});

it('returns null as the size of a missing file', async () => {
  expect(await files.getSize('missing.webp')).toBeNull();
});

it('appends to the bytes that a file already has', async () => {
  await files.append('book/page.part', new Uint8Array([1, 2]));
  await files.append('book/page.part', new Uint8Array([3]));

  expect([...(await files.readBytes('book/page.part', 0, 3))]).toEqual([1, 2, 3]);
});

it('returns only the remaining bytes when a read passes the end of the file', async () => {
  await files.write('video.mp4', new Uint8Array([1, 2, 3, 4]));

  expect([...(await files.readBytes('video.mp4', 2, 10))]).toEqual([3, 4]);
});

it('lists the files of a directory without its subdirectories', async () => {
  await files.write('book/cover.webp', 'cover');
  await files.write('book/pages/1.webp', 'page');

  expect(await files.listFileNames('book')).toEqual(['cover.webp']);
});

it('lists no files for a missing directory', async () => {
  expect(await files.listFileNames('missing')).toEqual([]);
});

it('copies a picked file into the document directory', async () => {
  const pickedFile = new File(Paths.cache, 'Fractions 1.pdf');
  pickedFile.write('content');

  await files.copyFromUri(pickedFile.uri, 'handouts/a.pdf');

  expect(await files.readText('handouts/a.pdf')).toBe('content');
});

it('replaces the destination when it moves a file', async () => {
  await files.write('book/page.webp', 'old');
  await files.write('book/page.part', 'new');

  await files.move('book/page.part', 'book/page.webp');

  expect(await files.listFileNames('book')).toEqual(['page.webp']);
  expect(await files.readText('book/page.webp')).toBe('new');
});

it.each(['book/pages/1.webp', 'book'])('removes the file when "%s" is removed', async (path) => {
  await files.write('book/pages/1.webp', 'page');

  await files.remove(path);

  expect(await files.getSize('book/pages/1.webp')).toBeNull();
});

it('accepts the removal of a missing path', async () => {
  await expect(files.remove('missing')).resolves.toBeUndefined();
});

it('opens stored files after the document directory moves', async () => {
  await files.write('book/page.webp', 'page');
  const movedDirectory = new Directory('file:///mock/updated/');
  movedDirectory.create({ intermediates: true });
  await new Directory(Paths.document, 'book').move(movedDirectory);

  jest.spyOn(Paths, 'document', 'get').mockReturnValue(movedDirectory);

  expect(files.getUri('book/page.webp')).toBe('file:///mock/updated/book/page.webp');
  expect(await files.readText('book/page.webp')).toBe('page');
});

it('downloads natively with the given headers, replacing an earlier file', async () => {
  const download = jest.spyOn(File, 'downloadFileAsync').mockResolvedValue(undefined);
  const options = { headers: { Authorization: 'Bearer a' }, signal: new AbortController().signal };

  await files.download('https://school.example/a', 'a/b.zip', {
    ...options,
    onProgress: jest.fn(),
  });

  const [url, destination, nativeOptions] = download.mock.calls[0];
  expect([url, destination.uri]).toEqual(['https://school.example/a', files.getUri('a/b.zip')]);
  expect(nativeOptions).toMatchObject({ ...options, idempotent: true });
});

it('returns 0 as the size of a missing directory', async () => {
  expect(await files.getDirectorySize('missing')).toBe(0);
});
