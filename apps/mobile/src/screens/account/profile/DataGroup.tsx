import { useState } from 'react';

import { SettingsGroup } from '@/components/common/SettingsGroup';
import { SettingsRow } from '@/components/common/SettingsRow';
import { useIntl } from '@/hooks/common/useIntl';
import { useRootNavigation } from '@/navigation/routes';
import { ExportSheet } from '@/screens/account/manage/ExportSheet';
import { useRemoveDeviceData } from '@/screens/account/manage/useSignOut';

export function DataGroup() {
  const { formatMessage } = useIntl();
  const navigation = useRootNavigation();
  const confirmRemoval = useRemoveDeviceData();
  const [isExporting, setIsExporting] = useState(false);
  return (
    <>
      <SettingsGroup
        caption={formatMessage({ id: 'account.profile.data', defaultMessage: 'Your data' })}
      >
        <SettingsRow
          icon="download-outline"
          label={formatMessage({ id: 'account.export.title', defaultMessage: 'Export my data' })}
          onPress={() => setIsExporting(true)}
        />
        <SettingsRow
          isDestructive
          icon="close-circle-outline"
          label={formatMessage({
            id: 'account.removeData.action',
            defaultMessage: 'Remove my data from this device',
          })}
          onPress={confirmRemoval}
        />
        <SettingsRow
          isDestructive
          icon="person-remove-outline"
          label={formatMessage({
            id: 'account.deletion.title',
            defaultMessage: 'Delete my account',
          })}
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </SettingsGroup>
      {isExporting && <ExportSheet onClose={() => setIsExporting(false)} />}
    </>
  );
}
