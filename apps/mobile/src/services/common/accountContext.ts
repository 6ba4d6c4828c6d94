import {
  createApiClient,
  type ApiClient,
  type ApiError,
  type Reachability,
} from '@deskleaf/api-client';
import { v5 } from 'uuid';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { openDatabase, type Database } from '@/database/database';
import type { PlatformAdapters } from '@/platform/adapters';
import type { Session } from '@/services/account/session';

import { createConnectivityStore, type ConnectivityStore } from './connectivity';

// A 5 MiB chunk takes about a minute when 30 tablets share 20 Mbit/s.
const TRANSFER_TIMEOUT_MS = 180_000;

/** What the services of one signed-in account share. Nothing in it outlives the session. */
export interface AccountContext {
  session: Session;
  adapters: PlatformAdapters;
  database: Database;
  /** The account's own directory, relative to the document directory. */
  directoryPath: string;
  api: ApiClient;
  /** The same API with a timeout long enough for a file chunk. */
  transferApi: ApiClient;
  connectivity: ConnectivityStore;
  /** Says whether the app or the server needs an update, and is `null` while neither does. */
  versionError: StoreApi<ApiError | null>;
  /** Removed during this session. The undo history and the clipboard can still hold their clips. */
  removedAttachmentIds: Set<string>;
  /** Aborts at sign-out. Every timer, subscription and request must end with it. */
  signal: AbortSignal;
}

export interface AccountOptions {
  session: Session;
  adapters: PlatformAdapters;
  onSessionExpired: () => void;
}

/**
 * Names an account's database and directory. Classmates know each other's profile IDs and anyone
 * can change the server address, so the name also depends on the private `authUserId`.
 */
export function getStorageId({ profile }: Session): string {
  return v5(profile.authUserId, profile.id);
}

export function getStoragePaths(storageId: string) {
  return { databaseName: `${storageId}.db`, directoryPath: `accounts/${storageId}` };
}

export async function createAccountContext(
  { session, adapters, onSessionExpired }: AccountOptions,
  signal: AbortSignal,
): Promise<AccountContext> {
  const { databaseName, directoryPath } = getStoragePaths(getStorageId(session));
  const connectivity = createConnectivityStore();
  const versionError = createStore<ApiError | null>(() => null);
  const clientOptions = {
    baseUrl: session.serverUrl,
    token: session.token,
    signal,
    onReachabilityChange: (reachability: Reachability) =>
      connectivity.setState({
        isOnline: reachability === 'reachable',
        isServerUnavailable: reachability === 'serverUnavailable',
      }),
    onUnauthenticated: onSessionExpired,
    onVersionCheck: (error: ApiError | null) => versionError.setState(error, true),
  };
  return {
    session,
    adapters,
    database: await openDatabase(adapters.sqlite, databaseName),
    directoryPath,
    api: createApiClient(clientOptions),
    transferApi: createApiClient({ ...clientOptions, timeoutMs: TRANSFER_TIMEOUT_MS }),
    connectivity,
    versionError,
    removedAttachmentIds: new Set(),
    signal,
  };
}
