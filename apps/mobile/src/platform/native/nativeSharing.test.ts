import { shareAsync } from 'expo-sharing';

import { shareNativeFile } from './nativeSharing';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

it('passes the URI, MIME type and title to the share sheet', async () => {
  await shareNativeFile({ uri: 'file:///a.zip', mimeType: 'application/zip', title: 'My data' });

  expect(shareAsync).toHaveBeenCalledWith('file:///a.zip', {
    mimeType: 'application/zip',
    dialogTitle: 'My data',
  });
});
