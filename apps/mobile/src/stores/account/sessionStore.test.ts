import { Image } from 'expo-image';
import { createHash } from 'node:crypto';

import { collections } from '@/database/schema/library';
import { scheduleDataRemoval } from '@/services/account/dataRemoval';
import { sendPendingRevocations } from '@/services/account/pendingRevocations';
import { loadSession } from '@/services/account/session';
import { createTestAdapters } from '@test/createTestAdapters';
import { createErrorResponse, installFakeServer } from '@test/fakeServer';
import { createTestAccount, createTestContext, createTestSession } from '@test/testAccount';

import {
  expireSession,
  removeDeletedAccounts,
  restoreSession,
  signOut,
  signOutAndRemoveData,
  startSession,
  storeProfile,
  useSessionStore,
} from './sessionStore';

jest.mock('expo-image', () => ({
  Image: { clearMemoryCache: jest.fn(), clearDiskCache: jest.fn() },
}));

beforeEach(() => void (installFakeServer().isOnline = false));

async function signInWithData(adapters = createTestAdapters()) {
  const session = createTestSession();
  await startSession(adapters.secureStore, session);
  const account = await createTestAccount({ session, adapters });
  await account.database
    .insert(collections)
    .values({ id: 'a', tab: 'books', name: 'Science', createdAt: 0 });
  await adapters.files.write(`${account.directoryPath}/files/a.pdf`, 'content');
  return account;
}

async function countStoredData({ session, adapters, close }) {
  await close();
  const { database, directoryPath } = await createTestContext({ session, adapters });
  const fileNames = await adapters.files.listFileNames(`${directoryPath}/files`);
  return { rowCount: await database.$count(collections), fileCount: fileNames.length };
}

it('removes the session, database, files and image caches', async () => {
  const account = await signInWithData();

  await signOutAndRemoveData(account, 'dataRemoved');

  expect(await loadSession(account.adapters.secureStore)).toBeNull();
  expect(await countStoredData(account)).toEqual({ rowCount: 0, fileCount: 0 });
  expect(Image.clearDiskCache).toHaveBeenCalled();
  expect(useSessionStore.getState().removalOutcome).toBe('dataRemoved');
});

it("keeps another account's data", async () => {
  const otherAccount = await signInWithData();
  await otherAccount.close();

  await signOutAndRemoveData(await signInWithData(otherAccount.adapters), 'dataRemoved');

  expect(await countStoredData(otherAccount)).toEqual({ rowCount: 1, fileCount: 1 });
});

it('completes an interrupted removal at the next start', async () => {
  const account = await signInWithData();
  await scheduleDataRemoval(account.adapters.secureStore, account.session);
  await account.close();

  await restoreSession(account.adapters);

  expect(useSessionStore.getState().session).toBeNull();
  expect(await countStoredData(account)).toEqual({ rowCount: 0, fileCount: 0 });
});

it('drops an unfinished removal when its owner signs in again', async () => {
  const account = await signInWithData();
  await scheduleDataRemoval(account.adapters.secureStore, account.session);
  await account.close();

  await startSession(account.adapters.secureStore, account.session);
  await restoreSession(account.adapters);

  expect(await countStoredData(account)).toEqual({ rowCount: 1, fileCount: 1 });
});

it('completes an unfinished removal after another user has signed in', async () => {
  const account = await signInWithData();
  await scheduleDataRemoval(account.adapters.secureStore, account.session);
  await account.close();
  const nextSession = createTestSession();

  await startSession(account.adapters.secureStore, nextSession);
  await restoreSession(account.adapters);

  expect(await countStoredData(account)).toEqual({ rowCount: 0, fileCount: 0 });
  expect(useSessionStore.getState().session).toEqual(nextSession);
});

