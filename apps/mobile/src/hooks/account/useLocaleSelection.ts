import { useLocales } from 'expo-localization';
import { useLayoutEffect } from 'react';

import { setLocale } from '@/i18n/intl';
import { selectLocale } from '@/i18n/languages';
import { usePreferencesStore } from '@/stores/common/preferencesStore';

/** Keeps the app's locale in step with the chosen language and the device's settings. */
export function useLocaleSelection(): void {
  const chosenLanguage = usePreferencesStore((state) => state.language);
  const deviceLocales = useLocales();
  useLayoutEffect(
    () => setLocale(selectLocale(chosenLanguage, deviceLocales)),
    [chosenLanguage, deviceLocales],
  );
}
