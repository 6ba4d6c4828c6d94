import { ScrollView, StyleSheet, View } from 'react-native';

import { Avatar } from '../../components/Avatar';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { SettingsGroup } from '../../components/SettingsGroup';
import { SettingsRow } from '../../components/SettingsRow';
import { TabHeader } from '../../components/TabHeader';
import { Tag } from '../../components/Tag';
import { useAccount } from '../../hooks/useAccount';
import { useAction } from '../../hooks/useAction';
import { useLayout } from '../../hooks/useLayout';
import { confirmAction } from '../../stores/overlayStore';
import { signOut } from '../../stores/sessionStore';
import { MAX_FORM_WIDTH, spacing } from '../../theme';
import { PreferencesGroup } from './PreferencesGroup';
import { StorageGroup } from './StorageGroup';

export function ProfileScreen() {
  const { session, adapters } = useAccount();
  const { profile } = session;
  const { screenPadding } = useLayout();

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
          <PreferencesGroup />
          <StorageGroup />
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
    </Screen>
  );
}

const styles = StyleSheet.create({
  column: { maxWidth: MAX_FORM_WIDTH, gap: spacing.lg, paddingVertical: spacing.md },
});