describe('an expired session', () => {
  function installDeletionStatus(isDeleted: boolean) {
    installFakeServer({ 'GET /account/deletion/:profileId': () => ({ isDeleted }) });
  }

  it('removes the data of a deleted account', async () => {
    const account = await signInWithData();
    installDeletionStatus(true);

    await expireSession(account);

    expect(await countStoredData(account)).toEqual({ rowCount: 0, fileCount: 0 });
  });

  it('keeps the data of an existing account', async () => {
    const account = await signInWithData();
    installDeletionStatus(false);

    await expireSession(account);

    expect(await countStoredData(account)).toEqual({ rowCount: 1, fileCount: 1 });
  });

  it('keeps the data when the deletion status is unavailable', async () => {
    const account = await signInWithData();

    await expireSession(account);

    expect(await countStoredData(account)).toEqual({ rowCount: 1, fileCount: 1 });
  });

  describe('whose deletion status was unavailable', () => {
    async function expireOffline() {
      const account = await signInWithData();
      await expireSession(account);
      await account.close();
      return account;
    }

    it.each([
      { isDeleted: true, expectedCount: 0 },
      { isDeleted: false, expectedCount: 1 },
    ])('has $expectedCount rows after a check with isDeleted $isDeleted', async (input) => {
      const account = await expireOffline();
      installDeletionStatus(input.isDeleted);

      await removeDeletedAccounts(account.adapters);

      expect((await countStoredData(account)).rowCount).toBe(input.expectedCount);
    });

    it('is checked again after another failed request', async () => {
      const account = await expireOffline();
      await removeDeletedAccounts(account.adapters);
      installDeletionStatus(true);

      await removeDeletedAccounts(account.adapters);

      expect(await countStoredData(account)).toEqual({ rowCount: 0, fileCount: 0 });
    });

    it('keeps the data while its owner is signed in again', async () => {
      const account = await expireOffline();
      await startSession(account.adapters.secureStore, account.session);
      installDeletionStatus(true);

      await removeDeletedAccounts(account.adapters);

      expect(await countStoredData(account)).toEqual({ rowCount: 1, fileCount: 1 });
    });
  });
});

it("keeps the next user's session when a deletion completes late", async () => {
  const account = await signInWithData();
  const nextSession = createTestSession();
  await startSession(account.adapters.secureStore, nextSession);

  await signOutAndRemoveData(account, 'accountDeleted');

  expect(useSessionStore.getState().session).toEqual(nextSession);
});

it('stores no session for a profile that arrives during sign-out', async () => {
  const { adapters, session } = await signInWithData();

  await Promise.all([
    signOut(adapters, session),
    storeProfile(adapters.secureStore, session, session.profile),
  ]);

  expect(await loadSession(adapters.secureStore)).toBeNull();
});

describe('after an offline sign-out', () => {
  const DELETION_ROUTE = 'GET /account/deletion/:profileId';
  const REVOCATION_ROUTE = 'POST /auth/sessions/revocations';

  async function signOutOffline() {
    const account = await signInWithData();
    await signOut(account.adapters, account.session);
    await account.close();
    return account;
  }

  it('revokes the session by the hash of its token', async () => {
    const { adapters, session } = await signOutOffline();
    const server = installFakeServer({ [REVOCATION_ROUTE]: () => undefined });

    await sendPendingRevocations(adapters.files);

    const tokenHash = createHash('sha256').update(session.token).digest('base64url');
    expect(await server.requests[0].json()).toEqual({ tokenHash });
  });

  it('repeats a revocation until the server confirms it', async () => {
    const { adapters } = await signOutOffline();
    installFakeServer({ [REVOCATION_ROUTE]: () => Response.json({ portal: true }) });
    await sendPendingRevocations(adapters.files);
    const server = installFakeServer({ [REVOCATION_ROUTE]: () => undefined });

    await sendPendingRevocations(adapters.files);
    await sendPendingRevocations(adapters.files);

    expect(server.requests).toHaveLength(1);
  });

  it('writes the token to no file', async () => {
    const { adapters, session } = await signInWithData();
    const write = jest.spyOn(adapters.files, 'write');

    await signOut(adapters, session);

    expect(JSON.stringify(write.mock.calls)).not.toContain(session.token);
  });

  it('removes the data of an account that is deleted after an earlier check', async () => {
    const account = await signOutOffline();
    installFakeServer({ [DELETION_ROUTE]: () => ({ isDeleted: false }) });
    await removeDeletedAccounts(account.adapters);
    installFakeServer({ [DELETION_ROUTE]: () => ({ isDeleted: true }) });

    await removeDeletedAccounts(account.adapters);

    expect(await countStoredData(account)).toEqual({ rowCount: 0, fileCount: 0 });
  });

  it.each([
    ['404', () => createErrorResponse(404, 'not_found')],
    ['500', () => createErrorResponse(500, 'internal_error')],
    ['502', () => new Response('Bad Gateway', { status: 502 })],
    ['a captive portal', () => new Response('<html></html>')],
  ])('keeps the data when the deletion check gets %s', async (_name, createResponse) => {
    const account = await signOutOffline();
    installFakeServer({ [DELETION_ROUTE]: createResponse });

    await removeDeletedAccounts(account.adapters);

    expect(await countStoredData(account)).toEqual({ rowCount: 1, fileCount: 1 });
  });
});
