import {
  DEFAULT_READING_PREFERENCES,
  getReadingPreferences,
  updateReadingPreferences,
  type ReadingPreferences,
} from '@/database/reader/readingPreferenceRepository';
import { readingPreferences } from '@/database/schema/reading';
import { useAccount } from '@/hooks/common/useAccount';
import { showErrorToast } from '@/hooks/common/useAction';
import { useLocalQuery } from '@/hooks/common/useLocalQuery';
import { fontFamilies, useTheme } from '@/theme';

const HEADING_SCALE = 1.3;
const HEADING_LINE_SPACING = 1.3;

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
    headingStyle: {
      fontFamily: font === 'legible' ? fontFamilies.legibleBold : fontFamilies.bold,
      fontSize: Math.round(fontSize * HEADING_SCALE),
      lineHeight: Math.round(fontSize * HEADING_SCALE * HEADING_LINE_SPACING),
    },
    updatePreferences: (changes: Partial<ReadingPreferences>) =>
      void updateReadingPreferences(database, changes).catch(showErrorToast),
  };
}
