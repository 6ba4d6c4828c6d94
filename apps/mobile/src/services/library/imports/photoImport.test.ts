import { PDFDocument } from '@cantoo/pdf-lib';

import { getHandoutPath } from '@/services/library/itemFiles';
import { createFakePhotos } from '@test/adapters/fakePhotos';
import { createTestAdapters } from '@test/createTestAdapters';
import { installFakeUploadServer } from '@test/fakeUploadServer';
import { createTestAccount } from '@test/testAccount';

import { FULL_CROP, type EditedPhoto } from './photoEdits';
import { encodePhoto, importPhotos, PHOTO_MAX_BYTES, preparePhoto } from './photoImport';

const PHOTO: EditedPhoto = {
  uri: 'file:///a.jpg',
  width: 3000,
  height: 4000,
  rotation: 0,
  crop: FULL_CROP,
};

async function setUpImport(photos: EditedPhoto[], title = 'Rain') {
  installFakeUploadServer();
  const adapters = createTestAdapters();
  adapters.pdfInspector.inspect = async () => ({
    status: 'opened',
    pageSizes: [{ width: 1, height: 1 }],
  });
  const account = await createTestAccount({ adapters });
  const item = await importPhotos(account, {
    photos,
    title,
    collectionId: null,
    signal: account.signal,
  });
  return { account, item, files: adapters.files };
}

it('makes one page of each photo, in its rotated shape', async () => {
  const { account, item, files } = await setUpImport([PHOTO, { ...PHOTO, rotation: 90 }]);

  const bytes = await files.readBytes(getHandoutPath(account, item.fileKey), 0, item.sizeBytes);

  const pages = (await PDFDocument.load(bytes)).getPages();
  expect(pages.map((page) => [page.getWidth(), page.getHeight()].map(Math.round))).toEqual([
    [632, 842],
    [842, 632],
  ]);
});

it("leaves no file but the handout's own", async () => {
  const { account, item, files } = await setUpImport([PHOTO]);

  const fileNames = await files.listFileNames(`${account.directoryPath}/files`);

  expect(fileNames.filter((name) => !name.startsWith(item.fileKey))).toEqual([]);
});

it("shortens a homework's title to the limit of a handout", async () => {
  const { item } = await setUpImport([PHOTO], 'a'.repeat(100));

  expect(item.title).toHaveLength(60);
});

it('lowers the quality until a page fits in PHOTO_MAX_BYTES', async () => {
  const photos = createFakePhotos();
  for (const byteCount of [PHOTO_MAX_BYTES + 1, PHOTO_MAX_BYTES]) {
    photos.renderToBytes.mockResolvedValueOnce({
      width: 1,
      height: 1,
      bytes: new Uint8Array(byteCount),
    });
  }

  const { bytes } = await encodePhoto({ adapters: createTestAdapters({ photos }) }, PHOTO);

  expect(bytes).toHaveLength(PHOTO_MAX_BYTES);
});

it("deletes the picker's file even when it cannot be decoded", async () => {
  const photos = createFakePhotos();
  photos.renderToFile.mockRejectedValue(new Error('Decoding failed'));
  const adapters = createTestAdapters({ photos });

  await expect(preparePhoto({ adapters }, 'file:///a.heic')).rejects.toThrow();

  expect(adapters.filePicker.releaseTemporaryFile).toHaveBeenCalledWith('file:///a.heic');
});
