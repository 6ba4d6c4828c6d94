import { screen } from '@testing-library/react-native';

import { installFakeClassroomServer } from '@test/fakeClassroomServer';
import { createTestAccount, createTestSession, renderWithAccount } from '@test/testAccount';

import { DeskTiles } from './DeskTiles';

it.each([
  ['teacher', 'Agenda'],
  ['student', 'Diary'],
])('shows a %s the tiles My Library, Classroom and %s', async (role, calendarTitle) => {
  installFakeClassroomServer();
  const account = await createTestAccount({ session: createTestSession({ role }) });

  renderWithAccount(account, <DeskTiles />);

  for (const title of ['My Library', 'Classroom', calendarTitle]) {
    expect(await screen.findByText(title)).toBeOnTheScreen();
  }
});

it('shows the number of unread messages', async () => {
  const server = installFakeClassroomServer();
  server.addMessage('Good morning');
  server.addMessage('Bring a ruler');
  const account = await createTestAccount();
  await account.classroomSync.catchUp();

  renderWithAccount(account, <DeskTiles />);

  expect(await screen.findByText('2 unread messages')).toBeOnTheScreen();
});
