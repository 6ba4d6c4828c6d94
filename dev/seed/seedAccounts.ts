import type { Schemas } from '@deskleaf/api-client';

import { type Account, signInAccount, signUpAccount } from '../stack/api';
import { queryRows } from '../stack/database';

export async function seedAccounts<Name extends string>(
  apiUrl: string,
  databaseUrl: string,
  logins: Record<Name, Schemas['SignUpRequest']>,
) {
  const rows = await queryRows<{ email: string }>(databaseUrl, 'select email from profiles');
  const entries = Object.entries<Schemas['SignUpRequest']>(logins).map(async ([name, login]) => {
    const isRegistered = rows.some(({ email }) => email === login.email);
    return [name, await (isRegistered ? signInAccount : signUpAccount)(apiUrl, login)] as const;
  });
  return Object.fromEntries(await Promise.all(entries)) as Record<Name, Account>;
}
