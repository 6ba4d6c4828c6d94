import { LIMITS } from '@deskleaf/api-client';

import { useAdapters } from '@/hooks/common/useAdapters';
import { useGuardedMutation } from '@/hooks/common/useGuardedMutation';
import { getDeviceKey } from '@/services/account/deviceKey';
import type { Session } from '@/services/account/session';
import { startSession } from '@/stores/account/sessionStore';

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
