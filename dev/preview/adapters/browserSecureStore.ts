import type { SecureStore } from '@deskleaf/mobile/src/platform/secureStore';

const KEY_PREFIX = 'secure-store.';

export const browserSecureStore: SecureStore = {
  getItem: async (key) => localStorage.getItem(KEY_PREFIX + key),
  setItem: async (key, value) => localStorage.setItem(KEY_PREFIX + key, value),
  removeItem: async (key) => localStorage.removeItem(KEY_PREFIX + key),
};
