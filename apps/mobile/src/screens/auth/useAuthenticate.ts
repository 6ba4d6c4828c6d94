import { useMutation } from '@tanstack/react-query';

import { useAdapters } from '../../hooks/useAdapters';
import type { Session } from '../../services/session';
import { startSession } from '../../stores/sessionStore';
import { UserError } from '../../utils/userError';
import { useServerUrl } from './useServerUrl';

/** Sends a form to the school's server and starts the session that it returns. */
export function useAuthenticate<Values>(
  requestSession: (serverUrl: string, values: Values) => Promise<Session>,
) {
  const { secureStore } = useAdapters();
  const serverUrl = useServerUrl();
  return useMutation({
    mutationFn: async (values: Values) => {
      if (!serverUrl) throw new UserError('Set your school server below first.');
      await startSession(secureStore, await requestSession(serverUrl, values));
    },
  });
}
