import { LIMITS } from '@deskleaf/api-client';

import { libraryItems } from '@/database/schema/library';
import { sendQueueEntries } from '@/database/schema/sendQueue';
import { getPreviewImagePath } from '@/services/common/filePaths';
import { getItemFilePath } from '@/services/library/itemFiles';
import { createTestAdapters } from '@test/createTestAdapters';
import { installFakeUploadServer } from '@test/fakeUploadServer';
import { createTestContext } from '@test/testAccount';

import { importFile } from './importFile';
import { removeInterruptedImports } from './importJournal';
import { getUsedBytes } from './importLimits';

const MEBIBYTE = 1024 ** 2;

async function setUpImport() {
  const adapters = createTestAdapters();
  const context = await createTestContext({ adapters });
  const { files } = adapters;
  const uri = files.addExternalFile('picked', 'content');

  const runImport = (fileOverrides = {}, requestOverrides = {}) =>
    importFile(context, {
      kind: 'handout',
      file: { uri, name: 'Worksheet.pdf', sizeBytes: 7, ...fileOverrides },
      collectionId: null,
      usedBytes: 0,
      signal: context.signal,
      onCompressionProgress: jest.fn(),
      ...requestOverrides,
    });

  async function expectNothingStored() {
    expect(files.listPaths()).toEqual([]);
    expect(await context.database.$count(libraryItems)).toBe(0);
    expect(await context.database.$count(sendQueueEntries)).toBe(0);
  }

  return { ...adapters, context, uri, runImport, expectNothingStored };
}

describe('handouts', () => {
  it('stores the file, its cover and a queued upload', async () => {
    const { context, files, runImport } = await setUpImport();

    const item = await runImport();

    expect(item).toMatchObject({ title: 'Worksheet', pageCount: 1, sizeBytes: 7 });
    expect(files.listPaths()).toEqual([
      getItemFilePath(context, item),
      getPreviewImagePath(context, item.fileKey),
    ]);
    expect(await context.database.$count(sendQueueEntries)).toBe(1);
  });

  it('never reads the file into JavaScript', async () => {
    const { files, runImport } = await setUpImport();
    const readers = [jest.spyOn(files, 'readBytes'), jest.spyOn(files, 'readText')];

    await runImport();

    readers.forEach((reader) => expect(reader).not.toHaveBeenCalled());
  });

  it('keeps spaces, accents, % and : out of the stored path', async () => {
    const { context, runImport } = await setUpImport();

    const item = await runImport({ name: 'Città: 100% done.pdf' });

    expect(getItemFilePath(context, item)).toMatch(/^[\w/-]+\.pdf$/);
  });

  it('stores no URI, so the document directory can move', async () => {
    const { context, runImport } = await setUpImport();

    const item = await runImport();

    const entries = await context.database.select().from(sendQueueEntries);
    expect(JSON.stringify([item, entries])).not.toContain('file://');
  });

  it('rejects a 60 MB file before copying it', async () => {
    const { files, runImport } = await setUpImport();
    const copyFromUri = jest.spyOn(files, 'copyFromUri');

    await expect(runImport({ sizeBytes: 60 * MEBIBYTE })).rejects.toThrow(
      'This PDF is 60 MB. The limit is 50 MB.',
    );
    expect(copyFromUri).not.toHaveBeenCalled();
  });

  it('accepts a file of exactly 50 MB', async () => {
    const { runImport } = await setUpImport();

    await expect(runImport({ sizeBytes: LIMITS.handoutMaxBytes })).resolves.toBeDefined();
  });

  it('rejects an oversized file whose provider states no size', async () => {
    const { files, runImport, expectNothingStored } = await setUpImport();
    jest.spyOn(files, 'getSize').mockResolvedValue(LIMITS.handoutMaxBytes + 1);

    await expect(runImport({ sizeBytes: null })).rejects.toThrow('is just over 50 MB');
    await expectNothingStored();
  });

  it.each([
    [{ status: 'unreadable' }, 'This file cannot be opened'],
    [{ status: 'opened', pageSizes: [] }, 'This file cannot be opened'],
    [{ status: 'passwordRequired' }, 'This PDF is protected by a password'],
  ])('rejects the inspection result %j', async (inspection, expectedMessage) => {
    const { pdfInspector, runImport, expectNothingStored } = await setUpImport();
    jest.spyOn(pdfInspector, 'inspect').mockResolvedValue(inspection as never);

    await expect(runImport()).rejects.toThrow(expectedMessage);
    await expectNothingStored();
  });

  it('imports a PDF whose cover does not render', async () => {
    const { pdfInspector, runImport } = await setUpImport();
    jest.spyOn(pdfInspector, 'renderPage').mockRejectedValue(new Error('out of memory'));

    await expect(runImport()).resolves.toMatchObject({ pageCount: 1 });
  });

  it('names the amount used when the quota is exceeded', async () => {
    const { runImport, expectNothingStored } = await setUpImport();

    await expect(
      runImport({ sizeBytes: 50 * MEBIBYTE }, { usedBytes: 2000 * MEBIBYTE }),
    ).rejects.toThrow('You have used 1.95 GB of 2 GB.');
    await expectNothingStored();
  });

  it('removes the partial file when the device fills up during the copy', async () => {
    const { files, runImport, expectNothingStored } = await setUpImport();
    jest.spyOn(files, 'copyFromUri').mockImplementation(async (_uri, path) => {
      await files.write(path, 'con');
      jest.spyOn(files, 'getAvailableBytes').mockResolvedValue(0);
      throw new Error('ENOSPC');
    });

    await expect(runImport()).rejects.toThrow('This device is full');
    await expectNothingStored();
  });

  it('removes the file of an import that was killed, at the next start', async () => {
    const { context, pdfInspector, runImport, expectNothingStored } = await setUpImport();
    await new Promise<void>((onCopied) => {
      jest.spyOn(pdfInspector, 'inspect').mockImplementation(() => new Promise(() => onCopied()));
      void runImport();
    });

    await removeInterruptedImports(context);

    await expectNothingStored();
  });

  it('keeps the files of an import that was killed after its commit', async () => {
    const { context, files, runImport } = await setUpImport();
    const item = await runImport();
    const expectedPaths = files.listPaths();
    await files.write(`${context.directoryPath}/importing/${item.fileKey}.pdf`, '');

    await removeInterruptedImports(context);

    expect(files.listPaths()).toEqual(expectedPaths);
  });
});

