import { screen } from '@testing-library/react-native';

import { installFakeClassroomServer } from '@test/fakeClassroomServer';
import { addNotebook } from '@test/libraryFixtures';
import { createTestAccount, renderWithAccount } from '@test/testAccount';

import { ClassSetupCard } from './ClassSetupCard';
import { DeskTiles } from './DeskTiles';

it('offers Join class once the server reports no class', async () => {
  Object.assign(installFakeClassroomServer().state, { classes: [], threads: [] });

  renderWithAccount(await createTestAccount(), <ClassSetupCard />);

  expect(await screen.findByRole('button', { name: 'Join class' })).toBeOnTheScreen();
});

it('does not offer Join class before the first sync', async () => {
  installFakeClassroomServer().routes['GET /classes'] = () => new Promise(() => undefined);
  const account = await createTestAccount();
  await addNotebook(account.database);

  renderWithAccount(
    account,
    <>
      <ClassSetupCard />
      <DeskTiles />
    </>,
  );
  // Reads run in order, so the card's read has ended once the tiles show theirs.
  await screen.findByText('1 notebook');

  expect(screen.queryByText(/^Join/)).toBeNull();
});
