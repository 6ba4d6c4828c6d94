import { Directory, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';

import { excludeDocumentsFromBackup } from './cloudBackup';

jest.mock('react-native-blob-util', () => ({ ios: { excludeFromBackupKey: jest.fn() } }));

it('excludes the document directory by its encoded path, on iOS only', async () => {
  jest.spyOn(Paths, 'document', 'get').mockReturnValue(new Directory('file:///My%20App/Documents'));

  await excludeDocumentsFromBackup();

  const expectedCalls = [[expect.stringMatching(/^\/My%20App\/Documents\/?$/)]];
  expect(BlobUtil.ios.excludeFromBackupKey.mock.calls).toEqual(
    Platform.OS === 'ios' ? expectedCalls : [],
  );
});
