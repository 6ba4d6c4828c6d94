import { useStore } from 'zustand';

import { intlStore, type AppIntl } from '@/i18n/intl';

/** Returns the current language's formatters, and renders the component again when it changes. */
export function useIntl(): AppIntl {
  return useStore(intlStore);
}
