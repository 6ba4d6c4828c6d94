import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { PermissionDeniedError } from '@/platform/permissions';
import { createFakePhotos } from '@test/adapters/fakePhotos';
import { createTestAdapters } from '@test/createTestAdapters';
import { installFakeUploadServer } from '@test/fakeUploadServer';
import { createTestAccount, renderWithAccount } from '@test/testAccount';

import { PhotoHandoutSheet } from './PhotoHandoutSheet';

function createPhotos(...uris: string[]) {
  const photos = createFakePhotos();
  photos.pickPhotos.mockResolvedValue(uris);
  return photos;
}

async function renderSheet(photos: ReturnType<typeof createFakePhotos>) {
  installFakeUploadServer();
  const adapters = createTestAdapters({ photos });
  adapters.pdfInspector.inspect = async () => ({
    status: 'opened',
    pageSizes: [{ width: 1, height: 1 }],
  });
  const props = { onImported: jest.fn(), onClose: jest.fn() };
  renderWithAccount(
    await createTestAccount({ adapters }),
    <PhotoHandoutSheet source="camera" submitLabel="Save" {...props} />,
  );
  return { ...props, adapters };
}

async function pressButton(name: string) {
  const button = await screen.findByRole('button', { name, disabled: false });
  await act(async () => fireEvent.press(button));
}

it('explains a denied camera and offers the settings', async () => {
  const photos = createFakePhotos();
  photos.pickPhotos.mockRejectedValue(new PermissionDeniedError());

  await renderSheet(photos);

  expect(await screen.findByText(/needs the camera/)).toBeTruthy();
  expect(screen.getByRole('button', { name: 'Open settings' })).toBeTruthy();
});

it('closes when the first picker is cancelled', async () => {
  const { onClose } = await renderSheet(createPhotos());

  await waitFor(() => expect(onClose).toHaveBeenCalled());
});

it('keeps the other photos when one cannot be decoded', async () => {
  const photos = createPhotos('damaged', 'intact');
  photos.renderToFile.mockRejectedValueOnce(new Error('Decoding failed'));

  await renderSheet(photos);

  expect(await screen.findByText('1 photo cannot be opened on this device.')).toBeTruthy();
  expect(screen.getByText('Page 1')).toBeTruthy();
});

it('asks before discarding photos', async () => {
  const { onClose } = await renderSheet(createPhotos('first'));
  await screen.findByText('Page 1');

  await pressButton('Close');

  expect(await screen.findByText('Discard this photo?')).toBeTruthy();
  expect(onClose).not.toHaveBeenCalled();
});

it('saves the pages in their new order', async () => {
  const photos = createPhotos('first', 'second');
  const { onImported } = await renderSheet(photos);

  await pressButton('Move page 2 up');
  await pressButton('Save');

  await waitFor(() => expect(onImported).toHaveBeenCalledTimes(1));
  expect(photos.renderToBytes.mock.calls.map(([uri]) => uri)).toEqual([
    'second.copy',
    'first.copy',
  ]);
});

it("crops with a screen reader's adjustment", async () => {
  const photos = createPhotos('first');
  const { onImported } = await renderSheet(photos);
  await pressButton('Crop page 1');

  fireEvent(screen.getByRole('slider', { name: 'Top edge' }), 'accessibilityAction', {
    nativeEvent: { actionName: 'increment' },
  });
  await pressButton('Done');
  await pressButton('Save');

  await waitFor(() => expect(onImported).toHaveBeenCalled());
  expect(photos.renderToBytes.mock.calls[0]?.[1].crop).toEqual({
    left: 0,
    top: 0.05,
    right: 1,
    bottom: 1,
  });
});

it('deletes its temporary files at unmount', async () => {
  const { adapters } = await renderSheet(createPhotos('first'));
  await screen.findByText('Page 1');

  screen.unmount();

  expect(adapters.filePicker.releaseTemporaryFile).toHaveBeenCalledWith('first.copy');
});
