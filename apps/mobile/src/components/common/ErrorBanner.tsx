import { NetworkError } from '@deskleaf/api-client';

import { useIntl } from '@/hooks/common/useIntl';
import { getUserMessage } from '@/utils/common/userError';

import { Banner } from './Banner';

/** Shows why a form's request failed; renders nothing without an error. */
export function ErrorBanner({ error }: { error: unknown }) {
  // `getUserMessage` depends on the language.
  useIntl();
  if (!error) return null;
  const message = getUserMessage(error);
  return error instanceof NetworkError ? (
    <Banner tone="warning" icon="cloud-offline-outline" message={message} />
  ) : (
    <Banner tone="error" icon="alert-circle-outline" message={message} />
  );
}
