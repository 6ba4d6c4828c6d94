import { useState } from 'react';

import { SettingsGroup } from '../../components/SettingsGroup';
import { SettingsRow } from '../../components/SettingsRow';
import { useCurrentProfile } from '../../hooks/useCurrentProfile';
import { useRootNavigation } from '../../navigation/routes';
import { NameSheet } from './account/NameSheet';
import { PasswordSheet } from './account/PasswordSheet';

export function AccountGroup() {
  const navigation = useRootNavigation();
  const { displayName } = useCurrentProfile();
  const [openSheet, setOpenSheet] = useState<'name' | 'password' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  return (
    <>
      <SettingsGroup caption="Account">
        <SettingsRow
          icon="person-outline"
          label="Name"
          value={displayName}
          onPress={() => setOpenSheet('name')}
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
      {openSheet === 'name' && <NameSheet displayName={displayName} onClose={closeSheet} />}
      {openSheet === 'password' && <PasswordSheet onClose={closeSheet} />}
    </>
  );
}
