import { useState } from 'react';

import { IconButton } from '@/components/common/IconButton';
import { SettingsGroup } from '@/components/common/SettingsGroup';
import { Sheet } from '@/components/common/Sheet';
import { BackupStatusRow } from '@/components/sync/BackupStatusRow';
import { RecentlyDeletedRow } from '@/components/sync/RecentlyDeletedRow';
import { useBackupStatus } from '@/components/sync/useBackupStatus';
import { useIntl } from '@/hooks/common/useIntl';

export function BackupButton() {
  const { formatMessage } = useIntl();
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
        <Sheet
          title={formatMessage({ id: 'library.shelf.backup', defaultMessage: 'Backup' })}
          onClose={closeSheet}
        >
          <SettingsGroup>
            <BackupStatusRow />
            <RecentlyDeletedRow onOpen={closeSheet} />
          </SettingsGroup>
        </Sheet>
      )}
    </>
  );
}
