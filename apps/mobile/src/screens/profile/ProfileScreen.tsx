import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Avatar } from '../../components/Avatar';
import { ListRow } from '../../components/ListRow';
import { MenuSheet } from '../../components/MenuSheet';
import { Screen } from '../../components/Screen';
import { SettingsGroup } from '../../components/SettingsGroup';
import { SettingsRow } from '../../components/SettingsRow';
import { TabHeader } from '../../components/TabHeader';
import { Tag } from '../../components/Tag';
import { useAccount } from '../../hooks/useAccount';
import { useAction } from '../../hooks/useAction';
import { useLayout } from '../../hooks/useLayout';
import { confirmAction } from '../../stores/overlayStore';
import { updatePreferences, usePreferencesStore } from '../../stores/preferencesStore';
import { signOut } from '../../stores/sessionStore';
import { MAX_FORM_WIDTH, spacing } from '../../theme';

const APPEARANCE_OPTIONS = [
  { value: 'system', label: 'Automatic', icon: 'contrast-outline' },
  { value: 'light', label: 'Light', icon: 'sunny-outline' },
  { value: 'dark', label: 'Dark', icon: 'moon-outline' },
] as const;

export function ProfileScreen() {
  const { session, adapters } = useAccount();
  const { profile } = session;
  const { screenPadding } = useLayout();
  const appearance = usePreferencesStore((state) => state.appearance);
  const [isChoosingAppearance, setIsChoosingAppearance] = useState(false);

  const confirmSignOut = useAction(async () => {
    const isConfirmed = await confirmAction({
      title: 'Sign out?',
      message: 'Your work stays on this device, hidden from others, until you sign in again.',
      confirmLabel: 'Sign out',
    });
    if (isConfirmed) await signOut(adapters.secureStore, session);
  });

  return (
    <Screen>
      <TabHeader title="Profile" />
      <ScrollView contentContainerStyle={{ paddingHorizontal: screenPadding }}>
        <View style={styles.column}>
          <ListRow
            title={profile.displayName}
            subtitle={profile.email}
            leading={<Avatar name={profile.displayName} size={56} />}
            trailing={
              <Tag tone="primary" label={profile.role === 'teacher' ? 'Teacher' : 'Student'} />
            }
          />
          <SettingsGroup caption="This device">
            <SettingsRow
              icon="color-palette-outline"
              label="Appearance"
              value={APPEARANCE_OPTIONS.find((option) => option.value === appearance)?.label}
              onPress={() => setIsChoosingAppearance(true)}
            />
            <SettingsRow
              icon="business-outline"
              label="School server"
              value={new URL(session.serverUrl).host}
            />
          </SettingsGroup>
          <SettingsGroup>
            <SettingsRow
              isDestructive
              icon="log-out-outline"
              label="Sign out"
              onPress={() => confirmSignOut.mutate()}
            />
          </SettingsGroup>
        </View>
      </ScrollView>
      {isChoosingAppearance && (
        <MenuSheet
          title="Appearance"
          items={APPEARANCE_OPTIONS.map(({ value, label, icon }) => ({
            label,
            icon,
            isSelected: value === appearance,
            onPress: () => updatePreferences({ appearance: value }),
          }))}
          onClose={() => setIsChoosingAppearance(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  column: { maxWidth: MAX_FORM_WIDTH, gap: spacing.lg, paddingVertical: spacing.md },
});
