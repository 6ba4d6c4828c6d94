import { Mutex } from 'async-mutex';

import type { AccountContext } from '@/services/common/accountContext';

import { createToolSettingsStore, type ToolSettings, type ToolSettingsStore } from './toolSettings';

/** Returns the account's tool settings, and writes each change to the account's directory. */
export async function loadToolSettings(context: AccountContext): Promise<ToolSettingsStore> {
  const { files } = context.adapters;
  const path = `${context.directoryPath}/tool-settings.json`;
  // A missing or truncated file yields the defaults.
  const storedSettings = await files
    .readText(path)
    .then((text) => JSON.parse(text) as Partial<ToolSettings>)
    .catch(() => ({}));
  const store = createToolSettingsStore(storedSettings);
  const writeMutex = new Mutex();

  async function writeSettings(): Promise<void> {
    // After sign-out, a write would recreate the directory of a removed account.
    if (!context.signal.aborted) await files.write(path, JSON.stringify(store.getState()));
  }

  store.subscribe(() => {
    writeMutex
      .runExclusive(writeSettings)
      .catch((error: unknown) => console.error(`Writing ${path} failed`, error));
  });
  return store;
}
