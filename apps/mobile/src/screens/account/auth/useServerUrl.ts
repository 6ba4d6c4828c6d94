import { getIntl } from '@/i18n/intl';
import { getDefaultServerUrl } from '@/services/common/serverAddress';
import { usePreferencesStore } from '@/stores/common/preferencesStore';
import { UserError } from '@/utils/common/userError';

export function useServerUrl(): string | null {
  return usePreferencesStore((state) => state.serverUrl) ?? getDefaultServerUrl();
}

export function requireServerUrl(serverUrl: string | null): string {
  if (!serverUrl)
    throw new UserError(
      getIntl().formatMessage({
        id: 'account.server.required',
        defaultMessage: 'Set your school server below first.',
      }),
    );
  return serverUrl;
}
