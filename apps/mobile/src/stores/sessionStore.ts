import { create } from 'zustand';

import type { SecureStore } from '../platform/secureStore';
import {
  loadSession,
  removeSession,
  revokeSession,
  saveSession,
  type Session,
} from '../services/session';

interface SessionState {
  session: Session | null;
  /** The email of a session that the server ended, so that its owner can sign in again. */
  expiredEmail: string | null;
}

export const useSessionStore = create<SessionState>(() => ({ session: null, expiredEmail: null }));

export async function restoreSession(secureStore: SecureStore): Promise<void> {
  useSessionStore.setState({ session: await loadSession(secureStore), expiredEmail: null });
}

export async function startSession(secureStore: SecureStore, session: Session): Promise<void> {
  await saveSession(secureStore, session);
  useSessionStore.setState({ session, expiredEmail: null });
}

/** Works offline. The account's data stays on the device for its owner's next sign-in. */
export async function signOut(secureStore: SecureStore, session: Session): Promise<void> {
  await removeSession(secureStore);
  useSessionStore.setState({ session: null, expiredEmail: null });
  // The device held the only copy of the token, so a failed revocation exposes nothing.
  revokeSession(session).catch(() => undefined);
}

export async function expireSession(secureStore: SecureStore, session: Session): Promise<void> {
  if (useSessionStore.getState().session?.token !== session.token) return;
  useSessionStore.setState({ session: null, expiredEmail: session.profile.email });
  await removeSession(secureStore);
}
