import { LIMITS } from '@deskleaf/api-client';

import { useAdapters } from '@/hooks/useAdapters';
import { useGuardedMutation } from '@/hooks/useGuardedMutation';
import { getDeviceKey } from '@/services/deviceKey';
import type { Session } from '@/services/session';
import { startSession } from '@/stores/sessionStore';
import { requireServerUrl, useServerUrl } from './useServerUrl';

/** Sends a form to the school's server and starts the session that it returns. */
export function useAuthenticate<Values>(
  requestSession: (serverUrl: string, values: Values) => Promise<Session>,
) {
  const adapters = useAdapters();
  const serverUrl = useServerUrl();
  const deviceName = adapters.deviceName.slice(0, LIMITS.deviceNameMaxLength);
  return useGuardedMutation({
    mutationFn: async (values: Values) => {
      const url = requireServerUrl(serverUrl);
      const deviceKey = await getDeviceKey(adapters.secureStore, url);
      const session = await requestSession(url, { ...values, deviceName, deviceKey });
      await startSession(adapters.secureStore, session);
    },
  });
}
