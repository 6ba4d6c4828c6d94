import { useState } from 'react';

import { SettingsGroup } from '@/components/SettingsGroup';
import { SettingsRow } from '@/components/SettingsRow';
import { useRootNavigation } from '@/navigation/routes';
import { ExportSheet } from './account/ExportSheet';
import { useRemoveDeviceData } from './account/useSignOut';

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
