import { type ApiClient, createApiClient, type Schemas, unwrap } from '@deskleaf/api-client';

export interface Credentials {
  email: string;
  password: string;
}

export interface Account extends Credentials {
  profile: Schemas['Profile'];
  token: string;
  /** Sends requests as this account. */
  api: ApiClient;
}

function toAccount(baseUrl: string, password: string, session: Schemas['AuthSession']): Account {
  const { profile, token } = session;
  return {
    email: profile.email,
    password,
    profile,
    token,
    api: createApiClient({ baseUrl, token }),
  };
}

export async function signUpAccount(baseUrl: string, body: Schemas['SignUpRequest']) {
  const session = await unwrap(createApiClient({ baseUrl }).POST('/auth/signup', { body }));
  return toAccount(baseUrl, body.password, session);
}

export async function signInAccount(baseUrl: string, { email, password }: Credentials) {
  const body = { email, password };
  const session = await unwrap(createApiClient({ baseUrl }).POST('/auth/signin', { body }));
  return toAccount(baseUrl, password, session);
}
