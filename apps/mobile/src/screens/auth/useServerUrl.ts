import { getDefaultServerUrl } from '@/services/serverAddress';
import { usePreferencesStore } from '@/stores/preferencesStore';
import { UserError } from '@/utils/userError';

export function useServerUrl(): string | null {
  return usePreferencesStore((state) => state.serverUrl) ?? getDefaultServerUrl();
}

export function requireServerUrl(serverUrl: string | null): string {
  if (!serverUrl) throw new UserError('Set your school server below first.');
  return serverUrl;
}
