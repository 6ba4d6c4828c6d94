import { screen } from '@testing-library/react-native';

import { installFakeClassroomServer } from '@test/fakeClassroomServer';
import { createTestAccount, createTestSession, renderWithAccount } from '@test/testAccount';

import { GroupFormScreen } from './GroupFormScreen';

jest.mock('@react-navigation/native', () => ({
  ...jest.requireActual('@react-navigation/native'),
  usePreventRemove: jest.fn(),
}));

it('offers the join code instead of the form in a class without students', async () => {
  installFakeClassroomServer();
  const account = await createTestAccount({ session: createTestSession({ role: 'teacher' }) });
  await account.classroomSync.catchUp();

  renderWithAccount(account, <GroupFormScreen route={{ params: { classId: 'class-1' } }} />);

  expect(await screen.findByRole('button', { name: 'Show join code' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Create group' })).toBeNull();
});
