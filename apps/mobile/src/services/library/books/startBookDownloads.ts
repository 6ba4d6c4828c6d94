import type { AccountContext } from '@/services/common/accountContext';
import { subscribeToForeground, subscribeToReconnect } from '@/services/common/connectivity';

import { BookDownloads } from './bookDownloads';

/** Adds the device's events, which keeps `BookDownloads` free of React Native modules. */
export function startBookDownloads(context: AccountContext): BookDownloads {
  const bookDownloads = new BookDownloads(context);
  subscribeToReconnect(context.connectivity, context.signal, () => bookDownloads.resume());
  subscribeToForeground(context.signal, () => bookDownloads.resume());
  return bookDownloads;
}
