import { defineMessage } from '@formatjs/intl';
import { useState } from 'react';

import { MenuSheet } from '@/components/common/MenuSheet';
import { SettingsGroup } from '@/components/common/SettingsGroup';
import { SettingsRow } from '@/components/common/SettingsRow';
import { usePermission } from '@/hooks/account/usePermission';
import { useIntl } from '@/hooks/common/useIntl';
import { ReadingSettingsRow } from '@/screens/reader/readingSupport/ReadingSettingsRow';
import { updatePreferences, usePreferencesStore } from '@/stores/common/preferencesStore';

import { LanguageRow } from './LanguageRow';
import { RemindersRow } from './RemindersRow';

const APPEARANCE_OPTIONS = [
  {
    value: 'system',
    label: defineMessage({ id: 'account.preferences.automatic', defaultMessage: 'Automatic' }),
    icon: 'contrast-outline',
  },
  {
    value: 'light',
    label: defineMessage({ id: 'account.preferences.light', defaultMessage: 'Light' }),
    icon: 'sunny-outline',
  },
  {
    value: 'dark',
    label: defineMessage({ id: 'account.preferences.dark', defaultMessage: 'Dark' }),
    icon: 'moon-outline',
  },
] as const;

function AppearanceRow() {
  const { formatMessage } = useIntl();
  const appearance = usePreferencesStore((state) => state.appearance);
  const [isChoosing, setIsChoosing] = useState(false);
  const options = APPEARANCE_OPTIONS.map((option) => ({
    ...option,
    label: formatMessage(option.label),
  }));
  return (
    <>
      <SettingsRow
        icon="color-palette-outline"
        label={formatMessage({
          id: 'account.preferences.appearance',
          defaultMessage: 'Appearance',
        })}
        value={options.find((option) => option.value === appearance)?.label}
        onPress={() => setIsChoosing(true)}
      />
      {isChoosing && (
        <MenuSheet
          title={formatMessage({
            id: 'account.preferences.appearance',
            defaultMessage: 'Appearance',
          })}
          items={options.map(({ value, label, icon }) => ({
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
  const { formatMessage } = useIntl();
  const canCompleteHomework = usePermission('homework.complete');
  return (
    <SettingsGroup
      caption={formatMessage({ id: 'account.preferences.title', defaultMessage: 'Preferences' })}
    >
      <AppearanceRow />
      <LanguageRow />
      <ReadingSettingsRow />
      {canCompleteHomework && <RemindersRow />}
    </SettingsGroup>
  );
}
