import { useQuery } from '@tanstack/react-query';

import { fetchAuthOptions } from '@/services/account/session';

import { requireServerUrl, useServerUrl } from './useServerUrl';

export function useAuthOptions() {
  const serverUrl = useServerUrl();
  return useQuery({
    queryKey: ['authOptions', serverUrl],
    queryFn: () => fetchAuthOptions(requireServerUrl(serverUrl)),
  });
}
