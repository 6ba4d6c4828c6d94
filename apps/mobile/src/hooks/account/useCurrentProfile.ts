import { unwrap, type Schemas } from '@deskleaf/api-client';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useAccount } from '@/hooks/common/useAccount';
import { useGuardedMutation } from '@/hooks/common/useGuardedMutation';
import type { Account } from '@/services/account/account';
import { storeProfile } from '@/stores/account/sessionStore';

const PROFILE_QUERY_KEY = ['profile'];

async function keepProfile({ adapters, session }: Account, profile: Schemas['Profile']) {
  await storeProfile(adapters.secureStore, session, profile);
  return profile;
}

/** Unlike the session's profile, this follows changes of the name, on this device or another. */
export function useCurrentProfile(): Schemas['Profile'] {
  const account = useAccount();
  const { data, refetch } = useQuery({
    queryKey: PROFILE_QUERY_KEY,
    queryFn: async () => keepProfile(account, await unwrap(account.api.GET('/auth/me'))),
    initialData: account.session.profile,
    gcTime: Infinity,
  });
  useEffect(
    () => account.realtime.subscribe('profile.updated', () => void refetch()),
    [account, refetch],
  );
  return data;
}

export function useUpdateProfile() {
  const account = useAccount();
  const queryClient = useQueryClient();
  return useGuardedMutation({
    mutationFn: async (body: Schemas['UpdateProfileRequest']) =>
      keepProfile(account, await unwrap(account.api.PATCH('/auth/me', { body }))),
    onSuccess: (profile) => queryClient.setQueryData(PROFILE_QUERY_KEY, profile),
  });
}
