import { act, screen } from '@testing-library/react-native';

import { installFakeUploadServer } from '@test/fakeUploadServer';
import { createTestAccount, renderWithAccount } from '@test/testAccount';

import { UploadStatusLabel } from './UploadStatusLabel';

it('shows the progress of an upload', async () => {
  installFakeUploadServer();
  const account = await createTestAccount();
  const item = { id: 'worksheet', title: 'Worksheet', uploadState: 'uploading' };
  renderWithAccount(account, <UploadStatusLabel item={item} />);

  act(() => account.sendQueue.uploadProgress.setState({ worksheet: 0.4 }));

  expect(await screen.findByText('Uploading… 40%')).toBeOnTheScreen();
});
