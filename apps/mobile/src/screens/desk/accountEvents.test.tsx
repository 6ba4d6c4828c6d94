import { act, screen } from '@testing-library/react-native';

import { installFakeClassroomServer } from '@test/fakeClassroomServer';
import { FakeWebSocket } from '@test/fakeWebSocket';
import { createLicence, installBookServer } from '@test/libraryFixtures';
import { createTestAccount, createTestSession, renderWithAccount } from '@test/testAccount';

import { DeskHeader } from './DeskHeader';
import { DeskTiles } from './DeskTiles';

it('shows a granted book on library.updated', async () => {
  const licences = [createLicence()];
  Object.assign(installBookServer(licences).routes, {
    'GET /threads': () => [],
    'GET /classes': () => [],
  });
  renderWithAccount(await createTestAccount(), <DeskTiles />);
  await screen.findByText('1 book');
  licences.push(createLicence());

  act(() => FakeWebSocket.getLatest().emitEvent('library.updated'));

  expect(await screen.findByText('2 books')).toBeOnTheScreen();
});

it('shows the name from another device on profile.updated', async () => {
  const session = createTestSession();
  const profile = { ...session.profile, displayName: 'Ada' };
  installFakeClassroomServer().routes['GET /auth/me'] = () => profile;
  renderWithAccount(await createTestAccount({ session }), <DeskHeader />);
  await screen.findByText(/Ada/);
  profile.displayName = 'Grace';

  act(() => FakeWebSocket.getLatest().emitEvent('profile.updated'));

  expect(await screen.findByText(/Grace/)).toBeOnTheScreen();
});
