import { createApiClient, unwrap, type Schemas } from '@deskleaf/api-client';

import type { SecureStore } from '../platform/secureStore';

const SESSION_KEY = 'deskleaf.session';

/** A token is only ever sent to the server that issued it. */
export interface Session extends Readonly<Schemas['AuthSession']> {
  readonly serverUrl: string;
}

export async function loadSession(secureStore: SecureStore): Promise<Session | null> {
  const storedSession = await secureStore.getItem(SESSION_KEY);
  return storedSession ? (JSON.parse(storedSession) as Session) : null;
}

export function saveSession(secureStore: SecureStore, session: Session): Promise<void> {
  return secureStore.setItem(SESSION_KEY, JSON.stringify(session));
}

export function removeSession(secureStore: SecureStore): Promise<void> {
  return secureStore.removeItem(SESSION_KEY);
}

export async function signIn(serverUrl: string, body: Schemas['SignInRequest']): Promise<Session> {
  const api = createApiClient({ baseUrl: serverUrl });
  return { ...(await unwrap(api.POST('/auth/signin', { body }))), serverUrl };
}

export async function signUp(serverUrl: string, body: Schemas['SignUpRequest']): Promise<Session> {
  const api = createApiClient({ baseUrl: serverUrl });
  return { ...(await unwrap(api.POST('/auth/signup', { body }))), serverUrl };
}

export async function revokeSession({ serverUrl, token }: Session): Promise<void> {
  await unwrap(createApiClient({ baseUrl: serverUrl, token }).POST('/auth/signout'));
}
