import { useState } from 'react';

import { BackupStatusRow } from '@/components/backup/BackupStatusRow';
import { RecentlyDeletedRow } from '@/components/backup/RecentlyDeletedRow';
import { useBackupStatus } from '@/components/backup/useBackupStatus';
import { IconButton } from '@/components/IconButton';
import { SettingsGroup } from '@/components/SettingsGroup';
import { Sheet } from '@/components/Sheet';

export function BackupButton() {
  const { label, icon, color } = useBackupStatus();
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = () => setIsOpen(false);
  return (
    <>
      <IconButton
        testID="backup-status"
        icon={icon}
        color={color}
        label={label}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title="Backup" onClose={closeSheet}>
          <SettingsGroup>
            <BackupStatusRow />
            <RecentlyDeletedRow onOpen={closeSheet} />
          </SettingsGroup>
        </Sheet>
      )}
    </>
  );
}
