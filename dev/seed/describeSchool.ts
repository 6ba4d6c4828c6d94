import type { SeedContext } from './seedContext';
import { ensureUnusedCodes } from './seedLicences';

const PRINTED_CODE_COUNT = 3;

/** Returns the test logins and some unused book codes as text for a terminal. */
export async function describeSchool(school: SeedContext): Promise<string> {
  const lines = [`Test logins (password: ${school.accounts.teacher.password})`];
  for (const { email, profile } of Object.values(school.accounts)) {
    lines.push(`  ${email.padEnd(26)}${profile.role}`);
  }
  lines.push('', 'Unused book codes');
  for (const [title, bookId] of school.bookIdsByTitle) {
    const codes = await ensureUnusedCodes(school, bookId, PRINTED_CODE_COUNT);
    lines.push(`  ${title.padEnd(24)}  ${codes.join('  ')}`);
  }
  return lines.join('\n');
}
