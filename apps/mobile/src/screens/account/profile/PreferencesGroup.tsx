import { useState } from 'react';

import { MenuSheet } from '@/components/common/MenuSheet';
import { SettingsGroup } from '@/components/common/SettingsGroup';
import { SettingsRow } from '@/components/common/SettingsRow';
import { useProfile } from '@/hooks/common/useAccount';
import { ReadingSettingsRow } from '@/screens/reader/readingSupport/ReadingSettingsRow';
import { updatePreferences, usePreferencesStore } from '@/stores/common/preferencesStore';

import { LanguageRow } from './LanguageRow';
import { RemindersRow } from './RemindersRow';

const APPEARANCE_OPTIONS = [
  { value: 'system', label: 'Automatic', icon: 'contrast-outline' },
  { value: 'light', label: 'Light', icon: 'sunny-outline' },
  { value: 'dark', label: 'Dark', icon: 'moon-outline' },
] as const;

function AppearanceRow() {
  const appearance = usePreferencesStore((state) => state.appearance);
  const [isChoosing, setIsChoosing] = useState(false);
  return (
    <>
      <SettingsRow
        icon="color-palette-outline"
        label="Appearance"
        value={APPEARANCE_OPTIONS.find((option) => option.value === appearance)?.label}
        onPress={() => setIsChoosing(true)}
      />
      {isChoosing && (
        <MenuSheet
          title="Appearance"
          items={APPEARANCE_OPTIONS.map(({ value, label, icon }) => ({
            label,
            icon,
            isSelected: value === appearance,
            onPress: () => updatePreferences({ appearance: value }),
          }))}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </>
  );
}

export function PreferencesGroup() {
  const isStudent = useProfile().role === 'student';
  return (
    <SettingsGroup caption="Preferences">
      <AppearanceRow />
      <LanguageRow />
      <ReadingSettingsRow />
      {isStudent && <RemindersRow />}
    </SettingsGroup>
  );
}
