import { useState } from 'react';

import { SettingsGroup } from '@/components/common/SettingsGroup';
import { SettingsRow } from '@/components/common/SettingsRow';
import { useRootNavigation } from '@/navigation/routes';
import { ExportSheet } from '@/screens/account/manage/ExportSheet';
import { useRemoveDeviceData } from '@/screens/account/manage/useSignOut';

export function DataGroup() {
  const navigation = useRootNavigation();
  const confirmRemoval = useRemoveDeviceData();
  const [isExporting, setIsExporting] = useState(false);
  return (
    <>
      <SettingsGroup caption="Your data">
        <SettingsRow
          icon="download-outline"
          label="Export my data"
          onPress={() => setIsExporting(true)}
        />
        <SettingsRow
          isDestructive
          icon="close-circle-outline"
          label="Remove my data from this device"
          onPress={confirmRemoval}
        />
        <SettingsRow
          isDestructive
          icon="person-remove-outline"
          label="Delete my account"
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </SettingsGroup>
      {isExporting && <ExportSheet onClose={() => setIsExporting(false)} />}
    </>
  );
}
