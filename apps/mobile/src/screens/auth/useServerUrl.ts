import { getDefaultServerUrl } from '../../services/serverAddress';
import { usePreferencesStore } from '../../stores/preferencesStore';

export function useServerUrl(): string | null {
  return usePreferencesStore((state) => state.serverUrl) ?? getDefaultServerUrl();
}
