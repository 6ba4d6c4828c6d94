import { ProfilesRepository } from '../modules/auth/profiles.repository.js';
import { SignInCodesRepository } from '../modules/auth/sign-in-codes.repository.js';
import { runWithDatabase } from './run-with-database.js';

export async function runCreateResetCode(typedEmail: string): Promise<void> {
  const email = typedEmail.trim().toLowerCase();
  const { code, expiresAt } = await runWithDatabase(async (database) => {
    const profile = await new ProfilesRepository(database).findByEmail(email);
    if (!profile) throw new Error(`No account has the email ${JSON.stringify(email)}`);
    return new SignInCodesRepository(database).issueCode(profile.id, 'reset');
  });
  console.error(`The code works once, until ${expiresAt.toISOString()}.`);
  console.log(code);
}
