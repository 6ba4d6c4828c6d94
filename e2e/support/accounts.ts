import { randomUUID } from 'node:crypto';

import { type Schemas, unwrap } from '@deskleaf/api-client';

import { SAMPLE_LOGINS, type SampleLoginName } from '../../dev/seed/sampleLogins';
import { type Account, signInAccount, signUpAccount } from '../../dev/stack/api';
import { createBookCode } from './bookCodes';
import { getStack } from './stack';

interface AccountOptions {
  displayName?: string;
  /** The titles of the books that the account owns. */
  books?: string[];
}

/** Signs up a new account through the API. */
export async function createAccount(role: Schemas['Role'], options: AccountOptions = {}) {
  const account = await signUpAccount(getStack().apiUrl, {
    email: `${role}-${randomUUID().slice(0, 8)}@school.example`,
    password: 'test-password',
    displayName: options.displayName ?? `Test ${role}`,
    role,
  });
  for (const title of options.books ?? []) {
    const code = await createBookCode(title);
    await unwrap(account.api.POST('/codes/redeem', { body: { code } }));
  }
  return account;
}

/** Returns an account of the sample school. All tests of a run share it, so tests create their own. */
export function getSampleAccount(name: SampleLoginName): Promise<Account> {
  return signInAccount(getStack().apiUrl, SAMPLE_LOGINS[name]);
}
