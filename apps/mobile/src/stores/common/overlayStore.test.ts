import { removeLayer, setLayer, showToast, useOverlayStore } from './overlayStore';

afterEach(() => removeLayer('sheet'));

it('dismisses a toast when a sheet opens', () => {
  showToast({ message: 'Imported 1 file' });

  setLayer('sheet', 'Upload failed');

  expect(useOverlayStore.getState().toast).toBeNull();
});

it('keeps a toast with an action when a sheet opens', () => {
  showToast({ message: 'Deleted: Poems', action: { label: 'Undo', onPress: jest.fn() } });

  setLayer('sheet', 'Menu');

  expect(useOverlayStore.getState().toast?.message).toBe('Deleted: Poems');
});

it('keeps a toast when an open sheet renders again', () => {
  setLayer('sheet', 'Saving');
  showToast({ message: 'The name was not saved' });

  setLayer('sheet', 'Rename');

  expect(useOverlayStore.getState().toast?.message).toBe('The name was not saved');
});
