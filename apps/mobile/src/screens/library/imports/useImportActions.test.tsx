import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { Button } from '@/components/common/Button';
import { useOverlayStore } from '@/stores/common/overlayStore';
import { createTestAdapters } from '@test/createTestAdapters';
import { installFakeUploadServer } from '@test/fakeUploadServer';
import { createTestAccount, renderWithAccount } from '@test/testAccount';

import { useImportActions } from './useImportActions';

function ImportButton() {
  const { importHandouts, sheets } = useImportActions(() => undefined);
  return (
    <>
      <Button label="Import" onPress={() => importHandouts(null)} />
      {sheets}
    </>
  );
}

async function pressImport(adapters: ReturnType<typeof createTestAdapters>) {
  renderWithAccount(await createTestAccount({ adapters }), <ImportButton />);
  fireEvent.press(await screen.findByRole('button', { name: 'Import' }));
  const button = await screen.findByRole('button', { name: 'PDF from files' });
  await act(async () => fireEvent.press(button));
}

it('explains a denied file permission and offers the settings', async () => {
  installFakeUploadServer();
  const adapters = createTestAdapters();
  const denial = Object.assign(new Error('Denied'), { code: 'ERR_USER_REJECTED_PERMISSIONS' });
  jest.mocked(adapters.filePicker.pickFiles).mockRejectedValue(denial);

  await pressImport(adapters);

  expect(await screen.findByText(/needs access to the files that you choose/)).toBeTruthy();
  expect(screen.getByRole('button', { name: 'Open settings' })).toBeTruthy();
});

it('counts the earlier files of a batch toward the quota', async () => {
  const usedBytes = 2 * 1024 ** 3 - 10;
  installFakeUploadServer().routes['GET /library'] = () => ({
    books: [],
    handouts: [],
    media: [],
    usedBytes,
  });
  const adapters = createTestAdapters();
  const uri = adapters.files.addExternalFile('a.pdf', 'content');
  const files = ['a.pdf', 'b.pdf'].map((name) => ({ uri, name, sizeBytes: 7 }));
  jest.mocked(adapters.filePicker.pickFiles).mockResolvedValue(files);

  await pressImport(adapters);

  expect(await screen.findByText(/You have used 2 GB of 2 GB/)).toBeTruthy();
  expect(screen.getByText('1 of 2 files imported')).toBeTruthy();
});

it('closes "Stop importing?" when the import ends', async () => {
  let resolveLibrary;
  const libraryResponse = new Promise((resolve) => (resolveLibrary = resolve));
  installFakeUploadServer().routes['GET /library'] = () => libraryResponse;
  const adapters = createTestAdapters();
  const uri = adapters.files.addExternalFile('a.pdf', 'content');
  const files = [{ uri, name: 'a.pdf', sizeBytes: 7 }];
  jest.mocked(adapters.filePicker.pickFiles).mockResolvedValue(files);
  await pressImport(adapters);
  fireEvent.press(await screen.findByRole('button', { name: 'Close' }));
  expect(useOverlayStore.getState().confirmation?.title).toBe('Stop importing?');

  resolveLibrary({ books: [], handouts: [], media: [], usedBytes: 0 });

  await waitFor(() => expect(useOverlayStore.getState().confirmation).toBeNull());
});
