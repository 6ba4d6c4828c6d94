import {
  createApiClient,
  NetworkError,
  unwrap,
  unwrapResponse,
  type Schemas,
} from '@deskleaf/api-client';

import { getIntl } from '@/i18n/intl';
import type { SecureStore } from '@/platform/secureStore';

const SESSION_KEY = 'deskleaf.session';
// The server deletes the account's files before it answers.
const DELETION_TIMEOUT_MS = 120_000;

/** A token is only ever sent to the server that issued it. */
export interface Session extends Readonly<Schemas['AuthSession']> {
  readonly serverUrl: string;
  /** The session began with the sign-up, so the account had nothing to fetch. */
  readonly isNewAccount?: boolean;
}

/** Awaits a call that the API answers with 204. A captive portal answers 200. */
export async function confirmNoContent(call: Promise<{ response: Response }>): Promise<void> {
  const { status } = (await unwrapResponse(call)).response;
  if (status !== 204) throw new NetworkError(`Status ${status} is not 204`);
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
  return { ...(await unwrap(api.POST('/auth/signup', { body }))), serverUrl, isNewAccount: true };
}

export async function signInWithCode(
  serverUrl: string,
  body: Schemas['CodeSignInRequest'],
): Promise<Session> {
  const api = createApiClient({ baseUrl: serverUrl });
  return { ...(await unwrap(api.POST('/auth/code-signin', { body }))), serverUrl };
}

export async function requestResetEmail(
  serverUrl: string,
  body: Schemas['ResetEmailRequest'],
): Promise<void> {
  const api = createApiClient({ baseUrl: serverUrl });
  const { language } = getIntl();
  await confirmNoContent(api.POST('/auth/reset-email', { body: { ...body, language } }));
}

export function fetchAuthOptions(serverUrl: string): Promise<Schemas['AuthOptions']> {
  return unwrap(createApiClient({ baseUrl: serverUrl }).GET('/auth/options'));
}

export async function revokeSession({ serverUrl, token }: Session): Promise<void> {
  await unwrap(createApiClient({ baseUrl: serverUrl, token }).POST('/auth/signout'));
}

export async function revokeByTokenHash(serverUrl: string, tokenHash: string): Promise<void> {
  const api = createApiClient({ baseUrl: serverUrl });
  await confirmNoContent(api.POST('/auth/sessions/revocations', { body: { tokenHash } }));
}

/** Has its own client: deletion ends the session, which would abort a request of the account's. */
export async function deleteAccount(
  { serverUrl, token }: Session,
  currentPassword: string,
): Promise<void> {
  const api = createApiClient({ baseUrl: serverUrl, token, timeoutMs: DELETION_TIMEOUT_MS });
  await confirmNoContent(api.POST('/account/deletion', { body: { currentPassword } }));
}

export async function fetchIsAccountDeleted(
  serverUrl: string,
  profileId: string,
): Promise<boolean> {
  const api = createApiClient({ baseUrl: serverUrl });
  const params = { path: { profileId } };
  return (await unwrap(api.GET('/account/deletion/{profileId}', { params }))).isDeleted;
}
