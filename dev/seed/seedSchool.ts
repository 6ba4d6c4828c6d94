import type { ServerData } from '../stack/server';
import { seedClassroom } from './classroom/seedClassroom';
import { getBookIdsByTitle } from './sampleBooks';
import { SAMPLE_LOGINS } from './sampleLogins';
import { seedAccounts } from './seedAccounts';
import type { SeedContext } from './seedContext';
import { seedLicences } from './seedLicences';

const SEED_STEPS: ((context: SeedContext) => Promise<void>)[] = [seedLicences, seedClassroom];

/** Adds the sample school through the API of a running server that has the sample books. */
export async function seedSchool(apiUrl: string, data: ServerData): Promise<SeedContext> {
  const context = {
    apiUrl,
    databaseUrl: data.databaseUrl,
    storageDirectory: data.storageDirectory,
    accounts: await seedAccounts(apiUrl, data.databaseUrl, SAMPLE_LOGINS),
    bookIdsByTitle: await getBookIdsByTitle(data.databaseUrl),
  };
  for (const runStep of SEED_STEPS) await runStep(context);
  return context;
}
