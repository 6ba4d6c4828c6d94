import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { launchImageLibraryAsync } from 'expo-image-picker';

import { nativeFilePicker } from './nativeFilePicker';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({ File: jest.fn() }));

it('picks several PDFs without copying them', async () => {
  const assets = [{ uri: 'content://a', name: 'a.pdf', size: null }];
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets } as never);

  const files = await nativeFilePicker.pickFiles('handout');

  expect(files).toEqual([{ uri: 'content://a', name: 'a.pdf', sizeBytes: null }]);
  expect(getDocumentAsync).toHaveBeenCalledWith({
    type: 'application/pdf',
    multiple: true,
    copyToCacheDirectory: false,
  });
});

it('returns no files when the picker is cancelled', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await nativeFilePicker.pickFiles('audio')).toEqual([]);
});

it('picks videos from the gallery', async () => {
  const assets = [{ uri: 'file:///a.mov', fileName: 'IMG_1.MOV', fileSize: 9 }];
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: false, assets } as never);

  expect(await nativeFilePicker.pickFiles('video')).toEqual([
    { uri: 'file:///a.mov', name: 'IMG_1.MOV', sizeBytes: 9 },
  ]);
});

it.each([
  ['file:///cache/copy.pdf', 1],
  ['content://downloads/own.pdf', 0],
])('releases %s with %i deletions', (uri, expectedCount) => {
  const deleteFile = jest.fn();
  jest.mocked(File).mockImplementation(() => ({ delete: deleteFile }) as never);

  nativeFilePicker.releaseTemporaryFile(uri);

  expect(deleteFile).toHaveBeenCalledTimes(expectedCount);
});

it('leaves a file that it cannot delete to the system', () => {
  const deleteFile = () => {
    throw new Error('Unable to delete');
  };
  jest.mocked(File).mockImplementation(() => ({ delete: deleteFile }) as never);

  expect(() => nativeFilePicker.releaseTemporaryFile('file:///tmp/a.pdf')).not.toThrow();
});
