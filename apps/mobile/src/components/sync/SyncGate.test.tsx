import { fireEvent, screen } from '@testing-library/react-native';

import { Text } from '@/components/common/Text';
import { migrateDatabase } from '@/database/migrate';
import migrations from '@/database/migrations/statements.json';
import type { Account } from '@/services/account/account';
import { getStorageId, getStoragePaths } from '@/services/common/accountContext';
import { createTestAdapters } from '@test/createTestAdapters';
import { installFakeClassroomServer } from '@test/fakeClassroomServer';
import { createErrorResponse } from '@test/fakeServer';
import { createTestAccount, createTestSession, renderWithAccount } from '@test/testAccount';

import { ClassroomSyncGate, LibrarySyncGate } from './SyncGate';

let server: ReturnType<typeof installFakeClassroomServer>;
beforeEach(() => void (server = installFakeClassroomServer()));

describe.each([
  { scope: 'library', Gate: LibrarySyncGate, routes: ['GET /library', 'POST /sync/pull'] },
  { scope: 'classroom', Gate: ClassroomSyncGate, routes: ['GET /threads', 'GET /homework'] },
])('the $scope gate', ({ Gate, routes }) => {
  function renderGate(account: Account) {
    return renderWithAccount(
      account,
      <Gate>
        <Text>Empty</Text>
      </Gate>,
    );
  }

  it.each(routes)('reports a first sync that failed at %s', async (route) => {
    server.routes[route] = () => createErrorResponse(500, 'internal_error');

    renderGate(await createTestAccount());

    expect(await screen.findByText(/not loaded yet/)).toBeOnTheScreen();
  });

  it('shows the empty state after a successful retry', async () => {
    server.isOnline = false;
    renderGate(await createTestAccount());
    const retryButton = await screen.findByRole('button', { name: 'Retry' });
    server.isOnline = true;

    fireEvent.press(retryButton);

    expect(await screen.findByText('Empty')).toBeOnTheScreen();
  });

  it('shows the empty state offline after a restart of a synced account', async () => {
    const account = await createTestAccount();
    const { unmount } = renderGate(account);
    await screen.findByText('Empty');
    unmount();
    await account.close();
    server.isOnline = false;

    renderGate(await createTestAccount({ session: account.session, adapters: account.adapters }));

    expect(await screen.findByText('Empty')).toBeOnTheScreen();
  });

  it('shows the empty state offline for a new account', async () => {
    server.isOnline = false;
    const session = { ...createTestSession(), isNewAccount: true };

    renderGate(await createTestAccount({ session }));

    expect(await screen.findByText('Empty')).toBeOnTheScreen();
  });

  it('shows the empty state offline for a database of version 1.0.0', async () => {
    server.isOnline = false;
    const [session, adapters] = [createTestSession(), createTestAdapters()];
    const { databaseName } = getStoragePaths(getStorageId(session));
    const connection = await adapters.sqlite.openConnection(databaseName);
    await migrateDatabase(connection, migrations.slice(0, 1));
    await connection.runScript('INSERT INTO sync_state (id) VALUES (1)');
    await connection.close();

    renderGate(await createTestAccount({ session, adapters }));

    expect(await screen.findByText('Empty')).toBeOnTheScreen();
  });
});

it('shows the empty state of a synced classroom after a 426', async () => {
  const account = await createTestAccount();
  await account.classroomSync.catchUp();
  server.routes['GET /threads'] = () => createErrorResponse(426, 'app_update_required');
  await account.classroomSync.catchUp();

  renderWithAccount(
    account,
    <ClassroomSyncGate>
      <Text>Empty</Text>
    </ClassroomSyncGate>,
  );

  expect(await screen.findByText('Empty')).toBeOnTheScreen();
});
