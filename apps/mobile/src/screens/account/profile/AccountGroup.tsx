import { useState } from 'react';

import { NameSheet } from '@/components/common/NameSheet';
import { SettingsGroup } from '@/components/common/SettingsGroup';
import { SettingsRow } from '@/components/common/SettingsRow';
import { useCurrentProfile, useUpdateProfile } from '@/hooks/account/useCurrentProfile';
import { useRootNavigation } from '@/navigation/routes';
import { PasswordSheet } from '@/screens/account/manage/PasswordSheet';
import { displayNameField } from '@/utils/account/accountFields';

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
