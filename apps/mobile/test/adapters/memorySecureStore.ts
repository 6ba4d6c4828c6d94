import type { SecureStore } from '@/platform/secureStore';

export function createMemorySecureStore(): SecureStore {
  const valuesByKey = new Map<string, string>();
  return {
    getItem: async (key) => valuesByKey.get(key) ?? null,
    setItem: async (key, value) => void valuesByKey.set(key, value),
    removeItem: async (key) => void valuesByKey.delete(key),
  };
}
