import type { Schemas } from '@deskleaf/api-client';
import { Mutex } from 'async-mutex';
import { create } from 'zustand';

import type { PlatformAdapters } from '@/platform/adapters';
import type { SecureStore } from '@/platform/secureStore';
import type { Account } from '@/services/account/account';
import {
  cancelDataRemoval,
  removeAccountData,
  runScheduledDataRemoval,
  scheduleDataRemoval,
} from '@/services/account/dataRemoval';
import { runDeletionChecks, scheduleDeletionCheck } from '@/services/account/deletionChecks';
import { scheduleRevocation } from '@/services/account/pendingRevocations';
import {
  fetchIsAccountDeleted,
  loadSession,
  removeSession,
  revokeSession,
  saveSession,
  type Session,
} from '@/services/account/session';
import { getStorageId } from '@/services/common/accountContext';

type RemovalOutcome = 'dataRemoved' | 'accountDeleted' | 'removalFailed';

interface SessionState {
  session: Session | null;
  /** The email of a session that the server ended, so that its owner can sign in again. */
  expiredEmail: string | null;
  removalOutcome: RemovalOutcome | null;
}

const SIGNED_OUT: SessionState = { session: null, expiredEmail: null, removalOutcome: null };

export const useSessionStore = create<SessionState>(() => SIGNED_OUT);

// A late write must not store a session again after sign-out, or remove the next user's.
const storageMutex = new Mutex();

function isCurrentSession(session: Session): boolean {
  return useSessionStore.getState().session?.token === session.token;
}

/** Runs `change` unless `session` has ended by its turn. */
function changeSession(session: Session, change: () => Promise<void>): Promise<void> {
  return storageMutex.runExclusive(async () => {
    if (isCurrentSession(session)) await change();
  });
}

/** A full disk must not prevent a sign-out, so a failure to schedule is only logged. */
function logSchedulingError(error: unknown): void {
  console.error('Scheduling a request for an ended session failed', error);
}

/** Does not wait for the server. A scheduled revocation follows in case this request fails. */
async function startRevocation({ files }: PlatformAdapters, session: Session): Promise<void> {
  await scheduleRevocation(files, session).catch(logSchedulingError);
  revokeSession(session).catch(() => undefined);
}

async function finishDataRemoval(adapters: PlatformAdapters): Promise<boolean> {
  try {
    await runScheduledDataRemoval(adapters);
    return true;
  } catch (error) {
    console.error('Removing account data failed', error);
    return false;
  }
}

export async function restoreSession(adapters: PlatformAdapters): Promise<void> {
  await finishDataRemoval(adapters);
  useSessionStore.setState({ ...SIGNED_OUT, session: await loadSession(adapters.secureStore) });
}

export function startSession(secureStore: SecureStore, session: Session): Promise<void> {
  return storageMutex.runExclusive(async () => {
    await cancelDataRemoval(secureStore, session);
    await saveSession(secureStore, session);
    useSessionStore.setState({ ...SIGNED_OUT, session });
  });
}

/** Stores the profile for the next start. Replacing the open session would restart its services. */
export function storeProfile(
  secureStore: SecureStore,
  session: Session,
  profile: Schemas['Profile'],
): Promise<void> {
  return changeSession(session, () => saveSession(secureStore, { ...session, profile }));
}

/** Works offline. The account's data stays on the device for its owner's next sign-in. */
export function signOut(adapters: PlatformAdapters, session: Session): Promise<void> {
  return changeSession(session, async () => {
    await scheduleDeletionCheck(adapters.files, session).catch(logSchedulingError);
    await removeSession(adapters.secureStore);
    await startRevocation(adapters, session);
    useSessionStore.setState(SIGNED_OUT);
  });
}

/** Forgets why the last session ended, which is not meant for the device's next user. */
export function clearSignOutReason(): void {
  useSessionStore.setState({ expiredEmail: null, removalOutcome: null });
}

/** Handles a rejected token. The data stays unless the server confirms that the account is deleted. */
export async function expireSession(account: Account): Promise<void> {
  const { adapters, session } = account;
  if (!isCurrentSession(session)) return;
  await changeSession(session, async () => {
    useSessionStore.setState({ ...SIGNED_OUT, expiredEmail: session.profile.email });
    await removeSession(adapters.secureStore);
  });
  // Recorded first, since the request can fail or the app can end before the response.
  await scheduleDeletionCheck(adapters.files, session).catch(logSchedulingError);
  const isDeleted = await fetchIsAccountDeleted(session.serverUrl, session.profile.id).catch(
    () => false,
  );
  if (isDeleted) await signOutAndRemoveData(account, 'accountDeleted');
}

/**
 * Removes the data of signed-out accounts that the server reports as deleted. Resolves to whether
 * each account was checked.
 */
export function removeDeletedAccounts(adapters: PlatformAdapters): Promise<boolean> {
  return runDeletionChecks(adapters.files, (storageId) =>
    storageMutex.runExclusive(async () => {
      const { session } = useSessionStore.getState();
      // An open account is closed and removed when its own token is rejected.
      if (!session || getStorageId(session) !== storageId) {
        await removeAccountData(adapters, storageId);
      }
    }),
  );
}

/** Also runs after the session has expired, when another user may already have signed in. */
export function signOutAndRemoveData(
  account: Account,
  outcome: Exclude<RemovalOutcome, 'removalFailed'>,
): Promise<void> {
  const { adapters, session } = account;
  return storageMutex.runExclusive(async () => {
    await scheduleDataRemoval(adapters.secureStore, session);
    await startRevocation(adapters, session);
    if (isCurrentSession(session)) useSessionStore.setState(SIGNED_OUT);
    await account.close();
    const isRemoved = await finishDataRemoval(adapters);
    const removalOutcome = isRemoved ? outcome : 'removalFailed';
    useSessionStore.setState({ expiredEmail: null, removalOutcome });
  });
}
