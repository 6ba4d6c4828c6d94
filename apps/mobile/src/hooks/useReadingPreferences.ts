import {
  DEFAULT_READING_PREFERENCES,
  getReadingPreferences,
  updateReadingPreferences,
  type ReadingPreferences,
} from '../database/readingPreferenceRepository';
import { readingPreferences } from '../database/schema/reading';
import { fontFamilies, useTheme } from '../theme';
import { useAccount } from './useAccount';
import { showErrorToast } from './useAction';
import { useLocalQuery } from './useLocalQuery';

export function useReadingPreferences() {
  const { database } = useAccount();
  const { scheme } = useTheme();
  const { data: preferences = DEFAULT_READING_PREFERENCES } = useLocalQuery({
    queryKey: ['readingPreferences'],
    tables: [readingPreferences],
    read: getReadingPreferences,
  });
  const { font, fontSize, lineSpacing } = preferences;
  return {
    ...preferences,
    background: preferences.background ?? scheme,
    textStyle: {
      fontFamily: font === 'legible' ? fontFamilies.legible : fontFamilies.regular,
      fontSize,
      lineHeight: Math.round(fontSize * lineSpacing),
    },
    updatePreferences: (changes: Partial<ReadingPreferences>) =>
      void updateReadingPreferences(database, changes).catch(showErrorToast),
  };
}
