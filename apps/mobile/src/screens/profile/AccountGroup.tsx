import { useState } from 'react';

import { NameSheet } from '@/components/NameSheet';
import { SettingsGroup } from '@/components/SettingsGroup';
import { SettingsRow } from '@/components/SettingsRow';
import { useCurrentProfile, useUpdateProfile } from '@/hooks/useCurrentProfile';
import { useRootNavigation } from '@/navigation/routes';
import { displayNameField } from '@/utils/accountFields';
import { PasswordSheet } from './account/PasswordSheet';

export function AccountGroup() {
  const navigation = useRootNavigation();
  const { displayName, isNameLocked } = useCurrentProfile();
  const updateProfile = useUpdateProfile();
  const [openSheet, setOpenSheet] = useState<'name' | 'password' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  return (
    <>
      <SettingsGroup caption="Account">
        <SettingsRow
          icon="person-outline"
          label="Name"
          value={displayName}
          description={isNameLocked ? 'Set by your school' : undefined}
          onPress={isNameLocked ? undefined : () => setOpenSheet('name')}
        />
        <SettingsRow
          icon="lock-closed-outline"
          label="Change password"
          onPress={() => setOpenSheet('password')}
        />
        <SettingsRow
          icon="tablet-portrait-outline"
          label="Signed-in devices"
          onPress={() => navigation.navigate('Devices')}
        />
      </SettingsGroup>
      {openSheet === 'name' && (
        <NameSheet
          title="Your name"
          subtitle="Everyone in your classes sees it."
          label="Name"
          field={displayNameField}
          initialName={displayName}
          onSubmit={(name) => updateProfile.mutateAsync({ displayName: name })}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'password' && <PasswordSheet onClose={closeSheet} />}
    </>
  );
}