describe('media', () => {
  it('stores audio on the device only, with its duration and extension', async () => {
    const { context, runImport } = await setUpImport();

    const item = await runImport({ name: 'memo.M4A' }, { kind: 'audio' });

    expect(item).toMatchObject({ durationSec: 6, extension: 'm4a', uploadState: 'local' });
    expect(await context.database.$count(sendQueueEntries)).toBe(0);
  });

  it('rejects audio that does not decode', async () => {
    const { mediaProcessor, runImport, expectNothingStored } = await setUpImport();
    jest.spyOn(mediaProcessor, 'readDurationSec').mockRejectedValue(new Error('decoder'));

    await expect(runImport({}, { kind: 'audio' })).rejects.toThrow('This file cannot be opened');
    await expectNothingStored();
  });

  it('accepts a 900 MB video that compresses below the limit', async () => {
    const { files, mediaProcessor, runImport } = await setUpImport();
    const compressedUri = files.addExternalFile('compressed', 'tiny');
    jest.spyOn(mediaProcessor, 'compressVideo').mockResolvedValue(compressedUri);

    const item = await runImport({ name: 'a.MOV', sizeBytes: 900 * MEBIBYTE }, { kind: 'video' });

    expect(item).toMatchObject({ sizeBytes: 4, extension: 'mp4' });
  });

  it('rejects a video that is over 500 MB after compression', async () => {
    const { files, runImport, expectNothingStored } = await setUpImport();
    jest.spyOn(files, 'getSize').mockResolvedValue(600 * MEBIBYTE);

    await expect(runImport({}, { kind: 'video' })).rejects.toThrow(
      'This video is 600 MB after compression. The limit is 500 MB.',
    );
    await expectNothingStored();
  });

  it('releases both temporary files when it is cancelled during compression', async () => {
    const { context, uri, filePicker, mediaProcessor, runImport, expectNothingStored } =
      await setUpImport();
    jest.spyOn(mediaProcessor, 'compressVideo').mockImplementation(async () => {
      context.abort();
      return 'file:///cache/compressed';
    });

    await expect(runImport({}, { kind: 'video' })).rejects.toThrow();

    await expectNothingStored();
    expect(jest.mocked(filePicker.releaseTemporaryFile).mock.calls).toEqual([
      ['file:///cache/compressed'],
      [uri],
    ]);
  });
});

describe('getUsedBytes', () => {
  it("includes other devices' uploads when online", async () => {
    const { context } = await setUpImport();
    installFakeUploadServer().routes['GET /library'] = () => ({ usedBytes: 900 });

    expect(await getUsedBytes(context)).toBe(900);
  });

  it('counts queued handouts and not unshared media when offline', async () => {
    const { context, runImport } = await setUpImport();
    installFakeUploadServer().isOnline = false;
    await runImport();
    await runImport({}, { kind: 'audio' });

    expect(await getUsedBytes(context)).toBe(7);
  });
});
