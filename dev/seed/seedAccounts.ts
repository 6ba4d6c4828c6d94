import { signInAccount, signUpAccount } from '../stack/api';
import { queryRows } from '../stack/database';
import { SAMPLE_LOGINS } from './sampleLogins';
import type { SeedContext } from './seedContext';

export async function seedAccounts(apiUrl: string, databaseUrl: string) {
  const rows = await queryRows<{ email: string }>(databaseUrl, 'select email from profiles');
  const entries = Object.entries(SAMPLE_LOGINS).map(async ([name, login]) => {
    const isRegistered = rows.some(({ email }) => email === login.email);
    return [name, await (isRegistered ? signInAccount : signUpAccount)(apiUrl, login)] as const;
  });
  return Object.fromEntries(await Promise.all(entries)) as SeedContext['accounts'];
}
