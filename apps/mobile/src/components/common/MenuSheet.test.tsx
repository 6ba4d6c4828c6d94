import { act, fireEvent, screen } from '@testing-library/react-native';
import { create } from 'zustand';

import { installFakeServer } from '@test/fakeServer';
import { createTestAccount, renderWithAccount } from '@test/testAccount';

import { MenuSheet } from './MenuSheet';

it('keeps the action of a row when an item is inserted above it', async () => {
  const deleteItem = { label: 'Delete', icon: 'trash-outline', onPress: jest.fn() };
  const downloadItem = { label: 'Download', icon: 'cloud-download-outline', onPress: jest.fn() };
  const useMenu = create(() => ({ items: [deleteItem] }));
  const Menu = () => <MenuSheet title="Science 6" items={useMenu().items} onClose={jest.fn()} />;
  installFakeServer();
  renderWithAccount(await createTestAccount(), <Menu />);
  const deleteRow = await screen.findByRole('button', { name: 'Delete' });

  act(() => useMenu.setState({ items: [downloadItem, deleteItem] }));
  fireEvent.press(deleteRow);

  expect(deleteItem.onPress).toHaveBeenCalledTimes(1);
});
