import type { Account } from '../stack/api';
import type { ServerData } from '../stack/server';
import type { SampleLoginName } from './sampleLogins';

/** What a seed step receives. Steps run on every start, so each must be idempotent. */
export interface SeedContext extends ServerData {
  apiUrl: string;
  accounts: Record<SampleLoginName, Account>;
  bookIdsByTitle: Map<string, string>;
}
