import { useState } from 'react';

import { NameSheet } from '@/components/common/NameSheet';
import { SettingsGroup } from '@/components/common/SettingsGroup';
import { SettingsRow } from '@/components/common/SettingsRow';
import { useCurrentProfile, useUpdateProfile } from '@/hooks/account/useCurrentProfile';
import { useIntl } from '@/hooks/common/useIntl';
import { useRootNavigation } from '@/navigation/routes';
import { PasswordSheet } from '@/screens/account/manage/PasswordSheet';
import { displayNameField } from '@/utils/account/accountFields';

export function AccountGroup() {
  const { formatMessage } = useIntl();
  const navigation = useRootNavigation();
  const { displayName, isNameLocked } = useCurrentProfile();
  const updateProfile = useUpdateProfile();
  const [openSheet, setOpenSheet] = useState<'name' | 'password' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  return (
    <>
      <SettingsGroup
        caption={formatMessage({ id: 'account.profile.account', defaultMessage: 'Account' })}
      >
        <SettingsRow
          icon="person-outline"
          label={formatMessage({ id: 'account.field.name', defaultMessage: 'Name' })}
          value={displayName}
          description={
            isNameLocked
              ? formatMessage({
                  id: 'account.profile.nameLocked',
                  defaultMessage: 'Set by your school',
                })
              : undefined
          }
          onPress={isNameLocked ? undefined : () => setOpenSheet('name')}
        />
        <SettingsRow
          icon="lock-closed-outline"
          label={formatMessage({
            id: 'account.password.change',
            defaultMessage: 'Change password',
          })}
          onPress={() => setOpenSheet('password')}
        />
        <SettingsRow
          icon="tablet-portrait-outline"
          label={formatMessage({
            id: 'account.devices.title',
            defaultMessage: 'Signed-in devices',
          })}
          onPress={() => navigation.navigate('Devices')}
        />
      </SettingsGroup>
      {openSheet === 'name' && (
        <NameSheet
          title={formatMessage({ id: 'account.profile.nameTitle', defaultMessage: 'Your name' })}
          subtitle={formatMessage({
            id: 'account.profile.nameSubtitle',
            defaultMessage: 'Everyone in your classes sees it.',
          })}
          label={formatMessage({ id: 'account.field.name', defaultMessage: 'Name' })}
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
