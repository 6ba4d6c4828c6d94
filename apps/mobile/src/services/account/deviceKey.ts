import { v5 } from 'uuid';

import type { SecureStore } from '@/platform/secureStore';
import { createId } from '@/utils/common/createId';

const DEVICE_SECRET_KEY = 'deskleaf.deviceSecret';

/**
 * Proves to a server that this device has signed in before, so that wrong passwords typed elsewhere
 * do not block it. It names no account, and differs for each server, so no server learns another's.
 */
export async function getDeviceKey(secureStore: SecureStore, serverUrl: string): Promise<string> {
  const storedSecret = await secureStore.getItem(DEVICE_SECRET_KEY);
  const secret = storedSecret ?? createId();
  if (!storedSecret) await secureStore.setItem(DEVICE_SECRET_KEY, secret);
  return v5(serverUrl, secret);
}
